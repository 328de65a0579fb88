import { onSchedule } from 'firebase-functions/scheduler';

import { joinAttempts } from '../database';
import { eraseAbandonedFamilies } from './abandonedFamilies';
import { eraseRecordsOfDeletedChildren } from './deletedChildren';
import { deleteMatching } from './deleteMatching';

export const dailyCleanup = onSchedule({ schedule: 'every day 03:00', timeoutSeconds: 540 }, async () => {
  const now = Date.now();
  await deleteMatching(joinAttempts.where('expiresAt', '<', now));
  await eraseAbandonedFamilies();
  await eraseRecordsOfDeletedChildren(now);
});
