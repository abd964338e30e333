import { buildRestaurant } from '@kerasma/shared/test';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { getListedNames, openSearch, pressButton, showResults, toggleChips } from '../../../test/searchSteps';

const MYLOS = buildRestaurant({
  name: 'O Mylos',
  nameGreek: 'Ο Μύλος',
  region: 'chania',
  area: 'Platanias',
  menu: [{ section: 'Mains', name: 'Grilled octopus', nameGreek: 'Χταπόδι σχάρας' }],
});
const FAROS = buildRestaurant({ name: 'Faros', region: 'chania', area: 'Souda', features: ['parking'] });
const AMMOS = buildRestaurant({ name: 'Ammos', region: 'lasithi', area: 'Sitia', cuisines: ['seafood'] });

async function renderSearch() {
  const app = await renderApp({ restaurants: [MYLOS, FAROS, AMMOS] });
  await openSearch(app);
  return app;
}

function getSearchField() {
  return screen.getByLabelText('Restaurant, village or dish');
}

async function typeText(text: string) {
  await fireEventAsync(getSearchField(), 'focus');
  await fireEventAsync.changeText(getSearchField(), text);
}

describe('filters', () => {
  it('counts the results as the filter changes', async () => {
    const app = await renderSearch();

    await toggleChips(app, 'Chania', 'Parking');

    expect(screen.getByRole('button', { name: 'Show results (1)' })).toBeOnTheScreen();
  });

  it('selects a region from the map', async () => {
    await renderSearch();

    await fireEventAsync.press(screen.getByTestId('region-lasithi', { includeHiddenElements: true }));

    expect(screen.getByRole('checkbox', { name: 'Lasithi' })).toBeChecked();
  });

  it('narrows only the region of the chosen area', async () => {
    const app = await renderSearch();
    await toggleChips(app, 'Chania', 'Lasithi');

    await pressButton(app, /^Area/);
    await app.user.press(screen.getByRole('radio', { name: /^Souda/ }));
    await app.advanceTime(500);
    await showResults(app);

    expect(getListedNames().sort()).toEqual(['Ammos', 'Faros']);
  });

  it('finds an area in the picker by its Greek spelling', async () => {
    const app = await renderSearch();
    await pressButton(app, /^Area/);

    await app.user.paste(screen.getByLabelText('Town, village or beach'), 'σητεια');

    expect(screen.getByRole('radio')).toHaveTextContent(/^Sitia/);
  });

  it('clears the chips and the text on Reset', async () => {
    const app = await renderSearch();
    await toggleChips(app, 'Seafood');
    await typeText('ammos');
    await pressButton(app, 'Filters');

    await pressButton(app, 'Reset');

    expect(getSearchField()).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Show results (3)' })).toBeOnTheScreen();
  });

  it('keeps the filter after a restart', async () => {
    const app = await renderSearch();
    await toggleChips(app, 'Seafood');

    await app.restartApp();
    await openSearch(app);

    expect(screen.getByRole('checkbox', { name: 'Seafood' })).toBeChecked();
  });
});

describe('text', () => {
  it('opens a restaurant from its completion', async () => {
    const app = await renderSearch();
    await typeText('μυλοσ');

    await pressButton(app, /^O Mylos/);

    expect(screen.getByRole('heading', { name: 'O Mylos' })).toBeOnTheScreen();
  });

  it('lists the restaurants of an area from its completion', async () => {
    const app = await renderSearch();
    await typeText('soud');

    await pressButton(app, /^Souda/);

    expect(getListedNames()).toEqual(['Faros']);
  });

  it('lists the restaurants that serve a dish from its completion', async () => {
    const app = await renderSearch();
    await typeText('htapodi');

    await pressButton(app, /^Grilled octopus/);

    expect(getListedNames()).toEqual(['O Mylos']);
  });

  it('names the matched dish on a result', async () => {
    const app = await renderSearch();
    await typeText('htapodi');

    await showResults(app);

    expect(screen.getByRole('button', { name: /^O Mylos/ })).toHaveTextContent(/Grilled octopus/);
  });

  it('repeats a recent search', async () => {
    const app = await renderSearch();
    await typeText('faros');
    await showResults(app);
    await pressButton(app, 'Back');
    await typeText('');

    await pressButton(app, 'faros');

    expect(getListedNames()).toEqual(['Faros']);
  });

  it('starts in typing mode when opened from the search button of Discover', async () => {
    const app = await renderApp({ restaurants: [MYLOS] });

    await pressButton(app, 'Search the guide');

    expect(screen.getByText('Spell it any way you like')).toBeOnTheScreen();
  });
});

it('says that it is offline on both screens, and searches the stored catalog', async () => {
  const app = await renderSearch();
  await app.goOffline();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await typeText('milos');
  await showResults(app);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(getListedNames()).toEqual(['O Mylos']);
});
