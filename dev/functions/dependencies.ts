import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { createEmulatorFirestore } from './emulatorFirestore';
import { createFakePushSender, createFakeSmsSender } from './fakeSenders';
import { devSecrets } from './secrets';
import type { ServerDependencies } from '../../functions/src/runtime/context';

export function createDevServerDependencies(app: App): ServerDependencies {
  const firestore = createEmulatorFirestore(app);
  return {
    firestore,
    auth: getAuth(app),
    smsSender: createFakeSmsSender(firestore),
    pushSender: createFakePushSender(firestore),
    secrets: devSecrets,
    getTime: Date.now,
  };
}
