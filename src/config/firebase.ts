import AsyncStorage from '@react-native-async-storage/async-storage';
import { FUNCTIONS_REGION } from '@soleira/domain';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseServices } from '../services/backend/firebaseServices';

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`Environment variable ${name} was not set when the app was bundled`);
  return value;
}

export function createFirebaseServices(): FirebaseServices {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
  const projectId = requireSetting(
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID
  );
  const apiKey = requireSetting(
    'EXPO_PUBLIC_FIREBASE_API_KEY',
    process.env.EXPO_PUBLIC_FIREBASE_API_KEY
  );
  const app = initializeApp({ projectId, apiKey });

  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
  };
}
