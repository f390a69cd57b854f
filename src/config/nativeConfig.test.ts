import { execSync } from 'node:child_process';

import englishTexts from '../locales/en/native.json';
import portugueseTexts from '../locales/pt-BR/native.json';

let infoPlist;
let androidPermissions;

beforeAll(() => {
  const output = execSync('npx expo config --type introspect --json', {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { ios, android } = JSON.parse(output.toString())._internal.modResults;
  infoPlist = ios.infoPlist;
  androidPermissions = ['uses-permission', 'uses-permission-sdk-23']
    .flatMap((tagName) => android.manifest.manifest[tagName])
    .map((element) => element.$)
    .filter((attributes) => attributes['tools:node'] !== 'remove');
});

describe('the iOS configuration', () => {
  it("has only the app's own purpose strings", () => {
    const purposeEntries = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription')
    );

    expect(Object.fromEntries(purposeEntries)).toEqual(englishTexts.ios);
  });

  it('has each purpose string in Portuguese', () => {
    expect(Object.keys(portugueseTexts.ios)).toEqual(Object.keys(englishTexts.ios));
  });

  it('allows HTTP on the local network only', () => {
    const exception = { NSExceptionAllowsInsecureHTTPLoads: true };

    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: {
        '10.0.0.0/8': exception,
        '172.16.0.0/12': exception,
        '192.168.0.0/16': exception,
      },
    });
  });
});

describe('the Android configuration', () => {
  it('requests only the permissions in use, each once', () => {
    const names = androidPermissions.map((attributes) =>
      attributes['android:name'].replace('android.permission.', '')
    );

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'INTERNET',
      'READ_CONTACTS',
      // expo-image-picker needs the two storage permissions on old Android versions.
      'READ_EXTERNAL_STORAGE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('declares that Bluetooth scans do not derive location', () => {
    expect(androidPermissions).toContainEqual(
      expect.objectContaining({
        'android:name': 'android.permission.BLUETOOTH_SCAN',
        'android:usesPermissionFlags': 'neverForLocation',
      })
    );
  });
});
