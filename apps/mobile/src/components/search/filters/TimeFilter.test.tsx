import { buildDailyHours, buildRestaurant } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { confirmPicker } from '../../../../test/confirmPicker';
import { renderApp } from '../../../../test/renderApp';
import {
  getListedNames,
  openSearch,
  pressButton,
  showResults,
  toggleChips,
} from '../../../../test/searchSteps';

const SUMMER_ONLY = buildRestaurant({ name: 'Summer Only', seasonMonths: [5, 6, 7, 8, 9, 10] });
const LUNCH_ONLY = buildRestaurant({ name: 'Lunch Only', hours: buildDailyHours('12:00', '16:00') });

async function renderSearch(now: string) {
  const app = await renderApp({ restaurants: [SUMMER_ONLY, LUNCH_ONLY], now });
  await openSearch(app);
  return app;
}

it('acceptance check 4: "Open now" excludes a restaurant that is out of season', async () => {
  const app = await renderSearch('2027-01-15T13:00:00+02:00');

  await toggleChips(app, 'Open now');
  await showResults(app);

  expect(getListedNames()).toEqual(['Lunch Only']);
});

it('shows the status on a date in May that is picked in January, and says so', async () => {
  const app = await renderSearch('2027-01-15T13:00:00+02:00');
  await toggleChips(app, 'Open now', 'Open this month');

  await pressButton(app, 'Pick a time');
  await pressButton(app, /^Date/);
  await confirmPicker('date', '2027-05-15');
  await pressButton(app, 'Use this time');
  await showResults(app);

  expect(getListedNames()).toEqual(['Summer Only']);
  expect(screen.getByText('Open · until 23:00')).toBeOnTheScreen();
  expect(screen.getByText('Sat 15 May at 21:00')).toBeOnTheScreen();
});

it('refuses a time that has passed', async () => {
  const app = await renderSearch('2027-07-09T20:00:00+03:00');
  await pressButton(app, 'Pick a time');

  await pressButton(app, /^Time on Crete/);
  await confirmPicker('time', '19:00');

  expect(screen.getByText('That time has passed. Pick a later one.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this time' })).toBeDisabled();
});

it('clears the picked time once it has passed', async () => {
  const app = await renderSearch('2027-07-09T20:59:00+03:00');
  await pressButton(app, 'Pick a time');
  await pressButton(app, /^Tonight/);
  expect(screen.getByRole('button', { name: 'Today, 21:00' })).toBeOnTheScreen();

  await app.advanceTime(2 * 60_000);

  expect(screen.getByRole('button', { name: 'Pick a time' })).toBeOnTheScreen();
});
