import { REGION_LABELS, type CatalogRestaurant, type SuggestionInput } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Photo } from '../../components/Photo';
import { SendSuggestionBar } from '../../components/suggestions/SendSuggestionBar';
import { useSuggestionForm } from '../../components/suggestions/useSuggestionForm';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { selectRestaurant } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';
import { selectMistakeDraft } from '../../store/suggestionDrafts.slice';
import { RADII, SPACING } from '../../theme';
import { MistakeFields } from './MistakeFields';

export function ReportMistakeScreen({ route }: ScreenProps<'ReportMistake'>): ReactElement {
  const { t } = useTranslation();
  const restaurant = useAppSelector(state => selectRestaurant(state, route.params.restaurantId));

  return (
    <Screen>
      <ScreenHeader title={t('suggestions.mistake.title')} />
      {restaurant ? (
        <MistakeForm restaurant={restaurant} />
      ) : (
        <EmptyState
          icon="doorClosed"
          title={t('restaurant.noLongerListed')}
          message={t('suggestions.mistake.unlisted')}
        />
      )}
    </Screen>
  );
}

function createBlankReport({ id, name, area, region }: CatalogRestaurant): SuggestionInput {
  return { restaurantId: id, name, town: area || REGION_LABELS.en[region], note: '' };
}

function MistakeForm({ restaurant }: { restaurant: CatalogRestaurant }): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatLocality } = useFormatters();
  const { form, ...sending } = useSuggestionForm(
    state => selectMistakeDraft(state, restaurant.id) ?? createBlankReport(restaurant),
  );

  return (
    <FormProvider {...form}>
      <ScreenScrollView>
        <View style={styles.restaurant}>
          <Photo url={restaurant.photoUrls[0]} size="thumbnail" style={styles.photo} />
          <View style={styles.names}>
            <AppText variant="section">{formatName(restaurant)}</AppText>
            <AppText color="textMuted">{formatLocality(restaurant)}</AppText>
          </View>
        </View>
        <MistakeFields />
      </ScreenScrollView>
      <SendSuggestionBar label={t('suggestions.mistake.send')} {...sending} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  restaurant: { flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: SPACING.xs },
  photo: { width: 64, height: 64, borderRadius: RADII.thumbnail },
  names: { flex: 1 },
});
