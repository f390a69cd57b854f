import { object, type InferType } from 'yup';

import { createEnumField, integerField } from '../common/fields';

export const MIN_PULSE_MS = 200;
export const MAX_PULSE_MS = 5000;
export const LOCK_DIRECTIONS = ['cw', 'ccw'] as const;
export const STANDBY_LIGHTS = ['off', 'dim', 'on'] as const;
const SETTING_NAMES = ['pulseMs', 'direction', 'standbyLight'] as const;

export const lockSettingsSchema = object({
  pulseMs: integerField.min(MIN_PULSE_MS).max(MAX_PULSE_MS),
  direction: createEnumField(LOCK_DIRECTIONS),
  standbyLight: createEnumField(STANDBY_LIGHTS),
});
export type LockSettings = InferType<typeof lockSettingsSchema>;

/** What a lock uses from pairing until its first LockState. */
export const DEFAULT_LOCK_SETTINGS: LockSettings = {
  pulseMs: 1000,
  direction: 'cw',
  standbyLight: 'on',
};

export function getLockSettings({ pulseMs, direction, standbyLight }: LockSettings): LockSettings {
  return { pulseMs, direction, standbyLight };
}

export function listChangedSettings(
  first: LockSettings,
  second: LockSettings
): (keyof LockSettings)[] {
  return SETTING_NAMES.filter((name) => first[name] !== second[name]);
}
