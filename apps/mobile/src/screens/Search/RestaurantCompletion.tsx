import type { CatalogRestaurant } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { joinTextParts } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { RADII, SPACING } from '../../theme';

interface RestaurantCompletionProps {
  restaurant: CatalogRestaurant;
  onPress: () => void;
}

export function RestaurantCompletion({ restaurant, onPress }: RestaurantCompletionProps): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatLocality } = useFormatters();
  const [cuisine] = restaurant.cuisines;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Photo url={restaurant.photoUrls[0]} size="thumbnail" style={styles.photo} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {formatName(restaurant)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinTextParts([cuisine && t(`cuisines.${cuisine}`), formatLocality(restaurant)])}
        </AppText>
      </View>
      <Icon name="chevronRight" size={12} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  photo: { width: 44, height: 44, borderRadius: RADII.input },
  texts: { flex: 1 },
});
