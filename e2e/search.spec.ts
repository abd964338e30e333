import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

async function openSearch(page: Page) {
  await page.getByRole('tab', { name: 'Search' }).click();
}

async function showResults(page: Page) {
  await page.getByRole('button', { name: /^Show results/ }).click();
}

/** A sheet slides by script, and a dropped frame makes Playwright take a moving target for a stable one. */
async function clickInSheet(target: Locator) {
  await expect(async () => {
    const box = await target.boundingBox();
    await expect(target).toBeInViewport({ ratio: 1 });
    await target.hover();
    expect(await target.boundingBox()).toEqual(box);
  }).toPass();
  await target.click();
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
  await openSearch(page);

  await page.getByTestId('region-chania').click({ position: { x: 35, y: 50 } });
  await page.getByRole('checkbox', { name: /^€€,/ }).click();
  await showResults(page);
  await expect(page.getByText(`${total} restaurants`)).toBeVisible();
  await page.getByRole('tab', { name: 'Map' }).click();

  await expect.poll(() => countMappedRestaurants(page)).toBe(total);
});

test('finds a dish typed in Greeklish after a restart without signal', async ({ phone, page }) => {
  await phone.launch();
  await openSearch(page);
  await page.getByRole('searchbox').pressSequentially('htapodi');
  await expect(page.getByRole('button', { name: /^Grilled octopus/ })).toBeVisible();

  await phone.setOffline(true);
  await phone.restart();
  await openSearch(page);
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
  await openSearch(page);
  await showResults(page);
  await page.getByRole('button', { name: 'Filters' }).click();
  const sheet = page.getByRole('dialog');

  await clickInSheet(sheet.getByRole('button', { name: /^Area/ }));
  await page.getByPlaceholder('Town, village or beach').fill('θερισο');
  await clickInSheet(page.getByRole('radio', { name: /^Theriso/ }));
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
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByTestId('map').getByRole('button', { name: /, / }).first().click();
  await clickInSheet(page.getByRole('button', { name: 'Directions' }));

  await expect.poll(() => phone.getEvents('openDirections')).toHaveLength(1);
});
