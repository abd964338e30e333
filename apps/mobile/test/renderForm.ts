import type { EditorRestaurant } from '@kerasma/shared';
import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

const SHEET_TRANSITION_MS = 600;

export function getInput(label: string) {
  return screen.getByLabelText(label);
}

/** Renders the app as an editor, and opens the form of `restaurant`, or of a new restaurant. */
export async function renderForm(restaurant?: EditorRestaurant) {
  const app = await renderApp({ isEditor: true, restaurants: restaurant ? [restaurant] : [] });

  /** Presses the last match, which is the one on a sheet, then waits for what follows. */
  async function pressControl(name: string | RegExp, role = 'button') {
    const control = screen.queryAllByRole(role, { name }).pop() ?? screen.getByRole(role, { name });
    await app.user.press(control);
    await app.advanceTime(SHEET_TRANSITION_MS);
    await app.waitUntilIdle();
  }

  async function openForm() {
    await pressControl(/^Editor/, 'tab');
    await pressControl(restaurant ? new RegExp(restaurant.name) : 'Add a restaurant');
  }

  await openForm();
  return {
    ...app,
    pressControl,
    openForm,
    selectTab: (name: string) => app.user.press(screen.getByRole('tab', { name: new RegExp(`^${name}`) })),
    fillInput: (label: string, text: string) => app.user.paste(getInput(label), text),
  };
}
