import type { Device } from '../device/device';

const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
const appId = process.env.EXPO_PUBLIC_FIREBASE_APP_ID;

/** The Firebase project that this build was given, loaded on first use. See .env.example. */
export const configuredServer: Device['openFamilyServer'] =
  apiKey && projectId && appId
    ? async () => (await import('./phoneProject')).openPhoneProject({ apiKey, projectId, appId })
    : null;
