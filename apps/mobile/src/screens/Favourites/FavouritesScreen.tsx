import { useScrollToTop } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { ListDivider } from '../../components/layout/Divider';
import { List } from '../../components/layout/List';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCatalogRefresh } from '../../hooks/usePullToRefresh';
import { useAppNavigation } from '../../navigation/routes';
import type { Favourite } from '../../store/favourites.slice';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { FavouriteRow } from './FavouriteRow';

const selectFavouritesNewestFirst = createSelector(
  [(state: RootState) => state.favourites.byRestaurantId],
  byRestaurantId =>
    Object.values(byRestaurantId).sort((first, second) => (first.addedAt < second.addedAt ? 1 : -1)),
);

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const favourites = useAppSelector(selectFavouritesNewestFirst);

  return (
    <Screen>
      <PageTitle title={t('common.tabs.favourites')} />
      {favourites.length > 0 ? <FavouriteList favourites={favourites} /> : <NoFavourites />}
    </Screen>
  );
}

function renderFavourite({ item }: { item: Favourite }): ReactElement {
  // Without the key FlashList would reuse a row, with its open swipe, for another favourite.
  return <FavouriteRow key={item.restaurantId} favourite={item} />;
}

function FavouriteList({ favourites }: { favourites: Favourite[] }): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const refreshProps = useCatalogRefresh();
  const listRef = useRef<FlashListRef<Favourite>>(null);
  useScrollToTop(listRef);

  return (
    <List
      ref={listRef}
      data={favourites}
      keyExtractor={favourite => favourite.restaurantId}
      renderItem={renderFavourite}
      ItemSeparatorComponent={ListDivider}
      ListHeaderComponent={<OfflineBanner message={t('favourites.offline')} style={styles.banner} />}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      {...refreshProps}
    />
  );
}

function NoFavourites(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon="heartOutline"
      title={t('favourites.empty.title')}
      message={t('favourites.empty.message')}
    >
      <Button
        label={t('favourites.empty.browse')}
        onPress={() => navigation.navigate('Tabs', { screen: 'DiscoverTab' })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.xs },
});
