/** The snapshot of every document in every collection, server-only ones included. */
export async function listAllDocuments({ firestore }) {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs);
}
