import { openDetailSection } from '../support/locators';
import { expect, test } from './fixtures';

const UNLISTED_ID = '5a3b1e00-0000-4000-8000-00000000ffff';

// Tabs then jump to their sections, so no capture catches the page in motion.
test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

test('restaurant', async ({ phone, page, api, t, capture }) => {
  const { id } = await api.findRestaurant('Tria Kymata');
  await phone.launch({ path: `/r/${id}`, hasRequestedPermission: true });
  await expect(page.getByText(t('detail.fromTheGuide'))).toBeVisible();
  await capture('detail');

  for (const section of ['overview', 'hours', 'menu', 'reviews']) {
    await openDetailSection(page, t(`detail.tabs.${section}`));
    await capture(`detail-${section}`);
  }

  await page.getByRole('button', { name: t('detail.showInGreek') }).click();
  await expect(page.getByText(t('detail.greekAddress.translation'))).toBeVisible();
  await capture('detail-greek-address');
});

test('long name', async ({ phone, page, api, t, capture }) => {
  const { id } = await api.findRestaurant('Xylofournos tou Barba-Sifi kai ton Trion Thygateron tou');
  await phone.launch({ path: `/r/${id}`, hasRequestedPermission: true });
  await expect(page.getByRole('tablist')).toBeVisible();
  await capture('detail-long-name');

  await openDetailSection(page, t('detail.tabs.overview'));
  await capture('detail-long-name-header');

  await page.getByRole('button', { name: t('detail.showInGreek') }).click();
  await expect(page.getByText(t('detail.greekAddress.translation'))).toBeVisible();
  await capture('detail-long-name-greek-address');
});

test('many photos and dishes', async ({ phone, page, api, t, capture }) => {
  const { id } = await api.findRestaurant('Palia Kamara');
  await phone.launch({ path: `/r/${id}` });
  await page
    .getByRole('button', { name: t('detail.photo', { position: 1, total: 12 }), exact: true })
    .click();
  await capture('detail-viewer');

  await page.getByRole('button', { name: t('common.close') }).click();
  await openDetailSection(page, t('detail.tabs.menu'));
  await capture('detail-long-menu');
});

test('sparse entries', async ({ phone, page, api, t, capture }) => {
  await phone.launch({ path: `/r/${(await api.findRestaurant('Kafeneio I Syntrofia')).id}` });
  await expect(page.getByRole('tablist')).toBeVisible();
  await capture('detail-sparse');
  await openDetailSection(page, t('detail.tabs.menu'));
  await capture('detail-sparse-menu');

  await phone.restart(`/r/${(await api.findRestaurant('Ampelofyllo')).id}`);
  await openDetailSection(page, t('detail.tabs.menu'));
  await capture('detail-menu-images');
});

test('closed for the season', async ({ phone, page, api, t, capture }) => {
  await phone.launch({ path: `/r/${(await api.findRestaurant('Cheimoniatiko Tzaki')).id}` });
  await expect(page.getByText(t('restaurant.status.closedForSeason'))).toBeVisible();
  await capture('detail-out-of-season');
});

test('temporarily closed', async ({ phone, page, api, t, capture }) => {
  const { id, closedDateRanges } = await api.findRestaurant('Ostrako tis Limnis');
  await phone.launch({ path: `/r/${id}`, time: `${closedDateRanges[0]?.from}T18:00:00Z` });
  await expect(page.getByText(t('restaurant.status.temporarilyClosed'))).toBeVisible();
  await capture('detail-closure');
  await openDetailSection(page, t('detail.tabs.hours'));
  await capture('detail-closure-hours');
});

test('missing restaurant', async ({ phone, page, t, capture }) => {
  await phone.launch({ path: `/r/${UNLISTED_ID}`, isOffline: true });
  await expect(page.getByText(t('detail.notStored'))).toBeVisible();
  await capture('detail-link-offline');

  await phone.setOffline(false);
  await expect(page.getByText(t('detail.unlisted.title'))).toBeVisible();
  await capture('detail-link-unlisted');

  await page.route(/\/api\/catalog/, () => undefined);
  await phone.restart(`/r/${UNLISTED_ID}`);
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture('detail-link-loading');
});
