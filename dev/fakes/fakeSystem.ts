import { watchPhoneField, type FakePhoneState } from './fakePhoneState';
import type { SystemGateway } from '../../src/gateways/system';

export const SETTINGS_URL = 'app-settings:';

export function createFakeSystem(phoneState: FakePhoneState): SystemGateway {
  async function openUrl(url: string): Promise<void> {
    phoneState.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
  }

  return {
    getDeviceName: () => 'Preview phone',
    getLanguageTags: () => [phoneState.getState().languageTag],
    getTimezone: () => phoneState.getState().timezone,
    generateUuid: () => crypto.randomUUID(),
    generateRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    playHaptic: async () => undefined,
    openSettings: () => openUrl(SETTINGS_URL),
    openUrl,
    watchForeground: (listener) => watchPhoneField(phoneState, 'isInForeground', listener),
  };
}
