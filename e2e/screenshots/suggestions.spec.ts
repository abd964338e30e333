import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';

const OWN_SUGGESTIONS_URL = /\/api\/suggestions\/mine/;

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name });
}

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
  await capture('suggestions-empty');

  await getButton(page, t('suggestions.form.title')).first().click();
  await capture('suggestions-form');
  await getButton(page, t('suggestions.form.send')).click();
  await capture('suggestions-form-invalid');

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
  await capture('suggestions-form-offline');
  await getButton(page, t('common.back')).click();
  await capture('suggestions-list');

  await phone.setOffline(false);
  await page.route(/\/api\/suggestions$/, route =>
    route.fulfill({ status: 429, json: { code: 'suggestionLimitReached' } }),
  );
  await getButton(page, t('common.edit')).click();
  await getButton(page, t('suggestions.form.send')).click();
  await expect(page.getByText(t('suggestions.limitTitle'))).toBeVisible();
  await capture('suggestions-form-limit');
});

test('reporting a mistake', async ({ phone, page, api, t, capture }) => {
  const { id } = await api.findRestaurant('Tria Kymata');
  await phone.launch({ path: `/r/${id}` });
  await getButton(page, t('detail.reportMistake')).click();
  await page.getByRole('radio', { name: t('suggestions.mistake.wrongHours.title') }).click();
  await capture('suggestions-mistake');
});

test('suggestions that do not load', async ({ phone, page, t, capture }) => {
  async function openList() {
    await page.getByRole('tab', { name: t('common.tabs.more') }).click();
    await getButton(page, t('suggestions.list.title')).click();
  }

  await page.route(OWN_SUGGESTIONS_URL, () => undefined);
  await phone.launch();
  await openList();
  await capture('suggestions-loading');

  await page.route(OWN_SUGGESTIONS_URL, route => route.fulfill({ status: 500 }));
  await phone.restart();
  await openList();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture('suggestions-error');
});
