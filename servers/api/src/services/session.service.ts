import { randomBytes } from 'node:crypto';
import { parseEmail, type Credentials, type EditorSession } from '@kerasma/shared';
import bcrypt from 'bcrypt';
import type { Pool } from 'pg';
import { ApiError } from '../apiError';
import { withTransaction } from '../db/pool';
import { lockKey } from '../db/query';
import { findEditor } from '../db/repositories/editor.repository';
import {
  countSignInAttempts,
  deleteSignInAttempts,
  insertSession,
  insertSignInAttempt,
  type SignInAttempt,
} from '../db/repositories/session.repository';
import { hashIdentifier } from '../hash';
import { normalizeEmail, normalizePassword } from './editor.service';

const SESSION_LIFETIME_MS = 30 * 24 * 60 * 60_000;
const THROTTLE_WINDOW_MINUTES = 15;
// The lower limit per address keeps one client from locking an editor out everywhere.
const MAX_ATTEMPTS_PER_ADDRESS = 5;
const MAX_ATTEMPTS_PER_EMAIL = 25;

interface SignInContext {
  clientAddress: string;
  bcryptCost: number;
  now: Date;
}

/** Runs before the password is compared, so that concurrent attempts cannot exceed the limit. */
async function recordAttempt(pool: Pool, attempt: SignInAttempt, now: Date): Promise<void> {
  await withTransaction(pool, async db => {
    await lockKey(db, attempt.emailHash);
    const { emailCount, addressCount } = await countSignInAttempts(db, attempt, now);
    if (addressCount >= MAX_ATTEMPTS_PER_ADDRESS || emailCount >= MAX_ATTEMPTS_PER_EMAIL) {
      throw new ApiError(
        'signInThrottled',
        `Too many sign-in attempts in ${THROTTLE_WINDOW_MINUTES} minutes`,
      );
    }
    await insertSignInAttempt(db, attempt, new Date(now.getTime() + THROTTLE_WINDOW_MINUTES * 60_000));
  });
}

export async function signIn(
  pool: Pool,
  credentials: Credentials,
  { clientAddress, bcryptCost, now }: SignInContext,
): Promise<EditorSession> {
  const email = normalizeEmail(credentials.email);
  const emailHash = hashIdentifier(email);
  await recordAttempt(pool, { emailHash, addressHash: hashIdentifier(clientAddress) }, now);

  const editor = parseEmail(email).ok ? await findEditor(pool, email) : undefined;
  // A bare salt matches no password, and makes an unknown email take as long as a wrong password.
  const passwordHash = editor?.passwordHash ?? (await bcrypt.genSalt(bcryptCost));
  const isPasswordCorrect = await bcrypt.compare(normalizePassword(credentials.password), passwordHash);

  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS);
  const isSignedIn =
    editor && isPasswordCorrect && (await insertSession(pool, editor, hashIdentifier(token), expiresAt));
  if (!isSignedIn) throw new ApiError('invalidCredentials', 'email or password is incorrect');

  await deleteSignInAttempts(pool, emailHash);
  return { token };
}
