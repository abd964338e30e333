import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeFailure, toApiFailure } from '../../api/ApiFailure';
import { SPACING } from '../../theme';
import { TextButton } from '../controls/TextButton';
import { Banner } from './Banner';
import { FAILURE_ICONS } from './failureIcons';

interface LoadFailureBannerProps {
  error: unknown;
  /** Replaces the failure's own advice, to say that stored content is shown. */
  message?: string;
  onRetry: () => void;
}

/** Explains a failed fetch beside content that stays on screen. Renders nothing without an `error`. */
export function LoadFailureBanner({ error, message, onRetry }: LoadFailureBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;

  const description = describeFailure(error, t);
  return (
    <Banner
      icon={FAILURE_ICONS[toApiFailure(error).kind]}
      title={description.title}
      message={message ?? description.message}
    >
      <TextButton
        label={t('common.retry')}
        textVariant="labelStrong"
        onPress={() => onRetry()}
        style={styles.retry}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  retry: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
});
