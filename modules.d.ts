/// <reference types="expo/types" />

import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

declare module 'firebase/auth' {
  /** Exported by the React Native build only, whose typings the package does not select. */
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
