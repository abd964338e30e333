import { getMonthNumber, getWeekday, type CatalogRestaurant } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TextButton } from '../../../components/controls/TextButton';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppNavigation } from '../../../navigation/routes';
import { selectIslandTime } from '../../../store/deviceStatus.slice';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../theme';
import { HoursTable } from './HoursTable';
import { SeasonStrip } from './SeasonStrip';
import { UpcomingClosures } from './UpcomingClosures';

interface HoursSectionProps {
  restaurant: CatalogRestaurant;
  isPreview: boolean;
}

export function HoursSection({ restaurant, isPreview }: HoursSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatSeason } = useFormatters();
  const today = useAppSelector(state => selectIslandTime(state).date);
  const { seasonMonths, hours, closedDateRanges } = restaurant;
  const currentMonth = getMonthNumber(today);
  const appliesToday =
    seasonMonths.includes(currentMonth) &&
    !closedDateRanges.some(({ from, to }) => from <= today && today <= to);

  return (
    <View style={styles.section}>
      <View>
        <SectionHeader title={t('detail.season')}>
          <AppText color="textMuted">{formatSeason(seasonMonths)}</AppText>
        </SectionHeader>
        <SeasonStrip seasonMonths={seasonMonths} currentMonth={currentMonth} />
      </View>
      <View>
        <SectionHeader title={t('detail.openingHours')}>
          <AppText variant="caption" color="textMuted">
            {t('detail.islandTime')}
          </AppText>
        </SectionHeader>
        {hours.length > 0 ? (
          <HoursTable hours={hours} currentWeekday={appliesToday ? getWeekday(today) : undefined} />
        ) : (
          <AppText color="textMuted">
            {t(restaurant.phone ? 'detail.noHours.call' : 'detail.noHours.ask')}
          </AppText>
        )}
        <UpcomingClosures closedDateRanges={closedDateRanges} today={today} />
        {!isPreview && (
          <TextButton
            icon="flagOutline"
            label={t('detail.reportMistake')}
            textVariant="labelStrong"
            onPress={() => navigation.navigate('ReportMistake', { restaurantId: restaurant.id })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
