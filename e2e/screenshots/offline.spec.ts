import { REGION_LABELS } from '@kerasma/shared';
import { expect, test } from './fixtures';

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
  await capture('offline-guide');

  await pressAction('save', chania);
  await expect(page.getByText(`${t('offlineGuide.saved')} · `)).toBeVisible();
  let photoRequestCount = 0;
  await page.route(/\/api\/photos/, route => (++photoRequestCount <= 4 ? route.fallback() : undefined));
  await pressAction('save', rethymno);
  await expect.poll(() => photoRequestCount).toBeGreaterThan(4);
  await capture('offline-guide-progress');

  await page.route(/\/api\/photos/, route => route.fulfill({ status: 500 }));
  await phone.returnToForeground();
  await page
    .getByText(t('offlineGuide.failure.server'))
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await capture('offline-guide-failure');

  await phone.setOffline(true);
  await expect(page.getByText(t('offlineGuide.failure.network'))).toBeVisible();
  await capture('offline-guide-offline');

  await pressAction('remove', chania);
  await expect(page.getByText(t('offlineGuide.confirmRemoval.message'))).toBeVisible();
  await capture('offline-guide-removal');
});

test('sizes that do not load', async ({ phone, page, t, capture }) => {
  await page.route(/\/api\/catalog\/offline-sizes/, route => route.fulfill({ status: 500 }));
  await phone.launch();
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('offlineGuide.title') }).click();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('offline-guide-error');
});

test('a restaurant that was never viewed', async ({ phone, page, api, t, capture }) => {
  const { id, photoUrls } = await api.findRestaurant('Ampelofyllo');
  await phone.launch();
  await expect(page.getByRole('heading', { name: t('discover.openNow') })).toBeVisible();
  await phone.setOffline(true);
  await phone.restart(`/r/${id}`);
  await capture('offline-detail');

  await page
    .getByRole('button', { name: t('detail.photo', { position: 1, total: photoUrls.length }) })
    .click();
  await expect(page.getByText(t('detail.photoNotStored'))).toBeVisible();
  await capture('offline-viewer');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByText(t('reviews.notStored')).evaluate(element => element.scrollIntoView());
  await capture('offline-menu-and-reviews');
  await page.getByRole('checkbox').first().click();
  await capture('offline-vote');

  await page.getByRole('button', { name: t('reviews.write') }).click();
  await page.getByRole('radio', { name: t('reviews.stars', { count: 4 }) }).click();
  await phone.restart('/app');
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('suggestions.form.title') }).click();
  await page.getByLabel(t('suggestions.form.name')).fill('Almyro Dentro');
  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByText(t('more.groups.reviewDrafts'))).toBeVisible();
  await capture('offline-drafts');
});
