// Import this before firebase-admin or the functions, which find their project in the environment.
import { EMULATOR_HOST, emulatorPorts, PROJECT_ID } from '../../emulators/address';

process.env.GCLOUD_PROJECT = PROJECT_ID;
process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${emulatorPorts().firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';
