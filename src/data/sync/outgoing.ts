import { within } from '../async';
import type { Store } from '../store/store';
import { ANSWER_TIMEOUT, problemOf, type FamilyLink, type SharedDocument } from './FamilyServer';
import { applyIncoming } from './incoming';
import { markSent, type Batch } from './outbox';

type Row = Batch['rows'][number];

const IN_FLIGHT = 20;

function toDocument({ syncState, ...record }: Row): SharedDocument {
  if (!record.deleted) return { ...record, deleted: false };
  const { id, createdBy, updatedAt } = record;
  return { id, createdBy, updatedAt, deleted: true, ...('childId' in record && { childId: record.childId }) };
}

/** One write a record, because one refused record would fail a whole batch. */
export async function sendBatch(
  write: Store['write'],
  link: FamilyLink,
  { kind, rows }: Batch,
): Promise<void> {
  const { server, familyId } = link;
  const waiting = [...rows];
  const sent: Row[] = [];

  async function settleRefusal(row: Row) {
    // Refused in its turn if this phone is no longer a member, which ends the session.
    const serverCopy = await within(ANSWER_TIMEOUT, server.fetch(familyId, kind, row.id));
    await write(async (tx) => {
      await markSent(tx, { kind, rows: [row] }, 'conflict');
      if (serverCopy) await applyIncoming(tx, link, kind, [serverCopy]);
    });
  }

  async function sendInTurn() {
    for (let row = waiting.shift(); row; row = waiting.shift()) {
      try {
        await within(ANSWER_TIMEOUT, server.send(familyId, kind, toDocument(row)));
        sent.push(row);
      } catch (error) {
        if (problemOf(error) !== 'denied') throw error;
        await settleRefusal(row);
      }
    }
  }

  const lanes = await Promise.allSettled(Array.from({ length: IN_FLIGHT }, sendInTurn));
  await write((tx) => markSent(tx, { kind, rows: sent }, 'synced'));
  const failure = lanes.find((lane) => lane.status === 'rejected');
  if (failure) throw failure.reason;
}
