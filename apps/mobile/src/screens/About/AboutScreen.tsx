import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import appIcon from '../../../assets/images/app-icon.png';
import sunsetTable from '../../../assets/images/sunset-table.jpg';
import { AppText } from '../../components/AppText';
import { BackgroundImage } from '../../components/BackgroundImage';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { PhotoScrim } from '../../components/PhotoScrim';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useAppNavigation } from '../../navigation/routes';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../../theme';
import { PublisherRows } from './PublisherRows';

const CREDITS = [
  { key: 'coastline', icon: 'map', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'fonts', icon: 'language', url: 'https://openfontlicense.org' },
  { key: 'icons', icon: 'star', url: 'https://fontawesome.com/license/free' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const { openUrl } = useExternalLinks();
  const navigation = useAppNavigation();

  return (
    <Screen>
      <ScreenHeader title={t('more.about.title')} />
      <ScreenScrollView>
        <View style={styles.cover}>
          <BackgroundImage source={sunsetTable} />
          <PhotoScrim edge="bottom" height="65%" />
          <Image aria-hidden source={appIcon} style={styles.appIcon} />
          <View style={styles.wordmark}>
            <AppText variant="serifTitle" color="white" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {t('common.appName')}
            </AppText>
            <AppText variant="label" color="white" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {t('more.about.tagline')}
            </AppText>
          </View>
        </View>
        <AppText variant="serifBody">{t('more.about.guide')}</AppText>
        <View style={styles.section}>
          <AppText role="heading" variant="section">
            {t('more.about.nameTitle')}
          </AppText>
          <AppText variant="serifBody">{t('more.about.name')}</AppText>
        </View>
        <PublisherRows />
        <RowGroup>
          <ListRow
            icon="review"
            label={t('reviews.guidelines.title')}
            onPress={() => navigation.navigate('ReviewGuidelines')}
          />
        </RowGroup>
        <RowGroup title={t('more.about.credits')}>
          {CREDITS.map(({ key, icon, url }) => (
            <ListRow
              key={key}
              role="link"
              icon={icon}
              label={t(`more.about.${key}`)}
              description={t(`more.about.${key}Credit`)}
              onPress={() => openUrl(url)}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="textMuted" style={styles.version}>
          {t('more.about.version', { version: system.appVersion })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: {
    height: 230,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    overflow: 'hidden',
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  appIcon: { width: 52, height: 52, borderRadius: RADII.input },
  wordmark: { flex: 1 },
  section: { gap: 6, marginVertical: SPACING.xs },
  version: { textAlign: 'center' },
});
