import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';

async function expectLoadedImage(container: Locator): Promise<void> {
  await expect(container.locator('img').first()).not.toHaveJSProperty('naturalWidth', 0);
}

test('searches, shakes and opens an unseen restaurant with the API blocked', async ({ phone, page, t }) => {
  await phone.launch();
  await expect(page.getByRole('heading', { name: t('discover.openNow') })).toBeVisible();
  await page.route(/\/api\/(catalog|restaurants|photos)/, route => route.abort());
  await phone.restart();

  await page.getByRole('tab', { name: t('common.tabs.search') }).click();
  await page.getByRole('searchbox').fill('htapodi');
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByText(t('common.offline')).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Tria Kymata.*Grilled octopus/ })).toBeVisible();

  await page.getByRole('tab', { name: t('common.tabs.discover') }).click();
  await phone.shake();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('randomPick.open'), exact: true })
    .click();
  await expect(page.getByRole('heading', { name: t('detail.fromTheGuide') })).toBeVisible();
  await expect(page.getByRole('listitem', { name: /^Today, Friday: / })).toBeVisible();
});

test('swipes a favourite away and restores it', async ({ phone, page, api, t }) => {
  await phone.launch({ path: `/r/${(await api.findRestaurant('Tria Kymata')).id}` });
  await page.getByRole('button', { name: t('restaurant.addFavourite', { name: 'Tria Kymata' }) }).click();
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('tab', { name: t('common.tabs.favourites') }).click();
  const row = page.getByRole('button', { name: /^Tria Kymata/ });

  await phone.swipeLeft(row);
  await page.getByText(t('common.remove'), { exact: true }).click();
  await expect(page.getByText(t('favourites.empty.title'))).toBeVisible();

  await page.getByRole('button', { name: t('common.undo') }).click();
  await expect(row).toBeVisible();
});

test('shows the photos of a saved region offline after a restart', async ({ phone, page, api, t }) => {
  const { id, photoUrls, menuImageUrls } = await api.findRestaurant('Tria Kymata');
  await phone.launch();
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('offlineGuide.title') }).click();
  await page.getByRole('button', { name: t('offlineGuide.actions.save', { region: 'Chania' }) }).click();
  await expect(page.getByText(/^Saved · /)).toBeVisible();

  await phone.setOffline(true);
  await phone.restart(`/r/${id}`);

  await expectLoadedImage(
    page.getByRole('button', { name: t('detail.photo', { position: 1, total: photoUrls.length }) }),
  );
  await page
    .getByRole('button', { name: t('detail.menu.page', { position: 1, total: menuImageUrls.length }) })
    .click();
  await expectLoadedImage(page.getByRole('dialog'));
});
