import { deleteApp, FirebaseError, type FirebaseApp } from 'firebase/app';
import { onAuthStateChanged, signInAnonymously, signOut, type Auth } from 'firebase/auth';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  terminate,
  Timestamp,
  where,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

import type { Family } from '../../domain/family/family';
import type { Instant, RecordKind } from '../../domain/records';
import {
  problemOf,
  SERVER_PROBLEMS,
  ServerError,
  type FamilyServer,
  type SharedDocument,
} from '../sync/FamilyServer';

export interface FirebaseProject {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
  openFirestore(): Firestore;
}

const CALL_TIMEOUT = 20_000;
/** The SDK goes over a listener's every document on each change, so a long upload would slow as it went. */
const WATCHED_DOCUMENTS = 20;

function toServerError(error: unknown): ServerError {
  if (error instanceof FunctionsError) {
    // Only the reason tells a wrong invite code from a function that is missing: both are not-found.
    const { reason, familyId } = Object(error.details) as { reason?: string; familyId?: string };
    return new ServerError(SERVER_PROBLEMS.find((problem) => problem === reason) ?? 'unreachable', familyId);
  }
  const code = error instanceof FirebaseError ? error.code : null;
  if (code === 'permission-denied' || code === 'invalid-argument') return new ServerError('denied');
  return new ServerError(code === 'unauthenticated' ? 'signed-out' : 'unreachable');
}

async function attempt<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    throw toServerError(error);
  }
}

// The security rules admit no other shape, so documents are not checked again here.
const toDocument = ({ syncedAt, ...fields }: DocumentData) => fields as SharedDocument;
const toFamily = (snapshot: DocumentSnapshot) => ({ ...snapshot.data(), id: snapshot.id }) as Family;

/** Half an emoji, as from a cut-off paste, would stall its own write and every one behind it. */
const wellFormed = (document: SharedDocument) =>
  Object.fromEntries(
    Object.entries(document).map(([field, value]) => [
      field,
      typeof value === 'string' ? value.replace(/[\uD800-\uDFFF]/gu, '\uFFFD') : value,
    ]),
  );

const confirmedData = (snapshots: QueryDocumentSnapshot[]) =>
  snapshots.filter(({ metadata }) => !metadata.hasPendingWrites).map((snapshot) => snapshot.data());

export function firebaseServer({ app, auth, functions, openFirestore }: FirebaseProject): FamilyServer {
  // The SDK's own messages can quote a document.
  setLogLevel('silent');

  let firestore = openFirestore();
  const familyDoc = (familyId: string) => doc(firestore, 'families', familyId);
  const syncedAfter = (familyId: string, kind: RecordKind, after: Instant) =>
    query(
      collection(familyDoc(familyId), kind),
      where('syncedAt', '>', Timestamp.fromMillis(after)),
      orderBy('syncedAt', 'desc'),
    );

  /** Every callable is safe to repeat, so one that gets no proper answer is tried once more. */
  function call<Reply = void>(name: string, data: object): Promise<Reply> {
    const callable = httpsCallable<object, Reply>(functions, name, { timeout: CALL_TIMEOUT });
    const once = () => attempt(async () => (await callable(data)).data);
    return once().catch((error) => (problemOf(error) === 'unreachable' ? once() : Promise.reject(error)));
  }

  // Two sign-ins at once would make two users, and the second would replace a family's member.
  let signingIn: Promise<string> | null = null;
  async function signIn() {
    await auth.authStateReady();
    return (auth.currentUser ?? (await signInAnonymously(auth)).user).uid;
  }

  return {
    signIn: () => (signingIn ??= attempt(signIn).finally(() => (signingIn = null))),
    onSignedOut: (listener) => onAuthStateChanged(auth, (user) => user ?? listener()),
    forgetUser: () => attempt(() => signOut(auth)),

    createFamily: async (name) => (await call<{ familyId: string }>('createFamily', { name })).familyId,
    joinFamily: async (inviteCode, name) =>
      (await call<{ familyId: string }>('joinFamily', { inviteCode, name })).familyId,
    renewInviteCode: (familyId) => call('renewInviteCode', { familyId }),
    setMemberName: (familyId, name) => call('setMemberName', { familyId, name }),
    removeMember: (familyId, memberId) => call('removeMember', { familyId, memberId }),
    leaveFamily: (familyId) => call('leaveFamily', { familyId }),
    time: async () => (await call<{ now: number }>('serverTime', {})).now,

    fetchFamily: (familyId) => attempt(async () => toFamily(await getDocFromServer(familyDoc(familyId)))),

    watchFamily: (familyId, onFamily, onError) =>
      onSnapshot(
        familyDoc(familyId),
        (snapshot) => {
          if (snapshot.exists()) onFamily(toFamily(snapshot));
          else if (!snapshot.metadata.fromCache) onError(new ServerError('denied'));
        },
        (error) => onError(toServerError(error)),
      ),

    fetch: (familyId, kind, id) =>
      attempt(async () => {
        const snapshot = await getDocFromServer(doc(familyDoc(familyId), kind, id));
        return snapshot.exists() ? toDocument(snapshot.data()) : null;
      }),

    pull: (familyId, kind, after) =>
      attempt(async () => {
        const found = confirmedData((await getDocsFromServer(syncedAfter(familyId, kind, after))).docs);
        const syncedAt = found.reduce(
          (latest: number, data) => Math.max(latest, data.syncedAt.toMillis()),
          0,
        );
        return { documents: found.map(toDocument), syncedAt };
      }),

    watch: (familyId, kind, after, onNews, onError) =>
      onSnapshot(
        query(syncedAfter(familyId, kind, after), limit(WATCHED_DOCUMENTS)),
        (snapshot) => {
          // A removal is only a document leaving the window: no client ever deletes one.
          const changed = snapshot.docChanges().filter(({ type }) => type !== 'removed');
          const documents = confirmedData(changed.map((change) => change.doc)).map(toDocument);
          if (documents.length > 0) onNews({ documents, mayBeMore: documents.length === WATCHED_DOCUMENTS });
        },
        (error) => onError(toServerError(error)),
      ),

    send: (familyId, kind, document) =>
      attempt(() =>
        setDoc(doc(familyDoc(familyId), kind, document.id), {
          ...wellFormed(document),
          syncedAt: serverTimestamp(),
        }),
      ),

    // Not disableNetwork and enableNetwork: overlapping calls trip an assertion that stops the SDK for good.
    reconnect() {
      terminate(firestore).catch(() => {});
      firestore = openFirestore();
    },

    // Never signOut: an anonymous user can't sign in again, and would lose the family.
    close: () => attempt(() => deleteApp(app)),
  };
}
