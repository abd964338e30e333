import type { Credentials } from '@kerasma/shared';
import { expect, type Page } from '@playwright/test';

type Translate = (key: string) => string;

/** Fills in and submits the sign-in screen, which must be open. */
export async function submitCredentials(
  page: Page,
  t: Translate,
  { email, password }: Credentials,
): Promise<void> {
  await page.getByRole('textbox', { name: t('editor.signIn.email'), exact: true }).fill(email);
  await page.getByLabel(t('editor.signIn.password'), { exact: true }).fill(password);
  await page.getByRole('button', { name: t('editor.signIn.submit'), exact: true }).click();
}

export async function openSignIn(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.more'), exact: true }).click();
  await page.getByRole('button', { name: t('editor.signIn.title') }).click();
}

/** Signs in from any tab of a launched app, and resolves on the Editor tab. */
export async function signIn(page: Page, t: Translate, credentials: Credentials): Promise<void> {
  await openSignIn(page, t);
  await submitCredentials(page, t, credentials);
  await expect(page.getByRole('heading', { name: t('editor.title'), exact: true })).toBeVisible();
}
