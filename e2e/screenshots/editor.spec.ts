import { randomUUID } from 'node:crypto';
import { clickInSheet } from '../support/clickInSheet';
import { getButton, getInput, openTab } from '../support/locators';
import { pickCsvFile } from '../support/pickers';
import { openSignIn, signIn, submitCredentials } from '../support/signIn';
import { expect, test } from './fixtures';

test('sign-in', async ({ phone, page, api, editor, t, capture }) => {
  await phone.launch();
  await openSignIn(page, t);
  await capture('editor-sign-in');
  await getButton(page, t('editor.signIn.submit')).click();
  await capture('editor-sign-in-blank');
  await submitCredentials(page, t, { email: editor.email, password: randomUUID() });
  await expect(page.getByText(t('errors.api.invalidCredentials'))).toBeVisible();
  await capture('editor-sign-in-refused');

  await submitCredentials(page, t, editor);
  await page.getByRole('tab', { name: t('common.tabs.more'), exact: true }).click();
  await getButton(page, t('editor.account.signOut')).click();
  await capture('editor-sign-out');
  await getButton(page, t('common.cancel')).click();

  await api.pool.query('DELETE FROM editor_sessions');
  await phone.returnToForeground();
  await expect(page.getByText(t('editor.signIn.expiredHeading'))).toBeVisible();
  await capture('editor-sign-in-expired');
});

test('restaurants', async ({ phone, page, editor, t, capture }) => {
  await phone.launch();
  await signIn(page, t, editor);
  await expect(page.getByTestId('editor-restaurants')).toBeVisible();
  await capture('editor-restaurants');

  await page.getByRole('radio', { name: t('editor.restaurants.filters.draft') }).click();
  await expect(page.getByText(t('editor.restaurants.statuses.published'), { exact: true })).toHaveCount(0);
  await capture('editor-drafts');

  await page.getByRole('searchbox').fill('sushi bar');
  await expect(page.getByText(t('editor.restaurants.noMatches.title'))).toBeVisible();
  await capture('editor-no-matches');

  await page.route(/\/api\/editor\/restaurants/, () => undefined);
  await page.getByRole('searchbox').fill('kyma');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('editor-loading');

  await page.unroute(/\/api\/editor\/restaurants/);
  await phone.setOffline(true);
  await page.getByRole('searchbox').fill('avli');
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture('editor-offline');
});

test('unsaved work', async ({ phone, page, editor, t, capture }) => {
  await phone.launch();
  await signIn(page, t, editor);
  const firstRow = page.getByTestId('editor-restaurants').getByRole('button').first();
  const buttonsByName = {
    'Alykes tis Eloundas': firstRow,
    'To Steki': getButton(page, t('editor.addRestaurant')),
  };
  for (const [name, button] of Object.entries(buttonsByName)) {
    await button.click();
    await getInput(page, t('restaurantForm.fields.name')).fill(name);
    await getButton(page, t('common.back')).click();
    await clickInSheet(getButton(page, t('restaurantForm.leave.keep')));
  }
  const unsavedCard = page.getByRole('button', { name: t('editor.restaurants.count', { count: 2 }) });
  await expect(unsavedCard).toBeVisible();
  await capture('editor-unsaved');
  await unsavedCard.click();
  await capture('editor-unsaved-sheet');
  await getButton(page, t('common.close')).click();

  await phone.setOffline(true);
  await expect(page.getByText(t('editor.offline'))).toBeVisible();
  await capture('editor-restaurants-offline');
});

test('queues', async ({ phone, page, api, editor, t, capture }) => {
  const { id: restaurantId, name, area } = await api.findRestaurant('Tria Kymata');
  await api.pool.query("DELETE FROM suggestions WHERE name = 'Almyro Dentro'");
  await api.request.post('/suggestions', {
    headers: { 'x-device-id': randomUUID() },
    data: { restaurantId, name, town: area, mistakeType: 'wrongHours', note: 'It is closed on Mondays now.' },
    failOnStatusCode: true,
  });
  await phone.launch();
  await signIn(page, t, editor);
  await openTab(page, t('editor.sections.suggestions'));
  await expect(page.getByText('It is closed on Mondays now.')).toBeAttached();
  await capture('editor-suggestions');
  await getButton(page, t('editor.suggestions.reject')).first().click();
  await capture('editor-reject');
  await getButton(page, t('common.cancel')).click();

  await openTab(page, t('editor.sections.flagged'));
  await capture('editor-flagged');
  await getButton(page, t('common.remove')).first().click();
  await capture('editor-remove-review');
  await page.getByRole('button', { name: t('editor.flagged.removeAndBlock') }).click();
  await expect(getButton(page, t('editor.flagged.restore'))).toHaveCount(1);
  await getButton(page, t('editor.flagged.restore')).click();
  await expect(page.getByText(t('editor.flagged.empty.title'))).toBeVisible();
  await page.clock.fastForward(6000);
  await capture('editor-flagged-empty');

  await page.getByRole('tab', { name: t('common.tabs.more'), exact: true }).click();
  await getButton(page, t('editor.blockedAuthors.title')).click();
  await expect(page.getByText(t('editor.blockedAuthors.explanation'))).toBeVisible();
  await capture('editor-blocked-authors');
  await page.getByRole('button', { name: t('editor.blockedAuthors.unblock') }).click();
  await expect(page.getByText(t('editor.blockedAuthors.empty.title'))).toBeVisible();
  await capture('editor-blocked-authors-empty');
});

test('spreadsheet', async ({ phone, page, api, editor, t, capture }) => {
  const { id } = await api.findRestaurant('Tria Kymata');
  const csv = [
    'id,name,area,cuisines,phone,page',
    ',To Steki tou Manoli,Vamos,cretan,28250 00011,12',
    `${id},Tria Kymata,,,28210 00099,14`,
    ',Archontiko,Zaros,"grill; sushi",ask at the hotel,31',
    ',To Steki tou Manoli,Vamos,,,40',
    ',,Sitia,seafood,,52',
  ].join('\n');
  await phone.launch();
  await signIn(page, t, editor);
  await getButton(page, t('editor.spreadsheet.title')).click();
  await capture('editor-spreadsheet');

  await pickCsvFile(page, t('editor.spreadsheet.chooseFile'), Buffer.from('name\nCafé Olé', 'latin1'));
  await expect(page.getByText(t('errors.api.unsupportedEncoding'))).toBeVisible();
  await capture('editor-spreadsheet-refused');

  await pickCsvFile(page, t('editor.spreadsheet.chooseAnotherFile'), csv);
  await expect(page.getByText(t('editor.spreadsheet.stages.dryRun.title'))).toBeVisible();
  await capture('editor-spreadsheet-dry-run');

  await getButton(page, t('editor.spreadsheet.import', { count: 3 })).click();
  await expect(page.getByText(t('editor.spreadsheet.stages.imported.title'))).toBeVisible();
  await page.getByRole('radio', { name: t('editor.spreadsheet.withProblems') }).click();
  await capture('editor-spreadsheet-imported');

  await page.route(/\/api\/editor\/restaurants\/import/, () => undefined);
  await pickCsvFile(page, t('editor.spreadsheet.chooseAnotherFile'), csv);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('editor-spreadsheet-uploading');
});
