import { object, string } from 'yup';

import { PUSH_PLATFORMS } from '../accounts/device';
import { createEnumField, type EmptyResponse } from '../common/fields';

/** Firestore indexes the first 1,500 bytes of a value, and devices are found by their token. */
const MAX_PUSH_TOKEN_LENGTH = 1024;
const PUSH_TOKEN_PATTERN = /^[!-~]+$/;

export const notificationRequestSchemas = {
  /** `token` is the APNs or FCM token of the calling device. */
  registerPushToken: object({
    token: string().required().max(MAX_PUSH_TOKEN_LENGTH).matches(PUSH_TOKEN_PATTERN),
    platform: createEnumField(PUSH_PLATFORMS),
  }),
};

export interface NotificationResponses {
  registerPushToken: EmptyResponse;
}
