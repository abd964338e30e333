import type { Locator } from '@playwright/test';
import { clickInSheet } from './support/clickInSheet';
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
  await clickInSheet(
    page.getByRole('dialog').getByRole('button', { name: t('randomPick.open'), exact: true }),
  );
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

test('sends a review and a report that were written offline', async ({ phone, page, api, editor, t }) => {
  const pressButton = (name: string): Promise<void> => page.getByRole('button', { name }).click();
  const { id } = await api.findRestaurant('Tria Kymata');
  await phone.launch();
  await expect(page.getByRole('heading', { name: t('discover.openNow') })).toBeVisible();
  await phone.setOffline(true);
  await phone.restart(`/r/${id}`);

  await pressButton(t('reviews.write'));
  await page.getByRole('radio', { name: t('reviews.stars', { count: 4 }) }).click();
  await page.getByRole('textbox', { name: t('reviews.form.name') }).fill('Zenobia');
  await page.getByRole('textbox', { name: t('reviews.form.text') }).fill('Lovely octopus here.');
  await pressButton(t('reviews.form.post'));
  await expect(page.getByText(t('reviews.form.draftKept'))).toBeVisible();
  await pressButton(t('common.back'));
  await pressButton(t('detail.reportMistake'));
  await page.getByRole('radio', { name: t('suggestions.mistake.wrongHours.title') }).click();
  await pressButton(t('suggestions.mistake.send'));
  await expect(page.getByText(t('suggestions.draftKept'))).toBeVisible();

  await phone.restart('/app');
  await phone.setOffline(false);
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await pressButton('Tria Kymata');
  await pressButton(t('reviews.form.post'));
  await pressButton(t('suggestions.list.title'));
  await pressButton(t('suggestions.list.sendAgain'));
  await expect(page.getByText(t('suggestions.mistake.sent'))).toBeVisible();

  const reviews = await (await api.request.get(`/restaurants/${id}/reviews`)).json();
  const reports = await (await api.request.get('/editor/suggestions', { headers: editor.headers })).json();
  expect(reviews.items[0]).toMatchObject({ authorName: 'Zenobia' });
  expect(reports.items).toContainEqual(
    expect.objectContaining({ restaurantId: id, mistakeType: 'wrongHours' }),
  );
});
