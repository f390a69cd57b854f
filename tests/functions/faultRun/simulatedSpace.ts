import { HOUR_MS } from '@soleira/domain';

import {
  insertDevice,
  insertDoor,
  insertGrant,
  insertMember,
  insertSpace,
} from '../../../dev/fixtures/documents';
import { insertLock } from '../../../dev/fixtures/locks';

const GRANT_TYPES = ['membership', 'membership', 'period', 'single_use'];

function buildGrantFields(type, now) {
  if (type === 'period') return { type, startsAt: now + HOUR_MS / 2, endsAt: now + 12 * HOUR_MS };
  return type === 'single_use' ? { type, usesLeft: 1 } : { type };
}

/**
 * Two doors, one of them on Wi-Fi, and a member for each of `GRANT_TYPES`. The holder of the
 * single-use keys has two devices. The last device is the manager's.
 */
export async function insertSimulatedSpace(server) {
  const space = await insertSpace(server);
  const doors = [];
  for (const hasWifi of [true, false]) {
    const door = await insertDoor(server, space);
    doors.push({ ...door, simulator: (await insertLock(server, door, { hasWifi })).simulator });
  }

  async function replaceGrant(holder, doorIndex) {
    const fields = buildGrantFields(holder.grantType, server.getTime());
    holder.grants[doorIndex] = await insertGrant(server, holder, doors[doorIndex], fields);
  }

  async function insertHolder(grantType, role) {
    const holder = { ...(await insertMember(server, space, { role })), grantType, grants: [] };
    await Promise.all(doors.map((_, doorIndex) => replaceGrant(holder, doorIndex)));
    return holder;
  }

  const members = await Promise.all(GRANT_TYPES.map((type) => insertHolder(type, 'member')));
  const secondDevice = await insertDevice(server, members.at(-1).userId);
  const manager = await insertHolder('membership', 'manager');
  /** The first LockState version that lists each revoked grant. */
  const revocationVersionsByGrantId = new Map();

  return {
    doors,
    holders: [...members, { ...members.at(-1), ...secondDevice }, manager],
    revocationVersionsByGrantId,
    replaceGrant,

    async revokeGrant({ id: grantId, doorId }) {
      await server.callAs(manager, 'revokeGrant', { grantId });
      const { status } = await server.readDocument('grants', grantId);
      if (status !== 'revoked' || revocationVersionsByGrantId.has(grantId)) return;
      const { version } = await server.readDocument('lockStates', doorId);
      revocationVersionsByGrantId.set(grantId, version);
    },
  };
}
