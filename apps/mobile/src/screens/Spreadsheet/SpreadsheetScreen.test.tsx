import { MAX_IMPORT_BYTES, type ImportReport } from '@kerasma/shared';
import { screen } from '@testing-library/react-native';
import { renderEditorTab } from '../../../test/editorSteps';
import { buildPickedFile } from '../../../test/fakeDevice/system';
import { API_BASE_URL } from '../../../test/renderApp';
import { pressButton } from '../../../test/searchSteps';

const IMPORT_ROUTE = 'POST /editor/restaurants/import';

const report: Omit<ImportReport, 'dryRun'> = {
  createdCount: 1,
  updatedCount: 1,
  unchangedCount: 0,
  skippedCount: 1,
  ignoredColumns: ['page'],
  ignoredSheets: ['Notes'],
  rows: [
    {
      rowNumber: 2,
      name: 'Archontiko',
      action: 'create',
      changedColumns: [],
      issues: [{ column: 'phone', code: 'invalidPhone', value: 'ask' }],
    },
    { rowNumber: 3, name: 'Tria Kymata', action: 'update', changedColumns: ['email'], issues: [] },
    {
      rowNumber: 4,
      name: 'Archontiko',
      action: 'skip',
      changedColumns: [],
      issues: [{ code: 'duplicateRow', value: '2' }],
    },
  ],
};

async function renderSpreadsheet(importReport = report) {
  const app = await renderEditorTab({ importReport });
  await pressButton(app, 'Import and export');
  app.device.pickers.nextFiles = [buildPickedFile('guide.csv')];
  return app;
}

async function renderDryRun(importReport = report) {
  const app = await renderSpreadsheet(importReport);
  await pressButton(app, 'Choose a file');
  return app;
}

describe('import', () => {
  it('imports only after the editor confirms the dry run', async () => {
    const app = await renderDryRun();
    const listDryRunFlags = () =>
      app.server.getRequests(IMPORT_ROUTE).map(({ query }) => query.get('dryRun'));
    expect(listDryRunFlags()).toEqual(['true']);

    await pressButton(app, 'Import 2 restaurants');

    expect(listDryRunFlags()).toEqual(['true', 'false']);
    expect(screen.getByText('Import finished')).toBeOnTheScreen();
  });

  it('describes each problem and change by row and column', async () => {
    await renderDryRun();

    expect(screen.getByText('phone: “ask”. Not a valid phone number')).toBeOnTheScreen();
    expect(screen.getByText('Row 3 · Changes email')).toBeOnTheScreen();
    expect(screen.getByText('Same restaurant as row 2')).toBeOnTheScreen();
  });

  it('names the ignored columns and sheets', async () => {
    await renderDryRun();

    expect(screen.getByText('Ignored columns: page')).toBeOnTheScreen();
    expect(screen.getByText('Ignored sheets: Notes')).toBeOnTheScreen();
  });

  it.each([
    ['With problems 2', ['Row 2', 'Row 4']],
    [/Skipped/, ['Row 4']],
  ])('narrows the rows to %s', async (name, expectedRows) => {
    const { user } = await renderDryRun();

    await user.press(screen.getByRole('radio', { name }));

    expect(
      screen
        .getAllByText(/^Row \d/)
        .map(text => text.props.children)
        .sort(),
    ).toEqual(expectedRows);
  });

  it('offers no import when no row changes the guide', async () => {
    await renderDryRun({ ...report, createdCount: 0, updatedCount: 0, rows: report.rows.slice(2) });

    expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).not.toBeOnTheScreen();
  });

  it('shows the upload’s progress', async () => {
    const app = await renderSpreadsheet();
    app.server.setFault(IMPORT_ROUTE, { delayMs: 3000 });

    await pressButton(app, 'Choose a file');

    expect(screen.getByRole('progressbar', { name: 'Uploading the file' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it.each([
    [59_000, 'Nothing is saved yet'],
    [61_000, 'The connection is too slow'],
  ])('after %i ms of processing on the server, shows "%s"', async (processingDelayMs, expectedText) => {
    const app = await renderSpreadsheet();
    app.server.setFault(IMPORT_ROUTE, { processingDelayMs });

    await pressButton(app, 'Choose a file');
    await app.advanceTime(processingDelayMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('refuses a file over 10 MB without uploading it', async () => {
    const app = await renderSpreadsheet();
    app.device.pickers.nextFiles = [buildPickedFile('guide.xlsx', MAX_IMPORT_BYTES + 1)];

    await pressButton(app, 'Choose a file');

    expect(screen.getByText(/^The file is over 10 MB/)).toBeOnTheScreen();
    expect(app.server.getRequests(IMPORT_ROUTE)).toEqual([]);
  });

  it.each([
    ['unsupportedEncoding', /^Save the file as CSV UTF-8/],
    ['unreadableSpreadsheet', /can’t be read/],
    ['missingNameColumn', /no “name” column/],
    ['tooManyRows', /20,000 rows/],
  ] as const)('explains the refusal %s', async (failure, expectedMessage) => {
    const app = await renderSpreadsheet();
    app.server.setFault(IMPORT_ROUTE, { failure });

    await pressButton(app, 'Choose a file');

    expect(screen.getByText('guide.csv can’t be imported')).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('repeats the dry run, not the import, after a network failure', async () => {
    const app = await renderSpreadsheet();
    app.server.setFaultOnce(IMPORT_ROUTE, { failure: 'network' });
    await pressButton(app, 'Choose a file');

    await pressButton(app, 'Try again');

    expect(screen.getByText('Nothing is saved yet')).toBeOnTheScreen();
  });

  it('keeps the dry run when the import fails', async () => {
    const app = await renderDryRun();
    app.server.setFault(IMPORT_ROUTE, { failure: 'internalError' });

    await pressButton(app, 'Import 2 restaurants');

    expect(screen.getByText('A problem on our side')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 2 restaurants' })).toBeOnTheScreen();
  });

  it('keeps the dry run when the picker is cancelled', async () => {
    const app = await renderDryRun();
    app.device.pickers.nextFiles = [];

    await pressButton(app, 'Choose another file');

    expect(screen.getByText('Nothing is saved yet')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it.each([
    ['Excel (.xlsx)', 'xlsx'],
    ['CSV', 'csv'],
  ])('shares the guide as %s', async (label, format) => {
    const app = await renderSpreadsheet();

    await pressButton(app, label);

    expect(app.device.share.sharedDownloads).toEqual([
      {
        url: `${API_BASE_URL}/editor/restaurants/export?format=${format}`,
        headers: { Authorization: `Bearer ${app.device.secureStorage.values.get('editorToken')}` },
        fileName: `kerasma-restaurants-2027-07-09.${format}`,
      },
    ]);
  });

  it.each([
    [{ reason: 'network' }, /^You’re offline/],
    [{ reason: 'storage' }, /Free some space/],
    [{ reason: 'status', status: 500 }, /problem on our side/],
    [{ reason: 'status', status: 401 }, 'Your session has ended'],
  ] as const)('explains the download failure %j', async (failure, expectedMessage) => {
    const app = await renderSpreadsheet();
    app.device.downloads.failure = failure;

    await pressButton(app, 'CSV');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
