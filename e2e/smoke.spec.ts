import { expect, test } from './support/fixtures';

test('launches with its tab bar', async ({ phone, page, t }) => {
  await phone.launch();

  await expect(page.getByRole('tab', { name: t('common.tabs.discover') })).toBeVisible();
});

test('downloads the sample guide from the API', async ({ phone, page }) => {
  const responsePromise = page.waitForResponse(/\/restaurants\?ids=/);

  await phone.launch();

  const { items } = await (await responsePromise).json();
  expect(items.length).toBeGreaterThan(0);
});
