import type { Query, Transaction } from 'firebase-admin/firestore';

import { db } from '../database';

const PAGE_SIZE = 200;

/** Each page is one transaction, so nothing is deleted on the strength of a read that has gone stale. */
export async function deleteMatching(
  query: Query,
  isStillDue: (transaction: Transaction) => Promise<boolean> = async () => true,
): Promise<void> {
  let deleted: number;
  do {
    deleted = await db.runTransaction(async (transaction) => {
      const page = await transaction.get(query.select().limit(PAGE_SIZE));
      if (page.empty || !(await isStillDue(transaction))) return 0;
      for (const document of page.docs) transaction.delete(document.ref);
      return page.size;
    });
  } while (deleted === PAGE_SIZE);
}
