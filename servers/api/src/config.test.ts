import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { describe, expect, it } from 'vitest';
import { loadConfig } from './config';

const DATABASE_URL = 'postgres://kerasma@127.0.0.1/kerasma';

describe('loadConfig', () => {
  it('requires DATABASE_URL', () => {
    expect(() => loadConfig({})).toThrow('DATABASE_URL');
  });

  it.each([
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'guide.example'],
    ['PUBLIC_URL', 'https://guide.example/api'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['APPLE_TEAM_ID', 'team'],
    ['TLS_CERT_FILE', 'cert-without-key.pem'],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => loadConfig({ DATABASE_URL, [name]: value })).toThrow(name);
  });

  it.each([{ TRUSTED_PROXIES: '10.0.0.1' }, { TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' }])(
    'requires PUBLIC_URL with %j',
    env => {
      expect(() => loadConfig({ DATABASE_URL, ...env })).toThrow('PUBLIC_URL');
    },
  );

  it('gives the defaults for an unedited copy of .env.example', () => {
    const env = parseEnv(readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8'));

    expect(loadConfig({ ...env, DATABASE_URL })).toEqual(loadConfig({ DATABASE_URL }));
  });
});
