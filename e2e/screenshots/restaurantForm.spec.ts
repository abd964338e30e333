import { fileURLToPath } from 'node:url';
import type { Locator, Page } from '@playwright/test';
import { pickFiles } from '../support/pickers';
import { signIn } from '../support/signIn';
import { expect, test } from './fixtures';

type Translate = (key: string, options?: Record<string, unknown>) => string;

function getImagePath(name: string) {
  return fileURLToPath(new URL(`../../dev/sampleGuide/images/${name}.jpg`, import.meta.url));
}

function createForm(page: Page, t: Translate) {
  const getButton = (key: string, options?: Record<string, unknown>) =>
    page.getByRole('button', { name: t(key, options), exact: true });
  return {
    getButton,
    getInput: (key: string) => page.getByRole('textbox', { name: t(`restaurantForm.${key}`), exact: true }),
    selectTab: (tab: string) => page.getByRole('tab', { name: t(`restaurantForm.tabs.${tab}`) }).click(),
    async openTriaKymata() {
      await page.getByRole('searchbox', { name: t('editor.restaurants.search') }).fill('Tria Kymata');
      await expect(page.getByRole('button', { name: 'Kapetan Stratis' })).toBeHidden();
      await page.getByRole('button', { name: /Tria Kymata|Τρία Κύματα/ }).click();
    },
    async closeSheet() {
      await getButton('common.close').click();
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  };
}

async function scrollToTop(locator: Locator) {
  await locator.evaluate(element => element.scrollIntoView());
}

test('tabs of a published restaurant', async ({ phone, page, t, editor, capture }) => {
  const form = createForm(page, t);
  await phone.launch();
  await signIn(page, t, editor);
  await form.openTriaKymata();
  await expect(form.getInput('fields.name')).toBeVisible();
  await capture('restaurantForm-basics');
  await scrollToTop(page.getByText(t('restaurantForm.fields.features'), { exact: true }));
  await capture('restaurantForm-contacts');

  await form.selectTab('location');
  await capture('restaurantForm-location');

  await form.selectTab('hours');
  await capture('restaurantForm-hours');
  await page
    .getByRole('button', { name: t('restaurantForm.hours.copy') })
    .first()
    .click();
  await capture('restaurantForm-hours-copy');
  await form.closeSheet();
  await form.getButton('restaurantForm.closures.add').click();
  await form.getButton('restaurantForm.closures.add').scrollIntoViewIfNeeded();
  await capture('restaurantForm-closures');

  await form.selectTab('photos');
  await capture('restaurantForm-photos');
  await form.getButton('restaurantForm.photos.item.photoUrls', { number: 2 }).click();
  await capture('restaurantForm-photo-actions');
  await form.closeSheet();

  await form.getButton('restaurantForm.preview.title').click();
  await expect(page.getByText(t('restaurantForm.preview.complete'))).toBeVisible();
  await capture('restaurantForm-preview');
});

test('menu editor', async ({ phone, page, t, editor, capture }) => {
  const form = createForm(page, t);
  await phone.launch();
  await signIn(page, t, editor);
  await form.openTriaKymata();
  await form.selectTab('menu');
  await capture('restaurantForm-menu');

  await page.getByRole('button', { name: /€/ }).first().click();
  await capture('restaurantForm-menu-dish');
  await form.closeSheet();
  await page
    .getByRole('button', { name: t('restaurantForm.menu.editSection', { name: '' }) })
    .first()
    .click();
  await capture('restaurantForm-menu-section');
  await form.closeSheet();
  await form.getButton('restaurantForm.menu.reorder').click();
  await capture('restaurantForm-menu-reorder');
});

test('new restaurant', async ({ phone, page, t, editor, capture }) => {
  const form = createForm(page, t);
  await phone.launch();
  await signIn(page, t, editor);
  await form.getButton('editor.addRestaurant').click();
  await form.getInput('fields.name').fill('Dyo Karekles');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('radio').nth(1).click();
  await form.selectTab('menu');
  await capture('restaurantForm-menu-empty');

  await form.selectTab('location');
  await page.getByRole('radio').first().click();
  await form.getInput('fields.coordinates').fill('37.9838, 23.7275');
  await form.getButton('restaurantForm.publish').click();
  await expect(page.getByText(t('errors.field.outsideIsland'))).toBeVisible();
  await capture('restaurantForm-refused');

  await form.selectTab('photos');
  let requestCount = 0;
  await page.route(/\/api\/editor\/photos/, route => {
    requestCount += 1;
    if (requestCount === 1) return route.fulfill({ status: 500 });
    if (requestCount === 2) return route.fulfill({ status: 415, json: { code: 'notAnImage', message: '' } });
  });
  const imagePaths = ['dakos', 'fava', 'seaside-terrace', 'mussels'].map(getImagePath);
  await pickFiles(page, t('restaurantForm.photos.add.photoUrls'), imagePaths);
  await expect(page.getByText(t('errors.api.notAnImage'))).toBeVisible();
  await capture('restaurantForm-uploads');

  await form.getButton('restaurantForm.preview.title').click();
  await expect(page.getByText(t('restaurantForm.preview.incomplete'))).toBeVisible();
  await capture('restaurantForm-preview-incomplete');
  await form.getButton('common.back').click();
  await form.getButton('common.back').click();
  await capture('restaurantForm-leave');

  await phone.setOffline(true);
  await phone.restart();
  await page.getByRole('tab', { name: t('common.tabs.editor') }).click();
  await form.getButton('editor.addRestaurant').click();
  await form.getButton('restaurantForm.saveDraft').click();
  await expect(page.getByText(t('errors.message.offline')).last()).toBeVisible();
  await capture('restaurantForm-restored-offline');
});

test('loading, a note and a conflict', async ({ phone, page, t, api, editor, capture }) => {
  const form = createForm(page, t);
  const { id } = await api.findRestaurant('Tria Kymata');
  const path = `/editor/restaurants/${id}`;
  await phone.launch();
  await signIn(page, t, editor);

  await page.route(new RegExp(path), () => undefined, { times: 1 });
  await form.openTriaKymata();
  await capture('restaurantForm-loading');
  await page.clock.fastForward(10_000);
  await expect(form.getButton('common.retry')).toBeVisible();
  await capture('restaurantForm-load-failed');
  await form.getButton('common.retry').click();

  await form.getInput('fields.phone').fill('28210 12345');
  const stored = await (await api.request.get(path, { headers: editor.headers })).json();
  const data = { ...stored, phone: '28210 54321', priceLevel: 4, hours: stored.hours.slice(1) };
  await api.request.put(path, { headers: editor.headers, data, failOnStatusCode: true });
  await form.getButton('common.save').click();
  await expect(page.getByRole('heading', { name: t('restaurantForm.conflict.title') })).toBeVisible();
  await capture('restaurantForm-conflict');
  await form.getButton('restaurantForm.conflict.save').click();
  await expect(page.getByText(t('restaurantForm.savedAndLive'))).toBeVisible();

  await form.getButton('common.back').click();
  await page.getByRole('tab', { name: t('editor.sections.suggestions') }).click();
  await form.getButton('editor.suggestions.accept').first().click();
  await expect(form.getInput('fields.name')).toBeVisible();
  await page.clock.fastForward(5000);
  await capture('restaurantForm-note');
});
