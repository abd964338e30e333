import { buildRestaurant } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

describe('renderApp', () => {
  it('resolves after the first sync has stored the catalog', async () => {
    const { device } = await renderApp({ restaurants: [buildRestaurant({ name: 'O Mylos' })] });

    expect([...device.keyValueStorage.values.values()]).toContainEqual(expect.stringContaining('O Mylos'));
  });

  it('starts signed in when isEditor is set', async () => {
    await renderApp({ isEditor: true });

    expect(screen.getByRole('tab', { name: /^Editor/ })).toBeOnTheScreen();
  });

  it('provides a user who can press controls', async () => {
    const { user } = await renderApp();

    await user.press(screen.getByRole('tab', { name: 'More' }));

    expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
  });

  it('keeps the storage across a restart', async () => {
    const { server, restartApp } = await renderApp({ restaurants: [buildRestaurant()] });

    await restartApp();

    expect(server.getRequests('GET /catalog')).toHaveLength(2);
    expect(server.getRequests('GET /restaurants')).toHaveLength(1);
  });

  it('reports a return to the foreground to the app', async () => {
    const { server, sendToBackground, bringToForeground } = await renderApp();

    await sendToBackground();
    await bringToForeground();

    expect(server.getRequests('GET /catalog')).toHaveLength(2);
  });

  it('reports a reconnection to the app', async () => {
    const { server, goOffline, goOnline } = await renderApp();

    await goOffline();
    await goOnline();

    expect(server.getRequests('GET /catalog')).toHaveLength(2);
  });
});
