import { getLocalizedText, type CatalogRestaurant } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { VoteButtons } from '../../../components/reviews/VoteButtons';
import { useLanguage } from '../../../i18n/useLanguage';
import { SPACING } from '../../../theme';
import { FeatureList } from './FeatureList';
import { LocationCard } from './LocationCard';

interface OverviewSectionProps {
  restaurant: CatalogRestaurant;
  isPreview: boolean;
}

export function OverviewSection({ restaurant, isPreview }: OverviewSectionProps): ReactElement {
  const { t } = useTranslation();
  const description = getLocalizedText(useLanguage(), restaurant.description, restaurant.descriptionGreek);

  return (
    <View style={styles.section}>
      {!!description && (
        <View style={styles.description}>
          <View style={styles.caption}>
            <Icon name="book" size={13} color="accent" />
            <AppText role="heading" variant="captionStrong" color="accent">
              {t('detail.fromTheGuide')}
            </AppText>
          </View>
          <AppText variant="serifBody">{description}</AppText>
        </View>
      )}
      {!isPreview && <VoteButtons restaurantId={restaurant.id} />}
      {restaurant.features.length > 0 && <FeatureList features={restaurant.features} />}
      <LocationCard restaurant={restaurant} isPreview={isPreview} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.lg, paddingTop: SPACING.xs },
  description: { gap: SPACING.sm },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
