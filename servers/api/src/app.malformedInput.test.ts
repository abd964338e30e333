import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createDinerClient, createEditorClient } from '../test/client';
import { createRestaurant } from '../test/fixtures';
import { postReview, REVIEW_INPUT } from '../test/reviews';
import { listRoutes, type RegisteredRoute } from '../test/routes';
import { setUpTestSuite } from '../test/suite';

const RUN_OPTIONS = { seed: 2027, numRuns: 60 };

const { app, pool } = await setUpTestSuite();

const malformedText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    'a\0b',
    'Lone \ud800 surrogate',
    '\udfff',
    "O'Brien \\ %",
    '__proto__',
    'x'.repeat(5000),
  ),
  fc.constantFrom(
    '-1',
    '1.5',
    '1e999',
    'Infinity',
    'NaN',
    '99999999999999999999',
    '9999999999999-999999999',
    '0-0',
  ),
  fc.constantFrom('0000-01-01T00:00:00Z', '2999-12-31T23:59:59-23:59', '2027-02-30', '/photos/7'),
  fc.constantFrom('urn:uuid:00000000-0000-4000-8000-000000000000', '00000000-0000-0000-0000-000000000000'),
  fc.string({ unit: 'binary' }),
);
const malformedValue = fc.oneof(
  { arbitrary: malformedText, weight: 4 },
  fc.constantFrom(null, true, -1, 0, 0.5, 2 ** 31, 1e308, -1e308, [], {}),
  fc.array(malformedText, { maxLength: 2 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Changes one value of `valid`, at any depth, so that the rest of the request passes validation. */
function mutateValue(valid: unknown): fc.Arbitrary<unknown> {
  if (typeof valid !== 'object' || valid === null || Object.keys(valid).length === 0) return malformedValue;
  const mutations = Object.entries(valid).map(([key, child]) =>
    mutateValue(child).map(value => Object.assign(structuredClone(valid), { [key]: value })),
  );
  return fc.oneof(malformedValue, ...mutations);
}

/** Stores the resources that a route needs, and returns a valid id and body for it. */
async function createValidRequest({ path }: RegisteredRoute) {
  const diner = createDinerClient(app);
  const editor = await createEditorClient(app);
  const restaurant = await createRestaurant(pool, {
    nameGreek: 'Ο Μύλος',
    phone: '+302821012345',
    website: 'https://example.gr/',
    email: 'info@example.gr',
    description: 'By the mill.',
    hours: [{ weekday: 1, opens: '12:00', closes: '23:00' }],
    closedDateRanges: [{ from: '2027-12-24', to: '2027-12-31' }],
    menu: [{ section: 'Starters', name: 'Dakos', priceEur: 6.5 }],
  });
  const suggestion = {
    id: randomUUID(),
    name: 'Mylos',
    town: 'Vamos',
    note: 'Closed',
    contact: 'example.gr',
    restaurantId: restaurant.id,
  };
  const headers = { ...diner.headers, ...editor.headers };

  if (path.endsWith('/vote')) return { headers, id: restaurant.id, body: { value: 'like' } };
  if (path.endsWith('/reviews')) return { headers, id: restaurant.id, body: REVIEW_INPUT };
  if (path.includes('/reviews/'))
    return { headers, id: (await postReview(diner, restaurant.id)).id, body: REVIEW_INPUT };
  if (path.includes('/suggestions/'))
    return { headers, id: (await diner.post('/suggestions', suggestion)).json().id, body: {} };
  if (path === '/suggestions') return { headers, id: '', body: suggestion };
  if (path.includes('/sessions'))
    return { headers, id: '', body: { email: 'maria@example.gr', password: 'incorrect' } };
  return { headers, id: restaurant.id, body: restaurant };
}

function encodeText(text: string): string {
  return encodeURIComponent(text.replace(/\p{Surrogate}/gu, '\ufffd'));
}

describe.each(await listRoutes(app))('$method $path', route => {
  it('gives no 5xx for malformed input', async () => {
    const { headers, id, body } = await createValidRequest(route);
    const malformedUrlText = fc.oneof(
      { arbitrary: malformedText.map(encodeText), weight: 8 },
      fc.constantFrom('%', '%ED%A0%80'),
    );
    const queryPart = fc
      .tuple(fc.constantFrom('unknown', ...route.queryParameterNames), malformedUrlText)
      .map(pair => ({ query: pair.join('=') }));
    const jsonPart = mutateValue(body).map(value => ({ payload: JSON.stringify(value) }));
    const malformedPart = fc.oneof(
      { arbitrary: route.method === 'GET' ? queryPart : jsonPart, weight: 8 },
      queryPart,
      malformedUrlText.map(id => ({ id })),
      fc
        .dictionary(
          fc.constantFrom('x-device-id', 'content-type', 'accept-language', 'accept-encoding'),
          malformedUrlText,
        )
        .map(headers => ({ headers })),
      fc.record({
        payload: fc.oneof(
          malformedText,
          fc.constantFrom(
            '{"name":',
            '{"lat":1e999}',
            '['.repeat(100_000),
            '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
          ),
        ),
        headers: fc.record({
          'content-type': fc.constantFrom(
            'application/json',
            'text/plain',
            'multipart/form-data',
            'multipart/form-data; boundary=b',
          ),
        }),
      }),
    );

    await fc.assert(
      fc.asyncProperty(malformedPart, async part => {
        const request = { id, query: '', payload: JSON.stringify(body), headers: {}, ...part };
        // A save that succeeds would otherwise turn every later one into a conflict.
        await pool.query('UPDATE restaurants SET row_version = 1 WHERE row_version > 1');

        const response = await app.inject({
          method: route.method,
          url: `${route.path.replace(/\{\w+\}/g, () => request.id)}?${request.query}`,
          headers: { 'content-type': 'application/json', ...headers, ...request.headers },
          payload: route.method === 'GET' ? undefined : request.payload,
        });

        expect(response.statusCode, response.body).toBeLessThan(500);
      }),
      RUN_OPTIONS,
    );
  });
});
