import { createRoomPhotoDraft } from './roomPhotoDraft';

const buildUpload = (name) => ({ fullBase64: name, thumbnailBase64: name });

function setUpDraft(initialUrls) {
  const sendRequest = jest.fn(async (_name, { photo }) => ({ photoUrl: photo?.fullBase64 }));
  const draft = createRoomPhotoDraft(
    { callFunction: sendRequest, callWithRequestId: sendRequest },
    initialUrls
  );

  /** Returns each request of this save as its name and subject. */
  async function savePhotos(storedUrls = initialUrls) {
    sendRequest.mockClear();
    await draft.savePhotos({ id: 'room-1', photoUrls: storedUrls });
    return sendRequest.mock.calls.map(([name, { photo, photoUrl, photoUrls }]) => [
      name,
      photo?.fullBase64 ?? photoUrl ?? photoUrls,
    ]);
  }
  return { draft, sendRequest, savePhotos };
}

describe('createRoomPhotoDraft', () => {
  it("leaves another manager's order when nothing was edited", async () => {
    expect(await setUpDraft(['a', 'b']).savePhotos(['b', 'a'])).toEqual([]);
  });

  it('removes before it adds, so that a full room can replace a photo', async () => {
    const { draft, savePhotos } = setUpDraft(['a']);
    draft.addPhoto(buildUpload('b'));
    draft.removePhoto('a');

    expect(await savePhotos()).toEqual([
      ['removeRoomPhoto', 'a'],
      ['addRoomPhoto', 'b'],
    ]);
  });

  it('makes a new photo the cover', async () => {
    const { draft, savePhotos } = setUpDraft(['a']);
    const upload = buildUpload('b');
    draft.addPhoto(upload);
    draft.movePhoto(upload, 0);

    expect(await savePhotos()).toEqual([
      ['addRoomPhoto', 'b'],
      ['reorderRoomPhotos', ['b', 'a']],
    ]);
  });

  it("merges a new order with another manager's addition and removal", async () => {
    const { draft, savePhotos } = setUpDraft(['a', 'b', 'removed']);
    draft.movePhoto('b', 0);

    expect(await savePhotos(['a', 'b', 'added'])).toEqual([
      ['reorderRoomPhotos', ['b', 'a', 'added']],
    ]);
  });

  it('uploads only the remaining photos after a failure', async () => {
    const { draft, sendRequest, savePhotos } = setUpDraft([]);
    draft.addPhoto(buildUpload('a'));
    draft.addPhoto(buildUpload('b'));
    sendRequest
      .mockResolvedValueOnce({ photoUrl: 'a' })
      .mockRejectedValueOnce(new Error('unreachable'));
    await expect(savePhotos()).rejects.toThrow('unreachable');

    expect(await savePhotos(['a'])).toEqual([['addRoomPhoto', 'b']]);
  });
});
