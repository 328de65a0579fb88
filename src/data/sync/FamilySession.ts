import type { Family } from '../../domain/family/family';
import { RECORD_KINDS, type Instant, type RecordKind } from '../../domain/records';
import { MINUTE } from '../../domain/time';
import { coalesced, within } from '../async';
import type { Settings } from '../store/settings';
import type { Store } from '../store/store';
import type { Arrival, FamilyLink } from './FamilyServer';
import { applyIncoming } from './incoming';
import { nextBatch, retryRefused } from './outbox';
import { sendBatch } from './outgoing';

/** A write can commit a little after the time that it was stamped with. */
const PULL_OVERLAP = 2 * MINUTE;
const PROBE_TIMEOUT = 15_000;

interface SessionEvents {
  onSent(): void;
  /** A listener or a local write failed, so the session can no longer vouch for what it has pulled. */
  onBroken(error: unknown): void;
}

/** Listens to one family and sends to it, until it is stopped. */
export class FamilySession {
  private readonly interruptions = new Set<() => void>();
  private readonly firstPull: Promise<unknown>;
  private applied: Promise<unknown>;
  /** The latest moment that the server's clock is known to have reached. */
  private serverReached: Instant;
  private stopped = false;

  constructor(
    private readonly store: Store,
    private readonly link: FamilyLink,
    private readonly events: SessionEvents,
  ) {
    const { server, familyId } = link;
    this.serverReached = store.settings.getState().pulledUntil;
    this.applied = store.write(retryRefused);
    const since = Math.max(0, this.serverReached - PULL_OVERLAP);
    this.firstPull = Promise.all(RECORD_KINDS.map((kind) => this.listen(kind, since)));
    // The record listeners notice a removal late. The family's own document is refused at once.
    const onFamily = (family: Family) => void this.remember({ family }).catch(events.onBroken);
    server.watchFamily(familyId, onFamily, events.onBroken);
  }

  /** Resolves once this phone holds everything that the server held when it was called. */
  async catchUp(): Promise<void> {
    await this.unlessStopped(this.firstPull);
    const { now, newId } = this.store.device;
    const proof = { lastSyncedAt: now(), pulledUntil: this.serverReached };
    // On a dead link the listeners stay silent and look healthy. A read that no cache can answer does not.
    const probe = this.link.server.fetch(this.link.familyId, 'doses', newId());
    await within(PROBE_TIMEOUT, this.unlessStopped(probe));
    await this.unlessStopped(this.applied);
    await this.remember(proof);
  }

  /** Lets the cursor pass a bulk upload that nothing newer has followed. */
  noteServerTime(at: Instant): void {
    this.serverReached = Math.max(this.serverReached, at);
  }

  /** Sends until the outbox is empty. It waits for the first pull, which shows what the server lacks. */
  readonly push = coalesced(async () => {
    await this.unlessStopped(this.firstPull.then(() => this.applied));
    for (;;) {
      const batch = await this.unlessStopped(this.store.write((tx) => nextBatch(tx, this.link)));
      if (!batch) return;
      await this.unlessStopped(sendBatch(this.store, this.link, batch));
      this.events.onSent();
    }
  });

  stop(): void {
    this.stopped = true;
    this.interruptions.forEach((interrupt) => interrupt());
    this.link.server.reconnect();
  }

  private listen(kind: RecordKind, since: Instant): Promise<void> {
    return new Promise((pulled) => {
      const onArrival = ({ documents, syncedAt, complete }: Arrival) => {
        if (documents.length > 0) {
          this.applied = this.applied.then(() =>
            this.store.write((tx) => applyIncoming(tx, this.link, kind, documents)),
          );
          this.applied.catch(this.events.onBroken);
          this.noteServerTime(syncedAt);
        }
        if (complete) pulled();
      };
      this.link.server.watch(this.link.familyId, kind, since, onArrival, this.events.onBroken);
    });
  }

  private remember(changes: Partial<Settings>): Promise<void> {
    return this.store.write(async (tx) => {
      if (!this.stopped) await tx.changeSettings(changes);
    });
  }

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
