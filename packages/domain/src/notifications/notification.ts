import { object, type InferType } from 'yup';

import { booleanField, createEnumField, idField, textField, timeField } from '../common/fields';

/** Each topic's `kind`. The comments say what the notification's `refId` identifies. */
export const NOTIFICATION_KINDS_BY_TOPIC = {
  // The booking.
  booking_confirmed: 'booking',
  booking_changed: 'booking',
  booking_cancelled: 'booking',
  // The recipient's grant.
  invitation_received: 'invitation',
  key_granted: 'invitation',
  key_changed: 'invitation',
  key_revoked: 'invitation',
  // The door that the recipient shared.
  invitation_accepted: 'invitation',
  invitation_declined: 'invitation',
  guest_arrived: 'invitation',
  // The announcement.
  announcement: 'announcement',
  // The lock.
  lock_offline: 'announcement',
  lock_jammed: 'announcement',
} as const;
export type NotificationTopic = keyof typeof NOTIFICATION_KINDS_BY_TOPIC;

export const notificationSchema = object({
  id: idField,
  userId: idField,
  spaceId: idField,
  kind: createEnumField(Object.values(NOTIFICATION_KINDS_BY_TOPIC)),
  topic: createEnumField(Object.keys(NOTIFICATION_KINDS_BY_TOPIC).filter(isNotificationTopic)),
  /** In the recipient's language at creation. Generated text names no person. */
  title: textField,
  body: textField,
  refId: idField,
  read: booleanField,
  createdAt: timeField,
});
export type Notification = InferType<typeof notificationSchema>;

/** The data of a push message. A reminder that the phone scheduled has no `notificationId`. */
export const notificationLinkSchema = notificationSchema
  .pick(['spaceId', 'topic', 'refId'])
  .shape({ notificationId: idField.optional() })
  .required();
export type NotificationLink = InferType<typeof notificationLinkSchema>;

function isNotificationTopic(value: string): value is NotificationTopic {
  return value in NOTIFICATION_KINDS_BY_TOPIC;
}
