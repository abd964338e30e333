import { buildRestaurant, buildReview, buildSuggestion } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { openTab, renderEditorTab } from '../../../../test/editorSteps';
import { createFakeServer } from '../../../../test/fakeServer';
import { pressButton } from '../../../../test/searchSteps';

const restaurant = buildRestaurant({ name: 'Tria Kymata' });
const suggestion = buildSuggestion({ name: 'Kokkini Karekla', note: 'Six tables behind the church.' });
const mistakeReport = buildSuggestion({
  name: restaurant.name,
  restaurantId: restaurant.id,
  mistakeType: 'wrongHours',
  note: 'Closed on Mondays.',
});

async function renderQueue(options: Parameters<typeof renderEditorTab>[0] = { suggestions: [suggestion] }) {
  const app = await renderEditorTab(options);
  await openTab(app, /^Suggestions/);
  return app;
}

it('counts each queue on its segment, and both on the tab', async () => {
  const reviews = [buildReview({ restaurantId: restaurant.id, status: 'flagged' })];

  await renderEditorTab({ restaurants: [restaurant], suggestions: [suggestion, mistakeReport], reviews });

  expect(screen.getByRole('tab', { name: 'Suggestions 2' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Flagged 1' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Editor, 3 waiting' })).toBeOnTheScreen();
});

it('refreshes the tab’s count on return to the foreground', async () => {
  const { server, sendToBackground, bringToForeground } = await renderEditorTab();
  await sendToBackground();
  server.state.suggestions.push({ ...suggestion, authorId: 'another-diner' });

  await bringToForeground();

  expect(screen.getByRole('tab', { name: 'Editor, 1 waiting' })).toBeOnTheScreen();
});

it('opens the prefilled draft with the diner’s note on Accept', async () => {
  const app = await renderQueue();

  await pressButton(app, 'Accept');

  expect(await screen.findByDisplayValue('Kokkini Karekla')).toBeOnTheScreen();
  expect(screen.getByText(/Six tables behind the church/)).toBeOnTheScreen();
});

it('keeps the diner’s note with changes that were kept for later', async () => {
  const app = await renderQueue();
  await pressButton(app, 'Accept');
  await app.user.paste(await screen.findByLabelText('Name'), 'I Kokkini Karekla');
  await pressButton(app, 'Back');
  await pressButton(app, 'Keep for later');
  await openTab(app, 'Restaurants');

  await pressButton(app, /^Kept for later/);

  expect(screen.getByText(/Six tables behind the church/)).toBeOnTheScreen();
});

it('labels a mistake report with its type', async () => {
  await renderQueue({ restaurants: [restaurant], suggestions: [mistakeReport] });

  expect(screen.getByText('Mistake report · Wrong hours')).toBeOnTheScreen();
});

it('opens the reported restaurant with the report on Accept', async () => {
  const app = await renderQueue({ restaurants: [restaurant], suggestions: [mistakeReport] });

  await pressButton(app, 'Accept');

  expect(await screen.findByText(/Wrong hours · Closed on Mondays/)).toBeOnTheScreen();
  expect(app.server.getRequests('GET /editor/restaurants/:id')[0]?.id).toBe(restaurant.id);
});

it('rejects a suggestion after confirmation', async () => {
  const app = await renderQueue();

  await pressButton(app, 'Reject');
  await pressButton(app, 'Yes, reject it');
  await app.waitUntilIdle();

  expect(app.server.state.suggestions[0]?.status).toBe('rejected');
  expect(screen.getByText('No suggestions waiting')).toBeOnTheScreen();
});

it('keeps the card and explains when Accept fails offline', async () => {
  const app = await renderQueue();
  await app.goOffline();

  await pressButton(app, 'Accept');

  expect(screen.getByText(/Try again when you have a signal/)).toBeOnTheScreen();
  expect(screen.getByText('Kokkini Karekla')).toBeOnTheScreen();
});

it('drops a suggestion that another editor rejected first', async () => {
  const app = await renderQueue();
  for (const stored of app.server.state.suggestions) stored.status = 'rejected';

  await pressButton(app, 'Accept');

  expect(screen.getByText('This was changed in the meantime.')).toBeOnTheScreen();
  expect(screen.getByText('No suggestions waiting')).toBeOnTheScreen();
});

it('loads on retry after a server failure', async () => {
  const server = createFakeServer({ suggestions: [suggestion] });
  server.setFault('GET /editor/suggestions', { failure: 'internalError' });
  const app = await renderQueue({ server });
  server.clearFaults();

  await pressButton(app, 'Try again');

  expect(screen.getByText('Kokkini Karekla')).toBeOnTheScreen();
});
