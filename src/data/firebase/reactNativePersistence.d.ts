import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Firebase exports this on React Native only, and its default types leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
