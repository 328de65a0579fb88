import { randomUUID } from 'node:crypto';

import {
  arrayUnion,
  collection as collectionAt,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { casesOf, create, live, marker, onStored, pathOf, replace } from './attempts';
import { COLLECTIONS, UPDATED_AT } from './documents';
import { CALLERS, familyOf, MEMBERS } from './rulesProject';

const newer = { updatedAt: UPDATED_AT + 1 };

function recordCases(collection, caller) {
  const isMember = MEMBERS.includes(caller);
  const own = { createdBy: caller };
  const authors = live(collection);
  return [
    ...casesOf(collection, caller, isMember, {
      get: onStored(collection, authors, getDocFromServer),
      'get their own': onStored(collection, live(collection, own), getDocFromServer),
      'get an unused id': (db) => getDocFromServer(doc(db, pathOf(collection), randomUUID())),
      'pull by syncedAt': (db) =>
        getDocsFromServer(
          query(
            collectionAt(db, pathOf(collection)),
            where('syncedAt', '>', new Date()),
            orderBy('syncedAt'),
          ),
        ),
      'create their own': create(collection, live(collection, own)),
      'create their own marker': create(collection, marker(collection, own)),
      'update their own': replace(collection, live(collection, own), live(collection, { ...own, ...newer })),
    }),
    ...casesOf(collection, caller, caller === 'author', {
      'create with createdBy naming the author': create(collection, authors),
      "update the author's": replace(collection, authors, live(collection, newer)),
      "mark the author's as deleted": replace(collection, authors, marker(collection, newer)),
      "undo the author's delete": replace(collection, marker(collection), live(collection, newer)),
      'put their uid in the stored createdBy': replace(
        collection,
        authors,
        live(collection, { ...own, ...newer }),
      ),
    }),
    ...casesOf(collection, caller, false, {
      'give their own away through createdBy': replace(
        collection,
        live(collection, own),
        live(collection, { createdBy: 'other', ...newer }),
      ),
      "delete the author's outright": onStored(collection, authors, deleteDoc),
      'list across families': (db) => getDocsFromServer(collectionGroup(db, collection)),
    }),
  ];
}

const onFamily = (act) => async (db, seed) => {
  const reference = doc(db, 'families', randomUUID());
  await seed(reference.path, familyOf(MEMBERS));
  await act(reference);
};

const changeFamily = (changes) => onFamily((family) => updateDoc(family, changes));

const familyCases = (caller) => [
  ...casesOf('families', caller, MEMBERS.includes(caller), { get: onFamily(getDocFromServer) }),
  ...casesOf('families', caller, false, {
    'get an unused id': (db) => getDocFromServer(doc(db, 'families', randomUUID())),
    'list by memberIds': (db) =>
      getDocsFromServer(query(collectionAt(db, 'families'), where('memberIds', 'array-contains', caller))),
    'list by inviteCode': (db) =>
      getDocsFromServer(query(collectionAt(db, 'families'), where('inviteCode', '==', 'ACDEFGHJ'))),
    create: (db) => setDoc(doc(db, 'families', randomUUID()), familyOf([caller])),
    'update memberIds': changeFamily({ memberIds: arrayUnion(caller, 'other') }),
    'update ownerId': changeFamily({ ownerId: caller }),
    'update memberNames': changeFamily({ [`memberNames.${caller}`]: 'Dad' }),
    'update inviteExpiresAt': changeFamily({ inviteExpiresAt: UPDATED_AT }),
    delete: onFamily(deleteDoc),
    'write under one that does not exist': (db) => {
      const id = randomUUID();
      return setDoc(doc(db, 'families/erased/doses', id), live('doses', { createdBy: caller })(id));
    },
  }),
];

const CLOSED_PATHS = ['joinAttempts', 'memberships', 'doses', pathOf('other'), pathOf('children/ada/doses')];

const closedCases = (path, caller) =>
  casesOf(`closed collection ${path}`, caller, false, {
    get: (db) => getDocFromServer(doc(db, path, caller)),
    list: (db) => getDocsFromServer(collectionAt(db, path)),
    write: (db) => setDoc(doc(db, path, caller), live('doses', { createdBy: caller })(caller)),
    delete: (db) => deleteDoc(doc(db, path, caller)),
  });

export const accessCases = CALLERS.flatMap((caller) => [
  ...familyCases(caller),
  ...COLLECTIONS.flatMap((collection) => recordCases(collection, caller)),
  ...CLOSED_PATHS.flatMap((path) => closedCases(path, caller)),
]);
