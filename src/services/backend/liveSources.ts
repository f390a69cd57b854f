import { createListField } from '@soleira/domain';
import type { Auth } from 'firebase/auth';
import {
  onSnapshot,
  type DocumentReference,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';
import type { Schema } from 'yup';

import type { LiveSource } from '../../stores/liveDataCache';

export const FIRST_PAGE_SIZE = 30;

/** Reports the change from a cached snapshot to the server's even when the documents are equal. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export interface ListQuery<Item> {
  /** Names the query and every parameter that distinguishes it. */
  key: string;
  query: Query<Item>;
  /** Saves the result for offline use. Omit it when the number of distinct keys is unbounded. */
  schema?: Schema<Item>;
}

export interface DocumentQuery<Document> {
  reference: DocumentReference<Document>;
  schema?: Schema<Document>;
}

/** Without credentials every read is refused, which says nothing about the user's rights. */
function isAccessDenied(auth: Auth, error: FirestoreError): boolean {
  return error.code === 'permission-denied' && auth.currentUser !== null;
}

/** Offline, Firestore reports empty snapshots from its cache; only the server's replace saved data. */
export function createListSource<Item>(
  auth: Auth,
  { key, query, schema }: ListQuery<Item>
): LiveSource<Item[]> {
  return {
    key,
    schema: schema && createListField(schema),
    subscribe: (observer) =>
      onSnapshot(query, LISTEN_OPTIONS, {
        next({ metadata, docs }) {
          if (!metadata.fromCache) observer.onData(docs.map((document) => document.data()));
        },
        error: (error) => observer.onError(error, isAccessDenied(auth, error)),
      }),
  };
}

/** The data is null when the document does not exist. */
export function createDocumentSource<Document>(
  auth: Auth,
  { reference, schema }: DocumentQuery<Document>
): LiveSource<Document | null> {
  return {
    key: reference.path,
    schema: schema?.nullable(),
    subscribe: (observer) =>
      onSnapshot(reference, LISTEN_OPTIONS, {
        next(snapshot) {
          if (!snapshot.metadata.fromCache) observer.onData(snapshot.data() ?? null);
        },
        error: (error) => observer.onError(error, isAccessDenied(auth, error)),
      }),
  };
}
