/** The space's documents whose fields equal those of `filters`. */
export async function listSpaceDocuments(context, space, collectionName, filters = {}) {
  let query = context.collections[collectionName].where('spaceId', '==', space.id);
  for (const [field, value] of Object.entries(filters)) query = query.where(field, '==', value);
  return (await query.get()).docs.map((document) => document.data());
}
