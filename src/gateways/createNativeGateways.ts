import type { Gateways } from '.';
import { nativeBackgroundTask } from './backgroundTask';
import { nativeBiometrics } from './biometrics';
import { createNativeBluetooth } from './bluetooth';
import { nativeCamera } from './camera';
import { nativeContacts } from './contacts';
import { nativeFiles } from './files';
import { nativeLocalNetwork } from './localNetwork';
import { nativeLocation } from './location';
import { nativeNetwork } from './network';
import { nativePhotos } from './photos';
import { nativePush } from './push';
import { nativeReminders } from './reminders';
import { nativeSecureStorage } from './secureStorage';
import { nativeStorage } from './storage';
import { nativeSystem } from './system';

export function createNativeGateways(): Gateways {
  return {
    backgroundTask: nativeBackgroundTask,
    biometrics: nativeBiometrics,
    bluetooth: createNativeBluetooth(),
    camera: nativeCamera,
    contacts: nativeContacts,
    files: nativeFiles,
    localNetwork: nativeLocalNetwork,
    location: nativeLocation,
    network: nativeNetwork,
    photos: nativePhotos,
    push: nativePush,
    reminders: nativeReminders,
    secureStorage: nativeSecureStorage,
    storage: nativeStorage,
    system: nativeSystem,
  };
}
