import { createContext, use, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { Sheet } from './Sheet';
import { useSheet } from './useSheet';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
  /** Called after the sheet has closed. */
  onConfirm: () => void;
}

const RequestConfirmationContext = createContext<(confirmation: Confirmation) => void>(() => {});

/** Returns a function that asks before an action that cannot be undone. */
export function useRequestConfirmation(): (confirmation: Confirmation) => void {
  return use(RequestConfirmationContext);
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const sheet = useSheet();
  const { open } = sheet;

  const requestConfirmation = useCallback(
    (nextConfirmation: Confirmation) => {
      Keyboard.dismiss();
      setConfirmation(nextConfirmation);
      open();
    },
    [open],
  );

  return (
    <RequestConfirmationContext value={requestConfirmation}>
      {children}
      {confirmation && (
        <Sheet
          controller={sheet}
          title={confirmation.title}
          footer={
            <>
              <Button
                label={confirmation.confirmLabel}
                variant={confirmation.isDestructive === false ? 'primary' : 'danger'}
                onPress={() => sheet.closeThen(confirmation.onConfirm)}
              />
              <Button
                label={confirmation.cancelLabel ?? t('common.cancel')}
                variant="neutral"
                onPress={sheet.close}
              />
            </>
          }
        >
          <AppText color="textMuted">{confirmation.message}</AppText>
        </Sheet>
      )}
    </RequestConfirmationContext>
  );
}
