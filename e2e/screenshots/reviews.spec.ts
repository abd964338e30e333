import type { Locator } from '@playwright/test';
import { clickInSheet } from '../support/clickInSheet';
import { getButton } from '../support/locators';
import { expect, test } from './fixtures';

const RESTAURANT_NAME = 'Tria Kymata';
const REVIEWS_URL = /\/api\/restaurants\/[^/]+\/reviews/;

function scrollToCentre(locator: Locator) {
  return locator.evaluate(element => element.scrollIntoView({ block: 'center' }));
}

function scrollToEnd(locator: Locator) {
  return locator.evaluate(element => element.scrollIntoView({ block: 'end' }));
}

test('reading reviews', async ({ phone, page, api, t, capture }) => {
  const { id } = await api.findRestaurant(RESTAURANT_NAME);
  const { ratingSummary } = await (await api.request.get(`/restaurants/${id}`)).json();
  const { items } = await (await api.request.get(`/restaurants/${id}/reviews`)).json();
  await phone.launch({ path: `/r/${id}` });

  await page.getByRole('checkbox').first().click();
  await scrollToCentre(page.getByRole('checkbox').first());
  await capture('reviews-votes');

  await scrollToCentre(getButton(page, t('reviews.write')));
  await capture('reviews-preview');

  await getButton(page, t('reviews.seeAll', { count: ratingSummary.reviewCount })).click();
  await capture('reviews-list');

  await getButton(page, t('reviews.menu.open', { name: items[0].authorName }))
    .first()
    .click();
  await capture('reviews-menu');
  await getButton(page, t('reviews.menu.flag')).click();
  await expect(page.getByText(t('reviews.confirm.flag.message'))).toBeVisible();
  await capture('reviews-flag');
  await getButton(page, t('reviews.confirm.flag.label')).click();
  await expect(page.getByText(t('reviews.confirm.flag.done'))).toBeVisible();

  await getButton(page, t('reviews.menu.open', { name: items[1].authorName }))
    .first()
    .click();
  await clickInSheet(getButton(page, t('reviews.menu.hideAuthor', { name: items[1].authorName })));
  await expect(getButton(page, t('common.undo'))).toBeVisible();
  await capture('reviews-flagged-and-hidden');

  await phone.setOffline(true);
  await phone.restart(`/r/${id}`);
  await scrollToCentre(getButton(page, t('reviews.write')));
  await capture('reviews-offline');

  await phone.restart('/app');
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('button', { name: t('more.hiddenAuthors.title') }).click();
  await capture('reviews-hidden-authors');
});

test('writing a review', async ({ phone, page, api, editor, t, capture }) => {
  const { id } = await api.findRestaurant(RESTAURANT_NAME);
  await api.pool.query('DELETE FROM reviews WHERE restaurant_id = $1', [id]);
  await phone.launch({ path: `/r/${id}` });
  await expect(page.getByText(t('reviews.emptyTitle'))).toBeVisible();
  await scrollToCentre(getButton(page, t('reviews.write')));
  await capture('reviews-empty');

  await getButton(page, t('reviews.write')).click();
  await capture('reviews-write');
  await page.getByRole('radio', { name: t('reviews.stars', { count: 4 }) }).click();
  await page.getByLabel(t('reviews.form.name'), { exact: true }).fill('Maria');
  const textInput = page.getByRole('textbox', { name: t('reviews.form.text') });
  await textInput.fill('Great');
  await getButton(page, t('reviews.form.post')).click();
  await expect(page.getByText(t('reviews.form.tooShort', { min: 10 }))).toBeInViewport();
  await capture('reviews-write-invalid');

  await page.getByRole('link').click();
  await capture('reviews-guidelines');
  await getButton(page, t('common.back')).click();

  await textInput.fill('Wonderful octopus. More photos at www.example.com');
  await phone.setOffline(true);
  await getButton(page, t('reviews.form.post')).click();
  await expect(page.getByText(t('reviews.form.draftKept'))).toBeVisible();
  await scrollToEnd(page.getByRole('link'));
  await capture('reviews-write-offline');

  await phone.setOffline(false);
  await getButton(page, t('reviews.form.post')).click();
  await expect(page.getByText(t('reviews.status.link.title'))).toBeVisible();
  await page.clock.fastForward(6000);
  await scrollToCentre(getButton(page, t('reviews.edit')));
  await capture('reviews-awaiting-editor');

  const { rows } = await api.pool.query('SELECT id FROM reviews WHERE restaurant_id = $1', [id]);
  await api.request.post(`/editor/reviews/${rows[0].id}/remove`, { headers: editor.headers });
  await phone.restart(`/r/${id}`);
  await scrollToCentre(page.getByText(t('reviews.status.removed.title')));
  await capture('reviews-removed');
});

test('reviews that do not load', async ({ phone, page, api, t, capture }) => {
  const { id } = await api.findRestaurant(RESTAURANT_NAME);
  const { ratingSummary } = await (await api.request.get(`/restaurants/${id}`)).json();
  const seeAllButton = getButton(page, t('reviews.seeAll', { count: ratingSummary.reviewCount }));
  await page.route(REVIEWS_URL, () => undefined);
  await phone.launch({ path: `/r/${id}` });
  await scrollToCentre(getButton(page, t('reviews.write')));
  await capture('reviews-loading');

  await phone.restart(`/r/${id}`);
  await seeAllButton.click();
  await capture('reviews-list-loading');

  await page.route(REVIEWS_URL, route => route.fulfill({ status: 500 }));
  await phone.restart(`/r/${id}`);
  await scrollToCentre(getButton(page, t('common.retry')));
  await capture('reviews-error');
  await seeAllButton.click();
  await expect(page.getByRole('heading', { name: t('errors.title.server') })).toBeVisible();
  await capture('reviews-list-error');

  await api.pool.query('DELETE FROM reviews WHERE restaurant_id = $1', [id]);
  await page.route(REVIEWS_URL, route => route.fulfill({ json: { items: [], nextCursor: null } }));
  await getButton(page, t('common.retry')).click();
  await expect(page.getByRole('heading', { name: t('reviews.emptyTitle') })).toBeVisible();
  await capture('reviews-list-empty');
});
