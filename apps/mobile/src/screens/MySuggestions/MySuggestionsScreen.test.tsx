import { buildRestaurant, buildSuggestion } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { renderDinerApp, type DinerAppOptions } from '../../../test/dinerSteps';

const SEND_ROUTE = 'POST /suggestions';

async function renderSuggestions(options: DinerAppOptions = {}) {
  const app = await renderDinerApp(options);

  async function openFromMore(name: RegExp) {
    await app.user.press(screen.getByRole('tab', { name: 'More' }));
    await app.pressButtons(name);
  }

  async function writeSuggestion() {
    await openFromMore(/Suggest a place/);
    await app.user.paste(screen.getByLabelText('Name of the place'), 'Almyro Dentro');
    await app.user.paste(screen.getByLabelText('Town or village'), 'Mochlos');
  }
  return { ...app, writeSuggestion, openList: () => openFromMore(/My suggestions/) };
}

describe('suggesting a place', () => {
  it('acceptance check 11: lists a sent suggestion as new, then as accepted', async () => {
    const { writeSuggestion, pressButtons, openList, server } = await renderSuggestions();
    await writeSuggestion();
    await pressButtons('Send suggestion');
    await openList();
    expect(screen.getByText('New')).toBeOnTheScreen();

    for (const suggestion of server.state.suggestions) suggestion.status = 'accepted';
    await pressButtons('Back', /My suggestions/);

    expect(screen.getByText('Accepted')).toBeOnTheScreen();
  });

  it('sends the optional fields', async () => {
    const { writeSuggestion, pressButtons, server, user } = await renderSuggestions();
    await writeSuggestion();
    await user.press(screen.getByRole('checkbox', { name: 'Seafood' }));
    await user.paste(screen.getByLabelText('What makes it good?'), 'On the sand');
    await user.paste(screen.getByLabelText('Phone or website'), '28210 12345');

    await pressButtons('Send suggestion');

    expect(server.state.suggestions).toMatchObject([
      { cuisine: 'Seafood', note: 'On the sand', contact: '+302821012345' },
    ]);
  });

  it('requires a name and a town', async () => {
    const { pressButtons, user } = await renderSuggestions();
    await user.press(screen.getByRole('tab', { name: 'More' }));

    await pressButtons('Suggest a place', 'Send suggestion');

    expect(screen.getByText('Enter the name of the place')).toBeOnTheScreen();
    expect(screen.getByText('Enter the town or village')).toBeOnTheScreen();
  });

  it.each([
    [{ failure: 'network' }, 'You’re offline'],
    [{ failure: 'captivePortal' }, 'You’re offline'],
    [{ failure: 'internalError' }, 'A problem on our side'],
    [{ failure: 'suggestionLimitReached' }, /You’ve sent 5 suggestions today/],
    [{ delayMs: Infinity }, 'The connection is too slow'],
  ] as const)('explains the fault %p and keeps a draft', async (fault, explanation) => {
    const { writeSuggestion, pressButtons, server, advanceTime } = await renderSuggestions();
    server.setFault(SEND_ROUTE, fault);
    await writeSuggestion();

    await pressButtons('Send suggestion');
    await advanceTime(10_000);
    expect(screen.getByText(explanation)).toBeOnTheScreen();

    await pressButtons('Back', /My suggestions/);
    expect(screen.getByText('Mochlos · not sent yet')).toBeOnTheScreen();
  });

  it('creates no duplicate on a resend after a lost response', async () => {
    const { writeSuggestion, pressButtons, server } = await renderSuggestions();
    server.setFaultOnce(SEND_ROUTE, { failure: 'lostResponse' });
    await writeSuggestion();

    await pressButtons('Send suggestion', 'Send suggestion');

    expect(server.getRequests(SEND_ROUTE)).toHaveLength(2);
    expect(server.state.suggestions).toHaveLength(1);
  });

  it('delivers an edit that follows a lost response', async () => {
    const { writeSuggestion, pressButtons, server, user } = await renderSuggestions();
    server.setFaultOnce(SEND_ROUTE, { failure: 'lostResponse' });
    await writeSuggestion();
    await pressButtons('Send suggestion');

    await user.paste(screen.getByLabelText('What makes it good?'), 'On the sand');
    await pressButtons('Send suggestion');

    expect(server.state.suggestions.at(-1)).toMatchObject({ note: 'On the sand' });
  });
});

describe('my suggestions', () => {
  it('sends a draft after a restart', async () => {
    const { writeSuggestion, restartApp, openList, pressButtons } = await renderSuggestions();
    await writeSuggestion();
    await restartApp();
    await openList();

    await pressButtons('Send again');

    expect(screen.getByText('Mochlos · 9 July')).toBeOnTheScreen();
    expect(screen.queryByText('Draft')).not.toBeOnTheScreen();
  });

  it('edits a draft without creating a second one', async () => {
    const { writeSuggestion, pressButtons, user } = await renderSuggestions();
    await writeSuggestion();
    await pressButtons('Back', /My suggestions/, 'Edit');

    await user.paste(screen.getByLabelText('Town or village'), 'Sitia');
    await pressButtons('Back');

    expect(screen.getByText(/not sent yet/)).toHaveTextContent('Sitia · not sent yet');
  });

  it('discards a draft, with Undo', async () => {
    const { writeSuggestion, pressButtons } = await renderSuggestions();
    await writeSuggestion();

    await pressButtons('Back', /My suggestions/, 'Discard the draft for Almyro Dentro');
    expect(screen.getByText('No suggestions yet')).toBeOnTheScreen();

    await pressButtons('Undo');
    expect(screen.getByText('Almyro Dentro')).toBeOnTheScreen();
  });

  it('drops a draft that reached the server although its response was lost', async () => {
    const { writeSuggestion, pressButtons, server } = await renderSuggestions();
    server.setFaultOnce(SEND_ROUTE, { failure: 'lostResponse' });
    await writeSuggestion();

    await pressButtons('Send suggestion', 'Back', /My suggestions/);

    expect(screen.getByText('New')).toBeOnTheScreen();
    expect(screen.queryByText('Draft')).not.toBeOnTheScreen();
  });

  it('keeps a draft that was edited after its response was lost', async () => {
    const { writeSuggestion, pressButtons, server, user } = await renderSuggestions();
    server.setFaultOnce(SEND_ROUTE, { failure: 'lostResponse' });
    await writeSuggestion();
    await pressButtons('Send suggestion');

    await user.paste(screen.getByLabelText('Town or village'), 'Sitia');
    await pressButtons('Back', /My suggestions/);

    expect(screen.getByText('Sitia · not sent yet')).toBeOnTheScreen();
  });

  it('keeps a draft through a launch that cannot read storage', async () => {
    const { writeSuggestion, restartApp, openList, device } = await renderSuggestions();
    await writeSuggestion();
    device.keyValueStorage.failsReads = true;
    await restartApp();
    await openList();

    device.keyValueStorage.failsReads = false;
    await restartApp();
    await openList();

    expect(screen.getByText('Mochlos · not sent yet')).toBeOnTheScreen();
  });

  it('shows the stored statuses offline', async () => {
    const suggestions = [buildSuggestion({ status: 'rejected' })];
    const { openList, goOffline, restartApp } = await renderSuggestions({ suggestions });
    await openList();

    await goOffline();
    await restartApp();
    await openList();

    expect(screen.getByText('Rejected')).toBeOnTheScreen();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });
});

describe('reporting a mistake', () => {
  const restaurant = buildRestaurant();
  const options = { restaurants: [restaurant], initialUrl: `kerasma://r/${restaurant.id}` };

  it('requires the type of the mistake', async () => {
    const { pressButtons } = await renderSuggestions(options);

    await pressButtons('Something wrong? Tell the guide', 'Send report');

    expect(screen.getByText('Choose what’s wrong')).toBeOnTheScreen();
  });

  it('keeps an offline report as a draft, and sends it later with its restaurant', async () => {
    const app = await renderSuggestions(options);
    await app.goOffline();
    await app.pressButtons('Something wrong? Tell the guide');
    await app.user.press(screen.getByRole('radio', { name: /Wrong hours/ }));
    await app.pressButtons('Send report');

    await app.restartApp();
    await app.goOnline();
    await app.openList();
    await app.pressButtons('Send again');

    expect(app.server.state.suggestions).toMatchObject([
      { restaurantId: restaurant.id, mistakeType: 'wrongHours' },
    ]);
  });
});
