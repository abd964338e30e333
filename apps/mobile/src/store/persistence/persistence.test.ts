import { buildRestaurant } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

const SAVE_LABEL = 'Save Mylos to favourites';
const REMOVE_LABEL = 'Remove Mylos from favourites';
const STORAGE_MESSAGE = /can’t be saved on this phone/;

async function renderWithFavourite() {
  const app = await renderApp({ restaurants: [buildRestaurant({ name: 'Mylos' })] });
  await app.user.press(screen.getByRole('button', { name: SAVE_LABEL }));
  await app.waitUntilIdle();
  return { ...app, storage: app.device.keyValueStorage };
}

it('keeps favourites through a launch that cannot read storage', async () => {
  const { storage, restartApp } = await renderWithFavourite();
  storage.failsReads = true;
  await restartApp();
  expect(screen.getByText(STORAGE_MESSAGE)).toBeOnTheScreen();

  storage.failsReads = false;
  await restartApp();

  expect(screen.getByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
});

it('keeps the device id through a launch that cannot read storage', async () => {
  const { storage, restartApp } = await renderWithFavourite();
  const deviceId = storage.values.get('deviceId');

  storage.failsReads = true;
  await restartApp();

  expect(storage.values.get('deviceId')).toBe(deviceId);
});

it('keeps favourites when every other stored value is corrupt', async () => {
  const { storage, restartApp } = await renderWithFavourite();
  for (const [key, value] of storage.values) {
    if (key !== 'persist:favourites') storage.values.set(key, value.slice(0, value.length / 2));
  }

  await restartApp();

  expect(screen.getByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
});

it('copies a corrupt value before replacing it', async () => {
  const { storage, restartApp } = await renderWithFavourite();
  storage.values.set('persist:favourites', '{"byRestaurantId":"{');

  await restartApp();

  expect(storage.values.get('persist:favourites:corrupt')).toBe('{"byRestaurantId":"{');
});

it('keeps working on a full disk, and says that changes are not saved', async () => {
  const { server, storage, bringToForeground } = await renderWithFavourite();
  storage.failsWrites = true;
  server.addRestaurant(buildRestaurant({ name: 'Arrived' }));

  await bringToForeground();

  expect(screen.getByText('Arrived')).toBeOnTheScreen();
  expect(screen.getByText(STORAGE_MESSAGE)).toBeOnTheScreen();
});

it('writes only the favourites key when a favourite is toggled', async () => {
  const { storage, user, waitUntilIdle } = await renderWithFavourite();
  storage.writes.length = 0;

  await user.press(screen.getByRole('button', { name: REMOVE_LABEL }));
  await waitUntilIdle();

  expect(storage.writes.map(write => write.key)).toEqual(['persist:favourites']);
});
