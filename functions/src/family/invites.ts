import { randomInt } from 'node:crypto';

import { families, type Family } from '../database';
import { DAY } from '../time';

// Leaves out both sides of each look-alike: 0 O, 1 I L, 2 Z, 5 S, 8 B and U V.
const ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
const CODE_LENGTH = 8;
const LIFETIME = DAY;

const randomCode = () =>
  Array.from({ length: CODE_LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');

/** Messaging apps and keyboards bring their own dashes, wide letters and invisible marks. */
export const normaliseCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{Dash}\p{Format}]/gu, '')
    .toUpperCase();

export async function familyIdWithCode(code: string): Promise<string | undefined> {
  const matches = await families.where('inviteCode', '==', code).limit(1).get();
  return matches.docs[0]?.id;
}

export async function newInvite(now: number): Promise<Pick<Family, 'inviteCode' | 'inviteExpiresAt'>> {
  const inviteCode = randomCode();
  if (await familyIdWithCode(inviteCode)) return newInvite(now);
  return { inviteCode, inviteExpiresAt: now + LIFETIME };
}
