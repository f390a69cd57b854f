import { randomUUID } from 'node:crypto';

import { buildMembership, splitIntoChunks } from '@soleira/domain';

import { generatePhone, insertMember, insertSpace } from '../../../dev/fixtures/documents';
import { createTestServer } from '../../support/testServer';

const MEMBERS_PER_BATCH = 250;
/** The emulator has no indexes, so each device query scans every device. */
const MAX_DEVICE_COUNT = 100;

async function insertMembersInBatches(server, space, userIds) {
  for (const chunk of splitIntoChunks(userIds, MEMBERS_PER_BATCH)) {
    const batch = server.firestore.batch();
    for (const userId of chunk) {
      const membership = buildMembership(space, {
        userId,
        role: 'member',
        displayName: 'Ana',
        phone: generatePhone(),
        usesCredits: false,
        createdAt: server.getTime(),
      });
      batch.create(server.collections.memberships.doc(membership.id), membership);
    }
    await batch.commit();
  }
}

/** Each device's push token is its user's id. */
async function insertPushDevices(server, userIds) {
  const batch = server.firestore.batch();
  for (const userId of userIds) {
    const device = { userId, pushToken: userId, pushPlatform: 'android', revokedAt: null };
    batch.create(server.collections.devices.doc(), device);
  }
  await batch.commit();
}

/** A space of `memberCount` active members, one of whom is the manager. */
export async function setUpAnnouncement({ memberCount = 3, dependencyOverrides = {} } = {}) {
  const server = createTestServer(dependencyOverrides);
  const space = await insertSpace(server);
  const manager = await insertMember(server, space, { role: 'manager' });
  const otherUserIds = Array.from({ length: memberCount - 1 }, () => randomUUID());
  await insertMembersInBatches(server, space, otherUserIds);
  const pushUserIds = otherUserIds.slice(0, MAX_DEVICE_COUNT);
  await insertPushDevices(server, pushUserIds);
  const request = {
    requestId: randomUUID(),
    spaceId: space.id,
    title: 'Lift maintenance',
    body: 'Use the stairs until 11:00.',
  };

  return {
    server,
    space,
    manager,
    userIds: [manager.userId, ...otherUserIds].sort(),
    pushTokens: pushUserIds.sort(),
    sendAnnouncement: (fields = {}, caller = manager) =>
      server.callAs(caller, 'sendAnnouncement', { ...request, ...fields }),
    listNotifiedUserIds: async () =>
      (await server.listDocuments('notifications')).map(({ userId }) => userId).sort(),
    listPushedTokens: () => server.pushMessages.map(({ token }) => token).sort(),
  };
}
