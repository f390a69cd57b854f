import { convertTimeFields, type ClientDocuments } from '@soleira/domain';
import {
  collection,
  Timestamp,
  type CollectionReference,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';

function decodeTimeFields(fields: DocumentData): DocumentData {
  return convertTimeFields(fields, (value) =>
    value instanceof Timestamp ? value.toMillis() : value
  );
}

/** The one place in the app where Firestore documents get their type. */
export function getCollection<Name extends keyof ClientDocuments>(
  firestore: Firestore,
  name: Name
): CollectionReference<ClientDocuments[Name]> {
  return collection(firestore, name).withConverter<ClientDocuments[Name]>({
    toFirestore: (fields: DocumentData) => fields,
    fromFirestore: (snapshot) =>
      ({ ...decodeTimeFields(snapshot.data()), id: snapshot.id }) as ClientDocuments[Name],
  });
}
