import type { Page } from '@playwright/test';
import { clickInSheet } from '../support/clickInSheet';
import { getButton, openTab } from '../support/locators';
import { expect, test } from './fixtures';

function getChip(page: Page, name: string | RegExp) {
  return page.getByRole('checkbox', { name, exact: true });
}

async function closeSheet(page: Page, closeLabel: string) {
  await getButton(page, closeLabel).click();
  await expect(getButton(page, closeLabel)).toHaveCount(0);
}

test('search', async ({ phone, page, t, capture }) => {
  await phone.launch();
  await openTab(page, t('common.tabs.search'));
  await getChip(page, t('regions.chania')).click();
  await getChip(page, /^€€,/).click();
  await getChip(page, t('search.openNow')).click();
  await page.getByTestId('region-chania').scrollIntoViewIfNeeded();
  await capture('search-filters');

  await page.getByRole('button', { name: t('search.area.label') }).click();
  await capture('search-areas');
  await closeSheet(page, t('common.close'));

  await getButton(page, t('search.time.title')).click();
  await capture('search-time');
  await page.getByRole('button', { name: t('search.time.tomorrowNight') }).click();
  await getChip(page, t('features.wheelchairAccess')).scrollIntoViewIfNeeded();
  await capture('search-features');

  await page.getByRole('button', { name: t('search.showResults') }).click();
  await expect(page.getByText(t('results.pickedTime.message'))).toBeVisible();
  await capture('search-results-picked-time');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.reset')).click();

  await page.getByRole('searchbox').click();
  await capture('search-spelling-tip');
  await page.getByRole('searchbox').fill('ka');
  await capture('search-completions');
  await page.getByRole('searchbox').fill('wombat');
  await capture('search-no-completions');

  await page.getByRole('searchbox').fill('htapodi');
  await page.getByRole('searchbox').press('Enter');
  await phone.setOffline(true);
  await capture('search-results-dish-offline');
  await getButton(page, t('common.back')).click();
  await page.getByRole('searchbox').fill('');
  await capture('search-recent-offline');
});

test('results', async ({ phone, page, t, capture }) => {
  await phone.launch({ hasRequestedPermission: true });
  await openTab(page, t('common.tabs.search'));
  await getChip(page, t('regions.chania')).click();
  await page.getByRole('button', { name: t('search.showResults') }).click();
  await capture('search-results-list');

  await page.getByRole('button', { name: t('results.sorts.relevance') }).click();
  await capture('search-results-sort');
  await closeSheet(page, t('common.close'));

  await openTab(page, t('results.views.map'));
  await capture('search-results-map');
  await page.getByTestId('map').getByRole('button', { name: /, / }).first().click();
  await capture('search-results-preview');
  await page.keyboard.press('Escape');

  await getButton(page, t('search.filters')).click();
  await capture('search-results-filters');
  await getChip(page, /^€€€€,/).click();
  await getChip(page, t('cuisines.cafe')).click();
  await closeSheet(page, t('common.close'));
  await expect(page.getByText(t('results.empty.title'))).toBeVisible();
  await capture('search-results-empty');
});

test('restaurants at one point', async ({ phone, page, api, t, capture }) => {
  await api.pool.query("UPDATE restaurants SET lat = 35.19, lng = 25.72 WHERE region = 'lasithi'");
  await phone.launch();
  await openTab(page, t('common.tabs.search'));
  await getChip(page, t('regions.lasithi')).click();
  await page.getByRole('button', { name: t('search.showResults') }).click();
  await openTab(page, t('results.views.map'));
  await page.getByTestId('map').getByRole('button', { name: /\d/ }).click();
  await expect(getButton(page, t('common.close'))).toBeVisible();
  await capture('search-results-cluster-members');
});

test('nearby', async ({ phone, page, t, capture }) => {
  await phone.launch({ position: 'denied' });
  await getButton(page, t('discover.nearby')).click();
  await expect(page.getByText(t('results.nearby.denied.title'))).toBeVisible();
  await capture('search-nearby-denied');
  await getButton(page, t('results.nearby.chooseRegion')).click();
  await capture('search-nearby-regions');
  await closeSheet(page, t('common.close'));

  for (const position of ['servicesOff', 'timedOut', 'offIsland'] as const) {
    await phone.setPosition(position);
    await phone.returnToForeground();
    await expect(page.getByText(t(`results.nearby.${position}.title`))).toBeVisible();
    await capture(`search-nearby-${position}`);
  }

  await phone.setPosition({ lat: 34.84, lng: 24.08 });
  await phone.returnToForeground();
  await expect(getButton(page, t('results.nothingNearby.showNearest'))).toBeVisible();
  await capture('search-nearby-nothing');

  await phone.setPosition('Chania');
  await phone.returnToForeground();
  await expect(page.getByText(t('results.sorts.distance'))).toBeVisible();
  await capture('search-nearby-list');
});

test('nearby after the permission is reset in Settings', async ({ phone, page, t, capture }) => {
  await phone.launch({ position: 'denied' });
  await getButton(page, t('discover.nearby')).click();
  await getButton(page, t('results.nearby.openSettings')).click();
  // The simulated permission is kept in a cookie.
  await page.context().clearCookies();
  await phone.returnToForeground();
  await expect(getButton(page, t('results.nearby.allow'))).toBeVisible();
  await capture('search-nearby-asking');
});

test('nearby while locating', async ({ phone, page, t, capture }) => {
  await phone.launch({ position: 'locating' });
  await getButton(page, t('discover.nearby')).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('search-nearby-locating');
});

test('planning for May from abroad', async ({ phone, page, t, capture }) => {
  await phone.launch({
    position: 'offIsland',
    hasRequestedPermission: true,
    time: '2027-01-15T19:00:00+01:00',
  });
  await openTab(page, t('common.tabs.search'));
  await getButton(page, t('search.time.title')).click();
  await clickInSheet(page.getByRole('button', { name: `${t('search.time.date')}:` }));
  await page.getByTestId('date-time-picker').fill('2027-05-15');
  await getButton(page, t('common.done')).click();
  await getButton(page, t('search.time.apply')).click();
  await page.getByRole('button', { name: t('search.showResults') }).click();
  await expect(page.getByText(t('results.pickedTime.message'))).toBeVisible();
  await capture('search-results-may');
});

test('search before the guide has arrived', async ({ phone, page, t, capture }) => {
  await page.route(/\/api\/catalog/, () => undefined);
  await phone.launch();
  await openTab(page, t('common.tabs.search'));
  await capture('search-loading');
});

test('nearby before the guide has arrived', async ({ phone, page, t, capture }) => {
  await page.route(/\/api\/catalog/, () => undefined);
  await phone.launch();
  await getButton(page, t('discover.nearby')).click();
  await capture('search-nearby-loading');
});
