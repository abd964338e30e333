import { getOfflinePhotos, REGIONS, type EditorRestaurant, type RatingSummary } from '@kerasma/shared';
import { requireById, respondWithList, slicePage, type RouteHandler } from './http';
import { listPublishedRestaurants, listVisibleReviews, toReview } from './queries';
import { FAKE_PHOTO_BYTES, type StoredReview } from './state';

const DEFAULT_PAGE_SIZE = 50;

function toRestaurant({ rowVersion, ...restaurant }: EditorRestaurant) {
  return restaurant;
}

function summarizeRatings(reviews: StoredReview[]): RatingSummary {
  const ratingSum = reviews.reduce((sum, review) => sum + review.rating, 0);
  return {
    reviewCount: reviews.length,
    averageRating: reviews.length === 0 ? null : ratingSum / reviews.length,
    ratingCounts: [1, 2, 3, 4, 5].map(rating => reviews.filter(review => review.rating === rating).length),
  };
}

export const CATALOG_ROUTES = {
  'GET /catalog': ({ state }) => {
    const items = listPublishedRestaurants(state).map(({ id, updatedAt, likeCount, dislikeCount }) => ({
      id,
      updatedAt,
      likeCount,
      dislikeCount,
    }));
    return respondWithList(items, { guide: state.guide });
  },

  'GET /catalog/offline-sizes': ({ state }) => {
    const items = REGIONS.map(region => {
      const photos = listPublishedRestaurants(state)
        .filter(restaurant => restaurant.region === region)
        .flatMap(getOfflinePhotos);
      const photoCount = new Set(photos.map(({ url, size }) => `${url} ${size}`)).size;
      return { region, photoCount, sizeBytes: photoCount * FAKE_PHOTO_BYTES };
    });
    return respondWithList(items);
  },

  // The app searches its stored catalog, so `ids` is the only filter that it sends.
  'GET /restaurants': ({ state, query }) => {
    const ids = query.getAll('ids');
    const matches = listPublishedRestaurants(state).filter(({ id }) => ids.length === 0 || ids.includes(id));
    const items = slicePage(matches, query, DEFAULT_PAGE_SIZE).map(toRestaurant);
    return { status: 200, body: { items, total: matches.length } };
  },

  'GET /restaurants/:id': ({ state, id, authorId }) => {
    const restaurant = requireById(listPublishedRestaurants(state), id);
    const ownVote = state.votes.find(vote => vote.restaurantId === id && vote.authorId === authorId);
    const ownReview = state.reviews.find(
      review => review.restaurantId === id && review.authorId === authorId,
    );
    const body = {
      ...toRestaurant(restaurant),
      ratingSummary: summarizeRatings(listVisibleReviews(state, id)),
      ownVote: authorId && (ownVote?.value ?? 'none'),
      ownReview: ownReview && toReview(ownReview, authorId),
    };
    return { status: 200, body };
  },
} satisfies Record<string, RouteHandler>;
