import { object, type InferType } from 'yup';

import { idField, integerField, textField, timeField } from '../common/fields';

export const announcementSchema = object({
  id: idField,
  spaceId: idField,
  createdBy: idField,
  title: textField,
  body: textField,
  /** The members notified so far. */
  recipientCount: integerField,
  /** Members are notified in order of membership id; delivery resumes after this one. */
  lastMembershipId: idField.nullable(),
  createdAt: timeField,
  /** Null until every active member has been notified. */
  deliveredAt: timeField.nullable(),
});
export type Announcement = InferType<typeof announcementSchema>;
