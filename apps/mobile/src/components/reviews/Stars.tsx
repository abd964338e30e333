import { RATINGS } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { Icon } from '../Icon';

/** A fractional `rating` is drawn to the nearest star. */
export function Stars({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const label = t('reviews.rated', { rating: formatNumber(rating, Number.isInteger(rating) ? 0 : 1) });

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {RATINGS.map(value => (
        <Icon key={value} name="star" size={14} color={value <= Math.round(rating) ? 'rating' : 'inactive'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
});
