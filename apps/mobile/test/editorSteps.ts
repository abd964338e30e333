import type { Credentials, EditorRestaurant } from '@kerasma/shared';
import { buildRestaurant } from '@kerasma/shared/test';
import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

export function buildDraft(overrides: Partial<EditorRestaurant> = {}): EditorRestaurant {
  return { ...buildRestaurant(), status: 'draft', rowVersion: 1, ...overrides };
}

/** Presses a tab of the tab bar or a segment, then waits for its requests. */
export async function openTab({ user, waitUntilIdle }: App, name: string | RegExp) {
  await user.press(screen.getByRole('tab', { name }));
  await waitUntilIdle();
}

/** Starts the app signed in, on the Editor tab. */
export async function renderEditorTab(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ ...options, isEditor: true });
  await openTab(app, /^Editor/);
  return app;
}

export async function submitCredentials({ user, waitUntilIdle }: App, { email, password }: Credentials) {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  await waitUntilIdle();
}
