import { randomUUID } from 'node:crypto';

import { buildPhotoUrl } from '@soleira/domain';

import { insertMember, insertRoom, insertSpace } from '../../../dev/fixtures/documents';
import { createPhotoUpload } from '../../../dev/fixtures/photos';
import { getPhotos } from '../../../functions/src/photos/photoStore';
import { createTestServer, expectRefusal } from '../../support/testServer';

async function setUpPhotos(photoCount) {
  const server = createTestServer();
  const space = await insertSpace(server);
  const manager = await insertMember(server, space, { role: 'manager' });
  const room = await insertRoom(server, space);
  const photo = await createPhotoUpload();
  const callForRoom = (name, fields) =>
    server.callAs(manager, name, { roomId: room.id, ...fields });
  const addPhoto = (fields) =>
    callForRoom('addRoomPhoto', { requestId: randomUUID(), photo, ...fields });

  const photoUrls = [];
  while (photoUrls.length < photoCount) photoUrls.push((await addPhoto()).photoUrl);

  return {
    server,
    space,
    photoUrls,
    callForRoom,
    addPhoto,
    readRoomUrls: async () => (await server.readDocument('rooms', room.id)).photoUrls,
    listStoredUrls: async () =>
      (await getPhotos(server.firestore).get()).docs.map(({ id }) => buildPhotoUrl(id)),
  };
}

describe('addRoomPhoto', () => {
  it('appends the photo', async () => {
    const { photoUrls, addPhoto, readRoomUrls } = await setUpPhotos(1);

    const { photoUrl } = await addPhoto();

    expect(await readRoomUrls()).toEqual([photoUrls[0], photoUrl]);
  });

  it('stores a repeated upload once', async () => {
    const { addPhoto, listStoredUrls } = await setUpPhotos(0);
    const requestId = randomUUID();

    await addPhoto({ requestId });
    const { photoUrl } = await addPhoto({ requestId });

    expect(await listStoredUrls()).toEqual([photoUrl]);
  });

  it('refuses a ninth photo', async () => {
    const { addPhoto } = await setUpPhotos(8);

    await expectRefusal(addPhoto(), 'failed-precondition', 'room_photo_limit');
  });
});

describe('removeRoomPhoto', () => {
  it('deletes the photo from the room and from the store', async () => {
    const { photoUrls, callForRoom, readRoomUrls, listStoredUrls } = await setUpPhotos(2);

    await callForRoom('removeRoomPhoto', { photoUrl: photoUrls[0] });

    expect(await readRoomUrls()).toEqual([photoUrls[1]]);
    expect(await listStoredUrls()).toEqual([photoUrls[1]]);
  });

  it("does not delete another room's photo", async () => {
    const { server, space, photoUrls, callForRoom, listStoredUrls } = await setUpPhotos(1);
    const otherRoom = await insertRoom(server, space);

    await callForRoom('removeRoomPhoto', { roomId: otherRoom.id, photoUrl: photoUrls[0] });

    expect(await listStoredUrls()).toEqual(photoUrls);
  });
});

describe('reorderRoomPhotos', () => {
  it('stores the new order', async () => {
    const { photoUrls, callForRoom, readRoomUrls } = await setUpPhotos(3);
    const expected = [photoUrls[2], photoUrls[0], photoUrls[1]];

    await callForRoom('reorderRoomPhotos', { photoUrls: expected });

    expect(await readRoomUrls()).toEqual(expected);
  });

  it.each([
    ['omits a photo', ([first]) => [first]],
    ['repeats a photo', ([first]) => [first, first]],
    ['contains an unknown photo', ([first]) => [first, buildPhotoUrl(randomUUID())]],
  ])('refuses a list that %s', async (_label, buildList) => {
    const { photoUrls, callForRoom } = await setUpPhotos(2);

    const result = callForRoom('reorderRoomPhotos', { photoUrls: buildList(photoUrls) });

    await expectRefusal(result, 'failed-precondition', 'room_photos_changed');
  });
});

describe('archiveRoom', () => {
  it("deletes the room's photos", async () => {
    const { callForRoom, listStoredUrls } = await setUpPhotos(2);

    await callForRoom('archiveRoom');

    expect(await listStoredUrls()).toEqual([]);
  });
});
