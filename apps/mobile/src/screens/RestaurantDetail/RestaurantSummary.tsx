import { CUISINE_LABELS, type CatalogRestaurant } from '@kerasma/shared';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatUnbreakablePriceLevel, joinTextParts } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles, SCREEN_MARGIN, SPACING } from '../../theme';
import { ContactActions } from './ContactActions';
import { getAlternateName } from './getAlternateName';
import { MainActions } from './MainActions';
import { RestaurantStatus } from './RestaurantStatus';
import { PAGE_OVERLAP } from './useHeroLayout';

interface RestaurantSummaryProps {
  restaurant: CatalogRestaurant;
  isPreview: boolean;
}

export const RestaurantSummary = memo(function RestaurantSummary({
  restaurant,
  isPreview,
}: RestaurantSummaryProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const { formatName, formatLocality } = useFormatters();
  const alternateName = getAlternateName(restaurant, language);
  const cuisines = restaurant.cuisines.map(cuisine => CUISINE_LABELS[language][cuisine]).join(', ');

  return (
    <View style={styles.summary}>
      <View style={styles.names}>
        <AppText role="heading" variant="serifTitle">
          {formatName(restaurant)}
        </AppText>
        {!!alternateName && <AppText color="textMuted">{alternateName}</AppText>}
      </View>
      <AppText>
        {joinTextParts([
          cuisines,
          formatUnbreakablePriceLevel(restaurant.priceLevel),
          formatLocality(restaurant),
        ])}
      </AppText>
      <RestaurantStatus restaurant={restaurant} />
      <View style={styles.actions}>
        <MainActions restaurant={restaurant} isPreview={isPreview} />
        <ContactActions restaurant={restaurant} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  summary: {
    gap: SPACING.xs,
    marginTop: -PAGE_OVERLAP,
    paddingTop: 20,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: PAGE_OVERLAP,
    borderTopRightRadius: PAGE_OVERLAP,
    backgroundColor: colors.background,
  },
  names: { gap: 2 },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
}));
