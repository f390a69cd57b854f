import { object, type InferType } from 'yup';

import { groupItems } from '../common/arrays';
import { DomainError } from '../common/DomainError';
import { createListField, idField, integerField, textField, timeField } from '../common/fields';
import { foldCaseAndAccents } from '../common/searchText';
import type { Membership } from '../members/membership';

/** Archived rooms do not count. */
export const MAX_ROOMS_PER_SPACE = 100;
export const MAX_ROOM_PHOTOS = 8;
export const MAX_ROOM_CAPACITY = 100;
export const MAX_ROOM_RESOURCES = 20;
export const MAX_RESOURCE_LENGTH = 40;
export const MAX_CREDITS_PER_HOUR = 100;

export const roomSchema = object({
  id: idField,
  spaceId: idField,
  name: textField,
  photoUrls: createListField(textField),
  capacity: integerField,
  resources: createListField(textField),
  creditsPerHour: integerField,
  /** The unarchived doors whose `roomId` is this room, so that a booking needs no query. */
  doorIds: createListField(idField),
  createdAt: timeField,
  archivedAt: timeField.nullable(),
});
export type Room = InferType<typeof roomSchema>;

/** Of resources that differ only in letter case or accents, keeps the first. */
export function removeDuplicateResources(resources: readonly string[]): string[] {
  return [...groupItems(resources, foldCaseAndAccents).values()].map(([resource]) => resource);
}

export function assertRoomNotArchived(room: Room): void {
  if (room.archivedAt !== null) {
    throw new DomainError('room_archived', `Room ${room.id} was archived at ${room.archivedAt}`);
  }
}

export function assertCoworkingSpace({ spaceId, spaceKind }: Membership): void {
  if (spaceKind !== 'coworking') {
    throw new DomainError(
      'residential_space',
      `Space ${spaceId} has kind ${spaceKind}, which has no rooms or credits`
    );
  }
}
