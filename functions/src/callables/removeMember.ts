import { z } from 'zod';

import { db, families } from '../database';
import { dropMember, readFamilyAsMember } from '../family/membership';
import { refusal } from '../refusal';
import { idSchema, signedInCallable } from '../request';

const schema = z.object({ familyId: idSchema, memberId: idSchema });

export const removeMember = signedInCallable(schema, ({ familyId, memberId }, uid) =>
  db.runTransaction(async (transaction) => {
    const family = await readFamilyAsMember(transaction, familyId, uid);
    if (family.ownerId !== uid) throw refusal('not-owner');
    if (memberId === uid) throw refusal('bad-request');
    if (!family.memberIds.includes(memberId)) return;

    await dropMember(transaction, familyId, family, memberId);
    // The removed member has seen the code and could come back with it.
    transaction.update(families.doc(familyId), { inviteCode: null });
  }),
);
