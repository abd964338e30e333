import { clickInSheet } from './support/clickInSheet';
import { expect, test } from './support/fixtures';

test('shakes for an open restaurant, opens it and gets directions', async ({ phone, page, t }) => {
  await phone.launch({ position: 'Heraklion', hasRequestedPermission: true });
  await expect(page.getByRole('heading', { name: t('discover.openNearYou') })).toBeVisible();

  await phone.shake();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText(/ away$/)).toBeVisible();
  await clickInSheet(sheet.getByRole('button', { name: t('randomPick.open'), exact: true }));
  await page
    .getByRole('button', { name: t('restaurant.directions'), exact: true })
    .first()
    .click();

  await expect.poll(() => phone.getEvents('openDirections')).toHaveLength(1);
});

test('goes from a dish in the glossary to a restaurant that serves it', async ({ phone, page, t }) => {
  await phone.launch();

  await page.getByRole('button', { name: t('glossary.title') }).click();
  await page.getByRole('searchbox').fill('ntakos');
  await page.getByRole('button', { name: /^Dakos/ }).click();
  await page.getByRole('button', { name: /^Tria Kymata/ }).click();

  await expect(page.getByRole('heading', { name: 'Tria Kymata' }).first()).toBeVisible();
});
