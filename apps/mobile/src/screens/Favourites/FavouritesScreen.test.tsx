import type { Restaurant } from '@kerasma/shared';
import { buildRestaurant } from '@kerasma/shared/test';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';

const CLEANUP_DELAY_MS = 10_000;
const mylos = buildRestaurant({ name: 'O Mylos', photoUrls: ['/photos/cover', '/photos/terrace'] });
const avli = buildRestaurant({ name: 'Avli' });

type App = Awaited<ReturnType<typeof renderApp>>;

function openFavourites({ user }: App) {
  return user.press(screen.getByRole('tab', { name: 'Favourites' }));
}

async function renderFavourites(restaurants: Restaurant[]) {
  const app = await renderApp({ restaurants });
  for (const { id, name } of restaurants) {
    await app.openUrl(`kerasma://r/${id}`);
    await app.user.press(screen.getByRole('button', { name: `Save ${name} to favourites` }));
    await app.user.press(screen.getByRole('button', { name: 'Back' }));
  }
  await openFavourites(app);
  await app.waitUntilIdle();
  return app;
}

function listRowNames() {
  return screen.queryAllByText(/^(O Mylos|Avli)$/).map(text => text.props.children);
}

function removeByAccessibilityAction(name: string) {
  const row = screen.getByRole('button', { name: new RegExp(`^${name}`) });
  return fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
}

function listFileNames({ device }: App) {
  return [...device.fileStorage.files.keys()];
}

describe('list', () => {
  it('prompts to tap the heart when there are no favourites', async () => {
    await renderFavourites([]);

    expect(screen.getByText(/Tap the heart on a restaurant/)).toBeOnTheScreen();
  });

  it('lists the newest favourite first', async () => {
    await renderFavourites([mylos, avli]);

    expect(listRowNames()).toEqual(['Avli', 'O Mylos']);
  });

  it('restores a removed favourite at its position on Undo', async () => {
    const { user } = await renderFavourites([mylos, avli]);
    await removeByAccessibilityAction('O Mylos');
    expect(listRowNames()).toEqual(['Avli']);

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(listRowNames()).toEqual(['Avli', 'O Mylos']);
  });

  it('marks an unpublished favourite after a pull to refresh, and lets the diner remove it', async () => {
    const { server, user } = await renderFavourites([mylos]);
    server.updateRestaurant(mylos.id, { status: 'unpublished' });

    await fireEventAsync(screen.getByText('O Mylos'), 'refresh');
    expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
    await user.press(screen.getByRole('button', { name: 'Remove O Mylos from favourites' }));

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  it('renders no other row again for a vote', async () => {
    const { user, waitUntilIdle } = await renderFavourites([mylos, avli]);
    const votedRow = screen.getByRole('button', { name: /^O Mylos/ });
    const otherRow = screen.getByRole('button', { name: /^Avli/ });
    await user.press(votedRow);
    await waitUntilIdle();
    // Each render gives the rendered elements new props objects.
    const previousProps = new Set(otherRow.findAll(() => true).map(element => element.props));

    await user.press(screen.getByRole('checkbox', { name: /^Like/ }));
    await waitUntilIdle();

    expect(votedRow).toHaveTextContent(/100%/);
    expect(otherRow.findAll(element => !previousProps.has(element.props)).length).toBe(0);
  });

  it('acceptance check 9: opens a favourite and its detail offline after a restart', async () => {
    const app = await renderFavourites([mylos]);
    await app.goOffline();
    await app.restartApp();

    await openFavourites(app);
    expect(screen.getByText('Showing what you saved')).toBeOnTheScreen();
    await app.user.press(screen.getByRole('button', { name: /^O Mylos/ }));

    expect(screen.getByRole('heading', { name: 'O Mylos' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Today, Friday: 12:00–23:00')).toBeOnTheScreen();
  });
});

describe('photo files', () => {
  it('shows a stored file in the viewer, whatever the signal', async () => {
    const { user } = await renderFavourites([mylos]);

    await user.press(screen.getByRole('button', { name: /^O Mylos/ }));
    await user.press(screen.getByRole('button', { name: 'Photo 2 of 2' }));

    expect(screen.getByTestId('image-viewer-image')).toHaveProp('source', {
      uri: 'file:///photos/terrace-card.jpg',
    });
  });

  it('downloads the photos of a favourite added offline on reconnect', async () => {
    const app = await renderApp({ restaurants: [mylos], initialUrl: `kerasma://r/${mylos.id}` });
    await app.goOffline();
    await app.user.press(screen.getByRole('button', { name: 'Save O Mylos to favourites' }));

    await app.goOnline();

    expect(listFileNames(app)).toEqual(['cover-card.jpg', 'terrace-card.jpg']);
  });

  it('removes the files of a removed favourite', async () => {
    const app = await renderFavourites([mylos]);

    await removeByAccessibilityAction('O Mylos');
    await app.advanceTime(CLEANUP_DELAY_MS);

    expect(listFileNames(app)).toEqual([]);
  });

  it('keeps the files of a favourite that is restored offline', async () => {
    const app = await renderFavourites([mylos]);
    await app.goOffline();

    await removeByAccessibilityAction('O Mylos');
    await app.advanceTime(4000);
    await app.user.press(screen.getByRole('button', { name: 'Undo' }));
    await app.advanceTime(CLEANUP_DELAY_MS);

    expect(listFileNames(app)).toEqual(['cover-card.jpg', 'terrace-card.jpg']);
  });

  it('keeps only the last cover of an unlisted favourite', async () => {
    const app = await renderFavourites([mylos]);
    app.server.updateRestaurant(mylos.id, { photoUrls: ['/photos/newCover', '/photos/terrace'] });
    await app.bringToForeground();

    app.server.updateRestaurant(mylos.id, { status: 'unpublished' });
    await app.bringToForeground();
    await app.advanceTime(CLEANUP_DELAY_MS);

    expect(listFileNames(app)).toEqual(['newCover-card.jpg']);
  });

  it('keeps every file when the stored favourites cannot be read', async () => {
    const app = await renderFavourites([mylos]);
    app.device.keyValueStorage.failsReads = true;

    await app.restartApp();
    await app.advanceTime(CLEANUP_DELAY_MS);

    expect(listFileNames(app)).toEqual(['cover-card.jpg', 'terrace-card.jpg']);
  });

  it('keeps the files of a favourite whose stored restaurant is corrupt', async () => {
    const app = await renderFavourites([mylos, avli]);
    await app.goOffline();
    app.device.keyValueStorage.values.set(`catalog:1:restaurant:${mylos.id}`, '{');
    await app.restartApp();
    await openFavourites(app);

    await removeByAccessibilityAction('Avli');
    await app.advanceTime(CLEANUP_DELAY_MS);

    expect(listFileNames(app)).toContain('terrace-card.jpg');
  });
});
