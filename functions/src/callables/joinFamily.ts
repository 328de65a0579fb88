import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { db } from '../database';
import { familyIdWithCode, normaliseCode } from '../family/invites';
import { addMember, currentFamilyId, readFamily } from '../family/membership';
import { readWrongTries } from '../family/wrongTries';
import { refusal } from '../refusal';
import { nameSchema, signedInCallable } from '../request';

const MAX_MEMBERS = 50;
const MAX_TYPED_CODE_LENGTH = 64;

const schema = z.object({
  inviteCode: z.string().max(MAX_TYPED_CODE_LENGTH).transform(normaliseCode),
  name: nameSchema,
});

export const joinFamily = signedInCallable(schema, async ({ inviteCode, name }, uid) => {
  const now = Date.now();
  const familyId = await familyIdWithCode(inviteCode);

  // Refusals are returned, because a throw would roll back the count of wrong tries.
  const outcome = await db.runTransaction(async (transaction) => {
    const currentId = await currentFamilyId(transaction, uid);
    if (familyId && familyId === currentId) return { familyId };

    const wrongTries = await readWrongTries(transaction, uid, now);
    if (wrongTries.usedUp) return refusal('too-many-attempts');

    // The code may have died since it was looked up.
    const family = familyId && (await readFamily(transaction, familyId));
    if (!family || family.inviteCode !== inviteCode) {
      wrongTries.countOneMore();
      return refusal('unknown-code');
    }
    if (family.inviteExpiresAt <= now) return refusal('expired-code');
    if (currentId) return refusal('in-another-family', { familyId: currentId });
    if (family.memberIds.length >= MAX_MEMBERS) return refusal('family-full');

    addMember(transaction, familyId, family, { uid, name });
    return { familyId };
  });

  if (outcome instanceof HttpsError) throw outcome;
  return outcome;
});
