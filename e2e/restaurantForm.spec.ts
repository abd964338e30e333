import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { clickInSheet } from './support/clickInSheet';
import { expect, test } from './support/fixtures';
import { getButton, getInput, openTab } from './support/locators';
import { pickFiles } from './support/pickers';
import { signIn } from './support/signIn';

const PHOTO_PATH = fileURLToPath(new URL('../dev/sampleGuide/images/meze-table.jpg', import.meta.url));

async function addPhoto(page: Page, file: Parameters<typeof pickFiles>[2]) {
  await openTab(page, 'Photos');
  await pickFiles(page, 'Add photos', file);
}

async function completeDraft(page: Page) {
  await page.getByRole('radio', { name: 'Moderate' }).click();

  await openTab(page, 'Location');
  await page.getByRole('radio', { name: 'Heraklion' }).click();
  await getInput(page, 'Coordinates').fill('35,2361, 25,1597');

  await addPhoto(page, PHOTO_PATH);

  await openTab(page, 'Hours');
  await getButton(page, 'Add hours: Monday').click();
  await getInput(page, 'Monday, period 1, opens').fill('1200');
  await getInput(page, 'Monday, period 1, closes').fill('23.30');
  await getButton(page, 'Copy to other days: Monday').click();
  await clickInSheet(getButton(page, 'Copy to 6 days'));

  await openTab(page, 'Menu');
  await getButton(page, 'Add dish').click();
  await getInput(page, 'Dish name').fill('Mizithra pies');
  await getInput(page, 'Price in euros').fill('6,50');
  await clickInSheet(getButton(page, 'Done'));

  await openTab(page, 'Photos');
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
  await openTab(page, 'Suggestions');
  await getButton(page, 'Accept').first().click();
  await expect(getInput(page, 'Name')).toHaveValue('Kokkini Karekla');
  await completeDraft(page);
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Unpublish')).toBeVisible();

  await secondPhone.launch();
  await openTab(dinerPage, 'Search');
  await dinerPage.getByRole('searchbox').fill('kokkini karekla');
  await dinerPage.getByRole('button', { name: /^Kokkini Karekla/ }).click();
  await expect(dinerPage.getByText('until 23:30').filter({ visible: true })).toBeVisible();
  await expect(dinerPage.getByText('€6.50')).toBeVisible();
  await getButton(dinerPage, 'Save Kokkini Karekla to favourites').click();
  await getButton(dinerPage, 'Back').click();

  await getButton(page, 'Unpublish').click();
  await clickInSheet(page.getByRole('dialog').getByRole('button', { name: 'Unpublish' }));
  await expect(getButton(page, 'Publish')).toBeVisible();

  await secondPhone.returnToForeground();
  await openTab(dinerPage, 'Favourites');
  await expect(dinerPage.getByText('No longer listed')).toBeVisible();
});

test('publishes the work of two editors on one new restaurant', async ({
  phone,
  secondPhone,
  page,
  t,
  api,
  editor,
}) => {
  const otherPage = secondPhone.page;
  await phone.launch();
  await signIn(page, t, editor);
  await getButton(page, 'Add a restaurant').click();
  await getInput(page, 'Name').fill('Dyo Karekles');
  await page.getByRole('checkbox', { name: 'Cretan' }).click();
  await getButton(page, 'Save draft').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await secondPhone.launch();
  await signIn(otherPage, t, editor);
  await getButton(otherPage, /^Dyo Karekles/).click();
  await getInput(otherPage, 'Phone').fill('28210 12345');
  await otherPage.getByRole('radio', { name: 'Upmarket' }).click();
  await getButton(otherPage, 'Save draft').click();
  await expect(otherPage.getByText('Saved', { exact: true })).toBeVisible();

  await completeDraft(page);
  await getButton(page, 'Publish').click();
  await clickInSheet(page.getByRole('radio', { name: /^Theirs/ }));
  await getButton(page, 'Combine and publish').click();

  await expect(getButton(page, 'Unpublish')).toBeVisible();
  expect(await api.findRestaurant('Dyo Karekles')).toMatchObject({
    phone: '+302821012345',
    priceLevel: 3,
    region: 'heraklion',
  });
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
  await openTab(page, 'Hours');

  await getButton(page, 'Save draft').click();

  await expect(page.getByText(t('errors.field.invalidEmail'))).toBeInViewport();
});
