import { clickInSheet } from '../support/clickInSheet';
import { expect, test } from './fixtures';

test('discover', async ({ phone, page, t, capture }) => {
  await phone.launch({ hasRequestedPermission: true });
  await expect(page.getByRole('heading', { name: t('discover.openNearYou') })).toBeVisible();
  await capture('discover');

  await page
    .getByRole('heading', { name: t('discover.explore') })
    .evaluate(heading => heading.scrollIntoView());
  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, -64);
  await capture('discover-scrolled');

  await page.mouse.wheel(0, 3000);
  await capture('discover-end');
});

test('random pick', async ({ phone, page, t, capture }) => {
  const lockValue = async (lockKey: string, value: string): Promise<void> => {
    await page.getByRole('button', { name: t('randomPick.lockLabel', { name: t(lockKey) }) }).click();
    await page.getByRole('radio', { name: value, exact: true }).click();
  };
  await phone.launch({ hasRequestedPermission: true });
  await expect(page.getByRole('heading', { name: t('discover.openNearYou') })).toBeVisible();
  await phone.shake();
  await expect(page.getByRole('heading', { name: t('randomPick.title') })).toBeVisible();
  await capture('discover-pick');

  await lockValue('randomPick.locks.cuisine', t('cuisines.cafe'));
  await lockValue('randomPick.locks.priceLevel', '€€€€');
  await expect(page.getByText(t('randomPick.noMatch.title'))).toBeVisible();
  await capture('discover-pick-no-match');
});

test('random pick away from Crete', async ({ phone, page, t, capture }) => {
  await phone.launch({
    position: 'offIsland',
    hasRequestedPermission: true,
    time: '2027-01-12T23:30:00+02:00',
  });
  await expect(page.getByRole('heading', { name: t('discover.openNow') })).toBeVisible();
  await capture('discover-night');

  await page.getByRole('button', { name: t('discover.surpriseMe') }).click();
  await expect(page.getByText(t('randomPick.fallback.nothingOpen.nearby'))).toBeVisible();
  await capture('discover-pick-fallback');
});

test('first launch', async ({ phone, page, t, capture }) => {
  await phone.launch({ isOffline: true });
  await expect(page.getByText(t('common.firstLaunch.title'))).toBeVisible();
  await capture('discover-first-launch-offline');

  await page.route(/\/api\/catalog/, route => route.fulfill({ status: 500 }));
  await phone.setOffline(false);
  await expect(page.getByText(t('errors.title.server'))).toBeVisible();
  await capture('discover-error');

  await page.route(/\/api\/catalog/, () => undefined);
  await phone.restart();
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture('discover-loading');
});

test('glossary', async ({ phone, page, t, language, capture }) => {
  await phone.launch({ hasRequestedPermission: true });
  await page.getByRole('button', { name: t('glossary.title') }).click();
  await expect(page.getByRole('heading', { name: t('glossary.categories.starters') })).toBeVisible();
  await capture('glossary');

  await page.getByRole('button', { name: language === 'en' ? /^Dakos/ : /^Ντάκος/ }).click();
  await expect(page.getByRole('heading', { name: t('glossary.whereToEat') })).toBeVisible();
  await capture('glossary-dish');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('searchbox').fill('koukia');
  await page.getByRole('button', { name: /Κουκιά/ }).click();
  await expect(page.getByText(t('glossary.notServed.title'))).toBeVisible();
  await capture('glossary-dish-not-served');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('searchbox').fill('sushi roll');
  await expect(page.getByText(t('glossary.noMatch.title'))).toBeVisible();
  await capture('glossary-no-match');
});

test('recovery', async ({ phone, page, t, capture }) => {
  await phone.launch();
  await page.getByRole('button', { name: new RegExp(`^${t('regions.lasithi')}`) }).click();
  // Sorting by name constructs a collator while rendering.
  await page.evaluate(() => Reflect.deleteProperty(Intl, 'Collator'));
  await page.getByRole('button', { name: t('results.sorts.relevance') }).click();
  await clickInSheet(page.getByRole('radio', { name: t('results.sorts.name') }));
  await expect(page.getByText(t('common.recovery.title'))).toBeVisible();
  await capture('discover-recovery');
  phone.pageErrors.length = 0;
});
