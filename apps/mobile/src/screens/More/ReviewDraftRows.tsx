import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import { selectRestaurant } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';

/** Links to each review draft of a listed restaurant. Renders nothing without one. */
export function ReviewDraftRows(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName } = useFormatters();
  const restaurants = useAppSelector(
    state => Object.keys(state.reviews.draftsByRestaurantId).flatMap(id => selectRestaurant(state, id) ?? []),
    shallowEqual,
  );
  if (restaurants.length === 0) return null;

  return (
    <RowGroup title={t('more.groups.reviewDrafts')}>
      {restaurants.map(restaurant => (
        <ListRow
          key={restaurant.id}
          icon="edit"
          label={formatName(restaurant)}
          onPress={() => navigation.navigate('WriteReview', { restaurantId: restaurant.id })}
        />
      ))}
    </RowGroup>
  );
}
