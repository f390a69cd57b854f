import { readdirSync, readFileSync } from 'node:fs';

import { initializeApp } from 'firebase/app';
import { getDocsFromCache, getFirestore, terminate } from 'firebase/firestore';

import { buildManagerQueries, buildMemberQueries } from '../../dev/fixtures/sampleQueries';
import { assertQueryIndexed } from '../support/queryIndexes';
import { createTestServer } from '../support/testServer';

const LIST_QUERY_BUILDER_PATTERN = /(?<=export function )\w+(?=\([^)]*\): ListQuery<)/g;

/** A serialized snapshot ends with its query. Reading the empty cache makes no request. */
async function serializeQuery(query) {
  const { bundle } = (await getDocsFromCache(query)).toJSON();
  const { namedQuery } = JSON.parse(bundle.slice(bundle.indexOf('{"namedQuery"')));
  return namedQuery.bundledQuery.structuredQuery;
}

describe("the app's list queries", () => {
  const firestore = getFirestore(initializeApp({ projectId: 'demo-indexes' }));
  afterAll(() => terminate(firestore));
  const sample = {
    context: { getTime: Date.now },
    member: { userId: 'user' },
    door: { id: 'door', spaceId: 'space' },
    room: { id: 'room' },
  };
  const listQueries = {
    ...buildMemberQueries(firestore, sample),
    ...buildManagerQueries(firestore, sample),
  };
  const builderNames = readdirSync('src/services', { recursive: true })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(`src/services/${fileName}`, 'utf8'))
    .flatMap((source) => source.match(LIST_QUERY_BUILDER_PATTERN) ?? []);

  it.each(Object.entries(listQueries))('%s has an index', async (_name, { query }) => {
    const structuredQuery = await serializeQuery(query);

    expect(() => assertQueryIndexed(structuredQuery)).not.toThrow();
  });

  it.each(builderNames)('%s is among the sample queries', (builderName) => {
    expect(readFileSync('dev/fixtures/sampleQueries.ts', 'utf8')).toContain(`${builderName}(`);
  });
});

describe('a server query in a function test', () => {
  it('fails without its composite index', async () => {
    const query = createTestServer().collections.rooms.where('name', '==', 'A').orderBy('capacity');

    await expect(async () => query.get()).rejects.toThrow('rooms (name, capacity ASCENDING)');
  });

  it('fails on a field that is exempt from indexing', async () => {
    const query = createTestServer().firestore.collection('photos').where('full', '==', '');

    await expect(async () => query.get()).rejects.toThrow('photos (full)');
  });
});
