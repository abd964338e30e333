import type { CatalogRestaurant } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { FavouriteButton } from '../../components/restaurant/FavouriteButton';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { BUTTON_HEIGHT, createThemedStyles, RADII, SPACING } from '../../theme';
import { ShareButton } from './ShareButton';

interface MainActionsProps {
  restaurant: CatalogRestaurant;
  isPreview: boolean;
}

export function MainActions({ restaurant, isPreview }: MainActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openDirections } = useExternalLinks();

  return (
    <View style={styles.row}>
      <Button
        icon="directions"
        label={t('restaurant.directions')}
        onPress={() => openDirections(restaurant)}
        style={styles.directions}
      />
      {!isPreview && (
        <View style={styles.tiles}>
          <View style={styles.tile}>
            <ShareButton restaurant={restaurant} style={styles.target} />
          </View>
          <View style={styles.tile}>
            <FavouriteButton restaurant={restaurant} style={styles.target} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Takes all spare width on a shared line. The tiles grow only when large text wraps them onto their own.
  directions: { flexGrow: 1000 },
  tiles: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.accentTint,
  },
  target: { minWidth: 56, minHeight: BUTTON_HEIGHT },
}));
