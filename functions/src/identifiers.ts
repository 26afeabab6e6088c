import {createHash, randomBytes, randomInt} from 'node:crypto';
import {SLUG_LENGTH} from '@foyer/domain/links';

// Omits 0, O, 1, l and I, because people retype printed links.
const SLUG_ALPHABET =
  '23456789abcdefghijkmnopqrstuvwxyzABCDEFGHJKLMNPQRSTUVWXYZ';
const ID_BYTE_COUNT = 10;
const SECRET_BYTE_COUNT = 16;

export function createId(): string {
  return randomBytes(ID_BYTE_COUNT).toString('hex');
}

/** 128 random bits as 32 hex digits: a ticket code or an access token. */
export function createSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('hex');
}

export function createSlug(): string {
  return Array.from(
    {length: SLUG_LENGTH},
    () => SLUG_ALPHABET[randomInt(SLUG_ALPHABET.length)],
  ).join('');
}

/** Equal `parts` give an equal ID, so a retried request finds the document that it created. */
export function deriveId(...parts: unknown[]): string {
  return createHash('sha256')
    .update(JSON.stringify(parts))
    .digest()
    .toString('hex', 0, ID_BYTE_COUNT);
}
