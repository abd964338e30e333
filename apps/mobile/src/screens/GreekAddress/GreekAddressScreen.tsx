import { formatPhone, getLocalizedText, REGION_LABELS, type CatalogRestaurant } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
import { SPACING } from '../../theme';
import { GreekText, type TextLimits } from './GreekText';

/** The driver reads this, so it is Greek in every language of the app. */
const GREEK_REQUEST = 'Παρακαλώ, πηγαίνετέ με σε αυτό το εστιατόριο:';

const TEXT_LIMITS = {
  request: { screenFraction: 0.12, maxFontSize: 22 },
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
        <EmptyState
          icon="doorClosed"
          title={t('detail.unlisted.title')}
          message={t('detail.unlisted.message')}
        />
      )}
    </Screen>
  );
}

function GreekAddress({ restaurant }: { restaurant: CatalogRestaurant }): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useExternalLinks();
  const { phone } = restaurant;
  const name = getLocalizedText('el', restaurant.name, restaurant.nameGreek);
  const address = getLocalizedText('el', restaurant.address, restaurant.addressGreek);
  const area = getLocalizedText('el', restaurant.area, restaurant.areaGreek);
  const locality = [...new Set([area, REGION_LABELS.el[restaurant.region]])]
    .filter(part => part && !address.includes(part))
    .join(', ');

  return (
    <ScreenScrollView>
      <View style={styles.greek}>
        <GreekText variant="heading" color="accent" text={GREEK_REQUEST} limits={TEXT_LIMITS.request} />
        <GreekText role="heading" variant="serifTitle" text={name} limits={TEXT_LIMITS.name} />
        <Divider />
        <View style={styles.address}>
          {!!address && <GreekText variant="pageTitle" text={address} limits={TEXT_LIMITS.address} />}
          {!!locality && <GreekText variant="bodyLarge" text={locality} limits={TEXT_LIMITS.locality} />}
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
