import { deleteApp, FirebaseError, type FirebaseApp } from 'firebase/app';
import { onAuthStateChanged, signInAnonymously, signOut, type Auth } from 'firebase/auth';
import {
  collection,
  doc,
  getDocFromServer,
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
  type QuerySnapshot,
} from 'firebase/firestore';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

import type { Family } from '../../domain/family/family';
import {
  SERVER_PROBLEMS,
  ServerError,
  type Arrival,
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

function toArrival(snapshot: QuerySnapshot): Arrival {
  // This phone's own edits cause the removals: no document is ever deleted by a client.
  const confirmed = snapshot
    .docChanges({ includeMetadataChanges: true })
    .filter((change) => change.type !== 'removed' && !change.doc.metadata.hasPendingWrites)
    .map((change) => change.doc.data());
  return {
    documents: confirmed.map(toDocument),
    syncedAt: confirmed.reduce((latest: number, { syncedAt }) => Math.max(latest, syncedAt.toMillis()), 0),
    complete: !snapshot.metadata.fromCache,
  };
}

export function firebaseServer({ app, auth, functions, openFirestore }: FirebaseProject): FamilyServer {
  // The SDK's own messages can quote a document.
  setLogLevel('silent');

  let firestore = openFirestore();
  const familyDoc = (familyId: string) => doc(firestore, 'families', familyId);
  const call = <Reply = void>(name: string, data: object) =>
    attempt(
      async () => (await httpsCallable<object, Reply>(functions, name, { timeout: CALL_TIMEOUT })(data)).data,
    );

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

    watch: (familyId, kind, syncedAfter, onArrival, onError) =>
      onSnapshot(
        query(
          collection(familyDoc(familyId), kind),
          where('syncedAt', '>', Timestamp.fromMillis(syncedAfter)),
          orderBy('syncedAt'),
        ),
        { includeMetadataChanges: true },
        (snapshot) => onArrival(toArrival(snapshot)),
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
