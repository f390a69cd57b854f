import { object, type InferType } from 'yup';

import {
  booleanField,
  createEnumField,
  idField,
  integerField,
  textField,
  timeField,
} from '../common/fields';

export const LOCK_DIRECTIONS = ['cw', 'ccw'] as const;
export const STANDBY_LIGHTS = ['off', 'dim', 'on'] as const;

export const lockSchema = object({
  id: idField,
  doorId: idField,
  spaceId: idField,
  serial: textField,
  bleId: textField,
  wifiConnected: booleanField,
  lastSeenAt: timeField.nullable(),
  pulseMs: integerField,
  direction: createEnumField(LOCK_DIRECTIONS),
  standbyLight: createEnumField(STANDBY_LIGHTS),
  firmware: textField,
  createdAt: timeField,
  removedAt: timeField.nullable(),
});
export type Lock = InferType<typeof lockSchema>;
