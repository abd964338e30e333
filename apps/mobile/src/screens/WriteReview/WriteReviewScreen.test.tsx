import { buildRestaurant, buildReview } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { renderDinerApp, type DinerAppOptions } from '../../../test/dinerSteps';

const POST_ROUTE = 'POST /restaurants/:id/reviews';
const TEXT = 'Lovely octopus here.';
const restaurant = buildRestaurant({ name: 'O Mylos' });
const otherRestaurant = buildRestaurant();
const initialUrl = `kerasma://r/${restaurant.id}`;

async function openRestaurant(options: DinerAppOptions = {}) {
  const app = await renderDinerApp({ restaurants: [restaurant, otherRestaurant], initialUrl, ...options });

  async function writeReview(text: string) {
    await app.pressButtons('Write review');
    await app.user.press(screen.getByRole('radio', { name: '4 stars' }));
    await app.user.paste(screen.getByLabelText('Your name'), 'Maria');
    await app.user.paste(screen.getByLabelText('Your review'), text);
  }
  return { ...app, writeReview };
}

it('acceptance check 10: blocks a review of 5 characters, and lists one of 20 first', async () => {
  const reviews = [buildReview({ restaurantId: restaurant.id, text: 'Older octopus.' })];
  const { writeReview, pressButtons, server, user } = await openRestaurant({ reviews });

  await writeReview('Great');
  await pressButtons('Post review');
  expect(screen.getByText('Write at least 10 characters')).toBeOnTheScreen();
  expect(server.getRequests(POST_ROUTE)).toEqual([]);

  await user.paste(screen.getByLabelText('Your review'), TEXT);
  await pressButtons('Post review', 'See all 2');
  expect(screen.getAllByText(/octopus/).map(element => element.props.children)).toEqual([
    TEXT,
    'Older octopus.',
  ]);
});

it('asks for a rating', async () => {
  const { pressButtons } = await openRestaurant();

  await pressButtons('Write review', 'Post review');

  expect(screen.getByText('Choose 1 to 5 stars')).toBeOnTheScreen();
});

it('counts code points after trimming', async () => {
  const { writeReview } = await openRestaurant();

  await writeReview('  🐙🐙🐙  ');

  expect(screen.getByText('3 / 1000')).toBeOnTheScreen();
});

it('remembers the author name for the next review', async () => {
  const { writeReview, pressButtons, restartApp } = await openRestaurant();
  await writeReview(TEXT);
  await pressButtons('Post review');

  await restartApp({ initialUrl: `kerasma://r/${otherRestaurant.id}` });
  await pressButtons('Write review');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maria');
});

it('stops saying "You’re offline" once the phone reconnects', async () => {
  const { writeReview, pressButtons, goOffline, goOnline } = await openRestaurant();
  await writeReview(TEXT);
  await goOffline();
  await pressButtons('Post review');
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await goOnline();

  expect(screen.queryByText('You’re offline')).toBeNull();
});

it('keeps a draft through an offline send and a restart', async () => {
  const { writeReview, pressButtons, goOffline, restartApp } = await openRestaurant();
  await writeReview(TEXT);
  await goOffline();
  await pressButtons('Post review');
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await restartApp({ initialUrl });
  await pressButtons('Finish your review');

  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(TEXT);
  expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
});

it('keeps a draft through a launch that cannot read storage', async () => {
  const { writeReview, pressButtons, device, restartApp } = await openRestaurant();
  await writeReview(TEXT);
  device.keyValueStorage.failsReads = true;
  await restartApp({ initialUrl });

  device.keyValueStorage.failsReads = false;
  await restartApp({ initialUrl });
  await pressButtons('Finish your review');

  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(TEXT);
});

it('lists a draft in More after a captive portal answered its request', async () => {
  const { writeReview, pressButtons, press, server, restartApp } = await openRestaurant();
  server.setFault(POST_ROUTE, { failure: 'captivePortal' });
  await writeReview(TEXT);
  await pressButtons('Post review');

  await restartApp();
  await press('tab', 'More');
  await pressButtons('O Mylos');

  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(TEXT);
});

it('discards a draft after a confirmation', async () => {
  const { writeReview, pressButtons } = await openRestaurant();
  await writeReview(TEXT);

  await pressButtons('Discard draft', 'Discard', 'Write review');

  expect(screen.getByLabelText('Your review')).toHaveDisplayValue('');
});

it.each([
  [{ failure: 'internalError' }, 'A problem on our side'],
  [{ failure: 'rateLimited' }, 'Too many tries. Wait a minute and try again.'],
  [{ delayMs: Infinity }, 'The connection is too slow'],
] as const)('explains the fault %p and keeps the text', async (fault, explanation) => {
  const { writeReview, pressButtons, server, advanceTime } = await openRestaurant();
  server.setFault(POST_ROUTE, fault);
  await writeReview(TEXT);

  await pressButtons('Post review');
  await advanceTime(10_000);

  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(TEXT);
});

it('posts once when the button is pressed again during a slow request', async () => {
  const { writeReview, pressButtons, server } = await openRestaurant();
  server.setFault(POST_ROUTE, { delayMs: 5000 });
  await writeReview(TEXT);

  await pressButtons('Post review', 'Post review');

  expect(server.getRequests(POST_ROUTE)).toHaveLength(1);
});

it('edits the stored review after a lost response', async () => {
  const { writeReview, pressButtons, server } = await openRestaurant();
  server.setFaultOnce(POST_ROUTE, { failure: 'lostResponse' });
  await writeReview(TEXT);

  await pressButtons('Post review', 'Save changes');

  expect(server.state.reviews).toMatchObject([{ text: TEXT }]);
  expect(screen.getByText('Your review is updated')).toBeOnTheScreen();
});

it('offers to replace an earlier review that the phone did not know of', async () => {
  const reviews = [buildReview({ restaurantId: restaurant.id, isOwn: true })];
  const { writeReview, pressButtons, server, openUrl } = await openRestaurant({
    reviews,
    initialUrl: undefined,
  });
  server.setFault('*', { failure: 'network' });
  await openUrl(initialUrl);
  await writeReview(TEXT);
  server.clearFaults();

  await pressButtons('Post review');
  expect(screen.getByText('You’ve already reviewed this restaurant')).toBeOnTheScreen();
  await pressButtons('Save changes');

  expect(server.state.reviews).toMatchObject([{ text: TEXT }]);
});

it('edits the own review', async () => {
  const reviews = [buildReview({ restaurantId: restaurant.id, isOwn: true })];
  const { pressButtons, server, user } = await openRestaurant({ reviews });
  await pressButtons('Edit your review');

  await user.paste(screen.getByLabelText('Your review'), TEXT);
  await pressButtons('Save changes');

  expect(server.state.reviews).toMatchObject([{ authorName: 'Ingrid', rating: 5, text: TEXT }]);
  expect(screen.getByText(TEXT)).toBeOnTheScreen();
});

it('tells the author that a review with a link waits for an editor', async () => {
  const { writeReview, pressButtons } = await openRestaurant();
  await writeReview('Book at www.example.gr');

  await pressButtons('Post review');

  expect(screen.getByText('Waiting for an editor')).toBeOnTheScreen();
});

it('explains that a removed review cannot be deleted and posted again', async () => {
  const reviews = [buildReview({ restaurantId: restaurant.id, isOwn: true, status: 'removed' })];
  const { writeReview, pressButtons } = await openRestaurant({ reviews });
  await pressButtons('Options for the review by Ingrid', 'Delete review', 'Delete');
  await writeReview(TEXT);

  await pressButtons('Post review');

  expect(screen.getByText(/An editor removed your earlier review/)).toBeOnTheScreen();
});
