import { randomUUID } from 'node:crypto';

import { resolvePhotoUrl } from '@soleira/domain';

import { createPhotoUpload } from '../../../dev/fixtures/photos';
import { addPhoto } from '../../../functions/src/photos/photoStore';
import { runTransaction } from '../../../functions/src/runtime/transaction';
import { createTestServer } from '../../support/testServer';

function storePhoto(server, upload) {
  return runTransaction(server, async (scope) => addPhoto(scope, upload));
}

async function fetchStoredPhoto(upload, size) {
  const server = createTestServer();
  const photoUrl = await storePhoto(server, upload);
  return fetch(resolvePhotoUrl(await server.serveHttpFunction('getPhoto'), photoUrl, size));
}

describe('getPhoto', () => {
  it.each(['full', 'thumbnail'])('serves the bytes of size %s', async (size) => {
    const upload = await createPhotoUpload();

    const response = await fetchStoredPhoto(upload, size);

    expect(Buffer.from(await response.arrayBuffer()).toString('base64')).toBe(
      upload[`${size}Base64`]
    );
  });

  it('marks the response immutable', async () => {
    const response = await fetchStoredPhoto(await createPhotoUpload(), 'full');

    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  it.each([
    [404, 'an unknown id', randomUUID()],
    [400, 'a path as the id', '../users/1'],
  ])('responds %d to %s', async (expectedStatus, _label, id) => {
    const url = await createTestServer().serveHttpFunction('getPhoto');

    expect((await fetch(`${url}?id=${id}`)).status).toBe(expectedStatus);
  });
});

describe('addPhoto', () => {
  it('refuses a file that is not a JPEG', async () => {
    const upload = { ...(await createPhotoUpload()), fullBase64: btoa('<svg/>') };

    await expect(storePhoto(createTestServer(), upload)).rejects.toMatchObject({
      reason: 'invalid_photo',
    });
  });
});
