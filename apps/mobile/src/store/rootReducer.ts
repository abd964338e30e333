import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';
import type { Storage } from 'redux-persist';
import { api } from '../api/api';
import { catalogSlice } from './catalog/catalog.slice';
import { deviceStatusSlice } from './deviceStatus.slice';
import { editorDraftsSlice } from './editorDrafts.slice';
import { favouritesSlice } from './favourites.slice';
import { locationSlice } from './location.slice';
import { offlineGuideSlice } from './offlineGuide.slice';
import { persistSlice } from './persistence/persistSlice';
import { photoFilesSlice } from './photoFiles.slice';
import { randomPickSlice } from './randomPick.slice';
import { reviewsSlice } from './reviews.slice';
import { searchSlice } from './search.slice';
import { sessionSlice } from './session.slice';
import { settingsSlice } from './settings.slice';
import { suggestionDraftsSlice } from './suggestionDrafts.slice';
import { viewedReviewsSlice } from './viewedReviews.slice';
import { votesSlice } from './votes.slice';

const reducers = {
  api: api.reducer,
  catalog: catalogSlice.reducer,
  deviceStatus: deviceStatusSlice.reducer,
  editorDrafts: editorDraftsSlice.reducer,
  favourites: favouritesSlice.reducer,
  location: locationSlice.reducer,
  offlineGuide: offlineGuideSlice.reducer,
  photoFiles: photoFilesSlice.reducer,
  randomPick: randomPickSlice.reducer,
  reviews: reviewsSlice.reducer,
  search: searchSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
  suggestionDrafts: suggestionDraftsSlice.reducer,
  viewedReviews: viewedReviewsSlice.reducer,
  votes: votesSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

export function createRootReducer(storage: Storage): Reducer<RootState> {
  return combineReducers({
    ...reducers,
    editorDrafts: persistSlice(editorDraftsSlice, storage),
    favourites: persistSlice(favouritesSlice, storage),
    offlineGuide: persistSlice(offlineGuideSlice, storage, ['downloads']),
    reviews: persistSlice(reviewsSlice, storage),
    search: persistSlice(searchSlice, storage),
    settings: persistSlice(settingsSlice, storage),
    suggestionDrafts: persistSlice(suggestionDraftsSlice, storage),
    viewedReviews: persistSlice(viewedReviewsSlice, storage),
    votes: persistSlice(votesSlice, storage, ['pendingByRestaurantId']),
  });
}
