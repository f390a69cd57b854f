import { object, type InferType } from 'yup';

import { DomainError } from '../common/DomainError';
import { booleanField, idField, textField, timeField } from '../common/fields';

/** Archived doors do not count. */
export const MAX_DOORS_PER_SPACE = 200;

export const doorSchema = object({
  id: idField,
  spaceId: idField,
  name: textField,
  /** Each booking of this room gets a grant for the door. */
  roomId: idField.nullable(),
  lockId: idField.nullable(),
  /** A meeting's guests get a grant for the door if the booker can share it. */
  isEntrance: booleanField,
  /** Applies to new shares; existing ones stay valid. */
  allowsSharing: booleanField,
  allowsGuestInternetOpening: booleanField,
  createdAt: timeField,
  archivedAt: timeField.nullable(),
});
export type Door = InferType<typeof doorSchema>;

export const DEFAULT_DOOR_FIELDS = {
  roomId: null,
  isEntrance: false,
  allowsSharing: true,
  allowsGuestInternetOpening: true,
};

export function buildDoor(
  fields: Pick<Door, 'id' | 'spaceId' | 'name' | 'createdAt'> & Partial<Door>
): Door {
  return { ...DEFAULT_DOOR_FIELDS, lockId: null, archivedAt: null, ...fields };
}

export function assertDoorNotArchived(door: Door): void {
  if (door.archivedAt !== null) {
    throw new DomainError('door_archived', `Door ${door.id} was archived at ${door.archivedAt}`);
  }
}
