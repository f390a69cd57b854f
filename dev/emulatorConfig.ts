import { FUNCTIONS_REGION } from '@soleira/domain';

import firebaseConfig from '../firebase.dev.json';

export const DEV_PROJECT_ID = 'demo-soleira';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_SERVER_PORT = 4100;

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};

export function getFunctionsUrl(host = LOOPBACK_HOST, port = EMULATOR_PORTS.functions): string {
  return `http://${host}:${port}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
}
