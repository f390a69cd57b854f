const { withAndroidManifest } = require('expo/config-plugins');

const { ios: purposeStrings } = require('./src/locales/en/native.json');

const APPLICATION_ID = 'app.soleira.mobile';
const BRAND_COLOR = '#C2410C';
const PAGE_COLOR = '#F2F3F5';
const PRIVATE_IP_RANGES = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16'];

/**
 * react-native-ble-plx declares the location permissions a second time, limited to Android 11.
 * Google Play rejects a manifest that declares one permission with different limits.
 */
function withoutDuplicateLocationPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    manifestConfig.modResults.manifest['uses-permission-sdk-23'] = [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
    ].map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } }));
    return manifestConfig;
  });
}

module.exports = {
  name: 'Soleira',
  slug: 'soleira',
  scheme: 'soleira',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  locales: { en: './src/locales/en/native.json', 'pt-BR': './src/locales/pt-BR/native.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocalNetworkUsageDescription: purposeStrings.NSLocalNetworkUsageDescription,
      NSAppTransportSecurity: {
        NSAllowsLocalNetworking: true,
        // From iOS 17, HTTP to a lock's IP address needs its own exception.
        NSExceptionDomains: Object.fromEntries(
          PRIVATE_IP_RANGES.map((range) => [range, { NSExceptionAllowsInsecureHTTPLoads: true }])
        ),
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.WRITE_CONTACTS',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 112, backgroundColor: PAGE_COLOR },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: purposeStrings.NSBluetoothAlwaysUsageDescription,
      },
    ],
    withoutDuplicateLocationPermissions,
    [
      'expo-location',
      {
        locationWhenInUsePermission: purposeStrings.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: purposeStrings.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: purposeStrings.NSPhotoLibraryUsageDescription,
        cameraPermission: purposeStrings.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-contacts', { contactsPermission: purposeStrings.NSContactsUsageDescription }],
    ['expo-local-authentication', { faceIDPermission: purposeStrings.NSFaceIDUsageDescription }],
    ['expo-secure-store', { faceIDPermission: purposeStrings.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
    [
      'expo-notifications',
      { icon: './assets/icon-foreground.png', color: BRAND_COLOR, defaultChannel: 'inbox' },
    ],
    // A lock on the local network speaks plain HTTP; the lock protocol encrypts the payload.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    'expo-background-task',
    '@react-native-community/datetimepicker',
  ],
};
