import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { clickInSheet } from './support/clickInSheet';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const RESTAURANT_NAME = 'Tria Kymata';
const REVIEW_TEXT = 'Lovely octopus here.';

async function postReview(page: Page, text: string) {
  await getButton(page, 'Write review').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Zenobia');
  await page.getByRole('textbox', { name: 'Your review' }).fill(text);
  await getButton(page, 'Post review').click();
  await expect(getButton(page, 'Edit your review')).toBeVisible();
}

test('switches a vote, and another phone sees the counts', async ({ phone, page, secondPhone, api }) => {
  const { id } = await api.findRestaurant(RESTAURANT_NAME);
  const { likeCount, dislikeCount } = await (await api.request.get(`/restaurants/${id}`)).json();
  await phone.launch({ path: `/r/${id}` });

  await page.getByRole('checkbox', { name: /^Like/ }).click();
  await page.getByRole('checkbox', { name: /^Dislike/ }).click();
  await expect(page.getByRole('checkbox', { name: `Dislike · ${dislikeCount + 1}` })).toBeChecked();

  await expect
    .poll(async () => (await api.request.get(`/restaurants/${id}`)).json())
    .toMatchObject({ dislikeCount: dislikeCount + 1 });

  await secondPhone.launch({ path: `/r/${id}` });
  await expect(secondPhone.page.getByRole('checkbox')).toHaveText([
    `Like · ${likeCount}`,
    `Dislike · ${dislikeCount + 1}`,
  ]);
});

test('posts a review that is listed first, then edits it', async ({ phone, page, api }) => {
  const { id } = await api.findRestaurant(RESTAURANT_NAME);
  await phone.launch({ path: `/r/${id}` });
  await page.getByRole('button', { name: /^See all/ }).click();

  await postReview(page, REVIEW_TEXT);
  // The list recycles its rows, so only their positions give the order.
  const rowTops = await page
    .getByRole('button', { name: /^Options for/ })
    .evaluateAll(buttons => buttons.map(button => button.getBoundingClientRect().top));
  const ownBox = await getButton(page, 'Options for the review by Zenobia').boundingBox();
  expect(ownBox?.y).toBe(Math.min(...rowTops));

  await getButton(page, 'Edit your review').click();
  await page.getByRole('textbox', { name: 'Your review' }).fill('Even better the second time.');
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Today · edited').filter({ visible: true })).toBeVisible();
});

test('scrolls through every page of reviews', async ({ phone, page, api }) => {
  const { id } = await api.findRestaurant(RESTAURANT_NAME);
  await api.pool.query('DELETE FROM reviews WHERE restaurant_id = $1', [id]);
  for (let index = 1; index <= 45; index += 1) {
    await api.request.post(`/restaurants/${id}/reviews`, {
      headers: { 'X-Device-Id': randomUUID() },
      data: { authorName: 'Tom', rating: 5, text: `Review number ${index}` },
    });
  }
  await phone.launch({ path: `/r/${id}` });
  await getButton(page, 'See all 45').click();

  await page.getByText('Review number 42').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Review number 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('tells the author when a third flag hides the review', async ({ phone, page, secondPhone, api }) => {
  const { id } = await api.findRestaurant(RESTAURANT_NAME);
  await phone.launch({ path: `/r/${id}` });
  await postReview(page, REVIEW_TEXT);
  const { items } = await (await api.request.get(`/restaurants/${id}/reviews`)).json();
  for (const deviceId of [randomUUID(), randomUUID()]) {
    await api.request.post(`/reviews/${items[0].id}/flag`, { headers: { 'X-Device-Id': deviceId } });
  }

  await secondPhone.launch({ path: `/r/${id}` });
  await getButton(secondPhone.page, 'Options for the review by Zenobia').click();
  await clickInSheet(getButton(secondPhone.page, 'Report review'));
  await clickInSheet(getButton(secondPhone.page, 'Report'));
  await expect(secondPhone.page.getByText(REVIEW_TEXT)).toHaveCount(0);

  await phone.restart(`/r/${id}`);
  await expect(page.getByText('Hidden for now')).toBeVisible();
});

test('deletes the vote and the review with "Delete my data"', async ({ phone, page, api }) => {
  const { id } = await api.findRestaurant(RESTAURANT_NAME);
  const getDetail = async () => (await api.request.get(`/restaurants/${id}`)).json();
  const expected = await getDetail();
  await phone.launch({ path: `/r/${id}` });
  await page.getByRole('checkbox', { name: /^Like/ }).click();
  await postReview(page, REVIEW_TEXT);

  await phone.restart('/app');
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, 'Privacy and my data').click();
  await getButton(page, 'Delete my data').click();
  await clickInSheet(getButton(page, 'Delete everything'));

  await expect(page.getByText('Your data has been deleted')).toBeVisible();
  expect(await getDetail()).toEqual(expected);
});
