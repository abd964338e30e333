import { RATINGS, type RatingSummary } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/layout/Card';
import { Stars } from '../../components/reviews/Stars';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, MAX_BAR_FONT_SCALE, RADII, SPACING } from '../../theme';

const DESCENDING_RATINGS = [...RATINGS].reverse();

/** Renders nothing without a visible review. */
export function RatingSummaryCard({ summary }: { summary: RatingSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { averageRating, reviewCount, ratingCounts } = summary;
  if (averageRating === null) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.average}>
        <AppText
          aria-hidden
          variant="pageTitle"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.number}
        >
          {formatNumber(averageRating, 1)}
        </AppText>
        <Stars rating={averageRating} />
        <AppText variant="caption" color="textMuted">
          {t('reviews.count', { count: reviewCount })}
        </AppText>
      </View>
      <View style={styles.bars}>
        {DESCENDING_RATINGS.map(rating => {
          const count = ratingCounts[rating - 1] ?? 0;
          const label = `${t('reviews.stars', { count: rating })}: ${t('reviews.count', { count })}`;
          return (
            <View key={rating} accessible role="img" aria-label={label} style={styles.barRow}>
              <AppText
                variant="caption"
                color="textMuted"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.digit}
              >
                {rating}
              </AppText>
              <View style={styles.track}>
                <View style={[styles.fill, { width: `${(100 * count) / reviewCount}%` }]} />
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  average: { alignItems: 'center', gap: SPACING.xs },
  number: { fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  bars: { flex: 1, gap: 1 },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  digit: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.control },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.rating },
}));
