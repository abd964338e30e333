import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signOutEditor } from '../../api/editorSession.api';
import { ListRow } from '../../components/controls/ListRow';
import { useShowToast } from '../../components/feedback/Toast';
import { RowGroup } from '../../components/layout/RowGroup';
import { useRequestConfirmation } from '../../components/sheets/Confirmation';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsEditor } from '../../store/session.slice';

export function EditorAccountRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();
  const isEditor = useAppSelector(selectIsEditor);

  function confirmSignOut(): void {
    requestConfirmation({
      title: t('editor.account.signOutTitle'),
      message: t('editor.account.signOutMessage'),
      confirmLabel: t('editor.account.confirmSignOut'),
      onConfirm() {
        dispatch(signOutEditor());
        showToast({ message: t('editor.account.signedOut') });
      },
    });
  }

  if (!isEditor) {
    return (
      <RowGroup title={t('editor.account.title')}>
        <ListRow
          icon="signIn"
          label={t('editor.signIn.title')}
          onPress={() => navigation.navigate('EditorSignIn')}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup title={t('editor.account.title')}>
      <ListRow
        icon="block"
        label={t('editor.blockedAuthors.title')}
        onPress={() => navigation.navigate('BlockedAuthors')}
      />
      <ListRow
        icon="signOut"
        label={t('editor.account.signOut')}
        isDestructive
        accessory={null}
        onPress={confirmSignOut}
      />
    </RowGroup>
  );
}
