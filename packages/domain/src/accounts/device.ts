import { object, type InferType } from 'yup';

import { createEnumField, idField, textField, timeField } from '../common/fields';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** One sign-in. Its id is the `deviceId` claim of the user's token. */
export const deviceSchema = object({
  id: idField,
  userId: idField,
  name: textField,
  pushToken: textField.nullable(),
  pushPlatform: createEnumField(PUSH_PLATFORMS).nullable(),
  createdAt: timeField,
  revokedAt: timeField.nullable(),
});
export type Device = InferType<typeof deviceSchema>;
