import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { firebaseServer } from '../../src/data/firebase/firebaseServer';
import { EMULATOR_HOST, emulatorPorts, PROJECT_ID } from '../emulators/address';

/** The app's own Firebase interface on the emulators. Node keeps no user between launches, so the uid is given. */
export async function emulatedServer(uid, firestorePort) {
  const ports = emulatorPorts();
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo' }, randomUUID());
  function openFirestore() {
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, EMULATOR_HOST, firestorePort);
    return firestore;
  }
  const project = { app, auth: initializeAuth(app), functions: getFunctions(app), openFirestore };
  connectAuthEmulator(project.auth, `http://${EMULATOR_HOST}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(project.functions, EMULATOR_HOST, ports.functions);
  await signInWithCustomToken(project.auth, JSON.stringify({ uid }));
  return firebaseServer(project);
}
