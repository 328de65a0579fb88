import type { Transaction } from 'firebase-admin/firestore';

import { joinAttempts } from '../database';
import { HOUR } from '../time';

const MAX_WRONG_TRIES = 5;
const WINDOW = HOUR;

/** Read in the join's own transaction, so that guesses sent together are still counted one by one. */
export async function readWrongTries(transaction: Transaction, uid: string, now: number) {
  const document = joinAttempts.doc(uid);
  const stored = (await transaction.get(document)).data();
  const recent = stored?.failedAt.filter((at) => at > now - WINDOW) ?? [];
  return {
    usedUp: recent.length >= MAX_WRONG_TRIES,
    countOneMore() {
      transaction.set(document, { failedAt: [...recent, now], expiresAt: now + WINDOW });
    },
  };
}
