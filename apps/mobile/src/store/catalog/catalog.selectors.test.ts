import { buildRestaurant } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { openSearch, showResults } from '../../../test/searchSteps';

const BEHIND_DETAIL_SCREEN = { includeHiddenElements: true };

it('renders no other row again after a vote', async () => {
  const voted = buildRestaurant({ name: 'Zorbas', likeCount: 1, dislikeCount: 0 });
  const other = buildRestaurant({ name: 'Mylos', likeCount: 3, dislikeCount: 1 });
  const app = await renderApp({ restaurants: [voted, other] });
  await openSearch(app);
  await showResults(app);
  await app.openUrl(`kerasma://r/${voted.id}`);
  // A host element receives a new props object whenever its parent renders.
  const getOtherRowProps = () =>
    screen.getAllByText(/^(Mylos|75%)$/, BEHIND_DETAIL_SCREEN).map(element => element.props);
  const propsBefore = getOtherRowProps();

  await app.user.press(screen.getByRole('checkbox', { name: /^Dislike/ }));
  await app.waitUntilIdle();

  expect(screen.queryByText('100%', BEHIND_DETAIL_SCREEN)).toBeNull();
  getOtherRowProps().forEach((props, index) => expect(props).toBe(propsBefore[index]));
});
