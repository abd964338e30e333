import { buildRestaurant } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

const VOTE_ROUTE = 'PUT /restaurants/:id/vote';
const restaurant = buildRestaurant({ likeCount: 4, dislikeCount: 1 });
const initialUrl = `kerasma://r/${restaurant.id}`;

async function openRestaurant(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ restaurants: [restaurant], initialUrl, ...options });
  async function pressVote(label: 'Like' | 'Dislike') {
    await app.user.press(screen.getByRole('checkbox', { name: new RegExp(`^${label}`) }));
    await app.waitUntilIdle();
  }
  return { ...app, pressVote };
}

function getVoteButton(name: string) {
  return screen.getByRole('checkbox', { name });
}

it('acceptance check 8: a dislike after a like restores the like count and adds one dislike', async () => {
  const { pressVote, server } = await openRestaurant();

  await pressVote('Like');
  expect(getVoteButton('Like · 5')).toBeChecked();
  await pressVote('Dislike');

  expect(getVoteButton('Like · 4')).not.toBeChecked();
  expect(getVoteButton('Dislike · 2')).toBeChecked();
  expect(server.getRestaurant(restaurant.id)).toMatchObject({ likeCount: 4, dislikeCount: 2 });
});

it('removes a vote that is pressed again', async () => {
  const { pressVote } = await openRestaurant({ ownVotes: { [restaurant.id]: 'like' } });

  await pressVote('Like');

  expect(getVoteButton('Like · 3')).not.toBeChecked();
});

it('queues a dislike behind a slow like, and never shows the like again', async () => {
  const { pressVote, server, advanceTime } = await openRestaurant();
  server.setFault(VOTE_ROUTE, { delayMs: 2000 });

  await pressVote('Like');
  await pressVote('Dislike');
  expect(server.getRequests(VOTE_ROUTE)).toHaveLength(1);

  for (let elapsedMs = 0; elapsedMs < 4500; elapsedMs += 250) {
    expect(getVoteButton('Like · 4')).not.toBeChecked();
    expect(getVoteButton('Dislike · 2')).toBeChecked();
    await advanceTime(250);
  }
  expect(server.state.votes).toMatchObject([{ value: 'dislike' }]);
});

it('sends the queued vote although the request before it failed', async () => {
  const { pressVote, server, advanceTime } = await openRestaurant();
  server.setFaultOnce(VOTE_ROUTE, { delayMs: 2000, failure: 'internalError' });

  await pressVote('Like');
  await pressVote('Dislike');
  await advanceTime(2500);

  expect(server.state.votes).toMatchObject([{ value: 'dislike' }]);
  expect(screen.queryByText(/vote wasn’t saved/)).not.toBeOnTheScreen();
});

it.each([
  ['internalError', 'A problem on our side.'],
  ['network', 'You’re offline.'],
  ['rateLimited', 'Too many tries. Wait a minute and try again.'],
] as const)('rolls a vote back after %s', async (failure, reason) => {
  const { pressVote, server } = await openRestaurant();
  server.setFault(VOTE_ROUTE, { failure });

  await pressVote('Like');

  expect(getVoteButton('Like · 4')).not.toBeChecked();
  expect(screen.getByText(`${reason} Your vote wasn’t saved.`)).toBeOnTheScreen();
});

it('shows a vote until its request times out', async () => {
  const { pressVote, server, advanceTime } = await openRestaurant();
  server.setFault(VOTE_ROUTE, { delayMs: Infinity });

  await pressVote('Like');
  expect(getVoteButton('Like · 5')).toBeChecked();
  await advanceTime(10_000);

  expect(getVoteButton('Like · 4')).not.toBeChecked();
  expect(screen.getByText(/The connection is too slow/)).toBeOnTheScreen();
});

it('shows a vote that the server stored although its response was lost', async () => {
  const { pressVote, server } = await openRestaurant();
  server.setFault(VOTE_ROUTE, { failure: 'lostResponse' });

  await pressVote('Like');

  expect(getVoteButton('Like · 5')).toBeChecked();
});

it('shows the vote offline after a restart', async () => {
  const { pressVote, goOffline, restartApp } = await openRestaurant();
  await pressVote('Like');

  await goOffline();
  await restartApp({ initialUrl });

  expect(getVoteButton('Like · 5')).toBeChecked();
});

it('writes only the votes key for a vote, and no catalog key', async () => {
  const { pressVote, device } = await openRestaurant();
  const { writes } = device.keyValueStorage;
  writes.length = 0;

  await pressVote('Like');

  expect([...new Set(writes.map(write => write.key))]).toEqual(['persist:votes']);
});
