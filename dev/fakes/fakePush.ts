import { createFakePermission } from './fakePermission';
import { watchPhoneField, type FakePhoneState } from './fakePhoneState';
import type { PushGateway } from '../../src/gateways/push';

export function createFakePush(phoneState: FakePhoneState): PushGateway {
  return {
    permission: createFakePermission(phoneState, 'push'),

    async register() {
      const { pushToken } = phoneState.getState();
      return pushToken === null ? null : { token: pushToken, platform: 'android' };
    },

    onMessage: (handler) =>
      watchPhoneField(phoneState, 'tappedPushData', (data) => {
        if (data === null) return;
        phoneState.setState({ tappedPushData: null });
        handler(data);
      }),
  };
}
