import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const PHOTO_PATH = fileURLToPath(new URL('../dev/sampleGuide/images/meze-table.jpg', import.meta.url));

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

async function addPhoto(page: Page, file: Parameters<Page['setInputFiles']>[1]) {
  await selectTab(page, 'Photos');
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photos').click();
  await (await chooser).setFiles(file);
}

async function completeDraft(page: Page) {
  await page.getByRole('radio', { name: 'Moderate' }).click();

  await selectTab(page, 'Location');
  await page.getByRole('radio', { name: 'Heraklion' }).click();
  await getInput(page, 'Coordinates').fill('35,2361, 25,1597');

  await addPhoto(page, PHOTO_PATH);

  await selectTab(page, 'Hours');
  await getButton(page, 'Add hours: Monday').click();
  await getInput(page, 'Monday, period 1, opens').fill('1200');
  await getInput(page, 'Monday, period 1, closes').fill('23.30');
  await getButton(page, 'Copy to other days: Monday').click();
  await getButton(page, 'Copy to 6 days').click();

  await selectTab(page, 'Menu');
  await getButton(page, 'Add dish').click();
  await getInput(page, 'Dish name').fill('Mizithra pies');
  await getInput(page, 'Price in euros').fill('6,50');
  await getButton(page, 'Done').click();

  await selectTab(page, 'Photos');
  await expect(getButton(page, 'Photo 1 · Cover')).toBeVisible();
}

test('takes a suggestion into the guide, and out of it again', async ({
  phone,
  secondPhone,
  page,
  t,
  editor,
}) => {
  const dinerPage = secondPhone.page;
  await phone.launch();
  await signIn(page, t, editor);
  await selectTab(page, 'Suggestions');
  await getButton(page, 'Accept').last().click();
  await expect(getInput(page, 'Name')).toHaveValue('Kokkini Karekla');
  await completeDraft(page);
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Unpublish')).toBeVisible();

  await secondPhone.launch();
  await selectTab(dinerPage, 'Search');
  await dinerPage.getByRole('searchbox').fill('kokkini karekla');
  await dinerPage.getByRole('button', { name: /^Kokkini Karekla/ }).click();
  await expect(dinerPage.getByText('until 23:30').filter({ visible: true })).toBeVisible();
  await expect(dinerPage.getByText('€6.50')).toBeVisible();
  await getButton(dinerPage, 'Save Kokkini Karekla to favourites').click();
  await getButton(dinerPage, 'Back').click();

  await getButton(page, 'Unpublish').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Unpublish' }).click();
  await expect(getButton(page, 'Publish')).toBeVisible();

  await secondPhone.returnToForeground();
  await selectTab(dinerPage, 'Favourites');
  await expect(dinerPage.getByText('No longer listed')).toBeVisible();
});

test('creates one draft when the response to the first save is lost', async ({
  phone,
  page,
  t,
  api,
  editor,
}) => {
  await phone.launch();
  await signIn(page, t, editor);
  await getButton(page, t('editor.addRestaurant')).click();
  await getInput(page, 'Name').fill('Lost Response');
  await page.route(
    /\/api\/editor\/restaurants$/,
    async route => {
      await api.request.post('/editor/restaurants', {
        headers: editor.headers,
        data: route.request().postDataJSON(),
      });
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Save draft').click();
  await expect(page.getByText(t('errors.message.offline'))).toBeVisible();

  await getInput(page, 'Name').fill('Lost Response II');
  await getButton(page, 'Save draft').click();

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  const { rows } = await api.pool.query(`SELECT name FROM restaurants WHERE name LIKE 'Lost Response%'`);
  expect(rows).toEqual([{ name: 'Lost Response II' }]);
});

test('refuses a file that is not an image', async ({ phone, page, t, editor }) => {
  await phone.launch();
  await signIn(page, t, editor);
  await getButton(page, t('editor.addRestaurant')).click();

  await addPhoto(page, { name: 'menu.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not an image') });

  await expect(page.getByText(t('errors.api.notAnImage'))).toBeVisible();
});

test('scrolls to an invalid field on another tab', async ({ phone, page, t, editor }) => {
  await phone.launch();
  await signIn(page, t, editor);
  await getButton(page, t('editor.addRestaurant')).click();
  await getInput(page, 'Name').fill('Kyra Maria');
  await getInput(page, 'Email').fill('maria@');
  await selectTab(page, 'Hours');

  await getButton(page, 'Save draft').click();

  await expect(page.getByText(t('errors.field.invalidEmail'))).toBeInViewport();
});
