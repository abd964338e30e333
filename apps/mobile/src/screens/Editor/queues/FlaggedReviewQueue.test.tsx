import { buildRestaurant, buildReview } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { openTab, renderEditorTab } from '../../../../test/editorSteps';
import { pressButton } from '../../../../test/searchSteps';

const restaurant = buildRestaurant();
const review = { ...buildReview({ restaurantId: restaurant.id, status: 'flagged' }), flagCount: 3 };

async function renderQueue(reviews = [review]) {
  const app = await renderEditorTab({ restaurants: [restaurant], reviews });
  await openTab(app, /^Flagged/);
  return app;
}

it('says why each review is hidden', async () => {
  await renderQueue([review, { ...review, id: buildReview().id, flagReason: 'link', flagCount: 0 }]);

  expect(screen.getByText('Flagged by 3 diners')).toBeOnTheScreen();
  expect(screen.getByText('Contains a link')).toBeOnTheScreen();
});

it('restores a review', async () => {
  const app = await renderQueue();

  await pressButton(app, 'Restore');

  expect(app.server.state.reviews[0]?.status).toBe('visible');
  expect(screen.getByText('No flagged reviews')).toBeOnTheScreen();
});

it.each([
  [/^Remove the review/, []],
  [/^Remove and block/, [review.authorId]],
])('removes a review with the option %s', async (option, expectedBlockedIds) => {
  const app = await renderQueue();

  await pressButton(app, 'Remove');
  await pressButton(app, option);
  await app.waitUntilIdle();

  expect(app.server.state.reviews[0]?.status).toBe('removed');
  expect(app.server.state.blockedAuthors.map(author => author.authorId)).toEqual(expectedBlockedIds);
});

it('keeps the review in the queue when the block fails', async () => {
  const app = await renderQueue();
  app.server.setFault('PUT /editor/blocked-authors/:authorId', { failure: 'internalError' });

  await pressButton(app, 'Remove');
  await pressButton(app, /^Remove and block/);

  expect(await screen.findByText(/problem on our side/)).toBeOnTheScreen();
  expect(screen.getByText(review.text)).toBeOnTheScreen();
});
