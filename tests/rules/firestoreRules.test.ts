import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const RULES = readFileSync('firestore.rules', 'utf8');
const SERVER_COLLECTION_PATTERN = /(?<=getCollection\S*\([\w.]+, ')\w+/g;

/** Each caller's user id and membership. Its device id is the caller's name. */
const CALLERS = {
  owner: { userId: 'owner', membership: { role: 'member', status: 'active' } },
  sharer: { userId: 'sharer', membership: { role: 'member', status: 'active' } },
  otherMember: { userId: 'otherMember', membership: { role: 'member', status: 'active' } },
  manager: { userId: 'manager', membership: { role: 'manager', status: 'active' } },
  suspendedManager: { userId: 'suspended', membership: { role: 'manager', status: 'suspended' } },
  removedManager: { userId: 'removed', membership: { role: 'manager', status: 'removed' } },
  otherSpaceManager: {
    userId: 'foreign',
    membership: { role: 'manager', status: 'active', spaceId: 'otherSpace' },
  },
  guest: { userId: 'guest' },
  ownerOnRevokedDevice: { userId: 'owner', isRevoked: true },
  managerOnRevokedDevice: { userId: 'manager', isRevoked: true },
};
const CALLER_NAMES = [...Object.keys(CALLERS), 'signedOut'];

const MEMBERS = ['owner', 'sharer', 'otherMember', 'manager'];
const OWNER_AND_MANAGER = ['owner', 'manager'];

/** One document of each collection, and exactly who may read it. */
const READERS_BY_PATH = {
  'users/owner': ['owner'],
  'notifications/sample': ['owner'],
  'devices/sample': ['owner'],
  'grants/sample': ['owner', 'sharer', 'manager'],
  'memberships/space_owner': OWNER_AND_MANAGER,
  'bookings/sample': OWNER_AND_MANAGER,
  'creditEntries/sample': OWNER_AND_MANAGER,
  'accessEvents/sample': OWNER_AND_MANAGER,
  'spaces/space': MEMBERS,
  'doors/sample': MEMBERS,
  'lockStates/sample': MEMBERS,
  'rooms/sample': MEMBERS,
  'bookingSlots/sample': MEMBERS,
  'locks/sample': ['manager'],
  'roomBlocks/sample': ['manager'],
  'announcements/sample': ['manager'],
  'auditEntries/sample': ['manager'],
  'photos/sample': [],
  'userPhones/sample': [],
  'signInCodes/sample': [],
  'invitationQuotas/sample': [],
  'lockSecrets/sample': [],
  'lockCommands/sample': [],
  'devSmsMessages/sample': [],
};
const PATHS = Object.keys(READERS_BY_PATH);

let environment;
let databases;

function getCollectionName(path) {
  return path.split('/')[0];
}

async function insertDocuments(database) {
  const fields = {
    spaceId: 'space',
    userId: 'owner',
    sharedBy: 'sharer',
    displayName: 'Ana',
    locale: 'en',
    read: false,
  };
  const batch = database.batch();
  for (const path of PATHS) batch.set(database.doc(path), fields);
  for (const [deviceId, { userId, membership, isRevoked }] of Object.entries(CALLERS)) {
    batch.set(database.doc(`devices/${deviceId}`), {
      userId,
      revokedAt: isRevoked ? new Date() : null,
    });
    if (membership) {
      const { spaceId = 'space' } = membership;
      batch.set(database.doc(`memberships/${spaceId}_${userId}`), {
        ...membership,
        spaceId,
        userId,
      });
    }
  }
  await batch.commit();
}

/** Runs `operation` as every caller and returns the names of those whom the rules allow. */
async function listAllowedCallers(operation) {
  const allowedNames = [];
  for (const name of CALLER_NAMES) {
    try {
      await operation(databases[name]);
      allowedNames.push(name);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedNames;
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID()}`,
    firestore: { rules: RULES },
  });
  await environment.withSecurityRulesDisabled((context) => insertDocuments(context.firestore()));
  databases = { signedOut: environment.unauthenticatedContext().firestore() };
  for (const [deviceId, { userId }] of Object.entries(CALLERS)) {
    databases[deviceId] = environment.authenticatedContext(userId, { deviceId }).firestore();
  }
});

afterAll(() => environment.cleanup());

it('has a case for every collection that the rules name', () => {
  const ruleCollections = [...RULES.matchAll(/match \/(\w+)\/\{\w+\} /g)].map((match) => match[1]);
  const readableCollections = PATHS.filter((path) => READERS_BY_PATH[path].length > 0).map(
    getCollectionName
  );

  expect(readableCollections.sort()).toEqual(ruleCollections.sort());
});

it('has a case for every collection that the server declares', () => {
  const serverCollections = readdirSync('functions/src', { recursive: true })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(`functions/src/${fileName}`, 'utf8'))
    .flatMap((source) => source.match(SERVER_COLLECTION_PATTERN) ?? []);

  expect(PATHS.map(getCollectionName).sort()).toEqual(
    [...serverCollections, 'devSmsMessages'].sort()
  );
});

describe.each(PATHS)('%s', (path) => {
  const collectionName = getCollectionName(path);

  it(`is readable by: ${READERS_BY_PATH[path].join(', ') || 'nobody'}`, async () => {
    expect(await listAllowedCallers((database) => database.doc(path).get())).toEqual(
      READERS_BY_PATH[path]
    );
  });

  it('cannot be listed without a filter', async () => {
    expect(
      await listAllowedCallers((database) => database.collection(collectionName).get())
    ).toEqual([]);
  });

  it('cannot be created', async () => {
    const fields = { spaceId: 'space', userId: 'owner' };

    expect(
      await listAllowedCallers((database) => database.collection(collectionName).add(fields))
    ).toEqual([]);
  });

  it('cannot have a server field updated', async () => {
    expect(
      await listAllowedCallers((database) => database.doc(path).update({ status: 'changed' }))
    ).toEqual([]);
  });

  it('cannot be deleted', async () => {
    expect(await listAllowedCallers((database) => database.doc(path).delete())).toEqual([]);
  });
});

describe('queries', () => {
  it.each([
    ['memberships', 'spaceId', 'space', ['manager']],
    ['grants', 'spaceId', 'space', ['manager']],
    ['bookings', 'spaceId', 'space', ['manager']],
    ['creditEntries', 'spaceId', 'space', ['manager']],
    ['accessEvents', 'spaceId', 'space', ['manager']],
    ['notifications', 'spaceId', 'space', []],
    ['memberships', 'userId', 'owner', ['owner']],
    ['grants', 'userId', 'guest', ['guest']],
    ['grants', 'sharedBy', 'sharer', ['sharer']],
    ['accessEvents', 'sharedBy', 'sharer', []],
    ['users', 'phone', '+5511987654321', []],
  ])('of %s with %s == %s are allowed for %j', async (collectionName, field, value, expected) => {
    const allowedCallers = await listAllowedCallers((database) =>
      database.collection(collectionName).where(field, '==', value).get()
    );

    expect(allowedCallers).toEqual(expected);
  });
});

describe('client writes', () => {
  it.each([
    ['users/owner', { displayName: 'Ana Souza' }],
    ['users/owner', { locale: 'pt-BR' }],
    ['notifications/sample', { read: true }],
  ])('lets only the owner of %s write %j', async (path, changes) => {
    expect(await listAllowedCallers((database) => database.doc(path).update(changes))).toEqual([
      'owner',
    ]);
  });

  it.each([
    ['users/owner', { phone: '+5511987654321' }],
    ['users/owner', { photoUrl: 'https://example.com/photo' }],
    ['users/owner', { displayName: 'x'.repeat(81) }],
    ['users/owner', { displayName: ['Ana'] }],
    ['users/owner', { locale: 'fr' }],
    ['notifications/sample', { read: 'yes' }],
    ['notifications/sample', { read: true, title: 'Changed' }],
    ['memberships/space_owner', { role: 'manager' }],
    ['memberships/space_owner', { creditMinutes: 6000 }],
    ['memberships/space_owner', { usesCredits: false }],
    ['memberships/space_owner', { monthlyAllowanceMinutes: 6000 }],
    ['memberships/space_owner', { allowanceMinutes: 6000 }],
    ['creditEntries/sample', { deltaMinutes: 6000 }],
    ['bookings/sample', { endsAt: new Date(0) }],
    ['bookings/sample', { creditMinutesCharged: 0 }],
    ['grants/sample', { schedule: null }],
    ['grants/sample', { endsAt: null }],
    ['grants/sample', { isMeetingGuest: true }],
    ['grants/sample', { suspendedUserIds: [] }],
    ['doors/sample', { allowsSharing: true }],
    ['lockStates/sample', { reducedGrants: [] }],
    ['rooms/sample', { creditsPerHour: 0 }],
    ['spaces/space', { bookableHours: null }],
    ['spaces/space', { receptionPhone: '+551130000000' }],
    ['devices/ownerOnRevokedDevice', { revokedAt: null }],
  ])('lets nobody update %s with %j', async (path, changes) => {
    expect(await listAllowedCallers((database) => database.doc(path).update(changes))).toEqual([]);
  });
});

describe('the deviceId claim', () => {
  it('lets a revoked device read its own document', async () => {
    await assertSucceeds(databases.ownerOnRevokedDevice.doc('devices/ownerOnRevokedDevice').get());
  });

  it.each([
    ['is missing', {}],
    ["names another user's device", { deviceId: 'manager' }],
    ['names a deleted device', { deviceId: 'deleted' }],
  ])('refuses a token whose claim %s', async (_label, claims) => {
    await assertFails(
      environment.authenticatedContext('owner', claims).firestore().doc('users/owner').get()
    );
  });
});
