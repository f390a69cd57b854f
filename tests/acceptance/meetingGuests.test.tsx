import { formatPhone, HOUR_MS } from '@soleira/domain';
import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { insertBooking } from '../../dev/fixtures/bookings';
import { insertDoor, insertRoom, insertShare } from '../../dev/fixtures/documents';
import { createGuestScenario } from '../support/guestScenario';
import { enterText, press, waitForDocuments } from '../support/testPhone';
import { emulator } from '../support/testProject';

/** The member has booked a room for two, which has its own door, a few hours ahead. */
async function createMeetingScenario() {
  const scenario = await createGuestScenario();
  const room = await insertRoom(emulator, scenario.space, { capacity: 2 });
  await insertDoor(emulator, scenario.space, { name: 'Ipê door', roomId: room.id });
  const startsAt = Math.ceil(Date.now() / HOUR_MS) * HOUR_MS + 2 * HOUR_MS;
  const interval = { startsAt, endsAt: startsAt + HOUR_MS };
  const { booking, grants } = await insertBooking(emulator, scenario.member, room, interval);
  return { ...scenario, booking, bookerGrants: [...grants, scenario.grant] };
}

async function openGuestList() {
  await press('Bookings', 'tab');
  await press(/^Ipê Room/);
  await press(/^Guests/);
}

async function inviteGuest({ member, guest, createPhone }) {
  const phone = createPhone();
  await phone.startAppAs(member);
  await openGuestList();
  await enterText('Guest’s mobile number', guest.phone);
  await press('Send invitation');
  await screen.findByText('Invitation sent');
  return phone;
}

describe('a meeting guest', () => {
  it("takes one of the room's seats", async () => {
    const scenario = await createMeetingScenario();

    await inviteGuest(scenario);

    expect(await screen.findByText(/^The room is full/)).toBeVisible();
    expect(screen.getByText(formatPhone(scenario.guest.phone))).toBeVisible();
  });

  it('gets the room and the entrance with one invitation', async () => {
    const scenario = await createMeetingScenario();
    const { guest, shareQuery, createPhone } = scenario;
    (await inviteGuest(scenario)).stopApp();
    await createPhone().startAppAs(guest);
    await press(/^Inbox/, 'tab');
    await screen.findByText(/Opens Ipê door, Main entrance/);

    await press('Accept');

    await screen.findByText('Added to your keys');
    expect(await waitForDocuments(shareQuery.where('status', '==', 'active'))).toHaveLength(2);
  });

  it('is removed with a notice for the lock of each door', async () => {
    const { member, guest, booking, bookerGrants, createPhone } = await createMeetingScenario();
    const fields = { bookingId: booking.id, isMeetingGuest: true, createdAt: Date.now() };
    await Promise.all(bookerGrants.map((parent) => insertShare(emulator, parent, guest, fields)));
    await createPhone({ isBluetoothOn: false }).startAppAs(member);
    await openGuestList();
    await press('Revoke access for Gabriel Rocha');

    await press('Revoke');

    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(await sheet.findByText(/^The lock at Ipê door/)).toBeVisible();
    expect(await sheet.findByText(/^The lock at Main entrance/)).toBeVisible();
  });
});
