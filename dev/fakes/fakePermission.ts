import type { FakePhoneState } from './fakePhoneState';
import type { Permission } from '../../src/gateways/permission';
import type { PermissionName } from '../../src/stores/permissionStore';

export function createFakePermission(phoneState: FakePhoneState, name: PermissionName): Permission {
  const getStatus = async () => phoneState.getState().permissions[name] ?? 'granted';
  return {
    getStatus,
    request() {
      const { permissions, permissionResponse } = phoneState.getState();
      if (permissions[name] === 'undetermined') {
        phoneState.setState({ permissions: { ...permissions, [name]: permissionResponse } });
      }
      return getStatus();
    },
  };
}
