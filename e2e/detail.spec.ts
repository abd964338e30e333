import { expect, test } from './support/fixtures';
import { openDetailSection } from './support/locators';

test('contacts and shares a restaurant from a link', async ({ phone, page, api, t }) => {
  const restaurant = await api.findRestaurant('Tria Kymata');
  await phone.launch({ path: `/r/${restaurant.id}` });

  for (const field of ['phone', 'website', 'facebook', 'email']) {
    await page.getByRole('button', { name: t(`detail.contacts.${field}`), exact: true }).click();
  }
  await page.getByRole('button', { name: t('detail.share') }).click();

  await expect
    .poll(() => phone.getOpenedUrls())
    .toEqual([
      `tel:${restaurant.phone}`,
      restaurant.website,
      restaurant.facebook,
      `mailto:${restaurant.email}`,
    ]);
  await expect.poll(() => JSON.stringify(phone.getEvents('shareLink'))).toContain(`/r/${restaurant.id}`);
});

test('scrolls to the section of a pressed tab and pins the header', async ({ phone, page, api, t }) => {
  await phone.launch({ path: `/r/${(await api.findRestaurant('Tria Kymata')).id}` });

  await openDetailSection(page, t('detail.tabs.menu'));

  await expect(page.getByRole('heading', { name: t('detail.tabs.menu'), exact: true })).toBeInViewport();
  await expect(
    page.getByRole('tab', { name: t('detail.tabs.menu'), selected: true }).first(),
  ).toBeInViewport();
  await expect(page.getByRole('button', { name: t('detail.share') }).first()).toBeInViewport();
});

test('selects the tab of the section that is scrolled into view', async ({ phone, page, api, t }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.launch({ path: `/r/${(await api.findRestaurant('Tria Kymata')).id}` });
  await openDetailSection(page, t('detail.tabs.menu'));
  const selectedTab = page.getByRole('tab', { selected: true }).first();

  await page
    .getByRole('heading', { name: t('detail.openingHours') })
    .evaluate(heading => heading.scrollIntoView());
  await expect(selectedTab).toHaveText(t('detail.tabs.hours'));

  await page.getByRole('heading', { name: 'Tria Kymata' }).evaluate(heading => heading.scrollIntoView());
  await expect(selectedTab).toHaveText(t('detail.tabs.overview'));
});

test('pages through the carousel and the viewer', async ({ phone, page, api, t }) => {
  await phone.launch({ path: `/r/${(await api.findRestaurant('Palia Kamara')).id}` });
  const thirdPhoto = page.getByRole('button', { name: t('detail.photo', { position: 3, total: 12 }) });

  await thirdPhoto.scrollIntoViewIfNeeded();
  await expect(page.getByText('3 / 12')).toBeVisible();
  await thirdPhoto.click();
  await page.getByRole('button', { name: 'Next image' }).click();

  await expect(page.getByRole('dialog').getByText('4 / 12')).toBeVisible();
});

test('leads from a malformed link into the guide', async ({ phone, page, t }) => {
  await phone.launch({ path: '/r/not-an-id' });

  await page.getByRole('button', { name: t('detail.unlisted.browse') }).click();

  await expect(page.getByRole('button', { name: t('discover.surpriseMe') })).toBeVisible();
});
