import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getFailure } from '../../test/client';
import { listRoutes } from '../../test/routes';
import { setUpTestSuite } from '../../test/suite';

const { app } = await setUpTestSuite();
const guardedRoutes = (await listRoutes(app)).filter(
  ({ path }) => path.startsWith('/editor/') && path !== '/editor/sessions',
);

describe('editor routes', () => {
  it('are listed in the OpenAPI document', () => {
    expect(guardedRoutes).toContainEqual(expect.objectContaining({ method: 'POST', path: '/editor/photos' }));
  });

  it.each(guardedRoutes)('answer 401 to $method $path without a valid token', async ({ method, path }) => {
    const url = path.replace(/\{\w+\}/g, randomUUID());
    const invalidHeaders = [{}, { authorization: 'Bearer' }, { authorization: `Bearer ${randomUUID()}` }];

    const responses = await Promise.all(invalidHeaders.map(headers => app.inject({ method, url, headers })));

    expect(responses.map(getFailure)).toEqual(Array(3).fill('401 unauthorized'));
  });
});
