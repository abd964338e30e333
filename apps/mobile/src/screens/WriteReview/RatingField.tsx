import { RATINGS, type ReviewInput } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/Icon';
import { useDeviceServices } from '../../device/DeviceServicesContext';

const RATING_NAMES = ['poor', 'fair', 'good', 'veryGood', 'excellent'] as const;

export function RatingField(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const { field, fieldState } = useController<ReviewInput, 'rating'>({ name: 'rating' });
  const ratingName = RATING_NAMES[field.value - 1];

  function selectRating(rating: number): void {
    haptics.trigger('selection');
    field.onChange(rating);
  }

  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={t('reviews.form.rating')} style={styles.stars}>
        {RATINGS.map(rating => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === field.value}
            aria-label={t('reviews.stars', { count: rating })}
            onPress={() => selectRating(rating)}
            style={styles.star}
          >
            <Icon name="star" size={38} color={rating <= field.value ? 'rating' : 'inactive'} />
          </Touchable>
        ))}
      </View>
      {fieldState.error ? (
        <AppText role="alert" color="danger" style={styles.caption}>
          {t('reviews.form.ratingRequired')}
        </AppText>
      ) : (
        <AppText color="textMuted" style={styles.caption}>
          {ratingName ? t(`reviews.form.ratingLabels.${ratingName}`) : t('reviews.form.ratingPrompt')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: 2 },
  stars: { flexDirection: 'row' },
  star: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
  caption: { textAlign: 'center' },
});
