import { DomainError, removeDuplicates } from '@soleira/domain';
import {
  GrpcStatus,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import { encodeTimeFields } from './collections';

/** A request context reads directly; a transaction scope reads through its transaction. */
interface DocumentReader {
  firestore: Firestore;
  transaction?: Transaction;
}

interface DocumentWriter {
  update(reference: DocumentReference, data: DocumentData): unknown;
}

export async function findDocument<Document>(
  { transaction }: DocumentReader,
  reference: DocumentReference<Document>
): Promise<Document | undefined> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data();
}

export async function requireDocument<Document>(
  reader: DocumentReader,
  reference: DocumentReference<Document>
): Promise<Document> {
  const document = await findDocument(reader, reference);
  if (!document) throw new DomainError('not_found', `Document ${reference.path} does not exist`);
  return document;
}

type References<Documents> = { [Index in keyof Documents]: DocumentReference<Documents[Index]> };
type OptionalDocuments<Documents> = { [Index in keyof Documents]: Documents[Index] | undefined };

/** Reads documents of any collections in one request, and returns them in the same order. */
export async function findDocumentTuple<Documents extends unknown[]>(
  { firestore, transaction }: DocumentReader,
  references: [...References<Documents>]
): Promise<OptionalDocuments<Documents>> {
  // The SDK's typings omit the document type from `Firestore.getAll`, though it applies converters.
  const reader = transaction ?? (firestore as Pick<Transaction, 'getAll'>);
  const snapshots = references.length > 0 ? await reader.getAll(...references) : [];
  return snapshots.map((snapshot) => snapshot.data()) as OptionalDocuments<Documents>;
}

/** Reads `references` in one request and omits those that do not exist. */
export async function findDocuments<Document>(
  reader: DocumentReader,
  references: DocumentReference<Document>[]
): Promise<Document[]> {
  const documents = await findDocumentTuple<Document[]>(reader, references);
  return documents.filter((document) => document !== undefined);
}

/** Like `findDocuments`, and reads a repeated id once. */
export function findDocumentsByIds<Document>(
  reader: DocumentReader,
  collection: CollectionReference<Document>,
  ids: string[]
): Promise<Document[]> {
  const references = removeDuplicates(ids).map((id) => collection.doc(id));
  return findDocuments(reader, references);
}

export async function queryDocuments<Document>(
  { transaction }: DocumentReader,
  query: Query<Document>
): Promise<Document[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** Billed as one read per 1,000 documents. */
export async function countDocuments<Document>(
  { transaction }: DocumentReader,
  query: Query<Document>
): Promise<number> {
  const snapshot = await (transaction ? transaction.get(query.count()) : query.count().get());
  return snapshot.data().count;
}

/** Yields every result of `query` while holding at most `pageSize` documents in memory. */
export async function* queryPages<Document>(
  query: Query<Document>,
  pageSize: number
): AsyncGenerator<Document[]> {
  let cursor: QueryDocumentSnapshot<Document> | undefined;
  do {
    const { docs } = await (cursor ? query.startAfter(cursor) : query).limit(pageSize).get();
    if (docs.length > 0) yield docs.map((document) => document.data());
    cursor = docs[pageSize - 1];
  } while (cursor);
}

/** Adds an update to a transaction or batch. Firestore's own `update` bypasses the converter. */
export function updateDocument<Document extends object>(
  writer: DocumentWriter,
  reference: DocumentReference<Document>,
  changes: NoInfer<Partial<Document>>
): void {
  writer.update(reference.withConverter(null), encodeTimeFields(changes));
}

/** True when a commit failed because a document passed to `create` exists. */
export function isAlreadyExistsError(error: unknown): boolean {
  return hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS);
}

/** True when a transaction lost to concurrent ones on every attempt. */
export function isContentionError(error: unknown): boolean {
  return hasGrpcStatus(error, GrpcStatus.ABORTED);
}

function hasGrpcStatus(error: unknown, status: GrpcStatus): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === status;
}
