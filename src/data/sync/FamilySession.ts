import type { Family } from '../../domain/family/family';
import { RECORD_KINDS, type Instant, type RecordKind } from '../../domain/records';
import { MINUTE } from '../../domain/time';
import { coalesced } from '../async';
import { NO_FAMILY, type Settings } from '../store/settings';
import type { Store } from '../store/store';
import type { Transaction } from '../store/Transaction';
import type { FamilyLink, News } from './FamilyServer';
import { applyIncoming } from './incoming';
import { nextBatch, retryRefused } from './outbox';
import { sendBatch } from './outgoing';

/** A write can commit a little after the time that it was stamped with. */
const PULL_OVERLAP = 2 * MINUTE;

interface SessionEvents {
  onSent(): void;
  /** There may be more than a listener has brought. The next pull brings the rest. */
  onBehind(): void;
  /** A listener failed, or what it brought could not be stored. */
  onBroken(error: unknown): void;
}

function cursorsFor({ pulledUntil, mustPullAll, alsoInFamily }: Settings) {
  if (mustPullAll) return NO_FAMILY.pulledUntil;
  // The family's version of such a profile was not stored, and is needed once this phone's is deleted.
  return alsoInFamily.length > 0 ? { ...pulledUntil, children: 0 } : pulledUntil;
}

function advanceCursor(tx: Transaction, kind: RecordKind, to: Instant) {
  const { pulledUntil } = tx.settings;
  if (to > pulledUntil[kind]) return tx.changeSettings({ pulledUntil: { ...pulledUntil, [kind]: to } });
}

/** Pulls from one family and sends to it, until it is stopped. Listeners only make that quicker. */
export class FamilySession {
  private readonly interruptions = new Set<() => void>();
  private hasPulled = false;
  private watching = false;
  private stopped = false;

  constructor(
    private readonly store: Store,
    private readonly link: FamilyLink,
    private readonly events: SessionEvents,
  ) {}

  /**
   * Resolves once this phone holds everything that the server held when it was called.
   * Only this proves it: on a link that has died in silence, the listeners still look healthy.
   */
  async catchUp(): Promise<void> {
    const { server, familyId } = this.link;
    const cursors = cursorsFor(this.store.settings.getState());
    const startedAt = this.store.device.now();
    const pull = async (kind: RecordKind) => ({
      kind,
      ...(await server.pull(familyId, kind, Math.max(0, cursors[kind] - PULL_OVERLAP))),
    });
    const pulled = await this.unlessStopped(Promise.all(RECORD_KINDS.map(pull)));
    const isWhole = await this.write(async (tx) => {
      if (!this.hasPulled) await retryRefused(tx);
      for (const { kind, documents, syncedAt } of pulled) {
        await applyIncoming(tx, this.link, kind, documents);
        await advanceCursor(tx, kind, syncedAt);
      }
      if (tx.settings.mustPullAll && RECORD_KINDS.some((kind) => cursors[kind] > 0)) return false;
      await tx.changeSettings({ lastSyncedAt: startedAt, mustPullAll: false });
      return true;
    });
    if (!isWhole) return this.catchUp();
    if (!this.hasPulled) this.watchFamily();
    this.hasPulled = true;
  }

  /** Takes a server time from before the last pull, so that the cursors pass an upload that nothing has followed. */
  notePulledUntil(serverTime: Instant): Promise<void> {
    return this.write(async (tx) => {
      for (const kind of RECORD_KINDS) await advanceCursor(tx, kind, serverTime);
    });
  }

  /** Sends until the outbox is empty, but never before a pull has shown what the server lacks. */
  readonly push = coalesced(async () => {
    while (this.hasPulled) {
      const batch = await this.write((tx) => nextBatch(tx, this.link));
      if (!batch) return this.watchRecords();
      await this.unlessStopped(sendBatch(this.write, this.link, batch));
      this.events.onSent();
    }
  });

  stop(): void {
    this.stopped = true;
    this.interruptions.forEach((interrupt) => interrupt());
    this.link.server.reconnect();
  }

  /** Starts once the outbox is empty, so that a first upload is not echoed back record by record. */
  private watchRecords(): void {
    if (this.watching) return;
    this.watching = true;
    const { server, familyId } = this.link;
    const { onBehind, onBroken } = this.events;
    const { pulledUntil } = this.store.settings.getState();
    for (const kind of RECORD_KINDS) {
      const onNews = ({ documents, mayBeMore }: News) => {
        this.write(async (tx) => {
          await applyIncoming(tx, this.link, kind, documents);
          if (mayBeMore || tx.settings.mustPullAll) onBehind();
        }).catch(onBroken);
      };
      server.watch(familyId, kind, pulledUntil[kind], onNews, onBroken);
    }
  }

  /** The record listeners notice a removal late. The family's own document is refused at once. */
  private watchFamily(): void {
    const { onBroken } = this.events;
    const onFamily = (family: Family) => this.write((tx) => tx.changeSettings({ family })).catch(onBroken);
    this.link.server.watchFamily(this.link.familyId, onFamily, onBroken);
  }

  /** Nothing of this family may be stored once the phone has left it or been erased. */
  private readonly write: Store['write'] = (work) =>
    this.unlessStopped(
      this.store.write((tx) => {
        if (this.stopped || tx.settings.family?.id !== this.link.familyId)
          throw new Error('The session has stopped');
        return work(tx);
      }),
    );

  /** Work on a closed connection never settles, and would hold up whoever waits for it. */
  private unlessStopped<Result>(work: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const interrupt = () => reject(new Error('The session has stopped'));
      if (this.stopped) interrupt();
      this.interruptions.add(interrupt);
      work.then(resolve, reject).finally(() => this.interruptions.delete(interrupt));
    });
  }
}
