import { isDeepStrictEqual } from 'node:util';

/** The entries of `fields` that are defined and differ from `stored`. */
export function selectChangedFields<Fields extends object>(
  stored: Record<string, unknown>,
  fields: Fields
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in fields) {
    const value = fields[name];
    if (value !== undefined && !isDeepStrictEqual(value, stored[name])) changes[name] = value;
  }
  return changes;
}
