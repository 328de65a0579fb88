import type { Family } from '../../domain/family/family';
import { within } from '../async';
import { eraseEverything } from '../services/housekeeping';
import { shareChild } from '../services/sharing';
import { loadProfiles } from '../store/childQueries';
import { NO_FAMILY } from '../store/settings';
import type { Store } from '../store/store';
import { ServerError, type FamilyServer } from './FamilyServer';
import { markAllPending } from './outbox';
import type { SyncEngine } from './SyncEngine';

const FIRST_PULL_WAIT = 10_000;
const LAST_PUSH_WAIT = 5000;

/** Entering, running and leaving a family. Each writes a role, so each goes through the server. */
export function createMembership(store: Store, sync: SyncEngine) {
  async function enter(family: Family, caregiverName: string | null, { shareOwnChildren = false } = {}) {
    await store.write(async (tx) => {
      await tx.changeSettings({ ...NO_FAMILY, family, caregiverName });
      await markAllPending(tx);
      // A child who came from another family is never passed on without a question.
      const own = (await loadProfiles(tx.db)).filter((child) =>
        [child, ...child.duplicates].every(({ familyId }) => familyId === null),
      );
      if (shareOwnChildren) for (const child of own) await shareChild(tx, child.id);
    });
    sync.endSession();
    await Promise.allSettled([within(FIRST_PULL_WAIT, sync.refresh())]);
    // Last, so that a first launch moves on with the family's children already here.
    await store.changeSettings({ storageChosen: true });
  }

  async function asMember(action: (server: FamilyServer, familyId: string) => Promise<void>) {
    const { family } = store.settings.getState();
    if (!family) throw new ServerError('not-member');
    await action((await sync.connection.signIn()).server, family.id);
  }

  async function leave() {
    await asMember((server, id) => server.leaveFamily(id));
    await store.changeSettings(NO_FAMILY);
    sync.endSession();
    void sync.refresh();
  }

  return {
    async create(name: string | null) {
      const { server } = await sync.connection.signIn();
      let family = await server.fetchFamily(await server.createFamily(name));
      if (family.memberIds.length > 1) {
        // A join whose reply was lost left this uid in somebody else's family.
        await server.leaveFamily(family.id);
        family = await server.fetchFamily(await server.createFamily(name));
      }
      await enter(family, name, { shareOwnChildren: true });
    },

    async join(inviteCode: string, name: string | null) {
      await sync.setEnabled(true);
      const { server } = await sync.connection.signIn();
      const familyId = await server.joinFamily(inviteCode, name).catch(async (error) => {
        if (!(error instanceof ServerError && error.familyId)) throw error;
        // A reply was lost, so this phone never learned of that family.
        await server.leaveFamily(error.familyId);
        return server.joinFamily(inviteCode, name);
      });
      await enter(await server.fetchFamily(familyId), name);
    },

    renewInviteCode: () => asMember((server, id) => server.renewInviteCode(id)),

    remove: (memberId: string) => asMember((server, id) => server.removeMember(id, memberId)),

    async rename(caregiverName: string | null) {
      await asMember((server, id) => server.setMemberName(id, caregiverName));
      await store.changeSettings({ caregiverName });
    },

    /** Tries to send what is pending before parting, and resolves to how many records stay unsent. */
    async sendLast(): Promise<number> {
      await sync.setEnabled(true);
      await Promise.allSettled([
        within(
          LAST_PUSH_WAIT,
          sync.refresh().then(() => sync.push()),
        ),
      ]);
      const { pending, refused } = await sync.status();
      return pending + refused;
    },

    leave,

    /** Also gives up the uid, so that a family which could not be left is out of this phone's reach. */
    async erasePhone() {
      sync.endSession();
      await Promise.allSettled([sync.connection.open().then((server) => server.forgetUser())]);
      await store.write(eraseEverything);
      await sync.stop();
      store.device.files.clear();
    },
  };
}
