import { buildRestaurant } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { HERAKLION_CENTRE } from '../../../test/fakeDevice/sensors';
import { createFakeDeviceServices, type FakeDeviceServices } from '../../../test/fakeDeviceServices';
import { renderApp } from '../../../test/renderApp';
import { getListedNames, pressButton, toggleChips } from '../../../test/searchSteps';

const KILOMETERS_PER_LATITUDE_DEGREE = 111.195;

function buildRestaurantAt(kilometers: number) {
  const lat = HERAKLION_CENTRE.lat - kilometers / KILOMETERS_PER_LATITUDE_DEGREE;
  return buildRestaurant({ name: `Taverna ${kilometers}`, lat, lng: HERAKLION_CENTRE.lng });
}

async function openNearby(location: Partial<FakeDeviceServices['location']>, distancesKilometers = [1]) {
  const device = createFakeDeviceServices();
  Object.assign(device.location, location);
  const app = await renderApp({ device, restaurants: distancesKilometers.map(buildRestaurantAt) });
  await pressButton(app, 'Nearby');
  return app;
}

it('acceptance check 1: lists the restaurants within 10 km, nearest first', async () => {
  await openNearby({ permission: 'granted' }, [12, 3, 1]);

  expect(getListedNames()).toEqual(['Taverna 1', 'Taverna 3']);
  expect(screen.getByText('3.0 km')).toBeOnTheScreen();
});

it('acceptance check 2: explains a denied permission and opens Settings', async () => {
  const app = await openNearby({ permission: 'denied', promptAnswer: 'denied' });
  expect(screen.getByText(/^Kerasma uses your position/)).toBeOnTheScreen();

  await pressButton(app, 'Open settings');

  expect(app.device.location.openedSettings).toEqual(['permission']);
});

it('recovers when the diner returns from Settings with permission granted', async () => {
  const app = await openNearby({ promptAnswer: 'denied' });

  await app.sendToBackground();
  app.device.location.permission = 'granted';
  await app.bringToForeground();

  expect(getListedNames()).toEqual(['Taverna 1']);
});

it('offers the prompt again when Settings has reset the permission', async () => {
  const app = await openNearby({ promptAnswer: 'denied' });
  await pressButton(app, 'Open settings');

  await app.sendToBackground();
  app.device.location.permission = 'undetermined';
  await app.bringToForeground();

  expect(screen.getByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
});

it('explains itself while the permission prompt is open', async () => {
  await openNearby({ requestPermission: () => new Promise(() => undefined) });

  expect(screen.getByRole('button', { name: 'Allow location' })).toBeBusy();
});

it('says that it is locating until the position arrives', async () => {
  const app = await openNearby({ positionDelayMs: 3000 });
  expect(screen.getByText('Finding where you are…')).toBeOnTheScreen();

  await app.advanceTime(3000);

  expect(getListedNames()).toEqual(['Taverna 1']);
});

it('opens the system’s switch when location services are off', async () => {
  const app = await openNearby({ positionResult: { kind: 'servicesOff' } });

  await pressButton(app, 'Open settings');

  expect(app.device.location.openedSettings).toEqual(['services']);
});

it('tries again after a timeout', async () => {
  const app = await openNearby({ positionResult: { kind: 'timedOut' } });
  app.device.location.positionResult = { kind: 'located', coordinates: HERAKLION_CENTRE };

  await pressButton(app, 'Try again');

  expect(getListedNames()).toEqual(['Taverna 1']);
});

it('offers the nearest restaurants beyond 10 km when none is within it', async () => {
  const app = await openNearby({}, [30, 14]);
  expect(screen.getByText('The nearest is Taverna 14, 14.0 km away.')).toBeOnTheScreen();

  await pressButton(app, 'Show the nearest');

  expect(getListedNames()).toEqual(['Taverna 14', 'Taverna 30']);
});

it('offers to remove a filter when that gives results within 10 km', async () => {
  const app = await openNearby({});

  await toggleChips(app, 'Sea view');

  expect(screen.getByText('Without “Sea view” there is 1.')).toBeOnTheScreen();
});

it('offers the regions to a diner who is not on Crete', async () => {
  const app = await openNearby({
    positionResult: { kind: 'located', coordinates: { lat: 52.52, lng: 13.4 } },
  });
  expect(screen.getByText('You’re not on Crete')).toBeOnTheScreen();

  await pressButton(app, 'Heraklion');

  expect(getListedNames()).toEqual(['Taverna 1']);
});
