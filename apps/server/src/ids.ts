import { hash, randomBytes, randomInt } from 'node:crypto';
import { v7 } from 'uuid';

/** Time-ordered, so that new rows land at the end of an index. */
export function newId(): string {
  return v7();
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** What the database keeps in a secret's place. */
export function fingerprint(text: string): string {
  return hash('sha256', text, 'base64url');
}

// Leaves out 0, O, 1, I and L, which people mistake for one another.
const READABLE = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function newReadableCode(length: number): string {
  return Array.from({ length }, () => READABLE[randomInt(READABLE.length)]).join('');
}
