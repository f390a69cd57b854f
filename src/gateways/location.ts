import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { createExpoPermission, type Permission } from './permission';

/** The permission gates Bluetooth discovery; the app never reads the phone's position. */
export interface LocationGateway {
  permission: Permission;
  hasServicesEnabled(): Promise<boolean>;
}

export const nativeLocation: LocationGateway = {
  permission: createExpoPermission(
    getForegroundPermissionsAsync,
    requestForegroundPermissionsAsync
  ),
  hasServicesEnabled: hasServicesEnabledAsync,
};
