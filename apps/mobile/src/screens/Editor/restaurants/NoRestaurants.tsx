import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useAppNavigation } from '../../../navigation/routes';

interface NoRestaurantsProps {
  isFiltered: boolean;
  onResetFilter: () => void;
}

export function NoRestaurants({ isFiltered, onResetFilter }: NoRestaurantsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (isFiltered) {
    return (
      <EmptyState
        icon="search"
        title={t('editor.restaurants.noMatches.title')}
        message={t('editor.restaurants.noMatches.message')}
      >
        <Button label={t('editor.restaurants.showAll')} variant="tinted" onPress={onResetFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="book"
      title={t('editor.restaurants.empty.title')}
      message={t('editor.restaurants.empty.message')}
    >
      <Button label={t('editor.addRestaurant')} onPress={() => navigation.navigate('RestaurantForm')} />
      <Button
        label={t('editor.spreadsheet.importTitle')}
        variant="tinted"
        onPress={() => navigation.navigate('Spreadsheet')}
      />
    </EmptyState>
  );
}
