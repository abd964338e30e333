import { clickInSheet } from './support/clickInSheet';
import { expect, test } from './support/fixtures';
import { getButton, getInput, openTab } from './support/locators';
import { pickCsvFile, pickFiles } from './support/pickers';
import { signIn, submitCredentials } from './support/signIn';

test('acceptance check 11: an accepted suggestion becomes a draft, and its diner sees "Accepted"', async ({
  phone,
  secondPhone,
  page,
  api,
  editor,
  t,
}) => {
  await api.pool.query('DELETE FROM suggestions');
  const dinerPage = secondPhone.page;
  await secondPhone.launch();
  await openTab(dinerPage, t('common.tabs.more'));
  await getButton(dinerPage, t('suggestions.form.title')).click();
  await getInput(dinerPage, t('suggestions.form.name')).fill('To Steki tou Manoli');
  await getInput(dinerPage, t('suggestions.form.town')).fill('Vamos');
  await getButton(dinerPage, t('suggestions.form.send')).click();
  await expect(dinerPage.getByText(t('suggestions.form.sent'))).toBeVisible();

  await phone.launch();
  await signIn(page, t, editor);
  await openTab(page, t('editor.sections.suggestions'));
  await getButton(page, t('editor.suggestions.accept')).click();

  await expect(getInput(page, t('restaurantForm.fields.name'))).toHaveValue('To Steki tou Manoli');
  await getButton(page, t('common.back')).click();
  await openTab(page, t('editor.sections.restaurants'));
  await expect(page.getByRole('button', { name: 'To Steki tou Manoli' })).toContainText(
    t('editor.restaurants.statuses.draft'),
  );

  await secondPhone.restart();
  await openTab(dinerPage, t('common.tabs.more'));
  await dinerPage.getByRole('button', { name: t('suggestions.list.title') }).click();
  await expect(dinerPage.getByText(t('suggestions.status.accepted'), { exact: true })).toBeVisible();
});

test('saves a form after signing in again when the session has ended', async ({
  phone,
  page,
  api,
  editor,
  t,
}) => {
  await phone.launch();
  await signIn(page, t, editor);
  await getButton(page, t('editor.addRestaurant')).click();
  await getInput(page, t('restaurantForm.fields.name')).fill('To Steki tou Manoli');
  await api.pool.query('DELETE FROM editor_sessions');

  await getButton(page, t('restaurantForm.saveDraft')).click();
  await expect(page.getByText(t('editor.signIn.expiredHeading'))).toBeVisible();
  await submitCredentials(page, t, editor);
  await getButton(page, t('restaurantForm.saveDraft')).click();
  await expect(page.getByText(t('restaurantForm.saved'), { exact: true })).toBeVisible();
  await getButton(page, t('common.back')).click();

  await expect(page.getByRole('button', { name: 'To Steki tou Manoli' })).toBeVisible();
});

test('removes a flagged review and blocks its author', async ({ phone, page, editor, t }) => {
  await phone.launch();
  await signIn(page, t, editor);
  await openTab(page, t('editor.sections.flagged'));

  await getButton(page, t('common.remove')).last().click();
  await clickInSheet(page.getByRole('button', { name: t('editor.flagged.removeAndBlock') }));

  await expect(page.getByText('The owner is a crook')).toHaveCount(0);
  await openTab(page, t('common.tabs.more'));
  await getButton(page, t('editor.blockedAuthors.title')).click();
  await expect(
    getButton(page, t('editor.blockedAuthors.unblockAuthor', { name: 'Real Local' })),
  ).toBeVisible();
});

test('imports a CSV file and lists its drafts', async ({ phone, page, editor, t }) => {
  await phone.launch();
  await signIn(page, t, editor);
  await getButton(page, t('editor.spreadsheet.title')).click();

  await pickCsvFile(page, t('editor.spreadsheet.chooseFile'), 'name;area\nΤο Στέκι;Vamos\nArchontiko;Zaros');
  await getButton(page, t('editor.spreadsheet.import', { count: 2 })).click();
  await getButton(page, t('common.done')).click();

  await expect(page.getByRole('button', { name: 'Το Στέκι' })).toContainText(
    t('editor.restaurants.statuses.draft'),
  );
});

for (const format of ['xlsx', 'csv']) {
  test(`imports its own ${format} export, restoring the one value that changed since`, async ({
    phone,
    page,
    api,
    editor,
    t,
  }) => {
    const { id, area } = await api.findRestaurant('Tria Kymata');
    await phone.launch();
    await signIn(page, t, editor);
    await getButton(page, t('editor.spreadsheet.title')).click();
    const downloadEvent = page.waitForEvent('download');
    await getButton(page, t(`editor.spreadsheet.formats.${format}`)).click();
    const download = await downloadEvent;
    const exportPath = test.info().outputPath(download.suggestedFilename());
    await download.saveAs(exportPath);
    await api.pool.query("UPDATE restaurants SET area = 'Halepa' WHERE id = $1", [id]);

    await pickFiles(page, t('editor.spreadsheet.chooseFile'), exportPath);
    await getButton(page, t('editor.spreadsheet.import', { count: 1 })).click();

    await expect(page.getByText(t('editor.spreadsheet.stages.imported.title'))).toBeVisible();
    expect(await api.findRestaurant('Tria Kymata')).toMatchObject({ area });
  });
}
