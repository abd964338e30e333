import type { FastifyInstance } from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';
import { TEST_ENV } from '../test/app';
import {
  createClient,
  createDinerClient,
  getFailure,
  listSortedStatusCodes,
  sendConcurrently,
} from '../test/client';
import { buildDeviceHeaders } from '../test/fixtures';
import { setUpTestSuite } from '../test/suite';
import { buildApp } from './app';
import { loadConfig } from './config';

const FINGERPRINT = Array(32).fill('AB').join(':');

const { app, pool, config } = await setUpTestSuite();

async function buildAppWithSettings(env: NodeJS.ProcessEnv): Promise<FastifyInstance> {
  const app = await buildApp({
    pool,
    config: loadConfig({ ...TEST_ENV, ...env, DATABASE_URL: config.databaseUrl }),
  });
  onTestFinished(() => app.close());
  return app;
}

function writeFromForwardedAddress(app: FastifyInstance, index: number) {
  return createClient(app, { ...buildDeviceHeaders(), 'x-forwarded-for': `192.0.2.${index}` }).delete(
    '/devices/me',
  );
}

describe('errors', () => {
  it('answers an unknown route in the common shape', async () => {
    expect(getFailure(await app.inject('/menu'))).toBe('404 notFound');
  });

  it('answers 413 to a JSON body over 1 MB', async () => {
    const response = await createDinerClient(app).post('/suggestions', {
      name: 'x'.repeat(1024 * 1024),
      town: 'Vamos',
    });

    expect(getFailure(response)).toBe('413 payloadTooLarge');
  });
});

describe('caching', () => {
  it("keeps a diner's responses out of shared caches", async () => {
    const { headers } = await createDinerClient(app).get('/suggestions/mine');

    expect(headers['cache-control']).toBe('private, no-cache');
  });
});

describe('the rate limit', () => {
  it('refuses writes over the limit, and says when to retry', async () => {
    const diner = createDinerClient(await buildAppWithSettings({ RATE_LIMIT_PER_MINUTE: '2' }));
    await sendConcurrently(2, () => diner.delete('/devices/me'));

    const response = await diner.delete('/devices/me');

    expect(getFailure(response)).toBe('429 rateLimited');
    expect(response.headers).toHaveProperty('retry-after');
  });

  it('counts reads apart from writes', async () => {
    const diner = createDinerClient(await buildAppWithSettings({ RATE_LIMIT_PER_MINUTE: '1' }));
    await sendConcurrently(10, () => diner.get('/catalog'));

    expect((await diner.delete('/devices/me')).statusCode).toBe(204);
  });

  it('does not apply to /health', async () => {
    const app = await buildAppWithSettings({ RATE_LIMIT_PER_MINUTE: '1' });

    expect(listSortedStatusCodes(await sendConcurrently(30, () => app.inject('/health')))).toEqual(
      Array(30).fill(200),
    );
  });

  it('ignores X-Forwarded-For by default', async () => {
    const app = await buildAppWithSettings({ RATE_LIMIT_PER_MINUTE: '1' });

    const responses = await sendConcurrently(2, index => writeFromForwardedAddress(app, index));

    expect(listSortedStatusCodes(responses)).toEqual([204, 429]);
  });

  it('follows X-Forwarded-For from a trusted proxy', async () => {
    const app = await buildAppWithSettings({
      RATE_LIMIT_PER_MINUTE: '1',
      TRUSTED_PROXIES: '127.0.0.1',
      PUBLIC_URL: 'https://guide.example',
    });

    const responses = await sendConcurrently(2, index => writeFromForwardedAddress(app, index));

    expect(listSortedStatusCodes(responses)).toEqual([204, 204]);
  });
});

describe('app links', () => {
  it('associates the iOS app with shared links', async () => {
    const app = await buildAppWithSettings({ APPLE_TEAM_ID: 'ABCDE12345' });

    expect((await app.inject('/.well-known/apple-app-site-association')).json()).toEqual({
      applinks: { details: [{ appIDs: ['ABCDE12345.app.kerasma.guide'], components: [{ '/': '/r/*' }] }] },
    });
  });

  it('lists the Android signing certificates', async () => {
    const app = await buildAppWithSettings({ ANDROID_CERT_FINGERPRINTS: FINGERPRINT });

    expect((await app.inject('/.well-known/assetlinks.json')).json()).toMatchObject([
      { target: { package_name: 'app.kerasma.guide', sha256_cert_fingerprints: [FINGERPRINT] } },
    ]);
  });

  it.each(['apple-app-site-association', 'assetlinks.json'])(
    'answers 404 for %s without its setting',
    async name => {
      expect(getFailure(await app.inject(`/.well-known/${name}`))).toBe('404 notFound');
    },
  );
});

describe('GET /docs', () => {
  it('allows its inline script, which other pages do not', async () => {
    const [docs, sharePage] = [await app.inject('/docs/'), await app.inject('/r/unknown')];

    expect(docs.headers['content-security-policy']).toContain("default-src 'self' 'unsafe-inline'");
    expect(sharePage.headers['content-security-policy']).toContain("script-src 'self';");
  });
});
