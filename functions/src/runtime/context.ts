import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { createCollections, type Collections } from '../firestore/collections';
import type { PushSender, SmsSender } from '../messaging/senders';

/** Getters, because a secret has a value only while a function is running. */
export interface ServerSecrets {
  /** Keys the hashes of sign-in codes and of the numbers that requested them. */
  getSignInSecret(): string;
  /** The X25519 private key, in hex, whose public key is pinned in the locks' firmware. */
  getPairingPrivateKey(): string;
}

/** What an entry point hands to `createFunctions`. */
export interface ServerDependencies {
  firestore: Firestore;
  auth: Auth;
  smsSender: SmsSender;
  pushSender: PushSender;
  secrets: ServerSecrets;
  getTime: () => number;
}

export interface ServerContext extends ServerDependencies {
  collections: Collections;
}

export interface Caller {
  userId: string;
  deviceId: string;
}

export interface CallerContext extends ServerContext {
  caller: Caller;
}

export function createServerContext(dependencies: ServerDependencies): ServerContext {
  return { ...dependencies, collections: createCollections(dependencies.firestore) };
}
