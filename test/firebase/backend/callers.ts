import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInAnonymously } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { EMULATOR_HOST, emulatorPorts, PROJECT_ID } from '../../emulators/address';

export function signedOutCaller() {
  const ports = emulatorPorts();
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'unused' }, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${ports.auth}`, { disableWarnings: true });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, EMULATOR_HOST, ports.functions);
  return { auth, call: async (name, input) => (await httpsCallable(functions, name)(input)).data };
}

export async function newCaller() {
  const { auth, call } = signedOutCaller();
  const { user } = await signInAnonymously(auth);
  return { uid: user.uid, call };
}

export const closeCallers = () => Promise.all(getApps().map(deleteApp));

export const refusal = (code, reason) => ({ code: `functions/${code}`, details: { reason } });
