import { AsyncStorage } from 'expo-sqlite/kv-store';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FamilyServer } from '../sync/FamilyServer';
import { firebaseServer } from './firebaseServer';

export function openPhoneProject(options: FirebaseOptions): FamilyServer {
  const app = initializeApp(options);
  // Without this, each launch would be a new user outside the family.
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
  return firebaseServer({ app, auth, functions: getFunctions(app), openFirestore: () => getFirestore(app) });
}
