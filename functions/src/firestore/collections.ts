import { convertTimeFields, type ClientDocuments } from '@soleira/domain';
import {
  Timestamp,
  type CollectionReference,
  type DocumentData,
  type Firestore,
} from 'firebase-admin/firestore';

export type Collections = {
  [Name in keyof ClientDocuments]: CollectionReference<ClientDocuments[Name]>;
};

/** Query operands bypass the converter, so a filter on a time field needs this. */
export function toTimestamp(time: number): Timestamp {
  return Timestamp.fromMillis(time);
}

export function encodeTimeFields(fields: object): DocumentData {
  return convertTimeFields(fields, (value) =>
    typeof value === 'number' ? toTimestamp(value) : value
  );
}

function decodeTimeFields(fields: DocumentData): DocumentData {
  return convertTimeFields(fields, (value) =>
    value instanceof Timestamp ? value.toMillis() : value
  );
}

/** The one place on the server where Firestore documents get their type. */
export function getCollection<Document extends { id: string }>(
  firestore: Firestore,
  name: string
): CollectionReference<Document> {
  return firestore.collection(name).withConverter<Document>({
    toFirestore: encodeTimeFields,
    fromFirestore: (snapshot) =>
      ({ ...decodeTimeFields(snapshot.data()), id: snapshot.id }) as Document,
  });
}

/** Server-only collections are declared in the directory of the resource that owns them. */
export function createCollections(firestore: Firestore): Collections {
  return {
    accessEvents: getCollection(firestore, 'accessEvents'),
    announcements: getCollection(firestore, 'announcements'),
    auditEntries: getCollection(firestore, 'auditEntries'),
    bookings: getCollection(firestore, 'bookings'),
    bookingSlots: getCollection(firestore, 'bookingSlots'),
    creditEntries: getCollection(firestore, 'creditEntries'),
    devices: getCollection(firestore, 'devices'),
    doors: getCollection(firestore, 'doors'),
    grants: getCollection(firestore, 'grants'),
    locks: getCollection(firestore, 'locks'),
    lockStates: getCollection(firestore, 'lockStates'),
    memberships: getCollection(firestore, 'memberships'),
    notifications: getCollection(firestore, 'notifications'),
    roomBlocks: getCollection(firestore, 'roomBlocks'),
    rooms: getCollection(firestore, 'rooms'),
    spaces: getCollection(firestore, 'spaces'),
    users: getCollection(firestore, 'users'),
  };
}
