import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const NAME = 'To Steki tou Manoli';

async function openFromMore(page: Page, name: string) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name }).click();
}

async function sendSuggestion(page: Page, name: string) {
  await openFromMore(page, 'Suggest a place');
  await page.getByLabel('Name of the place').fill(name);
  await page.getByLabel('Town or village').fill('Theriso');
  await page.getByRole('button', { name: 'Send suggestion' }).click();
}

test('sends an offline draft after a restart, and shows that it was accepted', async ({
  phone,
  page,
  api,
  editor,
}) => {
  await phone.launch();
  await phone.setOffline(true);
  await sendSuggestion(page, NAME);
  await expect(page.getByText('Saved as a draft in My suggestions.')).toBeVisible();

  await phone.setOffline(false);
  await phone.restart('/app');
  await openFromMore(page, 'My suggestions');
  await page.getByRole('button', { name: 'Send again' }).click();
  await expect(page.getByText('New', { exact: true })).toBeVisible();

  const { rows } = await api.pool.query('SELECT id FROM suggestions WHERE name = $1', [NAME]);
  await api.request.post(`/editor/suggestions/${rows[0].id}/accept`, { headers: editor.headers });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'My suggestions' }).click();
  await expect(page.getByText('Accepted')).toBeVisible();
});

test('explains the limit at the sixth suggestion of a day', async ({ phone, page }) => {
  await phone.launch();

  for (let index = 1; index <= 6; index += 1) await sendSuggestion(page, `${NAME} ${index}`);

  await expect(page.getByText('You’ve sent 5 suggestions today')).toBeVisible();
});

test('reports a closed restaurant to the editors', async ({ phone, page, api, editor }) => {
  const { id } = await api.findRestaurant('Tria Kymata');
  await phone.launch({ path: `/r/${id}` });

  await page.getByRole('button', { name: 'Something wrong? Tell the guide' }).click();
  await page.getByRole('radio', { name: 'It has closed' }).click();
  await page.getByLabel('What should we know?').fill('Shut until May');
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('The editors will check it.')).toBeVisible();
  const { items } = await (await api.request.get('/editor/suggestions', { headers: editor.headers })).json();
  expect(items).toContainEqual(
    expect.objectContaining({ restaurantId: id, mistakeType: 'closed', note: 'Shut until May' }),
  );
});
