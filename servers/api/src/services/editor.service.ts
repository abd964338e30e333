import { parseEmail, type Credentials } from '@kerasma/shared';
import bcrypt from 'bcrypt';
import type { Pool } from 'pg';
import { withTransaction, type Database } from '../db/pool';
import { deleteEditor, insertEditor, updateEditorPassword } from '../db/repositories/editor.repository';
import { deleteEditorSessions, deleteSignInAttempts } from '../db/repositories/session.repository';
import { hashIdentifier } from '../hash';

const MIN_PASSWORD_LENGTH = 10;
/** bcrypt ignores everything after this. */
const MAX_PASSWORD_BYTES = 72;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** A terminal and a phone keyboard may compose an accented letter differently. */
export function normalizePassword(password: string): string {
  return password.normalize('NFC');
}

function hashNewPassword(typedPassword: string, bcryptCost: number): Promise<string> {
  const password = normalizePassword(typedPassword);
  if ([...password].length < MIN_PASSWORD_LENGTH) {
    throw new RangeError(`password must have at least ${MIN_PASSWORD_LENGTH} characters`);
  }
  if (Buffer.byteLength(password) > MAX_PASSWORD_BYTES) {
    throw new RangeError(`password must have at most ${MAX_PASSWORD_BYTES} bytes`);
  }
  return bcrypt.hash(password, bcryptCost);
}

export async function createEditor(
  db: Database,
  credentials: Credentials,
  bcryptCost: number,
): Promise<void> {
  const email = normalizeEmail(credentials.email);
  if (!parseEmail(email).ok) throw new RangeError(`email must be an email address, received "${email}"`);
  const isCreated = await insertEditor(db, email, await hashNewPassword(credentials.password, bcryptCost));
  if (!isCreated) throw new Error(`An editor with email ${email} already exists`);
}

/** Also ends the editor's sessions, and lifts the sign-in throttle. */
export async function resetEditorPassword(
  pool: Pool,
  credentials: Credentials,
  bcryptCost: number,
): Promise<void> {
  const email = normalizeEmail(credentials.email);
  const passwordHash = await hashNewPassword(credentials.password, bcryptCost);
  await withTransaction(pool, async db => {
    const editor = await updateEditorPassword(db, email, passwordHash);
    if (!editor) throw new Error(`No editor has email ${email}`);
    await deleteEditorSessions(db, editor.id);
    await deleteSignInAttempts(db, hashIdentifier(email));
  });
}

/** Also ends the editor's sessions. */
export async function removeEditor(db: Database, email: string): Promise<void> {
  const isDeleted = await deleteEditor(db, normalizeEmail(email));
  if (!isDeleted) throw new Error(`No editor has email ${email}`);
}
