import type { EditorRestaurantSummary, RestaurantStatus } from '@kerasma/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/controls/Touchable';
import { Badge } from '../../../components/feedback/Badge';
import type { Tone } from '../../../components/feedback/tones';
import { Icon } from '../../../components/Icon';
import { Photo } from '../../../components/Photo';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectHasUnsavedChanges } from '../../../store/editorDrafts.slice';
import { useAppSelector } from '../../../store/hooks';
import { RADII, SCREEN_MARGIN, SPACING } from '../../../theme';
import { describeMissingFields } from './describeMissingFields';

export const THUMBNAIL_SIZE = 56;
/** Below this width, scaled with the font, the status badge wraps under the texts. */
const MIN_TEXT_WIDTH = 150;

const STATUS_TONES: Record<RestaurantStatus, Tone> = {
  published: 'success',
  draft: 'warning',
  unpublished: 'neutral',
};

interface EditorRestaurantRowProps {
  restaurant: EditorRestaurantSummary;
  onPress: (restaurantId: string) => void;
}

export const EditorRestaurantRow = memo(function EditorRestaurantRow({
  restaurant,
  onPress,
}: EditorRestaurantRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatLocality } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const hasUnsavedChanges = useAppSelector(state => selectHasUnsavedChanges(state, restaurant.id));
  const locality = formatLocality(restaurant);
  const missingFieldsText = describeMissingFields(restaurant.missingFields, t);

  return (
    <Touchable onPress={() => onPress(restaurant.id)} style={styles.row}>
      <Photo url={restaurant.coverPhotoUrl} size="thumbnail" style={styles.photo} />
      <View style={styles.details}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {formatName(restaurant)}
          </AppText>
          {!!locality && (
            <AppText variant="caption" color="textMuted">
              {locality}
            </AppText>
          )}
          {!!missingFieldsText && (
            <AppText variant="caption" color="warning">
              {missingFieldsText}
            </AppText>
          )}
          {restaurant.status === 'draft' && restaurant.missingFields.length === 0 && (
            <AppText variant="caption" color="success">
              {t('editor.restaurants.ready')}
            </AppText>
          )}
          {hasUnsavedChanges && (
            <View style={styles.unsaved}>
              <Icon name="edit" size={11} color="accent" />
              <AppText variant="captionStrong" color="accent" style={styles.unsavedLabel}>
                {t('editor.restaurants.unsaved')}
              </AppText>
            </View>
          )}
        </View>
        <Badge
          label={t(`editor.restaurants.statuses.${restaurant.status}`)}
          tone={STATUS_TONES[restaurant.status]}
        />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  photo: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.input },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
  unsaved: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  unsavedLabel: { flex: 1 },
});
