import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

const SHEET_TRANSITION_MS = 500;

export type DinerAppOptions = Parameters<typeof renderApp>[0];

/** Renders the app, with presses that wait for their sheets and requests. */
export async function renderDinerApp(options: DinerAppOptions = {}) {
  const app = await renderApp(options);

  async function press(role: 'button' | 'radio' | 'tab', name: string | RegExp) {
    await app.user.press(screen.getByRole(role, { name }));
    // A press can close one sheet and then open another.
    await app.advanceTime(SHEET_TRANSITION_MS);
    await app.advanceTime(SHEET_TRANSITION_MS);
    await app.waitUntilIdle();
  }

  async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await press('button', name);
  }

  return { ...app, press, pressButtons };
}
