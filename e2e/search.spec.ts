import type { Page } from '@playwright/test';
import { clickInSheet } from './support/clickInSheet';
import { expect, test } from './support/fixtures';
import { openTab } from './support/locators';

async function showResults(page: Page) {
  await page.getByRole('button', { name: /^Show results/ }).click();
}

/** Counts a pin as one restaurant and a cluster as the number on its bubble. */
async function countMappedRestaurants(page: Page) {
  const markerTexts = await page.getByTestId('map').getByRole('button').allInnerTexts();
  return markerTexts.reduce((sum, text) => sum + (Number(text) || 1), 0);
}

test('acceptance check 6: the list and the map agree with the API', async ({ phone, page, api }) => {
  const response = await api.request.get('/restaurants?regions=chania&priceLevels=2');
  const { total } = await response.json();
  await phone.launch();
  await openTab(page, 'Search');

  await page.getByTestId('region-chania').click({ position: { x: 35, y: 50 } });
  await page.getByRole('checkbox', { name: /^€€,/ }).click();
  await showResults(page);
  await expect(page.getByText(`${total} restaurants`)).toBeVisible();
  await openTab(page, 'Map');

  await expect.poll(() => countMappedRestaurants(page)).toBe(total);
});

test('finds a dish typed in Greeklish after a restart without signal', async ({ phone, page }) => {
  await phone.launch();
  await openTab(page, 'Search');
  await page.getByRole('searchbox').pressSequentially('htapodi');
  await expect(page.getByRole('button', { name: /^Grilled octopus/ })).toBeVisible();

  await phone.setOffline(true);
  await phone.restart();
  await openTab(page, 'Search');
  await showResults(page);

  await expect(page.getByRole('alert').getByText('You’re offline').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Tria Kymata.*Grilled octopus/ })).toBeVisible();
});

test('focuses the text field from the search button of Discover', async ({ phone, page, t }) => {
  await phone.launch();

  await page.getByRole('button', { name: t('discover.search') }).click();

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('picks an area and a time from the filter sheet of Results', async ({ phone, page }) => {
  await phone.launch({ time: '2027-01-15T13:00:00+02:00' });
  await openTab(page, 'Search');
  await showResults(page);
  await page.getByRole('button', { name: 'Filters' }).click();
  const sheet = page.getByRole('dialog');

  await clickInSheet(sheet.getByRole('button', { name: /^Area/ }));
  await page.getByPlaceholder('Town, village or beach').fill('θερισο');
  await clickInSheet(page.getByRole('radio', { name: /^Theriso/ }));
  await expect(page.getByPlaceholder('Town, village or beach')).toBeHidden();
  await sheet.getByRole('button', { name: 'Pick a time' }).click();
  await clickInSheet(page.getByRole('button', { name: /^Date/ }));
  await page.getByTestId('date-time-picker').fill('2027-05-15');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Use this time' }).click();
  await sheet.getByRole('button', { name: 'Show results (1)' }).click();

  await expect(page.getByText('Sat 15 May at 21:00')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Petrino Aloni.*Open · until/ })).toBeVisible();
});

test('goes from Nearby through a pin to directions', async ({ phone, page }) => {
  await phone.launch({ position: 'Heraklion' });

  await page.getByRole('button', { name: 'Nearby', exact: true }).click();
  await openTab(page, 'Map');
  await page.getByTestId('map').getByRole('button', { name: /, / }).first().click();
  await clickInSheet(page.getByRole('button', { name: 'Directions' }));

  await expect.poll(() => phone.getEvents('openDirections')).toHaveLength(1);
});

test('keeps a pin at the foot of the map clear of its preview', async ({ phone, page, api }) => {
  await api.pool.query("UPDATE restaurants SET lat = 35.6, lng = 25.7 WHERE region = 'lasithi'");
  await api.pool.query(
    "UPDATE restaurants SET region = 'lasithi', lat = 35, lng = 25.7 WHERE name = 'Tria Kymata'",
  );
  await phone.launch();
  await page.getByRole('button', { name: /^Lasithi/ }).click();
  await openTab(page, 'Map');
  const pin = page.getByTestId('map').getByLabel(/^Tria Kymata/);
  const previewRow = page.getByRole('dialog').getByRole('button', { name: /^Tria Kymata/ });

  await pin.click();
  await expect(page.getByRole('button', { name: 'View details' })).toBeInViewport({ ratio: 1 });

  await expect(async () => {
    const [pinBox, rowBox] = await Promise.all([pin.boundingBox(), previewRow.boundingBox()]);
    expect(pinBox && pinBox.y + pinBox.height).toBeLessThan(rowBox?.y ?? 0);
  }).toPass({ timeout: 10_000 });
});
