import type { BackgroundTaskGateway } from './backgroundTask';
import type { BiometricsGateway } from './biometrics';
import type { BluetoothGateway } from './bluetooth';
import type { CameraGateway } from './camera';
import type { ContactsGateway } from './contacts';
import type { FilesGateway } from './files';
import type { LocalNetworkGateway } from './localNetwork';
import type { LocationGateway } from './location';
import type { NetworkGateway } from './network';
import type { PhotosGateway } from './photos';
import type { PushGateway } from './push';
import type { RemindersGateway } from './reminders';
import type { SecureStorageGateway } from './secureStorage';
import type { StorageGateway } from './storage';
import type { SystemGateway } from './system';

/** Every device capability. An entry point chooses the implementations. */
export interface Gateways {
  backgroundTask: BackgroundTaskGateway;
  biometrics: BiometricsGateway;
  bluetooth: BluetoothGateway;
  camera: CameraGateway;
  contacts: ContactsGateway;
  files: FilesGateway;
  localNetwork: LocalNetworkGateway;
  location: LocationGateway;
  network: NetworkGateway;
  photos: PhotosGateway;
  push: PushGateway;
  reminders: RemindersGateway;
  secureStorage: SecureStorageGateway;
  storage: StorageGateway;
  system: SystemGateway;
}
