import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'ARRAY_CONTAINS'];

/** Returns the filters of each branch of `filter` in disjunctive normal form. */
function listBranches(filter) {
  if (!filter) return [[]];
  if (!filter.compositeFilter) return [[filter.fieldFilter ?? filter.unaryFilter]];

  const operands = filter.compositeFilter.filters.map(listBranches);
  if (filter.compositeFilter.op === 'OR') return operands.flat();
  return operands.reduce((left, right) =>
    left.flatMap((leftBranch) => right.map((rightBranch) => [...leftBranch, ...rightBranch]))
  );
}

/** Firestore orders by an inequality's field even when the query does not. */
function listOrderFields(filters, orderBy = []) {
  const ordersByPath = new Map(orderBy.map(({ field, direction }) => [field.fieldPath, direction]));
  for (const { field, op } of filters) {
    if (!EQUALITY_OPERATORS.includes(op) && !ordersByPath.has(field.fieldPath)) {
      ordersByPath.set(field.fieldPath, 'ASCENDING');
    }
  }
  ordersByPath.delete('__name__');
  return [...ordersByPath].map(([fieldPath, order]) => ({ fieldPath, order }));
}

function describeIndex(collectionName, equalityFields, orderFields) {
  const equalityPaths = equalityFields.map(({ fieldPath }) => fieldPath).sort();
  const orders = orderFields.map(({ fieldPath, order }) => `${fieldPath} ${order}`);
  return `${collectionName} (${[...equalityPaths, ...orders].join(', ')})`;
}

function isExempt(collectionName, { fieldPath }) {
  const [rootPath] = fieldPath.split('.');
  return fieldOverrides.some(
    (override) => override.collectionGroup === collectionName && override.fieldPath === rootPath
  );
}

/** Throws, as Firestore does and its emulator does not, unless an index serves the query. */
export function assertQueryIndexed({ from: [{ collectionId }], where, orderBy }) {
  for (const filters of listBranches(where)) {
    const orderFields = listOrderFields(filters, orderBy);
    const equalityFields = filters
      .filter(({ op }) => EQUALITY_OPERATORS.includes(op))
      .map(({ field }) => field);
    const allFields = [...equalityFields, ...orderFields];
    const requiredIndex = describeIndex(collectionId, equalityFields, orderFields);

    // Firestore merges its automatic single-field indexes only for equality filters.
    const needsCompositeIndex = orderFields.length > 0 && allFields.length > 1;
    const isIndexed = needsCompositeIndex
      ? indexes.some(({ collectionGroup, fields }) => {
          const prefix = fields.slice(0, equalityFields.length);
          const suffix = fields.slice(equalityFields.length);
          return describeIndex(collectionGroup, prefix, suffix) === requiredIndex;
        })
      : allFields.every((field) => !isExempt(collectionId, field));
    if (!isIndexed) throw new Error(`firestore.indexes.json has no index on ${requiredIndex}`);
  }
}
