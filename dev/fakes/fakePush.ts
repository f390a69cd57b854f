import { createFakePermission } from './fakePermission';
import type { FakePhoneState } from './fakePhoneState';
import type { PushGateway } from '../../src/gateways/push';

export function createFakePush(phoneState: FakePhoneState): PushGateway {
  return { permission: createFakePermission(phoneState, 'push') };
}
