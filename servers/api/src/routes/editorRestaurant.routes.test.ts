import { randomUUID } from 'node:crypto';
import { MONTHS } from '@kerasma/shared';
import { describe, expect, it } from 'vitest';
import {
  createDinerClient,
  createEditorClient,
  getFailure,
  listSortedStatusCodes,
  sendConcurrently,
} from '../../test/client';
import { createRestaurant } from '../../test/fixtures';
import { setUpTestSuite } from '../../test/suite';

const { app, pool } = await setUpTestSuite();
const editor = await createEditorClient(app);

describe('GET /editor/restaurants', () => {
  it('lists the most recently updated first', async () => {
    const edited = await createRestaurant(pool, { name: 'Edited' });
    await createRestaurant(pool, { name: 'Added' });
    await editor.put(`/editor/restaurants/${edited.id}`, edited);

    expect((await editor.get('/editor/restaurants')).json().items).toMatchObject([
      { name: 'Edited' },
      { name: 'Added' },
    ]);
  });

  it('counts the matches of the query in every status', async () => {
    await createRestaurant(pool, { name: 'Ο Μύλος' });
    await createRestaurant(pool, { name: 'Mylos Beach', status: 'draft' });
    await createRestaurant(pool, { name: 'Other', status: 'draft' });

    expect((await editor.get('/editor/restaurants?status=draft&query=mylos')).json()).toMatchObject({
      items: [{ name: 'Mylos Beach' }],
      total: 1,
      statusCounts: { published: 1, draft: 1, unpublished: 0 },
    });
  });

  it('says what a draft still needs', async () => {
    await editor.post('/editor/restaurants', { name: 'New', region: 'chania', priceLevel: 1 });

    const { items } = (await editor.get('/editor/restaurants')).json();

    expect(items[0].missingFields).toEqual(['coordinates', 'cuisines', 'photoUrls']);
  });
});

describe('POST /editor/restaurants', () => {
  it('creates one draft when a request with a client-made id is sent twice', async () => {
    const draft = { id: randomUUID(), name: 'Sent Twice' };

    const first = await editor.post('/editor/restaurants', draft);
    const second = await editor.post('/editor/restaurants', draft);

    expect(first.json().id).toBe(draft.id);
    expect(second.statusCode).toBe(409);
  });

  it('creates a draft, in season all year, from a name', async () => {
    const response = await editor.post('/editor/restaurants', { name: ' New ' });

    expect(response.statusCode).toBe(201);
    expect(response.json()).toMatchObject({
      name: 'New',
      status: 'draft',
      seasonMonths: MONTHS,
      rowVersion: 1,
    });
  });

  it('ignores a status in the body', async () => {
    expect(
      (await editor.post('/editor/restaurants', { name: 'New', status: 'published' })).json().status,
    ).toBe('draft');
  });

  it.each([`/photos/${randomUUID()}`, 'https://example.com/photo.jpg'])(
    'marks the missing photo %s',
    async url => {
      const response = await editor.post('/editor/restaurants', { name: 'New', menuImageUrls: [url] });

      expect(response.json().fieldErrors).toEqual({ menuImageUrls: 'missingPhoto' });
    },
  );
});

describe('PUT /editor/restaurants/:id', () => {
  it('stores normalised values and advances rowVersion', async () => {
    const restaurant = await createRestaurant(pool);

    const response = await editor.put(`/editor/restaurants/${restaurant.id}`, {
      ...restaurant,
      phone: '28210 12345',
    });

    expect(response.json()).toMatchObject({ phone: '+302821012345', rowVersion: 2, status: 'published' });
  });

  it('clears a field that the body omits', async () => {
    const { phone, ...restaurant } = await createRestaurant(pool, { phone: '+302821012345' });

    expect((await editor.put(`/editor/restaurants/${restaurant.id}`, restaurant)).json()).not.toHaveProperty(
      'phone',
    );
  });

  it('accepts one of three concurrent saves of a rowVersion', async () => {
    const restaurant = await createRestaurant(pool);

    const responses = await sendConcurrently(3, () =>
      editor.put(`/editor/restaurants/${restaurant.id}`, restaurant),
    );

    expect(listSortedStatusCodes(responses)).toEqual([200, 409, 409]);
    expect(responses.map(getFailure)).toContain('409 staleRowVersion');
  });

  it('accepts a save after a vote', async () => {
    const restaurant = await createRestaurant(pool);
    await createDinerClient(app).put(`/restaurants/${restaurant.id}/vote`, { value: 'like' });

    expect((await editor.put(`/editor/restaurants/${restaurant.id}`, restaurant)).json().likeCount).toBe(1);
  });

  it('refuses to make a published restaurant unpublishable', async () => {
    const restaurant = await createRestaurant(pool);

    const response = await editor.put(`/editor/restaurants/${restaurant.id}`, {
      ...restaurant,
      photoUrls: [],
    });

    expect(response.json()).toMatchObject({
      code: 'validationFailed',
      fieldErrors: { photoUrls: 'required' },
    });
  });
});

describe('publishing', () => {
  it('shows a complete draft to diners', async () => {
    const { id } = await createRestaurant(pool, { status: 'draft' });

    await editor.post(`/editor/restaurants/${id}/publish`);

    expect((await app.inject('/catalog')).json().items).toMatchObject([{ id }]);
  });

  it('refuses coordinates outside the island with a field error', async () => {
    const { id } = await createRestaurant(pool, { status: 'draft', lat: 37.98, lng: 23.73 });

    const response = await editor.post(`/editor/restaurants/${id}/publish`);

    expect(getFailure(response)).toBe('422 validationFailed');
    expect(response.json().fieldErrors).toEqual({ coordinates: 'outsideIsland' });
  });

  it('changes nothing when repeated', async () => {
    const restaurant = await createRestaurant(pool);

    expect((await editor.post(`/editor/restaurants/${restaurant.id}/publish`)).json()).toEqual(restaurant);
  });

  it('hides an unpublished restaurant from diners', async () => {
    const { id } = await createRestaurant(pool);
    await app.inject('/catalog');

    await editor.post(`/editor/restaurants/${id}/unpublish`);

    expect((await app.inject('/catalog')).json().items).toEqual([]);
  });

  it('refuses to unpublish a draft', async () => {
    const { id } = await createRestaurant(pool, { status: 'draft' });

    expect(getFailure(await editor.post(`/editor/restaurants/${id}/unpublish`))).toBe('409 conflict');
  });
});

describe('DELETE /editor/restaurants/:id', () => {
  it('deletes a draft', async () => {
    const { id } = await createRestaurant(pool, { status: 'draft' });

    await editor.delete(`/editor/restaurants/${id}`);

    expect(getFailure(await editor.get(`/editor/restaurants/${id}`))).toBe('404 notFound');
  });

  it.each(['published', 'unpublished'] as const)('refuses when the status is %s', async status => {
    const { id } = await createRestaurant(pool, { status });

    expect(getFailure(await editor.delete(`/editor/restaurants/${id}`))).toBe('409 conflict');
  });
});
