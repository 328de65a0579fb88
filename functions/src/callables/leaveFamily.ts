import { z } from 'zod';

import { eraseIfAbandoned } from '../cleanup/abandonedFamilies';
import { db } from '../database';
import { dropMember, readFamily } from '../family/membership';
import { idSchema, signedInCallable } from '../request';

export const leaveFamily = signedInCallable(z.object({ familyId: idSchema }), async ({ familyId }, uid) => {
  await db.runTransaction(async (transaction) => {
    const family = await readFamily(transaction, familyId);
    if (family?.memberIds.includes(uid)) await dropMember(transaction, familyId, family, uid);
  });
  await eraseIfAbandoned(familyId);
});
