import type { ImportReport } from '@kerasma/shared';
import { randomUUID } from 'node:crypto';
import type { Scenario } from '../ContractClient';
import { buildPublishableInput, buildUpload, createDraft, publishRestaurant, signInEditor } from './steps';

const IMPORT_CSV = 'name\nKritamo\n';

/** The report that the fake server is given for IMPORT_CSV. */
export const IMPORT_REPORT: Omit<ImportReport, 'dryRun'> = {
  createdCount: 1,
  updatedCount: 0,
  unchangedCount: 0,
  skippedCount: 0,
  ignoredColumns: [],
  ignoredSheets: [],
  rows: [{ rowNumber: 2, name: 'Kritamo', action: 'create', changedColumns: [], issues: [] }],
};

export const EDITOR_SCENARIOS: Record<string, Scenario> = {
  'wrong credentials': async client => {
    for (const wrongField of [{ password: randomUUID() }, { email: `${randomUUID()}@example.com` }]) {
      await client.sendRequest('POST /editor/sessions', {
        data: { ...client.editorCredentials, ...wrongField },
      });
    }
  },

  'a missing or revoked token': async client => {
    const editor = await signInEditor(client);
    await client.sendRequest('DELETE /editor/sessions/current', editor);
    await client.sendRequest('GET /editor/restaurants', editor);
    await client.sendRequest('GET /editor/restaurants');
  },

  'creating and deleting a draft': async client => {
    const editor = await signInEditor(client);
    const { id } = await createDraft(client, editor, { name: 'Kritamo' });
    await client.sendRequest('GET /editor/restaurants/:id', { ...editor, id });
    await client.sendRequest('DELETE /editor/restaurants/:id', { ...editor, id });
    await client.sendRequest('GET /editor/restaurants/:id', { ...editor, id });
  },

  'an invalid draft': async client => {
    const editor = await signInEditor(client);
    await createDraft(client, editor, { name: '', email: 'no address' });
    await createDraft(client, editor, { name: 'Kritamo', photoUrls: [`/photos/${randomUUID()}`] });
  },

  'replacing a draft with a current and a stale row version': async client => {
    const editor = await signInEditor(client);
    const { id, rowVersion } = await createDraft(client, editor, await buildPublishableInput(client, editor));
    for (const name of ['Kritamo', 'Stale']) {
      await client.sendRequest('PUT /editor/restaurants/:id', { ...editor, id, data: { name, rowVersion } });
    }
  },

  'saving a restaurant without a change': async client => {
    const editor = await signInEditor(client);
    const restaurant = await publishRestaurant(client, editor);
    await client.sendRequest('PUT /editor/restaurants/:id', {
      ...editor,
      id: restaurant.id,
      data: restaurant,
    });
  },

  'resending a save whose response was lost': async client => {
    const editor = await signInEditor(client);
    const { id, rowVersion } = await createDraft(client, editor, { name: 'Kritamo' });
    const request = { ...editor, id, data: { name: 'Stamnagathi', rowVersion } };
    await client.sendRequest('PUT /editor/restaurants/:id', request);
    await client.sendRequest('PUT /editor/restaurants/:id', request);
  },

  'publishing an incomplete draft': async client => {
    const editor = await signInEditor(client);
    const { id } = await createDraft(client, editor, { name: 'Kritamo', lat: 37.98, lng: 23.73 });
    await client.sendRequest('POST /editor/restaurants/:id/publish', { ...editor, id });
    await client.sendRequest('POST /editor/restaurants/:id/unpublish', { ...editor, id });
  },

  'breaking or deleting a published restaurant': async client => {
    const editor = await signInEditor(client);
    const { id, rowVersion } = await publishRestaurant(client, editor);
    await client.sendRequest('PUT /editor/restaurants/:id', {
      ...editor,
      id,
      data: { name: 'Kritamo', rowVersion },
    });
    await client.sendRequest('DELETE /editor/restaurants/:id', { ...editor, id });
  },

  'unpublishing and republishing': async client => {
    const editor = await signInEditor(client);
    const { id } = await publishRestaurant(client, editor);
    for (const action of ['unpublish', 'unpublish', 'publish', 'publish'] as const) {
      await client.sendRequest(`POST /editor/restaurants/:id/${action}`, { ...editor, id });
      await client.sendRequest('GET /catalog');
    }
  },

  'filtering and paging the restaurant list': async client => {
    const editor = await signInEditor(client);
    await publishRestaurant(client, editor);
    await createDraft(client, editor, { name: 'Palios Mylos' });
    await createDraft(client, editor, { name: 'Kritamo', area: 'Sitia' });
    for (const params of [
      {},
      { status: 'draft' },
      { status: 'draft', query: 'μυλος' },
      { query: 'sitia' },
      { limit: 1, offset: 1 },
    ]) {
      await client.sendRequest('GET /editor/restaurants', { ...editor, params });
    }
  },

  'a dry run and an import': async client => {
    const editor = await signInEditor(client);
    for (const dryRun of [true, false]) {
      const data = buildUpload('guide.csv', IMPORT_CSV);
      await client.sendRequest('POST /editor/restaurants/import', { ...editor, params: { dryRun }, data });
    }
  },
};
