import { createTestApp } from '@kerasma/api/test/app';
import { createTestEditor } from '@kerasma/api/test/fixtures';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createFakeServer } from '../../apps/mobile/test/fakeServer';
import { ROUTE_NAMES } from '../../apps/mobile/test/fakeServer/router';
import { ContractClient, type Exchange, type Scenario } from './ContractClient';
import { maskGeneratedValues } from './maskGeneratedValues';
import { CATALOG_SCENARIOS } from './scenarios/catalog';
import { EDITOR_SCENARIOS, IMPORT_REPORT } from './scenarios/editor';
import { REVIEW_SCENARIOS } from './scenarios/reviews';
import { SUGGESTION_SCENARIOS } from './scenarios/suggestions';

const PUBLIC_URL = 'https://guide.example';
const SCENARIOS = { ...CATALOG_SCENARIOS, ...REVIEW_SCENARIOS, ...SUGGESTION_SCENARIOS, ...EDITOR_SCENARIOS };

async function runOnFakeServer(scenario: Scenario): Promise<Exchange[]> {
  const { adapter, editorCredentials } = createFakeServer({
    guide: { publicUrl: PUBLIC_URL },
    importReport: IMPORT_REPORT,
  });
  const client = new ContractClient({ adapter, baseURL: PUBLIC_URL }, editorCredentials);
  await scenario(client);
  return client.exchanges;
}

async function runOnRealApi(scenario: Scenario): Promise<Exchange[]> {
  const { app, close } = await createTestApp({ env: { PUBLIC_URL } });
  onTestFinished(close);
  const baseURL = await app.listen({ host: '127.0.0.1', port: 0 });
  const client = new ContractClient({ baseURL, proxy: false }, await createTestEditor(app));
  await scenario(client);
  return client.exchanges;
}

describe('the fake server', () => {
  it.each(Object.entries(SCENARIOS))('responds like the real API to %s', async (_name, scenario) => {
    const expected = maskGeneratedValues(await runOnRealApi(scenario));

    const actual = maskGeneratedValues(await runOnFakeServer(scenario));

    expect(actual).toEqual(expected);
  });

  it('has a successful request to each of its routes in some scenario', async () => {
    const exchanges = await Promise.all(Object.values(SCENARIOS).map(runOnFakeServer));

    const successes = exchanges.flat().filter(exchange => exchange.status < 300);

    expect(new Set(successes.map(exchange => exchange.route))).toEqual(new Set(ROUTE_NAMES));
  });
});
