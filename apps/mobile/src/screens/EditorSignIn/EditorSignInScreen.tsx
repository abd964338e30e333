import type { Credentials } from '@kerasma/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSignInMutation } from '../../api/editorSession.api';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { FailureBanner } from '../../components/feedback/FailureBanner';
import { createResolver } from '../../components/forms/createResolver';
import { Icon } from '../../components/Icon';
import { BottomBar } from '../../components/layout/BottomBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  editorSignedIn,
  editorSignInDismissed,
  selectIsEditorSessionExpired,
} from '../../store/session.slice';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { CredentialFields } from './CredentialFields';
import { parseCredentials } from './parseCredentials';

export function EditorSignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  // Keeps its first value, so that the heading does not change while the screen closes.
  const [isExpired] = useState(useAppSelector(selectIsEditorSessionExpired));
  const [signIn, { error, isLoading }] = useSignInMutation();
  const form = useForm({
    defaultValues: { email: '', password: '' },
    resolver: createResolver(parseCredentials),
  });

  useEffect(
    () => navigation.addListener('beforeRemove', () => void dispatch(editorSignInDismissed())),
    [navigation, dispatch],
  );

  async function sendCredentials(credentials: Credentials): Promise<void> {
    const { data: session } = await signIn(credentials);
    if (!session) return;

    dispatch(editorSignedIn(session.token));
    if (!navigation.isFocused()) return;
    const isOpenedFromMore = !isExpired && navigation.getState().routes.at(-2)?.name === 'Tabs';
    if (isOpenedFromMore) navigation.popTo('Tabs', { screen: 'EditorTab' });
    else navigation.goBack();
  }

  function submitForm(): void {
    if (!isLoading) void form.handleSubmit(sendCredentials)();
  }

  return (
    <Screen>
      <ScreenHeader title={t('editor.signIn.title')} />
      <ScreenScrollView>
        <View style={styles.introduction}>
          <View style={styles.circle}>
            <Icon name={isExpired ? 'lock' : 'editor'} size={28} color="accent" />
          </View>
          <AppText role="heading" variant="heading" style={styles.centered}>
            {t(isExpired ? 'editor.signIn.expiredHeading' : 'editor.signIn.heading')}
          </AppText>
          <AppText color="textMuted" style={styles.centered}>
            {t(isExpired ? 'editor.signIn.expiredMessage' : 'editor.signIn.message')}
          </AppText>
        </View>
        <FormProvider {...form}>
          <CredentialFields onSubmit={submitForm} />
        </FormProvider>
        <AppText variant="caption" color="textMuted">
          {t('editor.signIn.forgotten')}
        </AppText>
      </ScreenScrollView>
      <BottomBar>
        <FailureBanner error={error} />
        <Button label={t('editor.signIn.submit')} isBusy={isLoading} onPress={submitForm} />
      </BottomBar>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  introduction: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  circle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
  centered: { textAlign: 'center' },
}));
