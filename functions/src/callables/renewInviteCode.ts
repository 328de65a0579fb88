import { z } from 'zod';

import { db, families } from '../database';
import { newInvite } from '../family/invites';
import { readFamilyAsMember } from '../family/membership';
import { idSchema, signedInCallable } from '../request';

const schema = z.object({ familyId: idSchema });

export const renewInviteCode = signedInCallable(schema, async ({ familyId }, uid) => {
  const invite = await newInvite(Date.now());
  await db.runTransaction(async (transaction) => {
    await readFamilyAsMember(transaction, familyId, uid);
    transaction.update(families.doc(familyId), invite);
  });
});
