import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '../api/api';
import { storageFailed } from './deviceStatus.slice';
import { addEditorSessionListeners } from './editorSession.listeners';
import { addOfflinePhotoListeners } from './offlinePhotos.listeners';
import { createGuardedStorage } from './persistence/guardedStorage';
import { createRootReducer, type RootState } from './rootReducer';
import type { ThunkServices } from './ThunkServices';

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type StartAppListening = TypedStartListening<RootState, AppDispatch, ThunkServices>;

export function createAppStore(services: ThunkServices): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkServices>({ extra: services });
  addEditorSessionListeners(listeners.startListening);
  addOfflinePhotoListeners(listeners.startListening);

  const storage = createGuardedStorage(services.deviceServices.keyValueStorage, () =>
    store.dispatch(storageFailed()),
  );
  const store: AppStore = configureStore({
    reducer: createRootReducer(storage),
    middleware: getDefaultMiddleware =>
      // Both development checks traverse the whole catalog on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  return store;
}
