import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { defineSecret, defineString } from 'firebase-functions/params';
import { onInit } from 'firebase-functions/v2/core';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import { createFunctions } from './createFunctions';
import { createFirestore } from './firestore/createFirestore';
import { createHttpPushSender, createHttpSmsSender } from './messaging/httpSenders';

const KEY_PATTERN = /^[0-9a-f]{64}$/i;

const signInSecret = defineSecret('SIGN_IN_SECRET');
const pairingPrivateKey = defineSecret('PAIRING_PRIVATE_KEY');
const messagingSecret = defineSecret('MESSAGING_SECRET');
const smsUrl = defineString('SMS_URL', { default: '' });
const pushUrl = defineString('PUSH_URL', { default: '' });

// docs/performance.md derives the instance limits.
setGlobalOptions({ maxInstances: 10, secrets: [signInSecret, pairingPrivateKey, messagingSecret] });

onInit(() => {
  for (const secret of [signInSecret, pairingPrivateKey]) {
    if (!KEY_PATTERN.test(secret.value())) {
      throw new Error(`Secret ${secret.name} must be 64 hexadecimal digits`);
    }
  }
});

const app = initializeApp();

module.exports = createFunctions({
  firestore: createFirestore(app),
  auth: getAuth(app),
  smsSender: createHttpSmsSender({ url: smsUrl, secret: messagingSecret }),
  pushSender: createHttpPushSender({ url: pushUrl, secret: messagingSecret }),
  secrets: {
    getSignInSecret: () => signInSecret.value(),
    getPairingPrivateKey: () => pairingPrivateKey.value(),
  },
  getTime: Date.now,
});
