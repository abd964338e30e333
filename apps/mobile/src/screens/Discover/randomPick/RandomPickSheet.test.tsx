import { buildDailyHours, buildRestaurant } from '@kerasma/shared/test';
import { screen, within } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../../test/fakeDeviceServices';
import { renderApp } from '../../../../test/renderApp';

const SHEET_ANIMATION_MS = 500;

function buildTavernas(count: number) {
  return Array.from({ length: count }, (_, index) => buildRestaurant({ name: `Taverna ${index}` }));
}

function getPickedName() {
  return screen.getByRole('heading', { name: /^Taverna/ }).props.children;
}

function getSheet() {
  return within(screen.getAllByLabelText('How about…')[0]);
}

function createLocatedDevice() {
  const device = createFakeDeviceServices();
  device.location.permission = 'granted';
  return device;
}

describe('shaking', () => {
  it('acceptance check 3: six shakes among eight open restaurants repeat none', async () => {
    const { shakePhone } = await renderApp({ restaurants: buildTavernas(8) });
    const pickedNames = new Set();

    for (let shakeIndex = 0; shakeIndex < 6; shakeIndex += 1) {
      await shakePhone();
      pickedNames.add(getPickedName());
    }

    expect(pickedNames.size).toBe(6);
  });

  it('gives haptic feedback', async () => {
    const { device, shakePhone } = await renderApp({ restaurants: buildTavernas(1) });

    await shakePhone();

    expect(device.haptics.triggered).toEqual(['impact']);
  });

  it('never asks for location permission', async () => {
    const { device, shakePhone } = await renderApp({ restaurants: buildTavernas(1) });

    await shakePhone();

    expect(device.location.promptCount).toBe(0);
  });

  it('stops the sensor on another tab', async () => {
    const { device, user } = await renderApp({ restaurants: buildTavernas(1) });
    expect(device.accelerometer.isSubscribed).toBe(true);

    await user.press(screen.getByRole('tab', { name: 'Favourites' }));

    expect(device.accelerometer.isSubscribed).toBe(false);
  });

  it('stops the sensor in the background', async () => {
    const { device, sendToBackground } = await renderApp({ restaurants: buildTavernas(1) });

    await sendToBackground();

    expect(device.accelerometer.isSubscribed).toBe(false);
  });
});

describe('the sheet', () => {
  it('draws another restaurant on "Shake again"', async () => {
    const { user } = await renderApp({ restaurants: buildTavernas(2) });
    await user.press(screen.getByRole('button', { name: 'Surprise me' }));
    const firstName = getPickedName();

    await user.press(screen.getByRole('button', { name: 'Shake again' }));

    expect(getPickedName()).not.toBe(firstName);
  });

  it.each(['Open', 'Taverna 0'])('opens the detail on a press of "%s"', async name => {
    // An open restaurant's status would also match the name "Open".
    const restaurants = [buildRestaurant({ name: 'Taverna 0', hours: [] })];
    const { user, shakePhone, advanceTime } = await renderApp({ restaurants });
    await shakePhone();

    await user.press(getSheet().getByRole('button', { name }));
    await advanceTime(SHEET_ANIMATION_MS);

    expect(await screen.findByText('Opening hours')).toBeOnTheScreen();
  });

  it('offers Undo in front of the sheet when a favourite is removed', async () => {
    const { user, shakePhone } = await renderApp({ restaurants: buildTavernas(1) });
    await shakePhone();
    await user.press(getSheet().getByRole('button', { name: 'Save Taverna 0 to favourites' }));

    await user.press(getSheet().getByRole('button', { name: 'Remove Taverna 0 from favourites' }));

    expect(getSheet().getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('says so when nothing is open nearby', async () => {
    const restaurants = [buildRestaurant({ hours: buildDailyHours('08:00', '14:00') })];
    const { shakePhone } = await renderApp({ device: createLocatedDevice(), restaurants });

    await shakePhone();

    expect(screen.getByText('Nothing is open near you right now')).toBeOnTheScreen();
    expect(screen.getByText('Closed · opens tomorrow 08:00 · 0 m away')).toBeOnTheScreen();
  });

  it('says so when every open restaurant nearby has been shown', async () => {
    const { shakePhone } = await renderApp({ device: createLocatedDevice(), restaurants: buildTavernas(1) });

    await shakePhone();
    await shakePhone();

    expect(screen.getByText('You’ve seen everything open nearby')).toBeOnTheScreen();
  });
});

describe('locked filters', () => {
  async function renderWithLockedRegion(regionLabel: string) {
    const distant = buildRestaurant({ name: 'Taverna Far', region: 'chania', lat: 35.51, lng: 24.02 });
    const app = await renderApp({
      device: createLocatedDevice(),
      restaurants: [...buildTavernas(3), distant],
    });
    await app.shakePhone();
    await app.user.press(screen.getByRole('button', { name: 'Lock Region' }));
    await app.user.press(screen.getByRole('radio', { name: regionLabel }));
    return app;
  }

  it('draws from a locked region beyond 25 km', async () => {
    await renderWithLockedRegion('Chania');

    expect(getPickedName()).toBe('Taverna Far');
  });

  it('offers to unlock when nothing matches', async () => {
    const { user } = await renderWithLockedRegion('Lasithi');

    await user.press(screen.getByRole('button', { name: 'Unlock all' }));

    expect(getPickedName()).toMatch(/^Taverna \d/);
  });
});
