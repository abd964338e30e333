import { buildRestaurant } from '@kerasma/shared/test';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildDraft, openTab, renderEditorTab } from '../../../../test/editorSteps';
import { createFakeServer } from '../../../../test/fakeServer';
import { pressButton } from '../../../../test/searchSteps';

const published = buildRestaurant({ name: 'Tria Kymata' });
const draft = buildDraft({ name: 'Dyo Lemonies', photoUrls: [] });
const restaurants = [published, draft];

function buildDrafts(count: number) {
  return Array.from({ length: count }, (_, index) => buildDraft({ name: `Taverna ${index}` }));
}

async function keepNameForLater(app: Awaited<ReturnType<typeof renderEditorTab>>, name: string) {
  await app.user.paste(screen.getByLabelText('Name'), name);
  await pressButton(app, 'Back');
  await pressButton(app, 'Keep for later');
}

it('shows what a draft still needs', async () => {
  await renderEditorTab({ restaurants });

  expect(screen.getByRole('button', { name: /Dyo Lemonies/ })).toHaveTextContent(/Needs a photo/);
});

it('says when a draft is ready to publish', async () => {
  await renderEditorTab({ restaurants: [buildDraft()] });

  expect(screen.getByText('Ready to publish')).toBeOnTheScreen();
});

it('filters by a status chip that shows its count', async () => {
  const { user, waitUntilIdle } = await renderEditorTab({ restaurants });

  await user.press(screen.getByRole('radio', { name: 'Draft 1' }));
  await waitUntilIdle();

  expect(screen.getByText('Dyo Lemonies')).toBeOnTheScreen();
  expect(screen.queryByText('Tria Kymata')).not.toBeOnTheScreen();
});

it('searches once typing has paused', async () => {
  const { server, user, advanceTime, waitUntilIdle } = await renderEditorTab({ restaurants });

  await user.type(screen.getByRole('searchbox'), 'lemo');
  await advanceTime(200);
  await waitUntilIdle();

  expect(server.getRequests('GET /editor/restaurants').map(({ query }) => query.get('query'))).toEqual([
    '',
    'lemo',
  ]);
  expect(screen.queryByText('Tria Kymata')).not.toBeOnTheScreen();
});

it('resets a filter that matches nothing', async () => {
  const app = await renderEditorTab({ restaurants });
  await app.user.press(screen.getByRole('radio', { name: 'Unpublished 0' }));
  await app.waitUntilIdle();

  await pressButton(app, 'Show all restaurants');

  expect(screen.getByText('Tria Kymata')).toBeOnTheScreen();
});

it('offers an import when the guide is empty', async () => {
  const app = await renderEditorTab();

  await pressButton(app, 'Import a spreadsheet');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

it('requests pages until the last one', async () => {
  const { server, waitUntilIdle } = await renderEditorTab({ restaurants: buildDrafts(101) });

  for (let scrollIndex = 0; scrollIndex < 2; scrollIndex += 1) {
    await fireEventAsync(screen.getByTestId('editor-restaurants'), 'endReached');
    await waitUntilIdle();
  }

  expect(server.getRequests('GET /editor/restaurants').map(({ query }) => query.get('offset'))).toEqual([
    '0',
    '100',
  ]);
});

describe('with two pages loaded', () => {
  async function renderTwoPages() {
    const app = await renderEditorTab({ restaurants: buildDrafts(101) });
    await fireEventAsync(screen.getByTestId('editor-restaurants'), 'endReached');
    await app.waitUntilIdle();
    app.server.requests.length = 0;
    return app;
  }

  it('refetches only the first page after a save', async () => {
    const app = await renderTwoPages();
    await pressButton(app, 'Add a restaurant');
    await app.user.paste(screen.getByLabelText('Name'), 'To Steki');

    await pressButton(app, 'Save draft');

    expect(app.server.getRequests('GET /editor/restaurants')).toHaveLength(1);
  });

  it('keeps both pages on return to the foreground', async () => {
    const { server, sendToBackground, bringToForeground } = await renderTwoPages();
    await sendToBackground();

    await bringToForeground();

    expect(server.getRequests('GET /editor/restaurants')).toEqual([]);
  });
});

it('shows another editor’s change on return to the foreground', async () => {
  const { server, sendToBackground, bringToForeground } = await renderEditorTab({ restaurants });
  await sendToBackground();
  server.updateRestaurant(draft.id, { name: 'Treis Lemonies' });

  await bringToForeground();

  expect(screen.getByText('Treis Lemonies')).toBeOnTheScreen();
});

it('keeps its rows and offers a retry when the next page fails', async () => {
  const { server, waitUntilIdle } = await renderEditorTab({ restaurants: buildDrafts(101) });
  server.setFaultOnce('GET /editor/restaurants', { failure: 'internalError' });

  await fireEventAsync(screen.getByTestId('editor-restaurants'), 'endReached');
  await waitUntilIdle();

  expect(screen.getAllByText(/^Taverna/)).not.toHaveLength(0);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('shows another editor’s change after pull to refresh', async () => {
  const { server, waitUntilIdle } = await renderEditorTab({ restaurants });
  server.updateRestaurant(draft.id, { name: 'Treis Lemonies' });

  await fireEventAsync(screen.getByTestId('editor-restaurants'), 'refresh');
  await waitUntilIdle();

  expect(screen.getByText('Treis Lemonies')).toBeOnTheScreen();
});

it('marks a restaurant whose changes were kept for later', async () => {
  const app = await renderEditorTab({ restaurants });
  await pressButton(app, /Dyo Lemonies/);

  await keepNameForLater(app, 'Treis Lemonies');

  expect(screen.getByRole('button', { name: /Dyo Lemonies/ })).toHaveTextContent(/Unsaved changes/);
});

it('leads back to an unsaved new restaurant', async () => {
  const app = await renderEditorTab({ restaurants });
  await pressButton(app, 'Add a restaurant');
  await keepNameForLater(app, 'To Steki');

  await pressButton(app, /^Kept for later/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('To Steki');
});

it('opens unsaved changes offline after a restart, without the list', async () => {
  const app = await renderEditorTab({ restaurants });
  await pressButton(app, /Dyo Lemonies/);
  await keepNameForLater(app, 'Treis Lemonies');
  await pressButton(app, 'Add a restaurant');
  await keepNameForLater(app, 'To Steki');
  await app.goOffline();
  await app.restartApp();
  await openTab(app, /^Editor/);

  await pressButton(app, /^Kept for later/);
  await pressButton(app, 'Treis Lemonies');

  expect(await screen.findByDisplayValue('Treis Lemonies')).toBeOnTheScreen();
});

it('shows a saved change after going back', async () => {
  const app = await renderEditorTab({ restaurants });
  await pressButton(app, /Dyo Lemonies/);
  await app.user.paste(screen.getByLabelText('Name'), 'Treis Lemonies');

  await pressButton(app, 'Save draft');
  await pressButton(app, 'Back');

  expect(screen.getByRole('button', { name: /Treis Lemonies/ })).not.toHaveTextContent(/Unsaved changes/);
});

it('loads on retry after a server failure', async () => {
  const server = createFakeServer({ restaurants });
  server.setFaultOnce('GET /editor/restaurants', { failure: 'internalError' });
  const app = await renderEditorTab({ server });
  expect(screen.getByText('A problem on our side')).toBeOnTheScreen();

  await pressButton(app, 'Try again');

  expect(screen.getByText('Dyo Lemonies')).toBeOnTheScreen();
});

it('keeps its rows under a banner while offline', async () => {
  const { goOffline } = await renderEditorTab({ restaurants });

  await goOffline();

  expect(screen.getByText('Editing needs a connection')).toBeOnTheScreen();
  expect(screen.getByText('Dyo Lemonies')).toBeOnTheScreen();
});
