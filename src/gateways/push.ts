import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { createExpoPermission, type Permission } from './permission';

export interface PushGateway {
  permission: Permission;
}

export const nativePush: PushGateway = {
  permission: createExpoPermission(getPermissionsAsync, requestPermissionsAsync),
};
