import type { Family } from '../../domain/family/family';
import type { Instant, RecordKind, RecordTypes, StoredRecord } from '../../domain/records';
import type { Unsubscribe } from '../async';

/** What stands on the server for a deleted record. It holds no health data. */
type DeleteMarker = Omit<StoredRecord, 'syncState' | 'deleted'> & { deleted: true; childId?: string };

type LiveDocument = { [Kind in RecordKind]: Omit<RecordTypes[Kind], 'syncState'> }[RecordKind] & {
  deleted: false;
};

export type SharedDocument = LiveDocument | DeleteMarker;

interface Pulled {
  documents: SharedDocument[];
  /** The latest `syncedAt` among them, on the server's clock. */
  syncedAt: Instant;
}

export interface News {
  documents: SharedDocument[];
  /** A watch sees only the latest few documents, and all of those are new. */
  mayBeMore: boolean;
}

/** After this long with no answer, the link is taken for dead. */
export const ANSWER_TIMEOUT = 15_000;

export const SERVER_PROBLEMS = [
  'unreachable',
  'denied',
  'signed-out',
  'unknown-code',
  'expired-code',
  'too-many-attempts',
  'in-another-family',
  'family-full',
  'not-member',
  'not-owner',
] as const;

export type ServerProblem = (typeof SERVER_PROBLEMS)[number];

export class ServerError extends Error {
  constructor(
    readonly problem: ServerProblem,
    /** For `in-another-family`: which one. */
    readonly familyId?: string,
  ) {
    super(problem);
  }
}

export const problemOf = (error: unknown): ServerProblem | null =>
  error instanceof ServerError ? error.problem : null;

type OnError = (error: ServerError) => void;

/** The family's shared copy. Every failure is a ServerError, and a watch lasts until `reconnect` or `close`. */
export interface FamilyServer {
  /** Resolves to the uid, which is the same on every launch. */
  signIn(): Promise<string>;
  onSignedOut(listener: () => void): Unsubscribe;
  /** Gives up the uid for good. */
  forgetUser(): Promise<void>;

  createFamily(name: string | null): Promise<string>;
  joinFamily(inviteCode: string, name: string | null): Promise<string>;
  renewInviteCode(familyId: string): Promise<void>;
  setMemberName(familyId: string, name: string | null): Promise<void>;
  removeMember(familyId: string, memberId: string): Promise<void>;
  leaveFamily(familyId: string): Promise<void>;
  time(): Promise<Instant>;

  fetchFamily(familyId: string): Promise<Family>;
  watchFamily(familyId: string, onFamily: (family: Family) => void, onError: OnError): void;

  fetch(familyId: string, kind: RecordKind, id: string): Promise<SharedDocument | null>;
  pull(familyId: string, kind: RecordKind, syncedAfter: Instant): Promise<Pulled>;
  watch(
    familyId: string,
    kind: RecordKind,
    syncedAfter: Instant,
    onNews: (news: News) => void,
    onError: OnError,
  ): void;
  /** Offline, this waits until the link is back. */
  send(familyId: string, kind: RecordKind, document: SharedDocument): Promise<void>;

  /** Drops the link, with its listeners, unsent writes and back-off, and opens another. */
  reconnect(): void;
  close(): Promise<void>;
}

/** A signed-in member's line to one family. */
export interface FamilyLink {
  server: FamilyServer;
  uid: string;
  familyId: string;
}
