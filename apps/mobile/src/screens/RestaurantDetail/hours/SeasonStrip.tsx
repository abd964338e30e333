import { MONTHS } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, FONTS, MAX_BAR_FONT_SCALE, SPACING } from '../../../theme';

interface SeasonStripProps {
  seasonMonths: number[];
  currentMonth: number;
}

export function SeasonStrip({ seasonMonths, currentMonth }: SeasonStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMonth, formatSeason } = useFormatters();

  return (
    <View
      accessible
      role="img"
      aria-label={t('detail.seasonLabel', { season: formatSeason(seasonMonths) })}
      style={styles.strip}
    >
      {MONTHS.map(month => {
        const isInSeason = seasonMonths.includes(month);
        const isCurrent = month === currentMonth;
        const inSeasonColor = isCurrent ? 'white' : 'accent';
        return (
          <View
            key={month}
            style={[
              styles.month,
              isInSeason && styles.inSeason,
              isCurrent && (isInSeason ? styles.currentInSeason : styles.currentOutOfSeason),
            ]}
          >
            <AppText
              variant="badge"
              color={isInSeason ? inSeasonColor : 'textMuted'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={!isInSeason && styles.outOfSeasonLabel}
            >
              {formatMonth(month).charAt(0)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { flexDirection: 'row', gap: 3 },
  month: {
    flex: 1,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.sm,
    backgroundColor: colors.surface,
  },
  inSeason: { backgroundColor: colors.accentTint },
  currentInSeason: { backgroundColor: colors.accentFill },
  currentOutOfSeason: { borderWidth: 1.5, borderColor: colors.textMuted },
  outOfSeasonLabel: { fontFamily: FONTS.regular },
}));
