const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

/** ML Kit uploads usage metrics through these components, and has no switch for that. */
const REMOVED_COMPONENTS = {
  service: [
    `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
    `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [
    `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
  ],
};

/** Without these, the store hides the app from devices that could join as listeners. */
const OPTIONAL_FEATURES = ['camera', 'camera.autofocus', 'microphone', 'bluetooth'];

/** expo-image-picker's camera refuses to start without this permission before Android 10. */
const LEGACY_CAMERA_PERMISSION = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
};

function limitStoragePermission({ manifest }) {
  const others = (manifest['uses-permission'] ?? []).filter(
    ({ $ }) => $['android:name'] !== LEGACY_CAMERA_PERMISSION['android:name'],
  );
  manifest['uses-permission'] = [...others, { $: LEGACY_CAMERA_PERMISSION }];
}

function updateManifest(androidManifest) {
  AndroidConfig.Manifest.ensureToolsAvailable(androidManifest);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  for (const [tag, names] of Object.entries(REMOVED_COMPONENTS)) {
    const others = (application[tag] ?? []).filter(({ $ }) => !names.includes($['android:name']));
    const removals = names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } }));
    application[tag] = [...others, ...removals];
  }
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(
    application,
    'android.webkit.WebView.MetricsOptOut',
    'true',
  );
  androidManifest.manifest['uses-feature'] = OPTIONAL_FEATURES.map((feature) => ({
    $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
  }));
}

async function copyNotificationIcon({ projectRoot, platformProjectRoot }) {
  const directory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
  await mkdir(directory, { recursive: true });
  await copyFile(
    path.join(projectRoot, 'assets/icons/notification.png'),
    path.join(directory, 'notification_icon.png'),
  );
}

/**
 * Removes telemetry, makes the call's hardware optional, limits the storage permission and adds the
 * call notification's icon.
 */
module.exports = function withAndroidCall(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    updateManifest(modConfig.modResults);
    limitStoragePermission(modConfig.modResults);
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      await copyNotificationIcon(modConfig.modRequest);
      return modConfig;
    },
  ]);
};
