import { screen } from '@testing-library/react-native';
import type { renderApp } from './renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

const SHEET_ANIMATION_MS = 500;

export async function openSearch({ user }: App) {
  await user.press(screen.getByRole('tab', { name: 'Search' }));
}

/** Presses a button, then lets a sheet open or close. */
export async function pressButton({ user, advanceTime }: App, name: string | RegExp) {
  await user.press(screen.getByRole('button', { name }));
  await advanceTime(SHEET_ANIMATION_MS);
}

export async function toggleChips({ user }: App, ...names: (string | RegExp)[]) {
  for (const name of names) await user.press(screen.getByRole('checkbox', { name }));
}

export async function showResults(app: App) {
  await pressButton(app, /^Show results/);
}

type Element = ReturnType<typeof screen.getByText>;

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getCellIndex(element: Element | null): number {
  return element ? (element.props.index ?? getCellIndex(element.parent)) : 0;
}

/** Returns the names in the visible restaurant rows, in order. */
export function getListedNames() {
  return screen
    .queryAllByLabelText(/^Save .* to favourites$/)
    .sort((a, b) => getCellIndex(a) - getCellIndex(b))
    .map(button => /^Save (.*) to favourites$/.exec(button.props.accessibilityLabel)?.[1]);
}
