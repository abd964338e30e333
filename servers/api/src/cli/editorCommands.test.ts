import { randomUUID } from 'node:crypto';
import type { Credentials } from '@kerasma/shared';
import { describe, expect, it } from 'vitest';
import { createClient } from '../../test/client';
import { createTestEditor } from '../../test/fixtures';
import { spawnScript } from '../../test/serverProcess';
import { setUpTestSuite } from '../../test/suite';

const { app, config } = await setUpTestSuite();

async function runScript(name: string, email: string, input = '') {
  const { child, exitCode, getOutput } = spawnScript([`src/cli/${name}.ts`, email], {
    DATABASE_URL: config.databaseUrl,
  });
  child.stdin?.end(input);
  return { exitCode: await exitCode, output: getOutput() };
}

async function canSignIn(credentials: Credentials): Promise<boolean> {
  return (await createClient(app).post('/editor/sessions', credentials)).statusCode === 201;
}

describe('the editor commands', () => {
  it('create an editor with the password on standard input', async () => {
    const credentials = { email: 'maria@example.gr', password: randomUUID() };

    await runScript('createEditor', credentials.email, `${credentials.password}\r\n`);

    expect(await canSignIn(credentials)).toBe(true);
  });

  it('reset a password', async () => {
    const credentials = { ...(await createTestEditor(app)), password: randomUUID() };

    await runScript('resetEditorPassword', credentials.email, credentials.password);

    expect(await canSignIn(credentials)).toBe(true);
  });

  it('remove an editor', async () => {
    const credentials = await createTestEditor(app);

    await runScript('removeEditor', credentials.email);

    expect(await canSignIn(credentials)).toBe(false);
  });

  it('fail with one line for an unknown editor', async () => {
    expect(await runScript('removeEditor', 'nobody@example.gr')).toEqual({
      exitCode: 1,
      output: 'No editor has email nobody@example.gr\n',
    });
  });
});
