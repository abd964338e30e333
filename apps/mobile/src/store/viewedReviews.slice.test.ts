import { MAX_RECENT_RESTAURANTS, restaurantViewed, viewedReviewsSlice } from './viewedReviews.slice';

const recentRestaurantIds = Array.from(
  { length: MAX_RECENT_RESTAURANTS },
  (_, index) => `restaurant-${index}`,
);
const oldestId = `restaurant-${MAX_RECENT_RESTAURANTS - 1}`;
const fullState = {
  recentRestaurantIds,
  byRestaurantId: Object.fromEntries(recentRestaurantIds.map(id => [id, { newestReviews: [] }])),
};

it('evicts only the least recently viewed restaurant', () => {
  const state = viewedReviewsSlice.reducer(
    fullState,
    restaurantViewed({ restaurantId: 'new', favouriteIds: [] }),
  );

  expect(Object.keys(state.byRestaurantId)).toEqual(recentRestaurantIds.slice(0, -1));
});

it('never evicts a favourite', () => {
  const state = viewedReviewsSlice.reducer(
    fullState,
    restaurantViewed({ restaurantId: 'new', favouriteIds: [oldestId] }),
  );

  expect(state.byRestaurantId).toHaveProperty(oldestId);
});
