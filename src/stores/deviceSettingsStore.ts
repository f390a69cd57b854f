import { booleanField, createEnumField, LOCALES } from '@soleira/domain';
import { object } from 'yup';

import { createPersistedStore } from './persistedStore';
import type { ScopedStorage } from './scopedStorage';

const deviceSettingsSchema = object({
  confirmEachOpening: booleanField,
  /** Null follows the phone's language. */
  locale: createEnumField(LOCALES).nullable(),
});

export function createDeviceSettingsStore(deviceStorage: ScopedStorage) {
  return createPersistedStore(deviceStorage, {
    key: 'settings',
    schema: deviceSettingsSchema,
    defaultState: { confirmEachOpening: false, locale: null },
  });
}
