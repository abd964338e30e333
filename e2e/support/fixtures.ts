import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { buildApp } from '@kerasma/api/app';
import { loadConfig } from '@kerasma/api/config';
import { createPool } from '@kerasma/api/db/pool';
import { createEditor } from '@kerasma/api/services/editor.service';
import { TEST_ENV } from '@kerasma/api/test/app';
import type { CatalogRestaurant, Credentials, Language } from '@kerasma/shared';
import { type APIRequestContext, test as baseTest, expect, type Page } from '@playwright/test';
import { createInstance, type Resource } from 'i18next';
import type { Pool } from 'pg';
import { copyDatabase, dropDatabase } from './databases';
import { DEFAULT_TIME, Phone } from './Phone';

// Playwright compiles the app, a CommonJS package, to a form whose named exports Node cannot import.
const { resources }: { resources: Resource } = createRequire(import.meta.url)(
  '../../apps/mobile/src/i18n/resources',
);

export interface PhoneOptions {
  language: Language;
  fontScale: number;
}

interface TestApi {
  url: string;
  request: APIRequestContext;
  pool: Pool;
  findRestaurant: (name: string) => Promise<CatalogRestaurant>;
}

interface Fixtures {
  apiEnvironment: Record<string, string>;
  api: TestApi;
  editor: Credentials & { headers: Record<string, string> };
  phone: Phone;
  secondPhone: Phone;
  t: (key: string, options?: Record<string, unknown>) => string;
}

function getRunSetting(name: 'PREVIEW_URL' | 'E2E_TEMPLATE_URL'): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set: globalSetup did not run`);
  return value;
}

async function findRestaurant(request: APIRequestContext, name: string): Promise<CatalogRestaurant> {
  const response = await request.get('/restaurants', { params: { query: name } });
  const { items }: { items: CatalogRestaurant[] } = await response.json();
  const restaurant = items.find(item => item.name === name);
  if (!restaurant) throw new Error(`No published restaurant has name "${name}"`);
  return restaurant;
}

async function providePhone(
  page: Page,
  apiUrl: string,
  fontScale: number,
  use: (phone: Phone) => Promise<void>,
): Promise<void> {
  const phone = await Phone.create(page, { previewUrl: getRunSetting('PREVIEW_URL'), apiUrl, fontScale });
  await use(phone);
  expect(phone.pageErrors, 'Uncaught page errors').toEqual([]);
}

export const test = baseTest.extend<PhoneOptions & Fixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  apiEnvironment: [{}, { option: true }],

  locale: ({ language }, use) => use(language === 'el' ? 'el-GR' : 'en-GB'),

  t: async ({ language }, use) => {
    const translate = await createInstance().init({
      resources,
      lng: language,
      interpolation: { escapeValue: false },
      parseMissingKeyHandler: key => {
        throw new Error(`Language ${language} has no translation with key "${key}"`);
      },
    });
    await use(translate as Fixtures['t']);
  },

  api: async ({ apiEnvironment, playwright }, use) => {
    const databaseUrl = await copyDatabase(getRunSetting('E2E_TEMPLATE_URL'));
    const pool = createPool(databaseUrl, 4);
    try {
      const config = loadConfig({ ...TEST_ENV, ...apiEnvironment, DATABASE_URL: databaseUrl });
      const clockOffsetMs = Date.parse(DEFAULT_TIME) - Date.now();
      const app = await buildApp({ config, pool, getNow: () => new Date(Date.now() + clockOffsetMs) });
      const url = await app.listen({ host: '127.0.0.1', port: 0 });
      const request = await playwright.request.newContext({ baseURL: url });

      await use({ url, request, pool, findRestaurant: name => findRestaurant(request, name) });

      await request.dispose();
      app.server.closeAllConnections();
      await app.close();
    } finally {
      await pool.end();
      await dropDatabase(databaseUrl);
    }
  },

  editor: async ({ api }, use) => {
    const credentials = { email: 'browser-test@example.com', password: randomUUID() };
    await createEditor(api.pool, credentials, Number(TEST_ENV.BCRYPT_COST));
    const response = await api.request.post('/editor/sessions', {
      data: credentials,
      failOnStatusCode: true,
    });
    const { token } = await response.json();
    await use({ ...credentials, headers: { authorization: `Bearer ${token}` } });
  },

  phone: ({ api, page, fontScale }, use) => providePhone(page, api.url, fontScale, use),

  secondPhone: async ({ api, browser, fontScale }, use) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), api.url, fontScale, use).finally(() => context.close());
  },
});

export { expect };
