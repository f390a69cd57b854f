import { object, type InferType } from 'yup';

import type { ErrorCode } from '../common/DomainError';
import { booleanField, idField, nameField, type EmptyResponse } from '../common/fields';

/** The fields of a door that a manager edits. */
export const doorFieldsSchema = object({
  // `partial()` drops `required()`, so `min` is what refuses an empty name in an update.
  name: nameField.min(1),
  roomId: idField.nullable(),
  isEntrance: booleanField,
  allowsSharing: booleanField,
  allowsGuestInternetOpening: booleanField,
});
export type DoorFields = InferType<typeof doorFieldsSchema>;

export const doorRequestSchemas = {
  createDoor: doorFieldsSchema
    .partial()
    .shape({ requestId: idField, spaceId: idField, name: nameField }),
  updateDoor: doorFieldsSchema.partial().shape({ doorId: idField }),
  archiveDoor: object({ doorId: idField }),
};

export interface DoorResponses {
  createDoor: { doorId: string };
  updateDoor: EmptyResponse;
  archiveDoor: { revokedGrantCount: number };
}

export const doorErrorCodes = {
  door_archived: 'failed-precondition',
  door_has_lock: 'failed-precondition',
  door_limit: 'failed-precondition',
} as const satisfies Record<string, ErrorCode>;
