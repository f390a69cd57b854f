import { object, type InferType } from 'yup';

import { idField, integerField, textField, timeField } from '../common/fields';

export const announcementSchema = object({
  id: idField,
  spaceId: idField,
  createdBy: idField,
  title: textField,
  body: textField,
  recipientCount: integerField,
  createdAt: timeField,
});
export type Announcement = InferType<typeof announcementSchema>;
