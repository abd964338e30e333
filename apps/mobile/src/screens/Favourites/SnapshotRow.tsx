import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/controls/TextButton';
import { Badge } from '../../components/feedback/Badge';
import { Photo } from '../../components/Photo';
import { useFormatters } from '../../i18n/useFormatters';
import { selectIsUnlisted } from '../../store/catalog/catalog.selectors';
import type { Favourite } from '../../store/favourites.slice';
import { useAppSelector } from '../../store/hooks';
import { RADII, SCREEN_MARGIN, SPACING } from '../../theme';

interface SnapshotRowProps {
  favourite: Favourite;
  onRemove: () => void;
}

/** A favourite that the stored catalog lacks: unlisted, or not downloaded again after a failed read. */
export function SnapshotRow({
  favourite: { restaurantId, snapshot },
  onRemove,
}: SnapshotRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatLocality } = useFormatters();
  const isUnlisted = useAppSelector(state => selectIsUnlisted(state, restaurantId));
  const name = formatName(snapshot);

  return (
    <View style={styles.row}>
      <Photo
        url={snapshot.coverPhotoUrl}
        size="thumbnail"
        style={[styles.photo, isUnlisted && styles.faded]}
      />
      <View style={styles.body}>
        <View accessible style={styles.texts}>
          <AppText variant="rowTitle" color={isUnlisted ? 'textMuted' : 'text'} numberOfLines={2}>
            {name}
          </AppText>
          {isUnlisted ? (
            <Badge label={t('restaurant.noLongerListed')} />
          ) : (
            <AppText variant="caption" color="textMuted">
              {formatLocality(snapshot)}
            </AppText>
          )}
        </View>
        <TextButton
          label={t('common.remove')}
          aria-label={t('restaurant.removeFavourite', { name })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 14,
    paddingHorizontal: SCREEN_MARGIN,
  },
  photo: { width: 96, height: 96, borderRadius: RADII.thumbnail },
  faded: { opacity: 0.45, filter: 'grayscale(1)' },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  texts: { flexShrink: 1, alignItems: 'flex-start', gap: 6 },
});
