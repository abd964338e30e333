import { getLocalizedText, REGION_LABELS } from '@kerasma/shared';
import { expect, test } from './fixtures';

const FAVOURITE_NAMES = ['Ampelofyllo', 'Cheimoniatiko Tzaki', 'Palia Kamara', 'Tria Kymata'];

test('favourites', async ({ phone, page, api, editor, t, language, capture }) => {
  const openFavourites = (): Promise<void> =>
    page.getByRole('tab', { name: t('common.tabs.favourites') }).click();
  await phone.launch({ hasRequestedPermission: true });
  await openFavourites();
  await expect(page.getByText(t('favourites.empty.title'))).toBeVisible();
  await capture('favourites-empty');

  const restaurants = await Promise.all(FAVOURITE_NAMES.map(name => api.findRestaurant(name)));
  const names = restaurants.map(({ name, nameGreek }) => getLocalizedText(language, name, nameGreek));
  await page.getByRole('tab', { name: t('common.tabs.search') }).click();
  for (const name of names) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('searchbox').press('Enter');
    await page.getByRole('button', { name: t('restaurant.addFavourite', { name }) }).click();
    await page.getByRole('button', { name: t('common.back') }).click();
  }
  await api.request.post(`/editor/restaurants/${restaurants[0]?.id}/unpublish`, { headers: editor.headers });
  await phone.returnToForeground();
  await openFavourites();
  await page.getByText(t('restaurant.noLongerListed')).scrollIntoViewIfNeeded();
  await capture('favourites');

  await phone.setOffline(true);
  await phone.swipeLeft(page.getByRole('button', { name: new RegExp(`^${names[2]}`) }));
  await capture('favourites-offline-swipe');

  await page.getByRole('button', { name: t('restaurant.removeFavourite', { name: names[3] }) }).click();
  await expect(page.getByRole('button', { name: t('common.undo') })).toBeVisible();
  await capture('favourites-undo');
});

test('offline guide', async ({ phone, page, t, language, capture }) => {
  const { chania, rethymno } = REGION_LABELS[language];
  const pressAction = (action: string, region: string): Promise<void> =>
    page.getByRole('button', { name: t(`offlineGuide.actions.${action}`, { region }) }).click();
  await phone.launch();
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('offlineGuide.title') }).click();
  await expect(
    page.getByRole('button', { name: t('offlineGuide.actions.save', { region: chania }) }),
  ).toBeEnabled();
  await capture('favourites-offline-guide');

  await pressAction('save', chania);
  await expect(page.getByText(`${t('offlineGuide.saved')} · `)).toBeVisible();
  let photoRequestCount = 0;
  await page.route(/\/api\/photos/, route => (++photoRequestCount <= 4 ? route.fallback() : undefined));
  await pressAction('save', rethymno);
  await expect.poll(() => photoRequestCount).toBeGreaterThan(4);
  await capture('favourites-offline-guide-progress');

  await page.route(/\/api\/photos/, route => route.fulfill({ status: 500 }));
  await phone.returnToForeground();
  await page.getByText(t('offlineGuide.failure.server')).scrollIntoViewIfNeeded();
  await capture('favourites-offline-guide-failure');

  await phone.setOffline(true);
  await expect(page.getByText(t('offlineGuide.failure.network'))).toBeVisible();
  await capture('favourites-offline-guide-offline');

  await pressAction('remove', chania);
  await expect(page.getByText(t('offlineGuide.confirmRemoval.message'))).toBeVisible();
  await capture('favourites-offline-guide-removal');
});
