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
