import { formatPhone, getLocalizedText, REGION_LABELS, type CatalogRestaurant } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Divider } from '../../components/layout/Divider';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import type { ScreenProps } from '../../navigation/routes';
import { selectRestaurant } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { getFittingFontSize, LINE_HEIGHT_EM } from './getFittingFontSize';

/** The driver reads this, so it is Greek in every language of the app. */
const GREEK_REQUEST = 'Παρακαλώ, πηγαίνετέ με σε αυτό το εστιατόριο:';

interface TextLimits {
  /** Of the screen's height. */
  screenFraction: number;
  maxFontSize: number;
}

const TEXT_LIMITS = {
  name: { screenFraction: 0.22, maxFontSize: 60 },
  address: { screenFraction: 0.18, maxFontSize: 40 },
  locality: { screenFraction: 0.08, maxFontSize: 26 },
} satisfies Record<string, TextLimits>;

export function GreekAddressScreen({ route: { params } }: ScreenProps<'GreekAddress'>): ReactElement {
  const { t } = useTranslation();
  const restaurant = useAppSelector(state => selectRestaurant(state, params.restaurantId));

  return (
    <Screen>
      <ScreenHeader title={t('detail.greekAddress.title')} />
      {restaurant ? (
        <GreekAddress restaurant={restaurant} />
      ) : (
        <EmptyState icon="doorClosed" title={t('detail.unlisted.title')} />
      )}
    </Screen>
  );
}

function GreekAddress({ restaurant }: { restaurant: CatalogRestaurant }): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useExternalLinks();
  const screenSize = useWindowDimensions();
  const { phone } = restaurant;
  const name = getLocalizedText('el', restaurant.name, restaurant.nameGreek);
  const address = getLocalizedText('el', restaurant.address, restaurant.addressGreek);
  const area = getLocalizedText('el', restaurant.area, restaurant.areaGreek);
  const locality = [...new Set([area, REGION_LABELS.el[restaurant.region]])]
    .filter(part => part && !address.includes(part))
    .join(', ');

  function getTextStyle(text: string, { screenFraction, maxFontSize }: TextLimits): TextStyle {
    const width = screenSize.width - 2 * SCREEN_MARGIN;
    const fontSize = getFittingFontSize(text, {
      width,
      height: screenSize.height * screenFraction,
      maxFontSize,
    });
    return { fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_EM) };
  }

  // The Greek text is already as large as the screen allows, so it ignores the system's text size.
  return (
    <ScreenScrollView>
      <View style={styles.greek}>
        <AppText variant="heading" color="accent" allowFontScaling={false} accessibilityLanguage="el">
          {GREEK_REQUEST}
        </AppText>
        <AppText
          role="heading"
          variant="serifTitle"
          allowFontScaling={false}
          accessibilityLanguage="el"
          style={getTextStyle(name, TEXT_LIMITS.name)}
        >
          {name}
        </AppText>
        <Divider />
        <View style={styles.address}>
          {!!address && (
            <AppText
              variant="pageTitle"
              allowFontScaling={false}
              accessibilityLanguage="el"
              style={getTextStyle(address, TEXT_LIMITS.address)}
            >
              {address}
            </AppText>
          )}
          {!!locality && (
            <AppText
              variant="bodyLarge"
              allowFontScaling={false}
              accessibilityLanguage="el"
              style={getTextStyle(locality, TEXT_LIMITS.locality)}
            >
              {locality}
            </AppText>
          )}
        </View>
      </View>
      {!!phone && (
        <Button
          variant="tinted"
          icon="call"
          label={formatPhone(phone)}
          aria-label={t('detail.greekAddress.call', { phone: formatPhone(phone) })}
          onPress={() => openUrl(`tel:${phone}`)}
        />
      )}
      <AppText variant="caption" color="textMuted" style={styles.translation}>
        {t('detail.greekAddress.translation')}
      </AppText>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  greek: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  address: { gap: SPACING.sm },
  translation: { textAlign: 'center' },
});
