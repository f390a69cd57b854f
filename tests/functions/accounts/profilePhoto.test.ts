import { buildPhotoUrl } from '@soleira/domain';

import { insertUser } from '../../../dev/fixtures/documents';
import { createPhotoUpload } from '../../../dev/fixtures/photos';
import { createTestServer, expectRefusal } from '../../support/testServer';

async function setUpProfilePhoto() {
  const server = createTestServer();
  const user = await insertUser(server);
  const photo = await createPhotoUpload();
  const { photoUrl } = await server.callAs(user, 'setProfilePhoto', { photo });

  async function readPhotoUrls() {
    const { docs } = await server.firestore.collection('photos').get();
    const profile = await server.readDocument('users', user.userId);
    return { profileUrl: profile.photoUrl, storedUrls: docs.map(({ id }) => buildPhotoUrl(id)) };
  }
  return { server, user, photo, photoUrl, readPhotoUrls };
}

describe('setProfilePhoto', () => {
  it('deletes the photo that it replaces', async () => {
    const { server, user, photo, readPhotoUrls } = await setUpProfilePhoto();

    const { photoUrl } = await server.callAs(user, 'setProfilePhoto', { photo });

    expect(await readPhotoUrls()).toEqual({ profileUrl: photoUrl, storedUrls: [photoUrl] });
  });

  it('keeps the current photo when the new one is not a JPEG', async () => {
    const { server, user, photo, photoUrl, readPhotoUrls } = await setUpProfilePhoto();

    const result = server.callAs(user, 'setProfilePhoto', {
      photo: { ...photo, fullBase64: btoa('<svg/>') },
    });

    await expectRefusal(result, 'invalid-argument', 'invalid_photo');
    expect(await readPhotoUrls()).toEqual({ profileUrl: photoUrl, storedUrls: [photoUrl] });
  });

  it('refuses a request without a photo', async () => {
    const { server, user } = await setUpProfilePhoto();

    await expectRefusal(
      server.callAs(user, 'setProfilePhoto'),
      'invalid-argument',
      'invalid_request'
    );
  });
});

describe('removeProfilePhoto', () => {
  it('deletes the stored photo', async () => {
    const { server, user, readPhotoUrls } = await setUpProfilePhoto();

    await server.callAs(user, 'removeProfilePhoto');

    expect(await readPhotoUrls()).toEqual({ profileUrl: null, storedUrls: [] });
  });

  it('succeeds when repeated', async () => {
    const { server, user } = await setUpProfilePhoto();
    await server.callAs(user, 'removeProfilePhoto');

    expect(await server.callAs(user, 'removeProfilePhoto')).toEqual({});
  });
});
