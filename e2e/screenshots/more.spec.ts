import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';

test.use({
  apiEnvironment: {
    PUBLISHER_NAME: 'Kerasma Guides',
    PUBLISHER_EMAIL: 'guide@example.com',
    PUBLISHER_WEBSITE: 'https://guide.example.com',
  },
});

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name });
}

test('more', async ({ phone, page, t, capture }) => {
  await phone.launch();
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await capture('more');

  await getButton(page, t('more.appearance.title')).click();
  await capture('more-appearance');
  await getButton(page, t('common.close')).click();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await getButton(page, t('more.language.title')).click();
  await capture('more-language');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('more.hiddenAuthors.title')).click();
  await capture('more-no-hidden-authors');
  await getButton(page, t('common.back')).click();

  await getButton(page, t('more.about.title')).click();
  await capture('more-about');
  await page
    .getByRole('link')
    .last()
    .evaluate(element => element.scrollIntoView());
  await capture('more-about-credits');
  await getButton(page, t('common.back')).click();

  await getButton(page, t('more.privacy.title')).click();
  await capture('more-privacy');
  await getButton(page, t('more.privacy.delete')).evaluate(element => element.scrollIntoView());
  await capture('more-privacy-delete');
  await getButton(page, t('more.privacy.delete')).click();
  await capture('more-privacy-confirm');
});

test('suggestions', async ({ phone, page, api, editor, t, capture }) => {
  async function sendSuggestion(name: string, town: string) {
    await page.getByLabel(t('suggestions.form.name')).fill(name);
    await page.getByLabel(t('suggestions.form.town')).fill(town);
    await getButton(page, t('suggestions.form.send')).click();
  }

  await phone.launch();
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await getButton(page, t('suggestions.list.title')).click();
  await expect(page.getByText(t('suggestions.list.emptyTitle'))).toBeVisible();
  await capture('more-no-suggestions');

  await getButton(page, t('suggestions.form.title')).first().click();
  await capture('more-suggest');
  await getButton(page, t('suggestions.form.send')).click();
  await capture('more-suggest-invalid');

  for (const [name, town, decision] of [
    ['Harbour Snack Bar', 'Sitia', 'reject'],
    ['To Steki tou Manoli', 'Theriso', 'accept'],
    ['Kokkini Avli', 'Archanes', undefined],
  ] as const) {
    await sendSuggestion(name, town);
    await getButton(page, t('suggestions.form.title')).first().click();
    const { rows } = await api.pool.query('SELECT id FROM suggestions WHERE name = $1', [name]);
    if (decision)
      await api.request.post(`/editor/suggestions/${rows[0].id}/${decision}`, { headers: editor.headers });
  }

  await page.clock.fastForward(6000);
  await phone.setOffline(true);
  await page.getByRole('checkbox', { name: t('cuisines.seafood') }).click();
  await sendSuggestion('Almyro Dentro', 'Mochlos');
  await expect(page.getByText(t('suggestions.draftKept'))).toBeVisible();
  await capture('more-suggest-offline');
  await getButton(page, t('common.back')).click();
  await capture('more-suggestions');

  await phone.setOffline(false);
  await page.route(/\/api\/suggestions$/, route =>
    route.fulfill({ status: 429, json: { code: 'suggestionLimitReached' } }),
  );
  await getButton(page, t('common.edit')).click();
  await getButton(page, t('suggestions.form.send')).click();
  await expect(page.getByText(t('suggestions.limitTitle'))).toBeVisible();
  await capture('more-suggest-limit');
});

test('reporting a mistake', async ({ phone, page, api, t, capture }) => {
  const { id } = await api.findRestaurant('Tria Kymata');
  await phone.launch({ path: `/r/${id}` });
  await getButton(page, t('detail.reportMistake')).click();
  await page.getByRole('radio', { name: t('suggestions.mistake.wrongHours.title') }).click();
  await capture('more-report-mistake');
});
