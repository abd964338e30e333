import { getIslandTime, type Suggestion, type SuggestionInput } from '@kerasma/shared';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/feedback/Badge';
import { Card } from '../../components/layout/Card';
import { joinTextParts } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { selectRestaurant } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';

const STATUS_TONES = { draft: 'warning', new: 'accent', accepted: 'success', rejected: 'neutral' } as const;

interface SuggestionCardProps {
  suggestion: SuggestionInput;
  status: keyof typeof STATUS_TONES;
  sentLabel: string;
  /** A control after the status. */
  accessory?: ReactNode;
  /** Actions. */
  children?: ReactNode;
}

export function SuggestionCard({
  suggestion,
  status,
  sentLabel,
  accessory,
  children,
}: SuggestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const { restaurantId, mistakeType, town } = suggestion;
  const restaurant = useAppSelector(state =>
    restaurantId ? selectRestaurant(state, restaurantId) : undefined,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <AppText variant="rowTitle">
              {formatName(restaurant ?? suggestion).trim() || t('suggestions.list.untitled')}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {joinTextParts([
                mistakeType ? t(`suggestions.mistake.${mistakeType}.title`) : town.trim(),
                sentLabel,
              ])}
            </AppText>
          </View>
          <Badge label={t(`suggestions.status.${status}`)} tone={STATUS_TONES[status]} />
        </View>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

export const SentSuggestionCard = memo(function SentSuggestionCard({
  suggestion,
}: {
  suggestion: Suggestion;
}): ReactElement {
  const { formatDate } = useFormatters();
  const sentLabel = formatDate(getIslandTime(new Date(suggestion.createdAt)).date);
  return <SuggestionCard suggestion={suggestion} status={suggestion.status} sentLabel={sentLabel} />;
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md, paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  texts: { flexGrow: 1, flexBasis: '50%', gap: 1 },
});
