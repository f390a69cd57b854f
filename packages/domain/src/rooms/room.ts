import { object, type InferType } from 'yup';

import { createListField, idField, integerField, textField, timeField } from '../common/fields';

export const roomSchema = object({
  id: idField,
  spaceId: idField,
  name: textField,
  photoUrls: createListField(textField),
  capacity: integerField,
  resources: createListField(textField),
  creditsPerHour: integerField,
  createdAt: timeField,
  archivedAt: timeField.nullable(),
});
export type Room = InferType<typeof roomSchema>;
