import { buildRestaurant } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fakeServer';
import { renderApp } from '../../../test/renderApp';

function buildRestaurants(count: number) {
  return Array.from({ length: count }, () => buildRestaurant());
}

function listRequestedIds(server: ReturnType<typeof createFakeServer>) {
  return server.getRequests('GET /restaurants').map(request => request.query.getAll('ids'));
}

describe('changes in the guide', () => {
  it('downloads only the restaurants that changed', async () => {
    const changed = buildRestaurant();
    const { server, bringToForeground } = await renderApp({ restaurants: [changed, buildRestaurant()] });

    server.updateRestaurant(changed.id, { name: 'New Name' });
    await bringToForeground();

    expect(listRequestedIds(server).at(-1)).toEqual([changed.id]);
    expect(screen.getByText('New Name')).toBeOnTheScreen();
  });

  it('drops an unpublished restaurant from storage', async () => {
    const closed = buildRestaurant({ name: 'Closed Down' });
    const app = await renderApp({ restaurants: [closed, buildRestaurant({ name: 'Still Here' })] });
    app.server.updateRestaurant(closed.id, { status: 'unpublished' });
    await app.bringToForeground();

    await app.goOffline();
    await app.restartApp();

    expect(screen.getByText('Still Here')).toBeOnTheScreen();
    expect(screen.queryByText('Closed Down')).toBeNull();
  });

  it('follows a restored database back to an older version', async () => {
    const restaurant = buildRestaurant({ name: 'Newer', updatedAt: '2027-06-01T00:00:00.000Z' });
    const { device } = await renderApp({ restaurants: [restaurant] });
    await screen.unmountAsync();

    await renderApp({
      device,
      restaurants: [{ ...restaurant, name: 'Older', updatedAt: '2027-01-01T00:00:00.000Z' }],
    });

    expect(screen.getByText('Older')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('continues a sync that was cut off from the batch that failed', async () => {
    const server = createFakeServer({ restaurants: buildRestaurants(150) });
    server.setFaultOnce('GET /restaurants', {});
    server.setFaultOnce('GET /restaurants', { failure: 'network' });
    const { restartApp } = await renderApp({ server });

    await restartApp();

    expect(listRequestedIds(server).map(ids => ids.length)).toEqual([100, 50, 50]);
    expect(screen.getByRole('button', { name: 'Heraklion' })).toHaveTextContent(/150 places/);
  });

  it('keeps the stored guide when hotel Wi-Fi answers with its own page', async () => {
    const { server, restartApp } = await renderApp({ restaurants: [buildRestaurant({ name: 'Stored' })] });
    server.setFault('*', { failure: 'captivePortal' });

    await restartApp();

    expect(screen.getByText('Stored')).toBeOnTheScreen();
  });

  it('shows a 5xx as a problem on our side', async () => {
    const server = createFakeServer();
    server.setFault('GET /catalog', { failure: 'internalError' });

    await renderApp({ server });

    expect(screen.getByText('A problem on our side')).toBeOnTheScreen();
  });

  it('gives up on a request after 10 seconds', async () => {
    const server = createFakeServer();
    server.setFault('GET /catalog', { delayMs: Infinity });
    const { advanceTime } = await renderApp({ server });

    await advanceTime(9000);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('retries a failed sync within a minute', async () => {
    const server = createFakeServer({ restaurants: [buildRestaurant({ name: 'Arrived' })] });
    server.setFaultOnce('GET /catalog', { failure: 'serviceUnavailable' });
    const { advanceTime } = await renderApp({ server });

    await advanceTime(60_000);

    expect(screen.getByText('Arrived')).toBeOnTheScreen();
  });

  it('syncs on reconnect', async () => {
    const { server, goOffline, goOnline } = await renderApp();
    await goOffline();
    server.addRestaurant(buildRestaurant({ name: 'Arrived' }));

    await goOnline();

    expect(screen.getByText('Arrived')).toBeOnTheScreen();
  });
});
