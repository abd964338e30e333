import type { DateRange } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme';

interface UpcomingClosuresProps {
  closedDateRanges: DateRange[];
  /** An island date. */
  today: string;
}

/** Lists the dated closures that have not ended, soonest first. */
export function UpcomingClosures({ closedDateRanges, today }: UpcomingClosuresProps): ReactElement[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function formatDateWithYear(date: string): string {
    const year = date.slice(0, 4);
    return today.startsWith(year) ? formatDate(date) : `${formatDate(date)} ${year}`;
  }

  return closedDateRanges
    .filter(range => range.to >= today)
    .sort((first, second) => first.from.localeCompare(second.from))
    .map(({ from, to }, index) => (
      <View key={index} style={styles.closure}>
        <Icon name="calendar" size={14} color="warning" />
        <AppText variant="labelStrong" color="warning" style={styles.text}>
          {from === to
            ? t('detail.closedOn', { date: formatDateWithYear(from) })
            : t('detail.closedBetween', { from: formatDateWithYear(from), to: formatDateWithYear(to) })}
        </AppText>
      </View>
    ));
}

const styles = StyleSheet.create({
  closure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.md },
  text: { flex: 1 },
});
