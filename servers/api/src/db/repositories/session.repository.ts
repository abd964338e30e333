import type { Database } from '../pool';
import { executeWrite, hasRows, queryRow } from '../query';
import type { Editor } from './editor.repository';

export interface SignInAttempt {
  emailHash: string;
  addressHash: string;
}

/** Returns false when the editor was removed, or the password was reset, after `editor` was read. */
export function insertSession(
  db: Database,
  editor: Editor,
  tokenHash: string,
  expiresAt: Date,
): Promise<boolean> {
  return executeWrite(
    db,
    `INSERT INTO editor_sessions (token_hash, editor_id, expires_at)
     SELECT $1, id, $2 FROM editors WHERE id = $3 AND password_hash = $4 FOR SHARE`,
    [tokenHash, expiresAt, editor.id, editor.passwordHash],
  );
}

export function isSessionActive(db: Database, tokenHash: string, now: Date): Promise<boolean> {
  return hasRows(db, 'SELECT FROM editor_sessions WHERE token_hash = $1 AND expires_at > $2', [
    tokenHash,
    now,
  ]);
}

export async function deleteSession(db: Database, tokenHash: string): Promise<void> {
  await db.query('DELETE FROM editor_sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteEditorSessions(db: Database, editorId: string): Promise<void> {
  await db.query('DELETE FROM editor_sessions WHERE editor_id = $1', [editorId]);
}

export async function deleteExpiredSessions(db: Database, now: Date): Promise<void> {
  await db.query('DELETE FROM editor_sessions WHERE expires_at <= $1', [now]);
}

/** Counts the unexpired attempts on an email: from every address, and from the attempt's own. */
export function countSignInAttempts(
  db: Database,
  attempt: SignInAttempt,
  now: Date,
): Promise<{ emailCount: number; addressCount: number }> {
  return queryRow(
    db,
    `SELECT count(*)::integer AS "emailCount", count(*) FILTER (WHERE address_hash = $2)::integer AS "addressCount"
     FROM sign_in_attempts WHERE email_hash = $1 AND expires_at > $3`,
    [attempt.emailHash, attempt.addressHash, now],
  );
}

export async function insertSignInAttempt(
  db: Database,
  attempt: SignInAttempt,
  expiresAt: Date,
): Promise<void> {
  await db.query('INSERT INTO sign_in_attempts (email_hash, address_hash, expires_at) VALUES ($1, $2, $3)', [
    attempt.emailHash,
    attempt.addressHash,
    expiresAt,
  ]);
}

export async function deleteSignInAttempts(db: Database, emailHash: string): Promise<void> {
  await db.query('DELETE FROM sign_in_attempts WHERE email_hash = $1', [emailHash]);
}

export async function deleteExpiredSignInAttempts(db: Database, now: Date): Promise<void> {
  await db.query('DELETE FROM sign_in_attempts WHERE expires_at <= $1', [now]);
}
