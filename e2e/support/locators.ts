import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getInput(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Matches part of the name, because a tab's name can end with a count or an error note. */
export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
