import { hash } from 'node:crypto';

/** Returns the hexadecimal SHA-256 under which device ids, tokens and addresses are stored. */
export function hashIdentifier(identifier: string): string {
  return hash('sha256', identifier);
}
