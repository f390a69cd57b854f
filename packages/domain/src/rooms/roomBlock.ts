import { object, type InferType } from 'yup';

import { idField, textField, timeField } from '../common/fields';

/** A period in which a manager has taken a room out of use. */
export const roomBlockSchema = object({
  id: idField,
  roomId: idField,
  spaceId: idField,
  startsAt: timeField,
  endsAt: timeField,
  reason: textField,
  createdAt: timeField,
});
export type RoomBlock = InferType<typeof roomBlockSchema>;
