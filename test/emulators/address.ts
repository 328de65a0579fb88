import config from '../../firebase.json';

/** The `demo-` prefix tells the Firebase CLI that no real project stands behind it. */
export const PROJECT_ID = 'demo-feverlight';

export const EMULATOR_HOST = config.emulators.firestore.host;

export const portOffsetFromEnvironment = () => Number(process.env.FEVERLIGHT_PORT_OFFSET ?? 0);

export function emulatorPorts(offset = portOffsetFromEnvironment()) {
  const { auth, firestore, functions } = config.emulators;
  return { auth: auth.port + offset, firestore: firestore.port + offset, functions: functions.port + offset };
}
