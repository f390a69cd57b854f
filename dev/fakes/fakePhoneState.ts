import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BiometricResult } from '../../src/gateways/biometrics';
import type { PickedFile, TextFile } from '../../src/gateways/files';
import type { PermissionStatus } from '../../src/gateways/permission';
import type { PermissionName } from '../../src/stores/permissionStore';

/** What the fake gateways report and record. Tests and the dev panel set it. */
export interface FakePhone {
  isAirplaneMode: boolean;
  isBluetoothOn: boolean;
  isLocationOn: boolean;
  isInForeground: boolean;
  languageTag: string;
  timezone: string;
  /** A permission without an entry is granted. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  /** The user's answer to a prompt for an undetermined permission. */
  permissionResponse: PermissionStatus;
  biometricResult: BiometricResult;
  /** The QR code in front of the camera. */
  qrText: string | null;
  contactPhones: string[] | null;
  /** Null makes push unavailable. */
  pushToken: string | null;
  /** The data of a tapped notification, until the app has received it. */
  tappedPushData: object | null;
  pickedFile: PickedFile | null;
  pickedJpegBase64: string | null;
  sharedFiles: TextFile[];
  openedUrls: string[];
}

export type FakePhoneState = StoreApi<FakePhone>;

declare global {
  var fakePhoneState: FakePhoneState;
}

export function createFakePhoneState(): FakePhoneState {
  return createStore<FakePhone>(() => ({
    isAirplaneMode: false,
    isBluetoothOn: true,
    isLocationOn: true,
    isInForeground: true,
    languageTag: 'en-GB',
    timezone: 'America/Sao_Paulo',
    permissions: {},
    permissionResponse: 'granted',
    biometricResult: 'authenticated',
    qrText: null,
    contactPhones: ['(11) 98765-4321'],
    pushToken: null,
    tappedPushData: null,
    pickedFile: null,
    pickedJpegBase64: null,
    sharedFiles: [],
    openedUrls: [],
  }));
}

/** Reports a field's current value and then each change. Returns a function that unsubscribes. */
export function watchPhoneField<Field extends keyof FakePhone>(
  phoneState: FakePhoneState,
  field: Field,
  listener: (value: FakePhone[Field]) => void
): () => void {
  listener(phoneState.getState()[field]);
  return phoneState.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) listener(state[field]);
  });
}
