import { randomUUID } from 'node:crypto';
import type { SuggestionInput } from '@kerasma/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDinerClient,
  createEditorClient,
  getFailure,
  listSortedStatusCodes,
  sendConcurrently,
  type TestClient,
} from '../../test/client';
import { createRestaurant } from '../../test/fixtures';
import { setUpTestSuite } from '../../test/suite';

const INPUT = { name: 'Kokkini Karekla', town: 'Archanes' };

const { app, pool, setNow } = await setUpTestSuite();
const editor = await createEditorClient(app);
let diner: TestClient;

beforeEach(() => {
  diner = createDinerClient(app);
});

async function sendSuggestion(overrides: Partial<SuggestionInput> = {}): Promise<string> {
  return (await diner.post('/suggestions', { ...INPUT, ...overrides })).json().id;
}

async function acceptAndGetRestaurant(suggestionId: string) {
  const { restaurantId } = (await editor.post(`/editor/suggestions/${suggestionId}/accept`)).json();
  return (await editor.get(`/editor/restaurants/${restaurantId}`)).json();
}

describe('POST /suggestions', () => {
  it("adds to the device's own list, newest first", async () => {
    await createDinerClient(app).post('/suggestions', INPUT);
    await sendSuggestion({ name: 'First' });
    await sendSuggestion({ name: 'Second' });

    const { items } = (await diner.get('/suggestions/mine')).json();

    expect(items).toMatchObject([{ name: 'Second', status: 'new' }, { name: 'First' }]);
  });

  it('answers 422 with the field of a blank town', async () => {
    const response = await diner.post('/suggestions', { ...INPUT, town: ' ' });

    expect(response.json()).toMatchObject({ code: 'validationFailed', fieldErrors: { town: 'required' } });
  });

  it('accepts five of eight concurrent suggestions', async () => {
    const responses = await sendConcurrently(8, () => diner.post('/suggestions', INPUT));

    expect(listSortedStatusCodes(responses)).toEqual([201, 201, 201, 201, 201, 429, 429, 429]);
    expect((await diner.get('/suggestions/mine')).json().total).toBe(5);
  });

  it('resets the limit at midnight on the island', async () => {
    await sendConcurrently(5, () => sendSuggestion());

    setNow('2027-07-09T20:59:00Z');
    expect(getFailure(await diner.post('/suggestions', INPUT))).toBe('429 suggestionLimitReached');

    setNow('2027-07-09T21:00:00Z');
    expect((await diner.post('/suggestions', INPUT)).statusCode).toBe(201);
  });

  it('stores concurrent resends once', async () => {
    const input = { ...INPUT, id: randomUUID() };

    const responses = await sendConcurrently(3, () => diner.post('/suggestions', input));

    expect(listSortedStatusCodes(responses)).toEqual([200, 200, 201]);
  });

  it('answers a resend after the limit is reached', async () => {
    const [id] = await sendConcurrently(5, () => sendSuggestion());

    expect((await diner.post('/suggestions', { ...INPUT, id })).statusCode).toBe(200);
  });

  it("answers 409 to another device's id", async () => {
    const id = await sendSuggestion();

    expect(getFailure(await createDinerClient(app).post('/suggestions', { ...INPUT, id }))).toBe(
      '409 conflict',
    );
  });

  it('answers 422 to a mistake report that names no restaurant', async () => {
    const response = await diner.post('/suggestions', { ...INPUT, mistakeType: 'closed' });

    expect(response.json().fieldErrors).toEqual({ restaurantId: 'required' });
  });

  it('answers 404 to a mistake report about an unlisted restaurant', async () => {
    const { id } = await createRestaurant(pool, { status: 'draft' });

    const response = await diner.post('/suggestions', { ...INPUT, restaurantId: id, mistakeType: 'closed' });

    expect(getFailure(response)).toBe('404 notFound');
  });
});

describe('accepting a suggestion', () => {
  it('creates a prefilled draft', async () => {
    const id = await sendSuggestion({ cuisine: 'Fish, meze, moon food', contact: '28210 12345' });

    expect(await acceptAndGetRestaurant(id)).toMatchObject({
      status: 'draft',
      name: 'Kokkini Karekla',
      area: 'Archanes',
      cuisines: ['seafood', 'meze'],
      phone: '+302821012345',
    });
  });

  it.each([
    ['www.example.gr', { website: 'https://www.example.gr/' }],
    ['facebook.com/karekla', { facebook: 'https://facebook.com/karekla' }],
  ])('puts the contact %s in its field', async (contact, expected) => {
    expect(await acceptAndGetRestaurant(await sendSuggestion({ contact }))).toMatchObject(expected);
  });

  it('shows the diner that it was accepted', async () => {
    await editor.post(`/editor/suggestions/${await sendSuggestion()}/accept`);

    expect((await diner.get('/suggestions/mine')).json().items).toMatchObject([{ status: 'accepted' }]);
  });

  it('returns one draft to concurrent accepts', async () => {
    const id = await sendSuggestion();

    const drafts = await sendConcurrently(3, () => acceptAndGetRestaurant(id));

    const { items } = (await editor.get('/editor/restaurants')).json();
    expect(drafts.map(draft => draft.id)).toEqual(Array(3).fill(items[0].id));
    expect(items).toHaveLength(1);
  });

  it('opens the reported restaurant of a mistake report', async () => {
    const restaurant = await createRestaurant(pool);

    const id = await sendSuggestion({ restaurantId: restaurant.id, mistakeType: 'wrongHours' });

    expect(await acceptAndGetRestaurant(id)).toEqual(restaurant);
  });

  it('answers 409 after its draft was deleted', async () => {
    const id = await sendSuggestion();
    await editor.delete(`/editor/restaurants/${(await acceptAndGetRestaurant(id)).id}`);

    expect(getFailure(await editor.post(`/editor/suggestions/${id}/accept`))).toBe('409 conflict');
  });
});

describe('the queue', () => {
  it('lists the newest suggestion first', async () => {
    const [olderId, newerId] = [await sendSuggestion(), await sendSuggestion()];

    expect((await editor.get('/editor/suggestions')).json().items).toMatchObject([
      { id: newerId },
      { id: olderId },
    ]);
  });
});

describe('rejecting a suggestion', () => {
  it('takes it off the queue', async () => {
    const [rejectedId, waitingId] = [await sendSuggestion(), await sendSuggestion()];

    await editor.post(`/editor/suggestions/${rejectedId}/reject`);

    expect((await editor.get('/editor/suggestions')).json()).toMatchObject({
      items: [{ id: waitingId }],
      total: 1,
    });
  });

  it('answers 409 once it is accepted', async () => {
    const id = await sendSuggestion();
    await editor.post(`/editor/suggestions/${id}/accept`);

    expect(getFailure(await editor.post(`/editor/suggestions/${id}/reject`))).toBe('409 conflict');
  });
});
