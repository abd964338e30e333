import type { MenuItem, Restaurant } from '@kerasma/shared';
import { buildDailyHours, buildRestaurant } from '@kerasma/shared/test';
import { screen, within } from '@testing-library/react-native';
import { createFakeDeviceServices } from '../../../test/fakeDeviceServices';
import { API_BASE_URL, renderApp } from '../../../test/renderApp';

const FRIDAY = 5;
const WEDNESDAY = 3;

async function openRestaurant(overrides: Partial<Restaurant>, options: Parameters<typeof renderApp>[0] = {}) {
  const restaurant = buildRestaurant(overrides);
  const app = await renderApp({
    restaurants: [restaurant],
    initialUrl: `kerasma://r/${restaurant.id}`,
    ...options,
  });
  return { ...app, restaurant };
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('status and hours', () => {
  it('acceptance check 4: shows "Closed for the season" in January for a May to October season', async () => {
    await openRestaurant({ seasonMonths: [5, 6, 7, 8, 9, 10] }, { now: '2027-01-15T20:00:00+02:00' });

    expect(screen.getByText('Closed for the season')).toBeOnTheScreen();
    expect(screen.getByText('Reopens in May · open May to October')).toBeOnTheScreen();
  });

  it('acceptance check 5: is open on Saturday at 00:30 during a Friday span of 19:00–01:00', async () => {
    const hours = [{ weekday: FRIDAY, opens: '19:00', closes: '01:00' }];

    await openRestaurant({ hours }, { now: '2027-07-10T00:30:00+03:00' });

    expect(screen.getByText('Open · until 01:00')).toBeOnTheScreen();
  });

  it('names the reopening date during a dated closure', async () => {
    const closedDateRanges = [{ from: '2027-12-24', to: '2027-12-31' }];

    await openRestaurant({ closedDateRanges }, { now: '2027-12-29T13:00:00+02:00' });

    expect(screen.getByText('Temporarily closed')).toBeOnTheScreen();
    expect(screen.getByText('Reopens 1 January')).toBeOnTheScreen();
  });

  it('lists only the closures that have not ended, soonest first', async () => {
    await openRestaurant({
      closedDateRanges: [
        { from: '2027-12-24', to: '2028-01-02' },
        { from: '2027-05-01', to: '2027-05-03' },
        { from: '2027-08-15', to: '2027-08-15' },
      ],
    });

    expect(screen.getAllByText(/^Closed /).map(text => text.props.children)).toEqual([
      'Closed on 15 August',
      'Closed 24 December to 2 January 2028',
    ]);
  });

  it('marks the island weekday as today while it is still the previous day in UTC', async () => {
    await openRestaurant({ hours: buildDailyHours('12:00', '16:00') }, { now: '2027-07-08T21:30:00Z' });

    expect(screen.getByLabelText('Today, Friday: 12:00–16:00')).toBeOnTheScreen();
  });

  it('does not present the usual hours as today’s during a closure', async () => {
    await openRestaurant({ closedDateRanges: [{ from: '2027-07-09', to: '2027-07-09' }] });

    expect(screen.getByLabelText('Friday: 12:00–23:00')).toBeOnTheScreen();
  });

  it('orders the spans of a split shift', async () => {
    await openRestaurant({
      hours: [
        { weekday: WEDNESDAY, opens: '19:00', closes: '23:30' },
        { weekday: WEDNESDAY, opens: '12:00', closes: '16:00' },
      ],
    });

    expect(screen.getByLabelText('Wednesday: 12:00–16:00, 19:00–23:30')).toBeOnTheScreen();
  });

  it('does not call every day closed when there are no hours', async () => {
    await openRestaurant({ hours: [] });

    expect(screen.getByText('Hours not listed')).toBeOnTheScreen();
    expect(screen.queryByText('Closed')).not.toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('acceptance check 7: hides Facebook when the field is empty, and Call dials the number', async () => {
    const { device, user } = await openRestaurant({ phone: '+302821012345' });

    await user.press(getButton('Call'));

    expect(screen.queryByRole('button', { name: 'Facebook' })).not.toBeOnTheScreen();
    expect(device.links.openedUrls).toEqual(['tel:+302821012345']);
  });

  it('says so when no app opens a link', async () => {
    const { device, user } = await openRestaurant({ email: 'info@example.gr' });
    device.links.hasHandler = false;

    await user.press(getButton('Email'));

    expect(await screen.findByText('No app on this phone can open that.')).toBeOnTheScreen();
  });

  it('opens directions to the coordinates', async () => {
    const { device, user } = await openRestaurant({ name: 'Fish & Raki (Port)', lat: 35.5161, lng: 24.0181 });

    await user.press(getButton('Directions'));

    expect(device.links.openedDirections).toEqual([
      { destination: { lat: 35.5161, lng: 24.0181 }, label: 'Fish & Raki (Port)' },
    ]);
  });

  it('shares the name, the region and the public link', async () => {
    const { device, user, restaurant } = await openRestaurant({
      name: 'Fish & Raki',
      area: 'Souda',
      region: 'chania',
    });

    await user.press(getButton('Share'));

    expect(device.share.sharedLinks).toEqual([
      {
        title: 'Fish & Raki',
        message: 'Fish & Raki (Souda, Chania), recommended by Kerasma',
        url: `https://guide.example/r/${restaurant.id}`,
      },
    ]);
  });
});

describe('content', () => {
  it('falls back to the Greek write-up', async () => {
    await openRestaurant({ descriptionGreek: 'Ψάρι από το καΐκι της οικογένειας.' });

    expect(screen.getByText('Ψάρι από το καΐκι της οικογένειας.')).toBeOnTheScreen();
  });

  it('says that the distance is a straight line', async () => {
    const device = createFakeDeviceServices();
    device.location.permission = 'granted';

    await openRestaurant({ lat: 35.3771 }, { device });

    expect(screen.getByText('4.2 km away in a straight line')).toBeOnTheScreen();
  });

  it('explains a dish that is in the glossary', async () => {
    await openRestaurant({ menu: [{ section: 'To start', name: 'Dakos', priceEur: 6.5 }] });

    expect(screen.getByText('Barley rusk with grated tomato and soft cheese')).toBeOnTheScreen();
  });

  it('shows each menu section once when its items are not adjacent', async () => {
    const menu = ['Grill', 'Salads', 'Grill'].map((section, index) => ({ section, name: `Dish ${index}` }));

    await openRestaurant({ menu });

    expect(screen.getAllByRole('heading', { name: 'Grill' })).toHaveLength(1);
  });

  it('collapses a long menu until the diner asks for all of it', async () => {
    const menu = Array.from({ length: 20 }, (_, index): MenuItem => ({
      section: 'Mains',
      name: `Dish ${index + 1}`,
    }));
    const { user } = await openRestaurant({ menu });
    expect(screen.queryByText('Dish 20')).not.toBeOnTheScreen();

    await user.press(getButton('Show all 20 dishes'));

    expect(screen.getByText('Dish 20')).toBeOnTheScreen();
  });

  it('opens the pressed menu image at full size', async () => {
    const { user } = await openRestaurant({ menuImageUrls: ['/photos/front', '/photos/back'] });

    await user.press(getButton('Menu page 2 of 2'));

    expect(within(screen.getByTestId('image-viewer')).getByText('2 / 2')).toBeOnTheScreen();
    expect(screen.getByTestId('image-viewer-image')).toHaveProp('source', {
      uri: `${API_BASE_URL}/photos/back?width=1920`,
    });
  });

  it('says offline that the menu images are not stored', async () => {
    const { goOffline } = await openRestaurant({ menuImageUrls: ['/photos/front'] });

    await goOffline();

    expect(screen.getByText(/The printed menu isn’t saved/)).toBeOnTheScreen();
  });

  it('shows the Greek name, address and locality for a driver', async () => {
    const { user } = await openRestaurant({
      nameGreek: 'Ο Μύλος',
      addressGreek: 'Δαιδάλου 3',
      areaGreek: 'Παλιά Πόλη',
    });

    await user.press(getButton('Show in Greek for a driver'));

    expect(screen.getByRole('heading', { name: 'Ο Μύλος' })).toBeOnTheScreen();
    expect(screen.getByText('Δαιδάλου 3')).toBeOnTheScreen();
    expect(screen.getByText('Παλιά Πόλη, Ηράκλειο')).toBeOnTheScreen();
  });
});
