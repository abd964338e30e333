import type { Review } from '@kerasma/shared';
import { buildRestaurant, buildReview } from '@kerasma/shared/test';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderDinerApp, type DinerAppOptions } from '../../../test/dinerSteps';

const LIST_ROUTE = 'GET /restaurants/:id/reviews';
const restaurant = buildRestaurant();
const initialUrl = `kerasma://r/${restaurant.id}`;

/** Each review is a minute older than the one before it, and its default text is "Review number N". */
async function openRestaurant(overrides: Partial<Review>[], options: DinerAppOptions = {}) {
  const reviews = overrides.map((review, index) =>
    buildReview({
      restaurantId: restaurant.id,
      text: `Review number ${index + 1}`,
      createdAt: new Date(Date.UTC(2027, 6, 1, 0, -index)).toISOString(),
      ...review,
    }),
  );
  return renderDinerApp({ restaurants: [restaurant], reviews, initialUrl, ...options });
}

function listReviewTexts() {
  return screen.queryAllByText(/^Review number/).map(element => element.props.children);
}

describe('the preview', () => {
  it('shows the three newest reviews', async () => {
    await openRestaurant([{}, {}, {}, {}]);

    expect(listReviewTexts()).toEqual(['Review number 1', 'Review number 2', 'Review number 3']);
  });

  it('invites the first review', async () => {
    await openRestaurant([]);

    expect(screen.getByText('Be the first to review')).toBeOnTheScreen();
  });

  it('shows the stored reviews offline after a restart', async () => {
    const { goOffline, restartApp } = await openRestaurant([{}, {}, {}, {}]);

    await goOffline();
    await restartApp({ initialUrl });

    expect(listReviewTexts()).toHaveLength(3);
    expect(screen.getByText('Showing the reviews saved on this phone')).toBeOnTheScreen();
  });

  it('says offline that the reviews of a restaurant never viewed are not stored', async () => {
    const { goOffline, openUrl } = await openRestaurant([{}], { initialUrl: undefined });
    await goOffline();

    await openUrl(initialUrl);

    expect(screen.getByText(/These reviews aren’t saved on this phone/)).toBeOnTheScreen();
  });

  it('loads on retry after a server error', async () => {
    const { server, openUrl, pressButtons } = await openRestaurant([{}], { initialUrl: undefined });
    server.setFaultOnce(LIST_ROUTE, { failure: 'internalError' });
    await openUrl(initialUrl);
    expect(screen.getByText('A problem on our side')).toBeOnTheScreen();

    await pressButtons('Try again');

    expect(listReviewTexts()).toEqual(['Review number 1']);
  });

  it.each([
    [{ status: 'flagged', flagReason: 'obscenity' }, /may contain offensive words/],
    [{ status: 'flagged' }, /Other diners reported your review/],
    [{ status: 'removed' }, /Removed by an editor/],
  ] as const)('tells the author why a review with %j is hidden', async (moderation, explanation) => {
    await openRestaurant([{}, {}, {}, { isOwn: true, ...moderation }]);

    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('summarises the ratings', async () => {
    const { pressButtons } = await openRestaurant([{ rating: 5 }, { rating: 5 }, { rating: 4 }]);

    await pressButtons('See all 3');

    expect(screen.getByRole('img', { name: 'Rated 4.7 out of 5' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '5 stars: 2 reviews' })).toBeOnTheScreen();
  });

  it('fetches the next page by cursor at the end of the list', async () => {
    const { pressButtons, server, waitUntilIdle } = await openRestaurant(Array(21).fill({}));
    await pressButtons('See all 21');

    await fireEventAsync(screen.getByText('Review number 5'), 'endReached');
    await waitUntilIdle();

    expect(server.getRequests(LIST_ROUTE).at(-1)?.query.get('cursor')).toBe(server.state.reviews[20]?.id);
    expect(screen.queryByRole('button', { name: 'Show older reviews' })).not.toBeOnTheScreen();
  });

  it('keeps the loaded reviews when the next page fails', async () => {
    const { pressButtons, server } = await openRestaurant(Array(21).fill({}));
    await pressButtons('See all 21');
    server.setFault(LIST_ROUTE, { failure: 'internalError' });

    await pressButtons('Show older reviews');

    expect(screen.getByText('Review number 5')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('the menu of a review', () => {
  const OPEN_MENU = 'Options for the review by Ingrid';

  it('deletes the own review', async () => {
    const { pressButtons, server } = await openRestaurant([{ isOwn: true }]);

    await pressButtons(OPEN_MENU, 'Delete review', 'Delete');

    expect(server.state.reviews).toEqual([]);
    expect(screen.getByText('Be the first to review')).toBeOnTheScreen();
  });

  it('offers no second flag, and no editor action to a diner', async () => {
    const { pressButtons, server } = await openRestaurant([{}]);

    await pressButtons(OPEN_MENU, 'Report review', 'Report', OPEN_MENU);

    expect(server.state.reviews[0]?.flags).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Hide reviews by Ingrid' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Report review|Remove as editor/ })).not.toBeOnTheScreen();
  });

  it('says that a flag was not sent offline', async () => {
    const { pressButtons, goOffline } = await openRestaurant([{}]);
    await goOffline();

    await pressButtons(OPEN_MENU, 'Report review', 'Report');

    expect(screen.getByText('You’re offline. Try again when you have a signal.')).toBeOnTheScreen();
    expect(screen.queryByText('Reported')).not.toBeOnTheScreen();
  });

  it('hides an author until More shows them again', async () => {
    const { pressButtons, user, restartApp, openUrl } = await openRestaurant([{}, { authorName: 'Tom' }]);
    await pressButtons(OPEN_MENU, 'Hide reviews by Ingrid');
    expect(listReviewTexts()).toEqual(['Review number 2']);

    await restartApp();
    await user.press(screen.getByRole('tab', { name: 'More' }));
    await pressButtons(/Hidden reviewers/, 'Show reviews by Ingrid');
    await openUrl(initialUrl);

    expect(listReviewTexts()).toEqual(['Review number 1', 'Review number 2']);
  });

  it('lets an editor remove any review', async () => {
    const { pressButtons, server } = await openRestaurant([{}], { isEditor: true });

    await pressButtons(OPEN_MENU, 'Remove as editor', 'Remove');

    expect(server.state.reviews).toMatchObject([{ status: 'removed' }]);
    expect(listReviewTexts()).toEqual([]);
  });
});
