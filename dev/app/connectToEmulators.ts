import { FUNCTIONS_REGION } from '@soleira/domain';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { FirebaseServices } from '../../src/services/backend/firebaseServices';
import { DEV_PROJECT_ID, EMULATOR_PORTS, getFunctionsUrl } from '../emulatorConfig';

interface EmulatorConnectionOptions {
  host: string;
  persistence: Persistence;
  projectId?: string;
  ports?: typeof EMULATOR_PORTS;
  /** Needed when one process runs several apps. */
  appName?: string;
}

export function connectToEmulators({
  host,
  persistence,
  projectId = DEV_PROJECT_ID,
  ports = EMULATOR_PORTS,
  appName,
}: EmulatorConnectionOptions): FirebaseServices {
  const app = initializeApp({ projectId, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);

  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);

  return { auth, firestore, functions, functionsUrl: getFunctionsUrl(host, ports.functions) };
}
