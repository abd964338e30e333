import { WEEKDAYS_FROM_MONDAY, type OpeningSpan } from '@kerasma/shared';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, SPACING } from '../../../theme';

function formatSpans(spans: OpeningSpan[], t: TFunction): string[] {
  if (spans.length === 0) return [t('restaurant.status.closed')];
  return [...spans]
    .sort((first, second) => first.opens.localeCompare(second.opens))
    .map(({ opens, closes }) => (opens === closes ? t('restaurant.status.allDay') : `${opens}–${closes}`));
}

interface HoursTableProps {
  hours: OpeningSpan[];
  /** Absent during a closure, when a highlighted row would suggest that the restaurant opens today. */
  currentWeekday?: number;
}

export function HoursTable({ hours, currentWeekday }: HoursTableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekday } = useFormatters();

  return (
    <View role="list">
      {WEEKDAYS_FROM_MONDAY.map(weekday => {
        const spans = hours.filter(span => span.weekday === weekday);
        const spanTexts = formatSpans(spans, t);
        const isToday = weekday === currentWeekday;
        const variant = isToday ? 'bodyStrong' : 'body';
        const color = isToday ? 'accent' : 'text';
        const labelValues = { weekday: formatWeekday(weekday), hours: spanTexts.join(', ') };

        return (
          <View
            key={weekday}
            accessible
            role="listitem"
            aria-label={t(isToday ? 'detail.todayLabel' : 'detail.weekdayLabel', labelValues)}
            style={[styles.row, isToday && styles.today]}
          >
            <AppText variant={variant} color={color}>
              {formatWeekday(weekday)}
            </AppText>
            {/* One text per span, so that a line breaks between spans and never inside one. */}
            <View style={styles.spans}>
              {spanTexts.map((text, index) => (
                <AppText
                  key={index}
                  variant={variant}
                  color={spans.length === 0 && !isToday ? 'textMuted' : color}
                >
                  {index < spanTexts.length - 1 ? `${text},` : text}
                </AppText>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginHorizontal: -10,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 10,
  },
  today: { backgroundColor: colors.accentTint },
  spans: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
  },
}));
