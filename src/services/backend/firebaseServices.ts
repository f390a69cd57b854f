import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The base URL of the HTTPS functions, without a trailing slash. */
  functionsUrl: string;
}
