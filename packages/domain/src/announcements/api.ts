import { object, string, type InferType } from 'yup';

import { idField, nameField } from '../common/fields';

/** At 3 UTF-8 bytes per unit, title and body still fit the 4 KB payload of APNs and FCM. */
export const MAX_ANNOUNCEMENT_BODY_LENGTH = 1000;

export const announcementTextSchema = object({
  title: nameField,
  body: string()
    .transform((value: unknown) => (typeof value === 'string' ? value.trim() : value))
    .required()
    .max(MAX_ANNOUNCEMENT_BODY_LENGTH),
});
export type AnnouncementText = InferType<typeof announcementTextSchema>;

export const announcementRequestSchemas = {
  sendAnnouncement: announcementTextSchema.shape({ requestId: idField, spaceId: idField }),
};

export interface AnnouncementResponses {
  sendAnnouncement: { recipientCount: number };
}
