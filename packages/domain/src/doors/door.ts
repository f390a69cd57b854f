import { object, type InferType } from 'yup';

import { booleanField, idField, textField, timeField } from '../common/fields';

export const MAX_DOORS_PER_SPACE = 200;

export const doorSchema = object({
  id: idField,
  spaceId: idField,
  name: textField,
  roomId: idField.nullable(),
  lockId: idField.nullable(),
  isEntrance: booleanField,
  allowsSharing: booleanField,
  allowsGuestInternetOpening: booleanField,
  createdAt: timeField,
  archivedAt: timeField.nullable(),
});
export type Door = InferType<typeof doorSchema>;

export function buildDoor(
  fields: Pick<Door, 'id' | 'spaceId' | 'name' | 'createdAt'> & Partial<Door>
): Door {
  return {
    roomId: null,
    lockId: null,
    isEntrance: false,
    allowsSharing: true,
    allowsGuestInternetOpening: true,
    archivedAt: null,
    ...fields,
  };
}
