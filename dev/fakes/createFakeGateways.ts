import { createFakeBackgroundTask } from './fakeBackgroundTask';
import { createFakeBluetooth } from './fakeBluetooth';
import { createFakeCamera } from './fakeCamera';
import { createFakePermission } from './fakePermission';
import { watchPhoneField, type FakePhoneState } from './fakePhoneState';
import { createFakePush } from './fakePush';
import { createFakeReminders } from './fakeReminders';
import { createFakeSecureStorage, createFakeStorage } from './fakeStorage';
import { createFakeSystem } from './fakeSystem';
import type { Gateways } from '../../src/gateways';
import type { LockSite } from '../lockSite/LockSite';

const PICKED_IMAGE = { uri: 'file:///photo.heic', width: 4032, height: 3024 };

export function createFakeGateways(phoneState: FakePhoneState, lockSite: LockSite) {
  const { getState, setState } = phoneState;
  const storage = createFakeStorage();

  return {
    backgroundTask: createFakeBackgroundTask(),
    biometrics: { authenticateUser: async () => getState().biometricResult },
    bluetooth: createFakeBluetooth(phoneState, lockSite),
    camera: createFakeCamera(phoneState),
    contacts: {
      permission: createFakePermission(phoneState, 'contacts'),
      pickContactPhones: async () => getState().contactPhones,
    },
    files: {
      pickFile: async () => getState().pickedFile,
      shareFile: async (file) =>
        setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file] })),
    },
    localNetwork: { postText: (request) => lockSite.postLocalRequest(request) },
    location: {
      permission: createFakePermission(phoneState, 'location'),
      hasServicesEnabled: async () => getState().isLocationOn,
    },
    network: {
      watchConnection: (listener) =>
        watchPhoneField(phoneState, 'isAirplaneMode', (isAirplaneMode) =>
          listener(!isAirplaneMode)
        ),
    },
    photos: {
      pickImage: async () => (getState().pickedJpegBase64 === null ? null : PICKED_IMAGE),
      encodeJpeg: async () => getState().pickedJpegBase64 ?? '',
    },
    push: createFakePush(phoneState),
    reminders: createFakeReminders(),
    secureStorage: createFakeSecureStorage(storage),
    storage,
    system: createFakeSystem(phoneState),
  } satisfies Gateways;
}
