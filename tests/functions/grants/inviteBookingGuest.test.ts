import { randomUUID } from 'node:crypto';

import { createMeetingScenario } from './meetingScenario';
import { generatePhone, insertDoor, insertGrant } from '../../../dev/fixtures/documents';
import { expectRefusal } from '../../support/testServer';
import { parseClock, parseInterval } from '../bookings/bookingScenario';

describe('inviteBookingGuest', () => {
  it("shares the room's door and the entrance, and no other door", async () => {
    const { server, space, member, inviteGuest, listGuestGrants } = await createMeetingScenario();
    await insertGrant(server, member, await insertDoor(server, space, { name: 'Private office' }));

    await inviteGuest();

    const doorNames = (await listGuestGrants()).map(({ doorName }) => doorName).sort();
    expect(doorNames).toEqual(['Ipê door', 'Main entrance']);
  });

  it('limits every share to the booked window', async () => {
    const { booking, inviteGuest, listGuestGrants } = await createMeetingScenario();

    await inviteGuest();

    const fields = { ...parseInterval('09:50-11:00'), bookingId: booking.id, isMeetingGuest: true };
    expect(await listGuestGrants()).toMatchObject([fields, fields]);
  });

  it("returns the grant for the room's door", async () => {
    const { roomDoor, inviteGuest, readGrant } = await createMeetingScenario();

    expect(await readGrant(await inviteGuest())).toMatchObject({ doorId: roomDoor.id });
  });

  it('sends one Inbox item and one SMS, also for a repeated requestId', async () => {
    const { server, guest, inviteGuest, listUserDocuments } = await createMeetingScenario();
    const request = { requestId: randomUUID() };

    await inviteGuest(request);
    await inviteGuest(request);

    expect(await listUserDocuments('notifications', guest)).toMatchObject([
      { body: 'Ipê Room · Tue, 2 Mar · 10:00 – 11:00' },
    ]);
    expect(server.smsMessages).toMatchObject([
      { text: expect.stringContaining('a meeting on Tue, 2 Mar, 10:00, in Ipê Room') },
    ]);
  });

  it('omits an entrance that does not allow sharing', async () => {
    const { roomDoor, inviteGuest, listGuestGrants } = await createMeetingScenario({
      entranceFields: { allowsSharing: false },
    });

    await inviteGuest();

    expect(await listGuestGrants()).toMatchObject([{ doorId: roomDoor.id }]);
  });

  it('omits an entrance that the booker holds only through another booking', async () => {
    const { server, grant, roomDoor, inviteGuest, listGuestGrants } = await createMeetingScenario();
    await server.collections.grants.doc(grant.id).update({ bookingId: randomUUID() });

    await inviteGuest();

    expect(await listGuestGrants()).toMatchObject([{ doorId: roomDoor.id }]);
  });

  it('refuses when the booker can share no door', async () => {
    const doorFields = { allowsSharing: false };
    const { inviteGuest } = await createMeetingScenario({
      entranceFields: doorFields,
      roomDoorFields: doorFields,
    });

    await expectRefusal(inviteGuest(), 'failed-precondition', 'no_meeting_doors');
  });

  it('refuses a third guest in a room of 3', async () => {
    const { inviteGuest } = await createMeetingScenario();
    await inviteGuest({ inviteePhone: generatePhone() });
    await inviteGuest({ inviteePhone: generatePhone() });

    await expectRefusal(inviteGuest(), 'failed-precondition', 'room_capacity_reached');
  });

  it('frees the seat of a guest who declines', async () => {
    const { inviteGuest, respondInvitation, readGrant } = await createMeetingScenario();
    await inviteGuest({ inviteePhone: generatePhone() });
    await respondInvitation(await inviteGuest(), 'decline');

    const grantId = await inviteGuest({ inviteePhone: generatePhone() });

    expect(await readGrant(grantId)).toMatchObject({ status: 'pending' });
  });

  it('refuses a guest who is already invited', async () => {
    const { inviteGuest } = await createMeetingScenario();
    await inviteGuest();

    await expectRefusal(inviteGuest(), 'already-exists', 'guest_already_invited');
  });

  it('refuses a booking that has ended', async () => {
    const { server, inviteGuest } = await createMeetingScenario();
    server.setTime(parseClock('11:00'));

    await expectRefusal(inviteGuest(), 'failed-precondition', 'booking_completed');
  });
});
