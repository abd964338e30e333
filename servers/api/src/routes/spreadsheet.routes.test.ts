import { MAX_IMPORT_BYTES } from '@kerasma/shared';
import { describe, expect, it } from 'vitest';
import { createEditorClient, getFailure } from '../../test/client';
import { buildFileForm, createRestaurant } from '../../test/fixtures';
import { waitForBlockedQuery } from '../../test/locks';
import { setUpTestSuite } from '../../test/suite';
import { withTransaction } from '../db/pool';
import {
  findRestaurant,
  listRestaurants,
  lockRestaurants,
  updateRestaurants,
} from '../db/repositories/restaurant.repository';

const { app, pool } = await setUpTestSuite();
const editor = await createEditorClient(app);

function postImport(file: string | Buffer, queryString = '') {
  return editor.post(`/editor/restaurants/import${queryString}`, buildFileForm(file));
}

describe('POST /editor/restaurants/import', () => {
  it('stores new rows as drafts', async () => {
    await postImport('name,region,phone\nΟ Μύλος,Χανιά,28210 12345');

    expect(await listRestaurants(pool)).toMatchObject([
      { status: 'draft', name: 'Ο Μύλος', region: 'chania', phone: '+302821012345' },
    ]);
  });

  it('counts every row once', async () => {
    const first = await createRestaurant(pool, { name: 'First' });
    const second = await createRestaurant(pool, { name: 'Second' });

    const response = await postImport(
      `id,name,area\n${first.id},First,\n${second.id},Renamed,\n,New,\n,,Vamos`,
    );

    expect(response.json()).toMatchObject({
      createdCount: 1,
      updatedCount: 1,
      unchangedCount: 1,
      skippedCount: 1,
    });
  });

  it('stores nothing in a dry run', async () => {
    const response = await postImport('name\nMylos', '?dryRun=true');

    expect(response.json()).toMatchObject({ dryRun: true, createdCount: 1 });
    expect(await listRestaurants(pool)).toEqual([]);
  });

  it('refuses a misspelt dryRun parameter', async () => {
    expect((await postImport('name\nMylos', '?dryrun=true')).statusCode).toBe(400);
  });

  it('leaves the status, the menu, the photos and the dated closures as they are', async () => {
    const stored = await createRestaurant(pool, {
      menu: [{ section: 'Starters', name: 'Dakos' }],
      closedDateRanges: [{ from: '2027-12-24', to: '2027-12-31' }],
    });

    await postImport(`id,name\n${stored.id},Renamed`);

    expect(await findRestaurant(pool, stored.id)).toEqual({
      ...stored,
      name: 'Renamed',
      rowVersion: 2,
      updatedAt: expect.any(String),
    });
  });

  it('changes nothing when a file is imported twice', async () => {
    const file = 'name,area,monday\nMylos,Vamos,12:00-16:00\nKamares,,';
    await postImport(file);
    const restaurants = await listRestaurants(pool);

    await postImport(file);

    expect(await listRestaurants(pool)).toEqual(restaurants);
  });

  it('creates a restaurant once under concurrent imports', async () => {
    await Promise.all([1, 2, 3, 4].map(() => postImport('name\nMylos')));

    expect(await listRestaurants(pool)).toHaveLength(1);
  });

  it('keeps an edit that commits while the import waits', async () => {
    const stored = await createRestaurant(pool);

    const { pendingImport } = await withTransaction(pool, async db => {
      await lockRestaurants(db);
      await updateRestaurants(db, [{ ...stored, address: 'Edited' }]);
      const pendingImport = postImport(`id,name\n${stored.id},Renamed`);
      await waitForBlockedQuery(pool);
      return { pendingImport };
    });
    await pendingImport;

    expect(await findRestaurant(pool, stored.id)).toMatchObject({
      name: 'Renamed',
      address: 'Edited',
    });
  });

  it('stores no row when the database refuses one', async ({ onTestFinished }) => {
    const stored = await createRestaurant(pool);
    await pool.query(`ALTER TABLE restaurants ADD CONSTRAINT refused_name CHECK (name <> 'Refused')`);
    onTestFinished(async () => {
      await pool.query('ALTER TABLE restaurants DROP CONSTRAINT refused_name');
    });

    await postImport(`id,name\n,New\n${stored.id},Refused`);

    expect(await listRestaurants(pool)).toEqual([stored]);
  });

  it.each([
    [422, 'unsupportedEncoding', Buffer.from('name\nCafé', 'latin1')],
    [422, 'missingNameColumn', Buffer.from('area\nVamos')],
    [413, 'payloadTooLarge', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a')],
  ])('answers %i with %s', async (statusCode, code, file) => {
    expect(getFailure(await postImport(file))).toBe(`${statusCode} ${code}`);
  });
});

describe('GET /editor/restaurants/export', () => {
  it('sends a workbook as an attachment by default', async () => {
    const response = await editor.get('/editor/restaurants/export');

    expect(response.headers['content-disposition']).toMatch(/^attachment; filename="[\w-]+\.xlsx"$/);
  });

  it.each(['xlsx', 'csv'])('sends %s that imports back unchanged', async format => {
    await createRestaurant(pool, { nameGreek: 'Ο Μύλος', phone: '+302821012345' });
    await createRestaurant(pool, { status: 'draft', name: '=1+1', lat: 37.9 });

    const response = await editor.get(`/editor/restaurants/export?format=${format}`);

    expect((await postImport(response.rawPayload)).json()).toMatchObject({ unchangedCount: 2 });
  });
});
