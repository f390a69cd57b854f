import { DAY_MS, SLOT_MS } from '@soleira/domain';
import fc from 'fast-check';

import { HOSTILE_STRINGS, HOSTILE_VALUES, PROTOTYPE_KEYS } from './hostileValues';

/**
 * A change to one field of any request. `replace` discards the field's value; `edit` keeps its
 * type, so that more requests pass the schema and reach the handler.
 */
export const mutationArbitrary = fc.record({
  fieldIndex: fc.noBias(fc.nat()),
  change: fc.oneof(
    fc.record({ kind: fc.constant('replace'), value: fc.constantFrom(...HOSTILE_VALUES) }),
    fc.record({
      kind: fc.constant('edit'),
      position: fc.nat(),
      text: fc.oneof(fc.constantFrom(...HOSTILE_STRINGS), fc.string({ unit: 'binary' })),
      offset: fc.constantFrom(1, SLOT_MS, DAY_MS, 1000 * DAY_MS),
      sign: fc.constantFrom(1, -1),
      key: fc.constantFrom(...PROTOTYPE_KEYS),
    })
  ),
});

/** The path of every field at any depth, starting with the empty path of `value` itself. */
export function listFieldPaths(value) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [
    [],
    ...entries.flatMap(([key, child]) => listFieldPaths(child).map((path) => [key, ...path])),
  ];
}

function applyChange(value, change) {
  if (change.kind === 'replace') return change.value;
  if (Array.isArray(value)) return [...value, ...value];
  switch (typeof value) {
    case 'object':
      return { ...value, [change.key]: change.text };
    case 'string':
      return value.slice(0, change.position % (value.length + 1)) + change.text;
    case 'number':
      return value + change.sign * change.offset;
    case 'boolean':
      return !value;
    default:
      return change.text;
  }
}

function changeField(value, [key, ...remainingPath], change) {
  if (key === undefined) return applyChange(value, change);
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = changeField(value[key], remainingPath, change);
  return copy;
}

export function applyMutation(request, { fieldIndex, change }) {
  const paths = listFieldPaths(request);
  return changeField(request, paths[fieldIndex % paths.length], change);
}
