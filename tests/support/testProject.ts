import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { registerCleanup } from './cleanup';
import { DEV_PROJECT_ID } from '../../dev/emulatorConfig';
import { createEmulatorContext } from '../../dev/fixtures/emulatorContext';

/** The Functions emulator serves one project, so `npm test` runs these files one at a time. */
export const usesFunctionsEmulator = expect.getState().testPath.includes('tests/endToEnd');

// The Auth emulator keeps every client's user in this project, and the Functions SDK verifies ID
// tokens with the default app.
const auth = getAuth(initializeApp({ projectId: DEV_PROJECT_ID }));

/** The current test's `projectId` and `ServerContext`. */
export const emulator = {};

// In the Firestore emulator, a write can fail while another listener of its project closes. Each
// test therefore has its own project where it can.
beforeEach(() => {
  const projectId = usesFunctionsEmulator ? DEV_PROJECT_ID : `demo-${randomUUID()}`;
  const context = createEmulatorContext(projectId);
  Object.assign(emulator, context, { projectId, auth });
  registerCleanup(() => context.firestore.terminate());
});
