import { getDistanceMeters, getLocalizedText, type RandomPick } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/controls/Touchable';
import { Banner } from '../../../components/feedback/Banner';
import { Photo } from '../../../components/Photo';
import { FavouriteButton } from '../../../components/restaurant/FavouriteButton';
import { LikePercentage } from '../../../components/restaurant/LikePercentage';
import { OpenStatusText } from '../../../components/restaurant/OpenStatusText';
import { joinTextParts } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLanguage } from '../../../i18n/useLanguage';
import { useAppSelector } from '../../../store/hooks';
import { selectPosition } from '../../../store/location.slice';
import type { RootState } from '../../../store/store';
import { RADII, SPACING } from '../../../theme';

// The photo fills what the text leaves of this height, so that the sheet does not resize between draws.
const WINDOW_HEIGHT_FRACTION = 0.46;

interface RandomPickCardProps extends RandomPick {
  onPress: () => void;
}

/** What limited the pool, which the fallback note names. */
function selectPoolScope(state: RootState): 'locked' | 'nearby' | 'anywhere' {
  if (Object.values(state.randomPick.lockedFilters).some(Boolean)) return 'locked';
  return selectPosition(state) ? 'nearby' : 'anywhere';
}

export function RandomPickCard({ restaurant, fallbackReason, onPress }: RandomPickCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatName, formatCuisineAndPrice, formatDistance, formatLocality } = useFormatters();
  const { height: windowHeight } = useWindowDimensions();
  const position = useAppSelector(selectPosition);
  const poolScope = useAppSelector(selectPoolScope);
  const distance = position && formatDistance(getDistanceMeters(position, restaurant));
  const description = getLocalizedText(language, restaurant.description, restaurant.descriptionGreek);

  return (
    <View aria-live="polite" style={[styles.card, { minHeight: windowHeight * WINDOW_HEIGHT_FRACTION }]}>
      {fallbackReason && (
        <Banner icon="info" title={t(`randomPick.fallback.${fallbackReason}.${poolScope}`)} />
      )}
      <View style={styles.body}>
        <Touchable onPress={onPress} style={styles.button}>
          <Photo url={restaurant.photoUrls[0]} size="card" style={styles.photo} />
          <View style={styles.titleRow}>
            <AppText role="heading" variant="serifHeading" numberOfLines={3} style={styles.name}>
              {formatName(restaurant)}
            </AppText>
            <LikePercentage restaurantId={restaurant.id} />
          </View>
          <AppText color="textMuted">
            {joinTextParts([formatCuisineAndPrice(restaurant), formatLocality(restaurant)])}
          </AppText>
          <OpenStatusText
            schedule={restaurant}
            variant="body"
            suffix={distance && t('randomPick.distanceAway', { distance })}
          />
          {description !== '' && (
            <AppText variant="serifBody" numberOfLines={2} style={styles.description}>
              {description}
            </AppText>
          )}
        </Touchable>
        <View style={styles.favourite}>
          <FavouriteButton restaurant={restaurant} variant="onPhoto" diameter={36} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  body: { flexGrow: 1 },
  button: { flexGrow: 1, gap: 2 },
  photo: { flexGrow: 1, minHeight: 96, marginBottom: SPACING.md, borderRadius: RADII.card },
  favourite: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
  description: { marginTop: 6, fontSize: 15, lineHeight: 23 },
});
