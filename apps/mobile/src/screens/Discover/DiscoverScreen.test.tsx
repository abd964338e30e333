import { buildDailyHours, buildRestaurant } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../test/fakeDeviceServices';
import { renderApp } from '../../../test/renderApp';

describe('open restaurants', () => {
  it('titles the section "Open now" without a position', async () => {
    await renderApp({ restaurants: [buildRestaurant()] });

    expect(screen.getByRole('heading', { name: 'Open now' })).toBeOnTheScreen();
  });

  it('reads the position without a prompt when permission is already granted', async () => {
    const device = createFakeDeviceServices();
    device.location.permission = 'granted';

    await renderApp({ device, restaurants: [buildRestaurant()] });

    expect(screen.getByRole('heading', { name: 'Open near you' })).toBeOnTheScreen();
    expect(device.location.promptCount).toBe(0);
  });

  it('updates the open status each minute', async () => {
    const restaurant = buildRestaurant({ hours: buildDailyHours('12:00', '20:30') });
    const { advanceTime } = await renderApp({ restaurants: [restaurant] });
    expect(screen.getByText('Open · until 20:30')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(screen.getByText('Closes soon · 20:30')).toBeOnTheScreen();
  });

  it('updates the open status on return to the foreground', async () => {
    const { sendToBackground, bringToForeground } = await renderApp({ restaurants: [buildRestaurant()] });
    await sendToBackground();

    jest.setSystemTime(new Date('2027-07-10T03:00:00+03:00'));
    await bringToForeground();

    expect(screen.getByText('Every kitchen is closed right now')).toBeOnTheScreen();
  });

  it('drops a restaurant that closed while another tab was in front', async () => {
    const restaurant = buildRestaurant({ hours: buildDailyHours('12:00', '20:01') });
    const { user, advanceTime } = await renderApp({ restaurants: [restaurant] });
    await user.press(screen.getByRole('tab', { name: 'Favourites' }));
    await advanceTime(60_000);

    await user.press(screen.getByRole('tab', { name: 'Discover' }));

    expect(screen.getByText('Every kitchen is closed right now')).toBeOnTheScreen();
  });
});

it('promises no open restaurant to a diner who is not on Crete', async () => {
  const device = createFakeDeviceServices();
  device.location.permission = 'granted';
  device.location.positionResult = { kind: 'located', coordinates: { lat: 52.52, lng: 13.4 } };

  await renderApp({ device, restaurants: [buildRestaurant()] });

  expect(screen.getByText('We’ll pick somewhere for your trip')).toBeOnTheScreen();
});

describe('browsing', () => {
  it('opens the restaurants of a region', async () => {
    const restaurants = [buildRestaurant({ region: 'lasithi' }), buildRestaurant({ region: 'chania' })];
    const { user } = await renderApp({ restaurants });

    await user.press(screen.getByRole('button', { name: 'Lasithi' }));

    expect(await screen.findByText('1 restaurant')).toBeOnTheScreen();
  });

  it('offers only the cuisines that the guide has', async () => {
    await renderApp({ restaurants: [buildRestaurant({ cuisines: ['seafood'] })] });

    expect(screen.getByRole('button', { name: 'Seafood' })).toHaveTextContent(/1 place/);
    expect(screen.queryByText('Italian')).toBeNull();
  });

  it('ranks 174 likes of 181 above 1 like of 1', async () => {
    await renderApp({
      restaurants: [
        buildRestaurant({ name: 'One Vote', likeCount: 1 }),
        buildRestaurant({ name: 'Many Votes', likeCount: 174, dislikeCount: 7 }),
      ],
    });

    expect(screen.getByRole('button', { name: '181 votes' })).toHaveTextContent(/^1Many Votes/);
  });

  it('shows Greek text and names on a Greek phone', async () => {
    const device = createFakeDeviceServices();
    device.system.preferredLanguages = ['de', 'el', 'en'];

    await renderApp({ device, restaurants: [buildRestaurant({ nameGreek: 'Ο Μύλος' })] });

    expect(screen.getByRole('heading', { name: 'Ανοιχτά τώρα' })).toBeOnTheScreen();
    expect(screen.getByText('Ο Μύλος')).toBeOnTheScreen();
  });
});

describe('without restaurants', () => {
  it('explains a first launch without signal', async () => {
    const device = createFakeDeviceServices();
    device.network.setOnline(false);

    await renderApp({ device, restaurants: [buildRestaurant()] });

    expect(screen.getByText('Connect once to get the guide')).toBeOnTheScreen();
  });

  it('says that the guide is empty when it lists nothing', async () => {
    await renderApp();

    expect(screen.getByText('The guide is on its way')).toBeOnTheScreen();
  });
});
