import { screen } from '@testing-library/react-native';

import { createPhotoUpload } from '../../dev/fixtures/photos';
import { createManagerScenario } from '../support/managerScenario';
import { enterText, press } from '../support/testPhone';

async function addPhoto(phone) {
  await phone.setState({ pickedJpegBase64: (await createPhotoUpload()).fullBase64 });
  await press('Add photo');
  await press(/library/i);
  await screen.findByText('Photos (1 of 8)');
}

async function saveRoom() {
  await press('Save');
  await screen.findByRole('button', { name: 'Add room' });
}

describe("the manager's rooms", () => {
  it('creates a room with a photo, a suggested resource and a typed one', async () => {
    const { openManagerArea, listDocuments } = await createManagerScenario();
    const phone = await openManagerArea(/^Rooms/, 'Add room');

    await enterText('Room name', 'Studio');
    await addPhoto(phone);
    await enterText('Capacity', '12');
    await press('Projector', 'checkbox');
    await enterText('Another resource', ' Green screen ');
    await saveRoom();

    expect((await listDocuments('rooms')).find(({ name }) => name === 'Studio')).toMatchObject({
      capacity: 12,
      resources: ['Projector', 'Green screen'],
      photoUrls: [expect.any(String)],
    });
  });

  it('creates one room and one photo when saved again after a lost response', async () => {
    const { server, openManagerArea, listDocuments } = await createManagerScenario();
    const phone = await openManagerArea(/^Rooms/, 'Add room');
    await enterText('Room name', 'Studio');
    await addPhoto(phone);
    server.dropNextResponse('addRoomPhoto');
    await press('Save');
    await screen.findByText(/couldn’t reach Soleira/);

    await saveRoom();

    const studios = (await listDocuments('rooms')).filter(({ name }) => name === 'Studio');
    expect(studios).toMatchObject([{ photoUrls: [expect.any(String)] }]);
  });

  it.each(['101', '1.000'])('explains a capacity of %s beside its field', async (capacity) => {
    const { openManagerArea } = await createManagerScenario();
    await openManagerArea(/^Rooms/, /Ipê Room/);

    await enterText('Capacity', capacity);
    await press('Save');

    expect(await screen.findByText('Enter 1 to 100 people.')).toBeVisible();
  });

  it("saves a previewed rate and keeps another manager's edit of the capacity", async () => {
    const { server, room, openManagerArea, listDocuments } = await createManagerScenario();
    await openManagerArea(/^Rooms/, /Ipê Room/);

    await enterText('Credits per hour', '2');
    await screen.findByText('Booking 1 h 30 min uses 3 h of a member’s credits.');
    await server.collections.rooms.doc(room.id).update({ capacity: 20 });
    await saveRoom();

    expect(await listDocuments('rooms')).toMatchObject([{ creditsPerHour: 2, capacity: 20 }]);
  });

  it('archives a room after showing the booking that it cancels', async () => {
    const { bookRoom, openManagerArea, listBookings } = await createManagerScenario();
    await bookRoom('2027-04-29', '14:00', '15:00');
    await openManagerArea(/^Rooms/, /Ipê Room/, 'Archive room');
    await screen.findByText('Thu, 29 Apr · 14:00 – 15:00');

    await enterText('Reason (optional)', 'Now an office');
    await press('Archive');

    expect(await screen.findByText('No rooms yet')).toBeVisible();
    expect(await listBookings()).toMatchObject([
      { status: 'cancelled', cancellationReason: 'Now an office', creditMinutesRefunded: 60 },
    ]);
  });
});
