import { buildRestaurant, buildSuggestion } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { buildDraft, openTab, renderEditorTab, submitCredentials } from '../../../test/editorSteps';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/searchSteps';

async function renderSignIn() {
  const app = await renderApp();
  await openTab(app, 'More');
  await pressButton(app, 'Editor sign-in');
  return app;
}

describe('signing in', () => {
  it('sends no editor request for a diner', async () => {
    const { server } = await renderApp();

    expect(server.requests.filter(request => request.route.includes('/editor/'))).toEqual([]);
  });

  it('lands on the Editor tab', async () => {
    const app = await renderSignIn();

    await submitCredentials(app, app.server.editorCredentials);

    expect(screen.getByRole('tab', { name: 'Editor', selected: true })).toBeOnTheScreen();
  });

  it('stays signed in after a restart', async () => {
    const app = await renderSignIn();
    await submitCredentials(app, app.server.editorCredentials);

    await app.restartApp();

    expect(screen.getByRole('tab', { name: 'Editor' })).toBeOnTheScreen();
  });

  it('marks both blank fields and sends nothing', async () => {
    const app = await renderSignIn();

    await pressButton(app, 'Sign in');

    expect(screen.getByText('Enter your email')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
    expect(app.server.getRequests('POST /editor/sessions')).toEqual([]);
  });

  it('hides the password until asked to show it', async () => {
    const app = await renderSignIn();
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton(app, 'Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it.each([
    ['invalidCredentials', 'The email or password is wrong.'],
    ['signInThrottled', /^Too many attempts/],
    ['network', 'You’re offline'],
    ['internalError', 'A problem on our side'],
  ] as const)('explains the failure %s and keeps the email', async (failure, expectedMessage) => {
    const app = await renderSignIn();
    app.server.setFault('POST /editor/sessions', { failure });

    await submitCredentials(app, app.server.editorCredentials);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(app.server.editorCredentials.email);
  });
});

describe('after a 401', () => {
  async function renderExpiredSession() {
    const app = await renderEditorTab({ suggestions: [buildSuggestion({ name: 'Almyro Dentro' })] });
    app.server.revokeEditorTokens();
    await openTab(app, /^Suggestions/);
    return app;
  }

  it('opens sign-in and says why', async () => {
    await renderExpiredSession();

    expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
  });

  it('returns to the same section with fresh data after signing in', async () => {
    const app = await renderExpiredSession();
    app.server.state.suggestions = [];

    await submitCredentials(app, app.server.editorCredentials);

    expect(screen.getByText('No suggestions waiting')).toBeOnTheScreen();
  });

  it('returns to an unsaved form after signing in', async () => {
    const app = await renderEditorTab({ restaurants: [buildRestaurant()] });
    await pressButton(app, 'Add a restaurant');
    await app.user.paste(screen.getByLabelText('Name'), 'To Steki');
    app.server.revokeEditorTokens();
    await pressButton(app, 'Save draft');

    await submitCredentials(app, app.server.editorCredentials);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('To Steki');
  });

  it('loads a form that got the 401 after signing in', async () => {
    const app = await renderEditorTab({ restaurants: [buildDraft({ name: 'Dyo Lemonies' })] });
    app.server.revokeEditorTokens();
    await pressButton(app, /Dyo Lemonies/);

    await submitCredentials(app, app.server.editorCredentials);

    expect(await screen.findByDisplayValue('Dyo Lemonies')).toBeOnTheScreen();
  });

  it('removes the Editor tab when sign-in is dismissed', async () => {
    const app = await renderExpiredSession();

    await pressButton(app, 'Back');

    expect(screen.getByRole('tab', { name: 'More' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: /^Editor/ })).not.toBeOnTheScreen();
  });
});

describe('signing out', () => {
  async function signOut(app: Awaited<ReturnType<typeof renderApp>>) {
    await openTab(app, 'More');
    await pressButton(app, 'Sign out');
    await pressButton(app, 'Yes, sign out');
    await app.waitUntilIdle();
  }

  it('revokes the token on the server', async () => {
    const app = await renderEditorTab();

    await signOut(app);

    expect(app.server.state.editorTokens.size).toBe(0);
  });

  it('removes the token and the Editor tab while offline', async () => {
    const app = await renderEditorTab();
    await app.goOffline();

    await signOut(app);

    expect(app.device.secureStorage.values.has('editorToken')).toBe(false);
    expect(screen.queryByRole('tab', { name: /^Editor/ })).not.toBeOnTheScreen();
  });

  it('leaves no cached restaurants for the next session', async () => {
    const app = await renderEditorTab({ restaurants: [buildRestaurant({ name: 'Dyo Lemonies' })] });
    await signOut(app);
    app.server.setFault('GET /editor/restaurants', { delayMs: Infinity });

    await pressButton(app, 'Editor sign-in');
    await submitCredentials(app, app.server.editorCredentials);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('Dyo Lemonies')).not.toBeOnTheScreen();
  });
});
