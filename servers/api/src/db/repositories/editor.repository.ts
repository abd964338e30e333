import type { Database } from '../pool';
import { executeWrite, queryOptionalRow } from '../query';

export interface Editor {
  id: string;
  passwordHash: string;
}

/** Returns false when the email is taken. */
export function insertEditor(db: Database, email: string, passwordHash: string): Promise<boolean> {
  return executeWrite(
    db,
    'INSERT INTO editors (email, password_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [email, passwordHash],
  );
}

export function findEditor(db: Database, email: string): Promise<Editor | undefined> {
  return queryOptionalRow(db, 'SELECT id, password_hash AS "passwordHash" FROM editors WHERE email = $1', [
    email,
  ]);
}

export function updateEditorPassword(
  db: Database,
  email: string,
  passwordHash: string,
): Promise<Editor | undefined> {
  return queryOptionalRow(
    db,
    'UPDATE editors SET password_hash = $2 WHERE email = $1 RETURNING id, password_hash AS "passwordHash"',
    [email, passwordHash],
  );
}

/** Deletes the editor's sessions too. Returns false when there is no such editor. */
export function deleteEditor(db: Database, email: string): Promise<boolean> {
  return executeWrite(db, 'DELETE FROM editors WHERE email = $1', [email]);
}
