import { removeDuplicates, type PhotoUpload, type Room } from '@soleira/domain';
import { createStore } from 'zustand';

import type { CallableClient } from './backend/callableClient';

/** The URL of a stored photo, or a photo that is not uploaded yet. */
export type DraftPhoto = string | PhotoUpload;
export type RoomPhotoDraft = ReturnType<typeof createRoomPhotoDraft>;

/** Edits to a room's photos, which reach the server only in `savePhotos`. */
export function createRoomPhotoDraft(api: CallableClient, initialPhotos: DraftPhoto[]) {
  const store = createStore(() => ({ photos: initialPhotos, isDirty: false }));
  const removedUrls = new Set<string>();

  function updatePhotos(getNextPhotos: (photos: DraftPhoto[]) => DraftPhoto[]): void {
    store.setState(({ photos }) => ({ photos: getNextPhotos(photos), isDirty: true }));
  }

  function removePhoto(photo: DraftPhoto): void {
    if (typeof photo === 'string') removedUrls.add(photo);
    updatePhotos((photos) => photos.filter((other) => other !== photo));
  }

  function movePhoto(photo: DraftPhoto, index: number): void {
    updatePhotos((photos) => {
      const others = photos.filter((other) => other !== photo);
      return [...others.slice(0, index), photo, ...others.slice(index)];
    });
  }

  /** Replaces each upload with its URL at once, so a retry after a failure sends only the rest. */
  async function uploadNewPhotos(roomId: string): Promise<string[]> {
    const uploadedUrls: string[] = [];
    for (const photo of store.getState().photos) {
      if (typeof photo === 'string') continue;
      const { photoUrl } = await api.callWithRequestId('addRoomPhoto', { roomId, photo });
      updatePhotos((photos) => photos.map((other) => (other === photo ? photoUrl : other)));
      uploadedUrls.push(photoUrl);
    }
    return uploadedUrls;
  }

  /** `room` is the current one: photos that another manager added meanwhile stay, at the end. */
  async function savePhotos(room: Pick<Room, 'id' | 'photoUrls'>): Promise<void> {
    if (!store.getState().isDirty) return;
    const roomId = room.id;
    for (const photoUrl of removedUrls) {
      await api.callFunction('removeRoomPhoto', { roomId, photoUrl });
    }
    const keptUrls = room.photoUrls.filter((url) => !removedUrls.has(url));
    const storedUrls = removeDuplicates([...keptUrls, ...(await uploadNewPhotos(roomId))]);

    const draftUrls = store
      .getState()
      .photos.flatMap((photo) => storedUrls.filter((url) => url === photo));
    const photoUrls = removeDuplicates([...draftUrls, ...storedUrls]);
    if (photoUrls.some((url, index) => url !== storedUrls[index])) {
      await api.callFunction('reorderRoomPhotos', { roomId, photoUrls });
    }
  }

  return {
    store,
    addPhoto: (photo: PhotoUpload) => updatePhotos((photos) => [...photos, photo]),
    removePhoto,
    movePhoto,
    savePhotos,
  };
}
