import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { computeLockVectors } from '../../../tests/support/lockVectors';

const DOCUMENT_PATH = join(__dirname, '../../../docs/lock-protocol.md');
/** A name on its own line, then indented lines of hexadecimal digits. */
const VECTOR_PATTERN = /^(\w+)\n((?: {2}[0-9a-f]+\n)+)/gm;

it('computes the test vectors of docs/lock-protocol.md', () => {
  const matches = [...readFileSync(DOCUMENT_PATH, 'utf8').matchAll(VECTOR_PATTERN)];
  const documentedVectors = matches.map(([, name, lines]) => [name, lines.replace(/\s/g, '')]);

  const computedVectors = Object.entries(computeLockVectors()).map(([name, bytes]) => [
    name,
    Buffer.from(bytes).toString('hex'),
  ]);

  expect(computedVectors).toEqual(documentedVectors);
});
