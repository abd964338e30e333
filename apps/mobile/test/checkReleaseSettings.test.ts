import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const VALID_SETTINGS = 'API_BASE_URL=https://api.example.com\nLINK_HOST=api.example.com\n';
const directory = mkdtempSync(path.join(tmpdir(), 'kerasma-settings-'));

function checkSettings(settings: string, ...scriptArguments: string[]) {
  const envFilePath = path.join(directory, '.env');
  writeFileSync(envFilePath, settings);
  return spawnSync(process.execPath, ['scripts/checkReleaseSettings.mjs', ...scriptArguments], {
    cwd: path.resolve(__dirname, '..'),
    env: { ENVFILE: envFilePath },
    encoding: 'utf8',
  });
}

afterAll(() => rmSync(directory, { recursive: true }));

it('accepts an https address and its host', () => {
  expect(checkSettings(VALID_SETTINGS, 'api.example.com').status).toBe(0);
});

it.each([
  ['a cleartext address', 'API_BASE_URL=http://api.example.com', 'API_BASE_URL must be an https URL'],
  ['a missing address', '', 'API_BASE_URL must be an https URL'],
  ['another link host', 'API_BASE_URL=https://api.example.com\nLINK_HOST=localhost', 'LINK_HOST must be'],
  ['a secret', `${VALID_SETTINGS}STORE_PASSWORD=secret`, 'STORE_PASSWORD is not listed'],
])('refuses %s', (_, settings, expectedMessage) => {
  expect(checkSettings(settings)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

it('refuses a link host that Xcode read before the settings changed', () => {
  expect(checkSettings(VALID_SETTINGS, 'localhost').stderr).toContain('stale value "localhost"');
});
