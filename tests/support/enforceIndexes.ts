import { Query } from 'firebase-admin/firestore';

import { assertQueryIndexed } from './queryIndexes';
import { SMS_COLLECTION } from '../../dev/functions/fakeSenders';

// Every query of the Admin SDK, in a transaction, listener or aggregation too, is serialized here.
const { toProto } = Query.prototype;

Query.prototype.toProto = function toIndexedProto(...parameters) {
  const request = toProto.apply(this, parameters);
  const { structuredQuery } = request;
  if (structuredQuery.from[0].collectionId !== SMS_COLLECTION) assertQueryIndexed(structuredQuery);
  return request;
};
