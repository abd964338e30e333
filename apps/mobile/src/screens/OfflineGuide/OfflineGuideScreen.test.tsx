import { buildRestaurant } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fakeServer';
import { renderApp } from '../../../test/renderApp';

const DOWNLOAD_DELAY_MS = 1000;
const SHEET_DURATION_MS = 1000;
const mylos = buildRestaurant({
  name: 'O Mylos',
  region: 'chania',
  photoUrls: ['/photos/mylos'],
  menuImageUrls: ['/photos/menu'],
});
const avli = buildRestaurant({
  region: 'chania',
  photoUrls: Array.from({ length: 8 }, (_, index) => `/photos/avli${index}`),
});
const restaurants = [mylos, avli, buildRestaurant({ region: 'lasithi' })];

type App = Awaited<ReturnType<typeof renderApp>>;

async function pressButton({ user, waitUntilIdle }: App, name: string | RegExp) {
  await user.press(screen.getByRole('button', { name }));
  await waitUntilIdle();
}

async function openOfflineGuide(app: App) {
  await app.user.press(screen.getByRole('tab', { name: 'More' }));
  await pressButton(app, /^Save guide for offline/);
  return app;
}

async function renderOfflineGuide() {
  return openOfflineGuide(await renderApp({ restaurants }));
}

async function removeChania(app: App) {
  await pressButton(app, 'Remove the photos of Chania');
  await app.advanceTime(SHEET_DURATION_MS);
  await pressButton(app, 'Remove photos');
  await app.advanceTime(SHEET_DURATION_MS);
}

it('shows the size of a region before downloading anything', async () => {
  const { device } = await renderOfflineGuide();

  expect(screen.getByText('10 photos · 1.0 MB')).toBeOnTheScreen();
  expect(device.downloads.requestedUrls).toEqual([]);
});

it('offers a retry, and no download, when the sizes fail to load', async () => {
  const server = createFakeServer({ restaurants });
  server.setFaultOnce('GET /catalog/offline-sizes', { failure: 'internalError' });
  const app = await openOfflineGuide(await renderApp({ server }));
  expect(screen.getByRole('button', { name: 'Save Chania' })).toBeDisabled();

  await pressButton(app, 'Try again');

  expect(screen.getByRole('button', { name: 'Save Chania' })).toBeEnabled();
});

it('says when the guide was last updated', async () => {
  const app = await renderApp({ restaurants });
  await app.goOffline();
  jest.setSystemTime(new Date('2027-07-10T09:00:00+03:00'));
  await app.bringToForeground();

  await openOfflineGuide(app);

  expect(screen.getByText('Updated yesterday at 20:00')).toBeOnTheScreen();
});

it('stores the photos and menu images of the saved region only', async () => {
  const app = await renderOfflineGuide();

  await pressButton(app, 'Save Chania');

  expect(screen.getByText('Saved · 1.0 MB')).toBeOnTheScreen();
  expect(app.device.fileStorage.files.size).toBe(10);
  expect(app.device.fileStorage.files.has('menu-full.jpg')).toBe(true);
});

it('saves every region at once', async () => {
  const app = await renderOfflineGuide();

  await pressButton(app, 'Save all of Crete · 1.1 MB');

  expect(app.device.fileStorage.files.size).toBe(11);
});

it('stops downloading and removes the partial files on cancel', async () => {
  const app = await renderOfflineGuide();
  app.device.downloads.delayMs = DOWNLOAD_DELAY_MS;
  await pressButton(app, 'Save Chania');
  await app.advanceTime(DOWNLOAD_DELAY_MS);
  expect(screen.getByText('4 of 10 photos')).toBeOnTheScreen();

  await pressButton(app, 'Cancel saving Chania');
  await app.advanceTime(3 * DOWNLOAD_DELAY_MS);

  expect(app.device.fileStorage.files.size).toBe(0);
});

it('continues after a restart without downloading a file twice', async () => {
  const app = await renderOfflineGuide();
  app.device.downloads.failure = { reason: 'network', urlPart: 'avli7' };
  await pressButton(app, 'Save Chania');
  app.device.downloads.failure = undefined;
  app.device.downloads.requestedUrls.length = 0;

  await app.restartApp();

  expect(app.device.downloads.requestedUrls).toEqual([expect.stringContaining('/photos/avli7')]);
});

it('retries a dropped transfer within a minute', async () => {
  const app = await renderOfflineGuide();
  app.device.downloads.failure = { reason: 'network' };
  await pressButton(app, 'Save Chania');
  expect(screen.getByText(/^Paused/)).toBeOnTheScreen();
  app.device.downloads.failure = undefined;

  await app.advanceTime(60_000);

  expect(screen.getByText('Saved · 1.0 MB')).toBeOnTheScreen();
});

it('downloads the other photos when the server lacks one', async () => {
  const app = await renderOfflineGuide();
  app.device.downloads.failure = { reason: 'status', status: 404, urlPart: 'mylos' };

  await pressButton(app, 'Save Chania');

  expect(screen.getByText('9 of 10 photos')).toBeOnTheScreen();
  expect(screen.getByText('Paused by a problem on our side.')).toBeOnTheScreen();
});

it('reports a full disk, and resumes on request', async () => {
  const app = await renderOfflineGuide();
  app.device.downloads.failure = { reason: 'storage' };
  await pressButton(app, 'Save Chania');
  expect(screen.getByText(/This phone is full/)).toBeOnTheScreen();
  app.device.downloads.failure = undefined;

  await pressButton(app, 'Resume saving Chania');

  expect(screen.getByText('Saved · 1.0 MB')).toBeOnTheScreen();
});

it('downloads the photos that a sync adds to a saved region', async () => {
  const app = await renderOfflineGuide();
  await pressButton(app, 'Save Chania');
  app.server.addRestaurant(buildRestaurant({ region: 'chania', photoUrls: ['/photos/new'] }));

  await pressButton(app, 'Update now');

  expect(app.device.fileStorage.files.has('new-card.jpg')).toBe(true);
});

it('keeps the photos of a favourite when its region is removed', async () => {
  const app = await renderApp({ restaurants, initialUrl: `kerasma://r/${mylos.id}` });
  await pressButton(app, 'Save O Mylos to favourites');
  await pressButton(app, 'Back');
  await openOfflineGuide(app);
  await pressButton(app, 'Save Chania');

  await removeChania(app);

  expect([...app.device.fileStorage.files.keys()]).toEqual(['mylos-card.jpg', 'menu-full.jpg']);
});

it('removes a region while storage writes fail on a full disk', async () => {
  const app = await renderOfflineGuide();
  app.device.keyValueStorage.failsWrites = true;
  await pressButton(app, 'Save Chania');

  await removeChania(app);

  expect(app.device.fileStorage.files.size).toBe(0);
});
