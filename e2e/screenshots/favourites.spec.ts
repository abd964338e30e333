import { getLocalizedText } from '@kerasma/shared';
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
