import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { describeFailure, hasErrorCode, toApiFailure } from '../../api/ApiFailure';
import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { FAILURE_ICONS } from '../feedback/failureIcons';
import { BottomBar } from '../layout/BottomBar';
import type { SuggestionForm } from './useSuggestionForm';

type SendSuggestionBarProps = Omit<SuggestionForm, 'form'> & { label: string };

export function SendSuggestionBar({ label, submit, isSending, error }: SendSuggestionBarProps): ReactElement {
  // Above the keyboard, the banner would cover the focused field.
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);

  return (
    <BottomBar>
      {!!error && !isKeyboardVisible && <SendFailureBanner error={error} />}
      <Button icon="send" label={label} isBusy={isSending} onPress={submit} />
    </BottomBar>
  );
}

function SendFailureBanner({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const { kind } = toApiFailure(error);
  const { title, message } = describeFailure(error, t);
  const isLimitReached = hasErrorCode(error, 'suggestionLimitReached');

  return (
    <Banner
      icon={isLimitReached ? 'calendar' : FAILURE_ICONS[kind]}
      title={isLimitReached ? t('suggestions.limitTitle') : title}
      message={kind === 'refused' ? `${message} ${t('suggestions.draftKept')}` : t('suggestions.draftKept')}
    />
  );
}
