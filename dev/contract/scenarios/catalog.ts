import { randomUUID } from 'node:crypto';
import type { Scenario } from '../ContractClient';
import { createDiner, createDraft, flagReview, postReview, publishRestaurant, signInEditor } from './steps';

export const CATALOG_SCENARIOS: Record<string, Scenario> = {
  'an empty catalog': async client => {
    await client.sendRequest('GET /catalog');
    await client.sendRequest('GET /catalog/offline-sizes');
    await client.sendRequest('GET /restaurants');
  },

  'a catalog with a published restaurant and a draft': async client => {
    const editor = await signInEditor(client);
    const { id } = await publishRestaurant(client, editor);
    const draft = await createDraft(client, editor, { name: 'Kokkini Karekla' });
    await client.sendRequest('GET /catalog');
    await client.sendRequest('GET /catalog/offline-sizes');
    await client.sendRequest('GET /restaurants', { params: { ids: [id, draft.id, randomUUID()] } });
    await client.sendRequest('GET /restaurants/:id', { id });
    await client.sendRequest('GET /restaurants/:id', { ...createDiner(), id });
  },

  'a draft, unknown or malformed restaurant id': async client => {
    const draft = await createDraft(client, await signInEditor(client), { name: 'Kokkini Karekla' });
    for (const id of [draft.id, randomUUID(), 'malformed']) {
      await client.sendRequest('GET /restaurants/:id', { id });
      await client.sendRequest('GET /restaurants/:id/reviews', { id });
      await client.sendRequest('PUT /restaurants/:id/vote', {
        ...createDiner(),
        id,
        data: { value: 'like' },
      });
      await postReview(client, createDiner(), id);
    }
  },

  'repeating, switching and removing a vote': async client => {
    const { id } = await publishRestaurant(client, await signInEditor(client));
    const diner = createDiner();
    await client.sendRequest('PUT /restaurants/:id/vote', { ...createDiner(), id, data: { value: 'like' } });
    for (const value of ['like', 'like', 'dislike', 'none']) {
      await client.sendRequest('PUT /restaurants/:id/vote', { ...diner, id, data: { value } });
      await client.sendRequest('GET /restaurants/:id', { ...diner, id });
    }
    await client.sendRequest('GET /catalog');
  },

  'a missing or malformed device id': async client => {
    const { id } = await publishRestaurant(client, await signInEditor(client));
    for (const headers of [{}, { 'X-Device-Id': 'malformed' }]) {
      await client.sendRequest('PUT /restaurants/:id/vote', { headers, id, data: { value: 'like' } });
      await client.sendRequest('GET /restaurants/:id', { headers, id });
      await client.sendRequest('GET /suggestions/mine', { headers });
      await client.sendRequest('DELETE /devices/me', { headers });
    }
  },

  "deleting a device's data": async client => {
    const { id } = await publishRestaurant(client, await signInEditor(client));
    const diner = createDiner();
    const otherReview = await postReview(client, createDiner(), id);
    await postReview(client, diner, id);
    await client.sendRequest('POST /reviews/:id/flag', { ...diner, id: otherReview.id });
    await client.sendRequest('PUT /restaurants/:id/vote', { ...diner, id, data: { value: 'like' } });
    await client.sendRequest('POST /suggestions', { ...diner, data: { name: 'Kritamo', town: 'Sitia' } });

    await client.sendRequest('DELETE /devices/me', diner);
    await flagReview(client, otherReview.id, 2);
    await client.sendRequest('GET /restaurants/:id', { ...diner, id });
    await client.sendRequest('GET /suggestions/mine', diner);
  },
};
