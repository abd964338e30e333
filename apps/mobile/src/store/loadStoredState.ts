import { persistStore, type Persistor } from 'redux-persist';
import type { DeviceServices } from '../device/DeviceServices';
import { catalogLoaded } from './catalog/catalog.slice';
import { readCatalog } from './catalog/catalogStorage';
import { loadDeviceId } from './persistence/loadDeviceId';
import { photoFilesAdded } from './photoFiles.slice';
import { EDITOR_TOKEN_KEY, sessionLoaded } from './session.slice';
import type { AppStore } from './store';

/** Fills the store from the phone. A part that cannot be read starts empty, so this never rejects. */
export async function loadStoredState(
  store: AppStore,
  { keyValueStorage, secureStorage, fileStorage }: DeviceServices,
): Promise<Persistor> {
  const [persistor, deviceId, editorToken, catalog, photoFiles] = await Promise.all([
    rehydrateSlices(store),
    loadDeviceId(keyValueStorage),
    secureStorage.getItem(EDITOR_TOKEN_KEY).catch(() => null),
    readCatalog(keyValueStorage).catch(() => ({ restaurants: [] })),
    fileStorage.listFiles().catch(() => []),
  ]);
  store.dispatch(sessionLoaded({ deviceId, editorToken }));
  store.dispatch(photoFilesAdded(photoFiles));
  store.dispatch(catalogLoaded(catalog));
  return persistor;
}

function rehydrateSlices(store: AppStore): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}
