import type { Device } from '../device/device';

const options = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};

/** The Firebase project that this build was given, loaded on first use. See .env.example. */
export const configuredServer: Device['openFamilyServer'] = Object.values(options).every(Boolean)
  ? async () => (await import('./phoneProject')).openPhoneProject(options)
  : null;
