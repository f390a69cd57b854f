import { object, string, type InferType } from 'yup';

import {
  MAX_CREDITS_PER_HOUR,
  MAX_RESOURCE_LENGTH,
  MAX_ROOM_CAPACITY,
  MAX_ROOM_PHOTOS,
  MAX_ROOM_RESOURCES,
} from './room';
import type { ErrorCode } from '../common/DomainError';
import {
  createListField,
  idField,
  integerField,
  nameField,
  timeField,
  type EmptyResponse,
} from '../common/fields';
import { managerNoteField } from '../credits/api';
import { photoUploadSchema } from '../photos/photo';

const MAX_PHOTO_URL_LENGTH = 128;
const photoUrlField = string().required().max(MAX_PHOTO_URL_LENGTH);

/** The fields of a room that a manager edits. */
export const roomFieldsSchema = object({
  // `partial()` drops `required()`, so `min` is what refuses an empty name in an update.
  name: nameField.min(1),
  capacity: integerField.min(1).max(MAX_ROOM_CAPACITY),
  resources: createListField(nameField.max(MAX_RESOURCE_LENGTH)).max(MAX_ROOM_RESOURCES),
  creditsPerHour: integerField.min(0).max(MAX_CREDITS_PER_HOUR),
});
export type RoomFields = InferType<typeof roomFieldsSchema>;

export const roomRequestSchemas = {
  createRoom: roomFieldsSchema.shape({ requestId: idField, spaceId: idField }),
  updateRoom: roomFieldsSchema.partial().shape({ roomId: idField }),
  archiveRoom: object({ roomId: idField, reason: managerNoteField }),
  addRoomPhoto: object({ requestId: idField, roomId: idField, photo: photoUploadSchema }),
  removeRoomPhoto: object({ roomId: idField, photoUrl: photoUrlField }),
  reorderRoomPhotos: object({
    roomId: idField,
    photoUrls: createListField(photoUrlField).max(MAX_ROOM_PHOTOS),
  }),
  blockRoom: object({
    requestId: idField,
    roomId: idField,
    startsAt: timeField,
    endsAt: timeField,
    reason: managerNoteField,
  }),
  unblockRoom: object({ blockId: idField }),
};

export interface RoomResponses {
  createRoom: { roomId: string };
  updateRoom: EmptyResponse;
  archiveRoom: { cancelledBookingCount: number };
  addRoomPhoto: { photoUrl: string };
  removeRoomPhoto: EmptyResponse;
  reorderRoomPhotos: EmptyResponse;
  blockRoom: { blockId: string; cancelledBookingCount: number };
  unblockRoom: EmptyResponse;
}

export const roomErrorCodes = {
  residential_space: 'failed-precondition',
  room_archived: 'failed-precondition',
  room_limit: 'failed-precondition',
  room_photo_limit: 'failed-precondition',
  room_photos_changed: 'failed-precondition',
  block_in_past: 'invalid-argument',
  invalid_block_duration: 'invalid-argument',
  block_overlap: 'already-exists',
} as const satisfies Record<string, ErrorCode>;
