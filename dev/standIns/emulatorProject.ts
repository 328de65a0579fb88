import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { emulators } from '../../firebase.json';
import { firebaseServer } from '../../src/data/firebase/firebaseServer';

const HOST = '127.0.0.1';

export function openEmulatorProject() {
  // The tests run their own emulators beside those of `npm run dev`.
  const offset = Number(localStorage.getItem('feverlight.portOffset'));
  const app = initializeApp({ projectId: 'demo-feverlight', apiKey: 'demo' });
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${HOST}:${emulators.auth.port + offset}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, HOST, emulators.functions.port + offset);
  function openFirestore() {
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, HOST, emulators.firestore.port + offset);
    return firestore;
  }
  return firebaseServer({ app, auth, functions, openFirestore });
}
