import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/Photo';
import { joinTextParts } from '../../../i18n/formatters';
import { createThemedStyles, MAX_BAR_FONT_SCALE, RADII, SPACING } from '../../../theme';
import type { PhotoFieldName } from './usePhotoUploads';

interface PhotoGridProps {
  fieldName: PhotoFieldName;
  urls: string[];
  onPress: (index: number) => void;
}

export function PhotoGrid({ fieldName, urls, onPress }: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.grid}>
      {urls.map((url, index) => {
        const isCover = fieldName === 'photoUrls' && index === 0;
        const label = t(`restaurantForm.photos.item.${fieldName}`, { number: index + 1 });
        return (
          <Touchable
            key={url}
            aria-label={joinTextParts([label, isCover && t('restaurantForm.photos.cover')])}
            onPress={() => onPress(index)}
            style={[styles.cell, isCover && styles.coverCell]}
          >
            <Photo
              url={url}
              size={isCover ? 'card' : 'thumbnail'}
              style={[styles.photo, isCover && styles.coverPhoto]}
            >
              <View style={styles.badge}>
                {isCover && <Icon name="star" size={10} color="white" />}
                <AppText variant="badge" color="white" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {isCover ? t('restaurantForm.photos.cover') : index + 1}
                </AppText>
              </View>
              <View style={styles.menuIcon}>
                <Icon name="more" size={12} />
              </View>
            </Photo>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  coverCell: { width: '100%' },
  photo: { aspectRatio: 1, borderRadius: RADII.thumbnail },
  coverPhoto: { aspectRatio: 16 / 9, borderRadius: RADII.tile },
  badge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
  menuIcon: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.photoButton,
  },
}));
