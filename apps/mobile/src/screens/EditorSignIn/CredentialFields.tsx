import type { Credentials } from '@kerasma/shared';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { FormTextField } from '../../components/forms/FormTextField';
import { SPACING } from '../../theme';

export function CredentialFields({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<Credentials>();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <>
      <FormTextField<Credentials>
        name="email"
        label={t('editor.signIn.email')}
        errorMessages={{ required: t('editor.signIn.emailRequired') }}
        inputMode="email"
        // Password managers pair the password with the `username` field, not with an `email` field.
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField<Credentials>
        name="password"
        label={t('editor.signIn.password')}
        errorMessages={{ required: t('editor.signIn.passwordRequired') }}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eyeSlash' : 'eye'}
            label={t(isPasswordVisible ? 'editor.signIn.hidePassword' : 'editor.signIn.showPassword')}
            color="textMuted"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.toggle}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -SPACING.sm },
});
