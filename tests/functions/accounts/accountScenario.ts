import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@soleira/domain';

import {
  insertDevice,
  insertDoor,
  insertGrant,
  insertMember,
  insertRoom,
  insertSpace,
  insertUser,
} from '../../../dev/fixtures/documents';
import { insertLock } from '../../../dev/fixtures/locks';
import { createPhotoUpload } from '../../../dev/fixtures/photos';
import { openOverBluetooth } from '../../support/lockConnection';
import { createTestServer, INITIAL_TIME } from '../../support/testServer';

const PROFILE = { displayName: 'Zuleica Wojtyla', phone: '+5511987654321' };
const GUEST_PROFILE = { displayName: 'Gustavo Kowalski', phone: '+5521976543210' };
const MEETING = { startsAt: INITIAL_TIME + DAY_MS, endsAt: INITIAL_TIME + DAY_MS + HOUR_MS };

/** A space with an entrance, a room and a manager. `callAs` adds the ids of all three. */
async function insertSite(server, name, managerPhone) {
  const space = await insertSpace(server, { name });
  const [manager, door, room] = await Promise.all([
    insertMember(server, space, { role: 'manager', phone: managerPhone }),
    insertDoor(server, space, { isEntrance: true }),
    insertRoom(server, space),
  ]);
  const managerGrant = await insertGrant(server, manager, door);
  const ids = { spaceId: space.id, doorId: door.id, roomId: room.id };
  const callAs = (caller, functionName, fields) =>
    server.callAs(caller, functionName, { requestId: randomUUID(), ...ids, ...fields });
  const callAsManager = (functionName, fields) => callAs(manager, functionName, fields);
  return { space, manager, managerGrant, door, callAs, callAsManager };
}

/** The user is imported from a file, signs in, and becomes a manager with credits. */
async function registerUser(server, { door, callAsManager }) {
  const { displayName, phone } = PROFILE;
  await callAsManager('importMembers', {
    fileName: 'members.csv',
    contentBase64: btoa(`Nome;Celular\n${displayName};(11) 98765-4321`),
    dryRun: false,
    doorIds: [door.id],
    usesCredits: true,
  });
  await server.callAs(null, 'requestCode', { phone });
  const [code] = server.smsMessages.at(-1).text.match(/\d{6}/);
  const deviceName = 'iPhone de Zuleica';
  const { deviceId } = await server.callAs(null, 'verifyCode', { phone, code, deviceName });
  const { userId } = await server.readDocument('devices', deviceId);
  const user = { ...PROFILE, userId, deviceId };

  await Promise.all([
    server.auth.createUser({ uid: userId }),
    insertDevice(server, userId),
    server.callAs(user, 'setProfilePhoto', { photo: await createPhotoUpload() }),
    server.callAs(user, 'registerPushToken', { token: 'push-token', platform: 'ios' }),
    callAsManager('updateMembership', { userId, role: 'manager', displayName: 'Zuleica W.' }),
  ]);
  await callAsManager('adjustCredits', { userId, deltaMinutes: 600, note: 'Welcome' });
  return user;
}

/** The user opens the entrance, shares it, invites `guest` to a meeting and sends an announcement. */
async function recordMemberActivity(server, { door, callAs }, user, guest) {
  const { simulator } = await insertLock(server, door);
  const { tokens, locks } = await callAs(user, 'issueOpenTokens');
  const { receipt } = await openOverBluetooth(simulator, { ...locks[0], token: tokens[0] });
  await callAs(user, 'uploadAccessEvents', { events: [], receipts: [receipt] });

  const inviteePhone = guest.phone;
  const share = await callAs(user, 'createShare', { inviteePhone, type: 'permanent' });
  await callAs(guest, 'respondInvitation', { ...share, response: 'accept' });
  const { bookingId } = await callAs(user, 'createBooking', MEETING);
  await callAs(user, 'inviteBookingGuest', { bookingId, inviteePhone });
  await callAs(user, 'sendAnnouncement', { title: 'Lift maintenance', body: 'On Friday.' });
  return { grantId: tokens[0].grantId, sentShareId: share.grantId };
}

/** The user accepts one key, declines another and leaves a meeting invitation pending. */
async function recordGuestActivity({ callAs, callAsManager }, user) {
  const inviteePhone = user.phone;
  const accepted = await callAsManager('createShare', { inviteePhone, type: 'permanent' });
  await callAs(user, 'respondInvitation', { ...accepted, response: 'accept' });
  const declined = await callAsManager('createShare', { inviteePhone, type: 'single_use' });
  await callAs(user, 'respondInvitation', { ...declined, response: 'decline' });
  const { bookingId } = await callAsManager('createBooking', MEETING);
  await callAsManager('inviteBookingGuest', { bookingId, inviteePhone });
  return { receivedShareId: accepted.grantId };
}

async function recordFormerMembership({ door, callAsManager }) {
  const terms = { role: 'member', usesCredits: false, doorIds: [door.id] };
  const { userId } = await callAsManager('createMembership', { ...PROFILE, ...terms });
  await callAsManager('updateMembership', { userId, status: 'removed' });
}

/** A user who co-manages `homeSite`, is a guest of `hostSite` and was removed from a third space. */
export async function setUpAccount() {
  const server = createTestServer();
  // Fixed numbers, because a random one could share a search token with the user's.
  const [homeSite, hostSite, formerSite, guest] = await Promise.all([
    insertSite(server, 'Casa Paulista', '+5511900000001'),
    insertSite(server, 'Hub Pinheiros', '+5511900000002'),
    insertSite(server, 'Estação Centro', '+5511900000003'),
    insertUser(server, GUEST_PROFILE),
  ]);
  const user = await registerUser(server, homeSite);
  const { grantId, sentShareId } = await recordMemberActivity(server, homeSite, user, guest);
  const { receivedShareId } = await recordGuestActivity(hostSite, user);
  await recordFormerMembership(formerSite);
  return { server, user, guest, homeSite, hostSite, grantId, sentShareId, receivedShareId };
}
