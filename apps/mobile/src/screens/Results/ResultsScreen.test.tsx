import type { Restaurant } from '@kerasma/shared';
import { buildDailyHours, buildRestaurant } from '@kerasma/shared/test';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { getListedNames, openSearch, pressButton, showResults, toggleChips } from '../../../test/searchSteps';

const ZORBAS = buildRestaurant({ name: 'Zorbas', region: 'chania', lat: 35.51, lng: 24.02, likeCount: 1 });
const AVLI = buildRestaurant({
  name: 'Avli',
  region: 'chania',
  lat: 35.52,
  lng: 24.03,
  features: ['seaView'],
});
const MYLOS = buildRestaurant({
  name: 'Mylos',
  hours: buildDailyHours('12:00', '16:00'),
  likeCount: 174,
  dislikeCount: 7,
});

async function renderResults({
  restaurants = [ZORBAS, AVLI, MYLOS],
  chips = [],
}: { restaurants?: Restaurant[]; chips?: (string | RegExp)[] } = {}) {
  const app = await renderApp({ restaurants });
  await openSearch(app);
  await toggleChips(app, ...chips);
  await showResults(app);
  return app;
}

async function showMap({ user }: Awaited<ReturnType<typeof renderApp>>) {
  await user.press(screen.getByRole('tab', { name: 'Map' }));
}

it('acceptance check 6: the list and the map show the same matches of a region and a price', async () => {
  const expensive = buildRestaurant({ name: 'Expensive', region: 'chania', priceLevel: 3 });
  const app = await renderResults({
    restaurants: [ZORBAS, AVLI, MYLOS, expensive],
    chips: ['Chania', /^€€,/],
  });
  expect(getListedNames()).toEqual(['Zorbas', 'Avli']);

  await showMap(app);

  expect(screen.getAllByTestId('map-marker')).toHaveLength(2);
});

describe('list', () => {
  it('sorts by name', async () => {
    const app = await renderResults();

    await pressButton(app, /Best match/);
    await app.user.press(screen.getByRole('radio', { name: 'Name A–Z' }));
    await app.advanceTime(500);

    expect(getListedNames()).toEqual(['Avli', 'Mylos', 'Zorbas']);
  });

  it('hides the distance sort without a position', async () => {
    const app = await renderResults();

    await pressButton(app, /Best match/);

    expect(screen.getByRole('radio', { name: 'Best match' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Nearest first' })).toBeNull();
  });

  it('orders all the diners’ favourites by the confidence of their like share', async () => {
    const app = await renderApp({ restaurants: [ZORBAS, AVLI, MYLOS] });

    await pressButton(app, 'See all: Diners’ favourites');

    expect(getListedNames()).toEqual(['Mylos', 'Zorbas', 'Avli']);
  });

  it('loads a new restaurant on pull to refresh', async () => {
    const app = await renderResults({ restaurants: [ZORBAS] });
    app.server.addRestaurant(AVLI);

    await fireEventAsync(screen.getByText('Zorbas'), 'refresh');
    await app.waitUntilIdle();

    expect(getListedNames()).toEqual(['Zorbas', 'Avli']);
  });

  it('renders no other row again when a favourite is toggled', async () => {
    const app = await renderResults();
    // A host element receives a new props object whenever its parent renders.
    const getOtherRowProps = () => [
      screen.getByText('Avli').props,
      screen.getByLabelText(/^Save Avli/).props,
    ];
    const propsBefore = getOtherRowProps();

    await pressButton(app, 'Save Zorbas to favourites');

    expect(screen.getByRole('button', { name: 'Remove Zorbas from favourites' })).toBeOnTheScreen();
    getOtherRowProps().forEach((props, index) => expect(props).toBe(propsBefore[index]));
  });
});

describe('filters', () => {
  it('removes an active filter from its chip', async () => {
    const app = await renderResults({ chips: ['Heraklion'] });

    await toggleChips(app, 'Heraklion');

    expect(getListedNames()).toHaveLength(3);
  });

  it('applies a change in the filter sheet to the Search tab’s filter', async () => {
    const app = await renderResults();

    await pressButton(app, 'Filters');
    await toggleChips(app, 'Heraklion');
    await pressButton(app, 'Show results (1)');
    await pressButton(app, 'Back');

    expect(screen.getByRole('checkbox', { name: 'Heraklion' })).toBeChecked();
  });

  it('leaves the Search tab’s filter alone when opened from Discover', async () => {
    const app = await renderApp({ restaurants: [ZORBAS, AVLI, MYLOS] });
    await pressButton(app, /^Chania/);

    await toggleChips(app, 'Sea view');
    expect(getListedNames()).toEqual(['Avli']);
    await openSearch(app);

    expect(screen.getByRole('button', { name: 'Show results (3)' })).toBeOnTheScreen();
  });

  it('offers to remove the filter that excludes most', async () => {
    const app = await renderResults({ chips: ['Heraklion', 'Open now'] });
    expect(screen.getByText('Without “Heraklion” there are 2.')).toBeOnTheScreen();

    await pressButton(app, 'Remove “Heraklion”');

    expect(getListedNames()).toEqual(['Zorbas', 'Avli']);
  });

  it('resets a filter that no single removal helps', async () => {
    const app = await renderResults({ chips: ['Lasithi', 'Italian'] });
    expect(screen.getByText('No restaurants match — loosen your filters')).toBeOnTheScreen();

    await pressButton(app, 'Reset');

    expect(getListedNames()).toHaveLength(3);
  });
});

describe('map', () => {
  it('labels each pin with its open status', async () => {
    await showMap(await renderResults());

    expect(screen.getByRole('button', { name: 'Zorbas, Open' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mylos, Closed' })).toBeOnTheScreen();
  });

  it('gives directions from the preview of a pin', async () => {
    const app = await renderResults();
    await showMap(app);

    await pressButton(app, 'Avli, Open');
    await pressButton(app, 'Directions');

    expect(app.device.links.openedDirections).toEqual([
      { destination: { lat: 35.52, lng: 24.03 }, label: 'Avli' },
    ]);
  });

  it('opens a member of a cluster that cannot split', async () => {
    const app = await renderResults({ restaurants: [MYLOS, buildRestaurant({ name: 'Upstairs' })] });
    await showMap(app);

    await pressButton(app, 'Group of 2 restaurants');
    expect(getListedNames()).toEqual(['Upstairs', 'Mylos']);
    await pressButton(app, /^Mylos/);

    expect(await screen.findByRole('heading', { name: 'Mylos' })).toBeOnTheScreen();
  });

  it('asks for permission and moves to the diner’s position', async () => {
    const app = await renderResults({ restaurants: [ZORBAS] });
    await showMap(app);

    await pressButton(app, 'Show my position');

    expect(screen.getByTestId('map-user-position')).toBeOnTheScreen();
    expect(app.device.map.shownBounds).toEqual([expect.objectContaining({ west: expect.closeTo(25.12, 1) })]);
  });

  it('offers Settings when the locate button is denied permission', async () => {
    const app = await renderResults();
    app.device.location.promptAnswer = 'denied';
    await showMap(app);

    await pressButton(app, 'Show my position');
    await pressButton(app, 'Open settings');

    expect(app.device.location.openedSettings).toEqual(['permission']);
  });
});
