import './adminEnvironment';

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';

export const RULES = readFileSync(join(__dirname, '../../../firestore.rules'), 'utf8');

export const FAMILY_ID = 'ours';

/** A caller's uid is their role. The former member still has records, and the stranger has a family. */
export const MEMBERS = ['familyOwner', 'member', 'author'];
export const CALLERS = ['signedOut', 'stranger', 'formerMember', ...MEMBERS];

export const familyOf = (memberIds) => ({
  memberIds,
  memberNames: Object.fromEntries(memberIds.map((uid) => [uid, null])),
  ownerId: memberIds[0],
  inviteCode: 'ACDEFGHJ',
  inviteExpiresAt: 1,
  createdAt: 0,
});

/** A project of its own in the Firestore emulator, so that changing its rules disturbs no other test. */
export async function openRulesProject() {
  // The SDK logs each refused write.
  setLogLevel('silent');
  const projectId = `demo-rules-${randomUUID()}`;
  const loadRules = (rules) => initializeTestEnvironment({ projectId, firestore: { rules } });
  const environment = await loadRules(RULES);
  const contextOf = (caller) =>
    caller === 'signedOut' ? environment.unauthenticatedContext() : environment.authenticatedContext(caller);
  const databases = Object.fromEntries(CALLERS.map((caller) => [caller, contextOf(caller).firestore()]));

  const admin = getFirestore(initializeApp({ projectId }, projectId));
  const seed = (path, data) => admin.doc(path).set(data);
  await seed(`families/${FAMILY_ID}`, familyOf(MEMBERS));
  await seed('families/theirs', familyOf(['stranger']));

  return {
    loadRules,
    async allows({ caller, attempt }) {
      try {
        await attempt(databases[caller], seed);
        return true;
      } catch (error) {
        if (error.code !== 'permission-denied') throw error;
        return false;
      }
    },
    close: () => Promise.all([environment.cleanup(), admin.terminate()]),
  };
}
