import { expect, type Locator, type Page } from '@playwright/test';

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

/** The detail screen ignores a press on its tab strip until its sections have been laid out. */
export async function openDetailSection(page: Page, name: string): Promise<void> {
  const tab = page.getByRole('tab', { name }).first();
  await expect(async () => {
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true', { timeout: 1000 });
  }).toPass();
}
