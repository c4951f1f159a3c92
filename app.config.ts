import type { ExpoConfig } from 'expo/config';

import { ios as permissionTexts } from './assets/locales/en.json';

// docs/phone-builds.md describes the environment variables.

const BACKGROUND_COLOR = '#0A0A0F';
const LOCALES = ['uk', 'ru', 'en'];
const CONSULTATION_LINK_PATH = '/invitation/';

/** Permissions that libraries declare and the app does not use. */
const BLOCKED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BLUETOOTH_ADMIN',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

interface BuildSettings {
  isRelease: boolean;
  applicationId: string;
  linkHost: string | undefined;
  buildNumber: number;
}

function readBuildSettings({ env }: NodeJS.Process): BuildSettings {
  const variant = env.KLASNO_BUILD ?? 'development';
  if (variant !== 'development' && variant !== 'release') {
    throw new Error(`KLASNO_BUILD is "${variant}"; expected "development" or "release"`);
  }
  const isRelease = variant === 'release';
  const apiUrl = env.EXPO_PUBLIC_API_URL ?? '';
  const isHttps = apiUrl.startsWith('https://');
  if (isRelease && !isHttps) {
    throw new Error(
      `EXPO_PUBLIC_API_URL is "${apiUrl}"; a release build needs an https:// address`,
    );
  }
  if (isRelease && !env.KLASNO_APP_ID) throw new Error('A release build needs KLASNO_APP_ID');
  const buildNumber = Number(env.KLASNO_BUILD_NUMBER ?? 1);
  if (!Number.isInteger(buildNumber) || buildNumber < 1) {
    throw new Error(
      `KLASNO_BUILD_NUMBER is "${env.KLASNO_BUILD_NUMBER}"; expected a positive integer`,
    );
  }
  return {
    isRelease,
    applicationId: env.KLASNO_APP_ID ?? 'school.klasno.dev',
    linkHost: env.KLASNO_LINK_HOST ?? (isHttps ? new URL(apiUrl).hostname : undefined),
    buildNumber,
  };
}

export default function createConfig(): ExpoConfig {
  const { isRelease, applicationId, linkHost, buildNumber } = readBuildSettings(process);
  const linkHosts = linkHost ? [linkHost] : [];

  return {
    name: 'Klasno',
    slug: 'klasno',
    scheme: 'klasno',
    version: '1.1.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icons/icon.png',
    locales: Object.fromEntries(LOCALES.map((code) => [code, `./assets/locales/${code}.json`])),
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...permissionTexts,
        UIBackgroundModes: ['audio'],
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !isRelease,
        },
      },
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/icons/adaptive-foreground.png',
        monochromeImage: './assets/icons/adaptive-foreground.png',
        backgroundImage: './assets/icons/adaptive-background.png',
      },
      permissions: ['android.permission.BLUETOOTH_CONNECT'],
      blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: CONSULTATION_LINK_PATH }],
      })),
    },
    plugins: [
      'expo-router',
      ['expo-dev-client', { addGeneratedScheme: !isRelease }],
      [
        'expo-splash-screen',
        { image: './assets/icons/splash.png', imageWidth: 112, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-localization', { supportedLocales: LOCALES }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-camera', { barcodeScannerEnabled: false }],
      ['expo-audio', { enableBackgroundPlayback: false }],
      // Android's debug builds override this, for the development server.
      ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
      '@livekit/react-native-expo-plugin',
      '@config-plugins/react-native-webrtc',
      [
        'react-native-notify-kit',
        { android: { foregroundService: { types: ['microphone', 'mediaPlayback'] } } },
      ],
      './plugins/with-android-call',
    ],
  };
}
