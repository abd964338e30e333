import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ImageSourcePropType, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import eveningImage from '../../../assets/images/chania-harbour.jpg';
import morningImage from '../../../assets/images/fishing-cove.jpg';
import nightImage from '../../../assets/images/night-courtyard.jpg';
import afternoonImage from '../../../assets/images/olive-grove-table.jpg';
import { AppText } from '../../components/AppText';
import { BackgroundImage } from '../../components/BackgroundImage';
import { IconButton } from '../../components/controls/IconButton';
import { PhotoScrim } from '../../components/PhotoScrim';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppNavigation } from '../../navigation/routes';
import { selectIslandTime } from '../../store/deviceStatus.slice';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles, HEADER_HEIGHT, MAX_BAR_FONT_SCALE, SCREEN_MARGIN, SPACING } from '../../theme';

function getHeroImage(islandClockTime: string): ImageSourcePropType {
  if (islandClockTime < '06:00' || islandClockTime >= '22:00') return nightImage;
  if (islandClockTime < '12:00') return morningImage;
  return islandClockTime < '17:00' ? afternoonImage : eveningImage;
}

/** The wordmark over a scene that follows the island's time of day. */
export function DiscoverHero({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const image = useAppSelector(state => getHeroImage(selectIslandTime(state).time));

  function openSearch(): void {
    navigation.navigate('Tabs', {
      screen: 'SearchTab',
      params: { screen: 'Search', params: { focusRequestId: Date.now() }, pop: true },
    });
  }

  return (
    <View onLayout={onLayout} style={[styles.hero, { paddingTop: insets.top }]}>
      <BackgroundImage source={image} />
      <PhotoScrim edge="top" height={insets.top + 96} opacity={0.6} />
      {children && <PhotoScrim edge="bottom" height={isLargeText ? '75%' : '62%'} opacity={0.85} />}
      <View style={styles.header}>
        <AppText role="heading" variant="serifTitle" color="white" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('common.appName')}
        </AppText>
        <IconButton icon="search" label={t('discover.search')} variant="onPhoto" onPress={openSearch} />
      </View>
      {children && <View style={styles.prompt}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  hero: {
    minHeight: 168,
    paddingBottom: 18,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.black,
  },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  prompt: { gap: SPACING.md, marginTop: 144 },
}));
