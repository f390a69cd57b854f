import { v5 as createNameBasedUuid } from 'uuid';

const ID_NAMESPACE = '6f0c2f4e-5d0b-4b53-9a35-0c6a5f3e8d21';

/** Returns the same UUID for the same parts, so a repeated request addresses the same document. */
export function deriveId(...parts: (string | number)[]): string {
  return createNameBasedUuid(parts.join('/'), ID_NAMESPACE);
}
