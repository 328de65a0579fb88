import { z } from 'zod';

import { db, families } from '../database';
import { readFamilyAsMember } from '../family/membership';
import { idSchema, nameSchema, signedInCallable } from '../request';

const schema = z.object({ familyId: idSchema, name: nameSchema });

export const setMemberName = signedInCallable(schema, ({ familyId, name }, uid) =>
  db.runTransaction(async (transaction) => {
    const { memberNames } = await readFamilyAsMember(transaction, familyId, uid);
    transaction.update(families.doc(familyId), { memberNames: { ...memberNames, [uid]: name } });
  }),
);
