import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { db } from '../database';
import { newInvite } from '../family/invites';
import { addMember, currentFamilyId } from '../family/membership';
import { nameSchema, signedInCallable } from '../request';

export const createFamily = signedInCallable(z.object({ name: nameSchema }), async ({ name }, uid) => {
  const now = Date.now();
  const invite = await newInvite(now);

  return db.runTransaction(async (transaction) => {
    const currentId = await currentFamilyId(transaction, uid);
    if (currentId) return { familyId: currentId };

    const familyId = randomUUID();
    const family = { memberIds: [], memberNames: {}, ownerId: uid, ...invite, createdAt: now };
    addMember(transaction, familyId, family, { uid, name });
    return { familyId };
  });
});
