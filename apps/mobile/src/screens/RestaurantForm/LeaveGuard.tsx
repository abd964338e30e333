import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheet } from '../../components/sheets/useSheet';
import { useAppNavigation } from '../../navigation/routes';

interface LeaveGuardProps {
  hasChanges: boolean;
  hasUploads: boolean;
  onDiscard: () => void;
}

/** Asks before the screen is left with unsaved changes or unfinished uploads. */
export function LeaveGuard({ hasChanges, hasUploads, onDiscard }: LeaveGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const preventedAction = useRef<NavigationAction>(undefined);

  usePreventRemove(hasChanges || hasUploads, ({ data }) => {
    Keyboard.dismiss();
    preventedAction.current = data.action;
    sheet.open();
  });

  function leaveScreen(): void {
    if (preventedAction.current) navigation.dispatch(preventedAction.current);
  }

  function discardAndLeave(): void {
    onDiscard();
    leaveScreen();
  }

  const messages = [
    hasChanges && t('restaurantForm.leave.message'),
    hasUploads && t('restaurantForm.leave.uploadsMessage'),
  ];

  return (
    <Sheet
      controller={sheet}
      title={t('restaurantForm.leave.title')}
      footer={
        <>
          <Button
            label={t(hasChanges ? 'restaurantForm.leave.keep' : 'restaurantForm.leave.leave')}
            onPress={() => sheet.closeThen(leaveScreen)}
          />
          {hasChanges && (
            <Button
              variant="dangerTinted"
              label={t('restaurantForm.discard.action')}
              onPress={() => sheet.closeThen(discardAndLeave)}
            />
          )}
          <Button variant="neutral" label={t('restaurantForm.leave.stay')} onPress={sheet.close} />
        </>
      }
    >
      <AppText color="textMuted">{messages.filter(Boolean).join(' ')}</AppText>
    </Sheet>
  );
}
