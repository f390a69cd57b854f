import type { Room, Space } from '@soleira/domain';

import { createRoomPicture, type RoomPalette } from './roomPictures';
import { addPhoto } from '../../functions/src/photos/photoStore';
import type { ServerContext } from '../../functions/src/runtime/context';
import { runTransaction } from '../../functions/src/runtime/transaction';
import { insertRoom } from '../fixtures/documents';

export async function seedRooms(context: ServerContext, space: Space) {
  async function insertRoomWithPhotos(
    fields: Partial<Room>,
    palette: RoomPalette,
    chairCount: number
  ) {
    const pictures = await Promise.all([
      createRoomPicture(palette, chairCount),
      createRoomPicture(palette, chairCount, true),
    ]);
    const photoUrls = await runTransaction(context, async (scope) =>
      pictures.map((picture) => addPhoto(scope, picture))
    );
    return insertRoom(context, space, { ...fields, photoUrls });
  }

  return {
    ipe: await insertRoomWithPhotos(
      { name: 'Ipê Room', capacity: 8, resources: ['TV', 'Whiteboard', 'Video call'] },
      { wall: '#F6E7CB', accent: '#D99A2B', floor: '#D8BC94' },
      4
    ),
    jatoba: await insertRoomWithPhotos(
      { name: 'Jatobá Room', capacity: 20, resources: ['Projector', 'Coffee'], creditsPerHour: 2 },
      { wall: '#DCE7E1', accent: '#2F6B5B', floor: '#C7AD8C' },
      6
    ),
    studio: await insertRoomWithPhotos(
      { name: 'Studio 3', capacity: 3, resources: ['TV', 'Soundproof'] },
      { wall: '#F3DDD3', accent: '#B5522D', floor: '#BFA48C' },
      2
    ),
  };
}
