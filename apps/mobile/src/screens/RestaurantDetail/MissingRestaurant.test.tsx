import { buildId, buildRestaurant } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fakeServer';
import { renderApp } from '../../../test/renderApp';

const UNLISTED_TITLE = 'This restaurant isn’t in the guide';
const restaurant = buildRestaurant({ id: '5a3b1e00-0000-4000-8000-00000000000a', name: 'O Mylos' });
const link = `https://guide.example/r/${restaurant.id}`;

function queryDetailHeading() {
  return screen.queryByRole('heading', { name: 'O Mylos' });
}

it('shows a skeleton on a cold start until the catalog arrives', async () => {
  const server = createFakeServer({ restaurants: [restaurant] });
  server.setFault('GET /catalog', { delayMs: 3000 });
  const { advanceTime } = await renderApp({ server, initialUrl: link });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  await advanceTime(3100);

  expect(queryDetailHeading()).toBeOnTheScreen();
});

it('opens a restaurant that was published after the last sync', async () => {
  const { server, openUrl } = await renderApp({ restaurants: [buildRestaurant()] });
  server.addRestaurant(restaurant);

  await openUrl(link);

  expect(queryDetailHeading()).toBeOnTheScreen();
});

it('opens a link with an upper-case id and a tracking parameter', async () => {
  await renderApp({
    restaurants: [restaurant],
    initialUrl: `https://guide.example/r/${restaurant.id.toUpperCase()}?fbclid=abc`,
  });

  expect(queryDetailHeading()).toBeOnTheScreen();
});

it('waits for a signal when the restaurant is not stored', async () => {
  const { server, goOffline, goOnline, openUrl } = await renderApp({ restaurants: [buildRestaurant()] });
  server.addRestaurant(restaurant);
  await goOffline();
  await openUrl(link);
  expect(screen.getByText(/isn’t on your phone yet/)).toBeOnTheScreen();

  await goOnline();

  expect(queryDetailHeading()).toBeOnTheScreen();
});

it('blames the server, not the link, for a failed sync', async () => {
  const server = createFakeServer({ restaurants: [restaurant] });
  server.setFault('GET /catalog', { failure: 'internalError' });

  await renderApp({ server, initialUrl: link });

  expect(screen.getByText('A problem on our side')).toBeOnTheScreen();
});

it.each([buildId(), 'not-an-id', 'constructor'])('says that id %s is not in the guide', async id => {
  await renderApp({ restaurants: [restaurant], initialUrl: `kerasma://r/${id}` });

  expect(screen.getByText(UNLISTED_TITLE)).toBeOnTheScreen();
});

it('opens Discover for a link that cannot be decoded', async () => {
  await renderApp({ restaurants: [restaurant], initialUrl: 'kerasma://r/%E0%A4%A' });

  expect(screen.getByRole('button', { name: 'Surprise me' })).toBeOnTheScreen();
});

it('says so when a sync unlists the open restaurant', async () => {
  const { server, bringToForeground } = await renderApp({ restaurants: [restaurant], initialUrl: link });
  server.updateRestaurant(restaurant.id, { status: 'unpublished' });

  await bringToForeground();

  expect(screen.getByText(UNLISTED_TITLE)).toBeOnTheScreen();
});

it('goes back from a cold-start link to Discover', async () => {
  const { user } = await renderApp({ restaurants: [restaurant], initialUrl: link });

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: 'Surprise me' })).toBeOnTheScreen();
});
