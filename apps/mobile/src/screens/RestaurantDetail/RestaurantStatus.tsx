import { getOpenStatus, type CatalogRestaurant } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { OpenStatusText } from '../../components/restaurant/OpenStatusText';
import { useFormatters } from '../../i18n/useFormatters';
import { selectIslandTime } from '../../store/deviceStatus.slice';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
import { useDistanceText } from './useDistanceText';

/** One line, or a banner for a closure that lasts longer than the usual hours. */
export function RestaurantStatus({ restaurant }: { restaurant: CatalogRestaurant }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMonth, formatSeason } = useFormatters();
  const distance = useDistanceText(restaurant);
  const status = getOpenStatus(restaurant, useAppSelector(selectIslandTime));

  if (status.kind !== 'closedForSeason' && status.kind !== 'temporarilyClosed')
    return <OpenStatusText schedule={restaurant} variant="body" suffix={distance} />;

  const message =
    status.kind === 'closedForSeason'
      ? t('detail.reopensInMonth', {
          month: formatMonth(status.reopensMonth, 'accusative'),
          season: formatSeason(restaurant.seasonMonths),
        })
      : t('detail.reopensOnDate', { date: formatDate(status.reopensOn) });
  return (
    <Banner
      icon="calendar"
      tone="warning"
      title={t(`restaurant.status.${status.kind}`)}
      message={message}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.sm },
});
