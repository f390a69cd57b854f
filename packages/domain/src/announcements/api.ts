import { object } from 'yup';

import { idField, nameField, trimmedTextField } from '../common/fields';

/** At 3 UTF-8 bytes per unit, title and body still fit the 4 KB payload of APNs and FCM. */
export const MAX_ANNOUNCEMENT_BODY_LENGTH = 1000;

export const announcementTextSchema = object({
  title: nameField,
  body: trimmedTextField.required().max(MAX_ANNOUNCEMENT_BODY_LENGTH),
});

export const announcementRequestSchemas = {
  sendAnnouncement: announcementTextSchema.shape({ requestId: idField, spaceId: idField }),
};

export interface AnnouncementResponses {
  sendAnnouncement: { recipientCount: number };
}
