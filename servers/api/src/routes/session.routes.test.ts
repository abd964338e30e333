import { randomUUID } from 'node:crypto';
import type { Credentials } from '@kerasma/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, getFailure, listSortedStatusCodes, sendConcurrently } from '../../test/client';
import { createTestEditor } from '../../test/fixtures';
import { setUpTestSuite } from '../../test/suite';
import { createEditor, removeEditor, resetEditorPassword } from '../services/editor.service';

const { app, pool, config, setNow } = await setUpTestSuite();
let credentials: Credentials;

beforeEach(async () => {
  credentials = await createTestEditor(app);
});

function signIn(overrides: Partial<Credentials> = {}, remoteAddress?: string) {
  return app.inject({
    method: 'POST',
    url: '/editor/sessions',
    payload: { ...credentials, ...overrides },
    remoteAddress,
  });
}

async function createSignedInClient() {
  return createClient(app, { authorization: `Bearer ${(await signIn()).json().token}` });
}

function failSignIn(attemptCount: number, remoteAddress?: string) {
  return sendConcurrently(attemptCount, () => signIn({ password: 'incorrect' }, remoteAddress));
}

describe('signing in', () => {
  it('gives a token that authorizes editor routes', async () => {
    const editor = await createSignedInClient();

    expect((await editor.get('/editor/reviews')).statusCode).toBe(200);
  });

  it('ignores the case of the email and spaces around it', async () => {
    expect((await signIn({ email: ` ${credentials.email.toUpperCase()} ` })).statusCode).toBe(201);
  });

  it('answers alike for an unknown email and a wrong password', async () => {
    const unknownEmail = await signIn({ email: 'nobody@example.com' });
    const wrongPassword = await signIn({ password: 'incorrect' });

    expect(getFailure(unknownEmail)).toBe('401 invalidCredentials');
    expect(unknownEmail.body).toBe(wrongPassword.body);
  });

  it('does not store the token', async () => {
    const { token } = (await signIn()).json();

    expect(JSON.stringify((await pool.query('SELECT * FROM editor_sessions')).rows)).not.toContain(token);
  });
});

describe('the sign-in throttle', () => {
  it('allows five of seven concurrent attempts', async () => {
    expect(listSortedStatusCodes(await failSignIn(7))).toEqual([401, 401, 401, 401, 401, 429, 429]);
  });

  it('applies to an unknown email too', async () => {
    credentials.email = `${randomUUID()}@example.com`;
    await failSignIn(5);

    expect(getFailure(await signIn())).toBe('429 signInThrottled');
  });

  it('refuses the right password until 15 minutes have passed', async () => {
    await failSignIn(5);
    expect(getFailure(await signIn())).toBe('429 signInThrottled');

    setNow('2027-07-09T10:15:00Z');

    expect((await signIn()).statusCode).toBe(201);
  });

  it('does not let one address lock the editor out of another', async () => {
    await failSignIn(30, '127.0.0.2');

    expect((await signIn()).statusCode).toBe(201);
  });

  it('limits the attempts of many addresses together', async () => {
    await sendConcurrently(5, index => failSignIn(5, `127.0.1.${index}`));

    expect(getFailure(await signIn())).toBe('429 signInThrottled');
  });
});

describe('a session ends', () => {
  it('on sign-out', async () => {
    const editor = await createSignedInClient();

    await editor.delete('/editor/sessions/current');

    expect(getFailure(await editor.get('/editor/reviews'))).toBe('401 unauthorized');
  });

  it('after 30 days', async () => {
    const editor = await createSignedInClient();

    setNow('2027-08-08T10:00:00Z');

    expect(getFailure(await editor.get('/editor/reviews'))).toBe('401 unauthorized');
  });

  it('when the password is reset', async () => {
    const editor = await createSignedInClient();

    await resetEditorPassword(pool, { ...credentials, password: randomUUID() }, config.bcryptCost);

    expect(getFailure(await editor.get('/editor/reviews'))).toBe('401 unauthorized');
  });

  it('when the editor is removed', async () => {
    const editor = await createSignedInClient();

    await removeEditor(pool, credentials.email);

    expect(getFailure(await editor.get('/editor/reviews'))).toBe('401 unauthorized');
  });
});

describe('createEditor', () => {
  it.each([
    ['a short password', { password: 'short' }, 'at least 10 characters'],
    ['a password that bcrypt would truncate', { password: 'ω'.repeat(37) }, 'at most 72 bytes'],
    ['a malformed email', { email: 'maria' }, 'must be an email address'],
    ['a taken email', {}, 'already exists'],
  ])('refuses %s', async (_description, overrides, message) => {
    await expect(createEditor(pool, { ...credentials, ...overrides }, config.bcryptCost)).rejects.toThrow(
      message,
    );
  });
});
