import { PROOF_LIFETIME, type PauseCause, type SyncStatus } from '../../domain/family/syncStatus';
import type { Instant } from '../../domain/records';
import { MINUTE } from '../../domain/time';
import { coalesced, createSignal, within } from '../async';
import type { Store } from '../store/store';
import { Connection } from './Connection';
import { ANSWER_TIMEOUT, problemOf, type FamilyServer } from './FamilyServer';
import { FamilySession } from './FamilySession';
import { countUnsent } from './outbox';

const FIRST_RETRY = 2000;
const CLOCK_CHECK_EVERY = 2.5 * MINUTE;

/** Decides when to sync, and keeps track of how it is going. No save ever waits for it. */
export class SyncEngine {
  readonly connection: Connection;
  private readonly statusChanged = createSignal();
  readonly onStatusChange = this.statusChanged.subscribe;

  private session: FamilySession | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private active = true;
  private online = true;
  private caughtUp = false;
  private failures = 0;
  private pausedBy: PauseCause | null = null;
  private clock: { error: number; checkedAt: Instant } = { error: 0, checkedAt: 0 };

  constructor(private readonly store: Store) {
    this.connection = new Connection(store, () => this.endSession());
    store.onRecordsChanged(() => void this.push());
  }

  get enabled(): boolean {
    return this.store.settings.getState().syncEnabled && this.store.device.openFamilyServer !== null;
  }

  private get proven(): boolean {
    const age = this.store.device.now() - (this.store.settings.getState().lastSyncedAt ?? 0);
    return this.caughtUp && Math.abs(age) < PROOF_LIFETIME;
  }

  async status(): Promise<SyncStatus> {
    const familyId = this.store.settings.getState().family?.id ?? null;
    const unsent =
      this.enabled && familyId
        ? await this.store.read((db) => countUnsent(db, familyId))
        : { pending: 0, refused: 0 };
    const { lastSyncedAt } = this.store.settings.getState();
    return {
      ...unsent,
      enabled: this.enabled,
      familyId,
      pausedBy: familyId || this.pausedBy === 'signIn' ? this.pausedBy : null,
      online: this.online,
      proven: this.proven,
      lastSyncedAt,
      clockError: this.clock.error,
    };
  }

  async setEnabled(syncEnabled: boolean): Promise<void> {
    await this.store.changeSettings({ syncEnabled });
    this.statusChanged.emit();
    if (syncEnabled) void this.check();
    else await this.stop();
  }

  /** A closed app hears nothing, so what it knew is unproven until it has asked again. */
  setActive(active: boolean): void {
    this.active = active;
    this.doubt();
    // An overdue check would fire as Siri wakes the app, and end the session that Siri is waiting on.
    clearTimeout(this.timer);
    if (active) void this.refresh();
  }

  setOnline(online: boolean): void {
    if (online === this.online) return;
    this.online = online;
    this.failures = 0;
    this.doubt();
    if (online) void this.refresh();
  }

  /** Catches up now, and says whether that worked. */
  async refresh(): Promise<boolean> {
    // A link that is in doubt may be dead, or waiting out a long back-off.
    if (this.session && !(this.proven && this.active)) this.endSession();
    await this.check();
    return this.caughtUp;
  }

  /** Sends what is pending. Offline it can wait for long, so callers set their own limit. */
  async push(): Promise<void> {
    const { session } = this;
    await session?.push().catch((error) => this.recover(error, session));
  }

  /** The next check starts a new session from the stored family and cursor. */
  endSession(): void {
    this.session?.stop();
    this.session = null;
    this.doubt();
  }

  async stop(): Promise<void> {
    clearTimeout(this.timer);
    this.pausedBy = null;
    this.endSession();
    await this.connection.close();
  }

  private doubt(): void {
    this.caughtUp = false;
    this.statusChanged.emit();
  }

  private readonly check = coalesced(async () => {
    if (!this.enabled) return;
    let session = this.session;
    try {
      const { server, uid } = await this.connection.signIn();
      if (this.pausedBy === 'signIn') this.pausedBy = null;
      session = this.session ??= this.startSession(server, uid);
      if (session) await this.catchUp(server, session);
      this.pausedBy = null;
      this.failures = 0;
      this.checkAgain();
    } catch (error) {
      await this.recover(error, session);
    }
  });

  private async catchUp(server: FamilyServer, session: FamilySession): Promise<void> {
    // Not awaited: a Cloud Function's cold start must not hold up the pull.
    const serverTime = this.checkClock(server);
    // Patience grows with each failure, so that a long history gets through a slow link in the end.
    await within(ANSWER_TIMEOUT * 2 ** Math.min(this.failures, 5), session.catchUp());
    this.caughtUp = this.session === session;
    void this.push();
    serverTime
      .then((at) => (at === null ? undefined : session.notePulledUntil(at)))
      .catch((error) => this.recover(error, session));
  }

  private startSession(server: FamilyServer, uid: string): FamilySession | null {
    const { family } = this.store.settings.getState();
    if (!this.enabled || !family) return null;
    const session: FamilySession = new FamilySession(
      this.store,
      { server, uid, familyId: family.id },
      {
        onSent: () => this.statusChanged.emit(),
        onBehind: () => {
          this.doubt();
          this.checkAgain(FIRST_RETRY);
        },
        onBroken: (error) => void this.recover(error, session),
      },
    );
    return session;
  }

  private async recover(error: unknown, failed: FamilySession | null): Promise<void> {
    if (failed && failed !== this.session) return;
    this.failures += 1;
    this.endSession();
    const problem = problemOf(error);
    if (problem === 'signed-out') this.pausedBy = 'signIn';
    if (problem === 'denied') this.pausedBy = await this.causeOfRefusal();
    this.checkAgain();
  }

  private async causeOfRefusal(): Promise<PauseCause | null> {
    const { family } = this.store.settings.getState();
    if (!family) return null;
    const membership = this.connection.open().then((server) => server.fetchFamily(family.id));
    return (await within(ANSWER_TIMEOUT, membership).catch(problemOf)) === 'denied' ? 'removed' : 'refused';
  }

  private checkAgain(atLatest = MINUTE): void {
    this.statusChanged.emit();
    clearTimeout(this.timer);
    if (!this.enabled || !this.active) return;
    const backOff = this.online && this.failures > 0 ? FIRST_RETRY * 2 ** (this.failures - 1) : MINUTE;
    this.timer = setTimeout(() => void this.refresh(), Math.min(backOff, atLatest));
  }

  /** Now and then, resolves to a time that the server's clock had reached when this was called. */
  private async checkClock(server: FamilyServer): Promise<Instant | null> {
    const { now } = this.store.device;
    const askedAt = now();
    if (Math.abs(askedAt - this.clock.checkedAt) < CLOCK_CHECK_EVERY) return null;
    const serverTime = await server.time().catch(() => null);
    const took = Math.abs(now() - askedAt);
    // A slow answer, as when the app was suspended meanwhile, says nothing of the clock.
    if (serverTime === null || took > MINUTE) return null;
    this.clock = { error: now() - serverTime, checkedAt: askedAt };
    this.statusChanged.emit();
    return serverTime - took;
  }
}
