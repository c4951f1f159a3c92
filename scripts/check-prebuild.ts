// Generates the native projects of a release build in a temporary directory and checks them.
// It compiles nothing, so it needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { type AndroidManifest, XML } from 'expo/config-plugins';

const APPLICATION_ID = 'example.school.klasno';
const LINK_HOST = 'school.example';
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];

const projectDirectory = path.resolve(__dirname, '..');
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'klasno-prebuild-'));
const releaseEnvironment = {
  KLASNO_BUILD: 'release',
  KLASNO_APP_ID: APPLICATION_ID,
  KLASNO_LINK_HOST: LINK_HOST,
  EXPO_PUBLIC_API_URL: `https://${LINK_HOST}`,
};

function runTool(commandLine: string, cwd: string, overrides: object = {}): string {
  const [name, ...toolArguments] = commandLine.split(' ');
  const quietEnvironment = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(path.join(projectDirectory, 'node_modules/.bin', name), toolArguments, {
    cwd,
    env: { ...process.env, ...quietEnvironment, ...releaseEnvironment, ...overrides },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readOutput(relativePath: string): string {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

/** Returns the XML of the value of `key` in a generated property list, without white space. */
function readPlistValue(fileName: string, key: string): string | undefined {
  const plist = readOutput(`ios/Klasno/${fileName}`).replace(/>\s+</g, '><');
  return new RegExp(`<key>${key}</key>(<\\w+/>|<(\\w+)>.*?</\\2>)`).exec(plist)?.[1];
}

interface Autolinking {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
  configuration: { buildFromSource: string[] };
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

function resolveAutolinking(platform: 'android' | 'ios'): Autolinking {
  const resolve = (command: string): Autolinking =>
    JSON.parse(runTool(`expo-modules-autolinking ${command} --json`, projectDirectory));
  return {
    ...resolve(`resolve --platform ${platform === 'ios' ? 'apple' : platform}`),
    dependencies: resolve(`react-native-config --platform ${platform}`).dependencies,
  };
}

function assertLinked(autolinking: Autolinking): void {
  const names = [
    ...autolinking.modules.map(({ packageName }) => packageName),
    ...Object.keys(autolinking.dependencies),
  ];
  const expected = [
    'background-effects',
    '@livekit/react-native',
    '@livekit/react-native-webrtc',
    '@livekit/react-native-expo-plugin',
    'react-native-notify-kit',
  ];
  assert.deepEqual(
    expected.filter((name) => !names.includes(name)),
    [],
  );
}

/** The app's permissions and those of its npm libraries, less the ones that the app removes. */
async function listMergedPermissions(autolinking: Autolinking): Promise<string[]> {
  const sourceDirectories = [
    path.join(outputDirectory, 'android/app'),
    ...autolinking.modules.flatMap(({ projects = [] }) => projects.map((p) => p.sourceDir)),
    ...Object.values(autolinking.dependencies).flatMap((d) => d.platforms.android?.sourceDir ?? []),
  ];
  const declared = new Set<string>();
  const removed = new Set<string>();
  for (const directory of sourceDirectories) {
    const file = path.join(directory, 'src/main/AndroidManifest.xml');
    if (!existsSync(file)) continue;
    const { manifest } = (await XML.readXMLAsync({ path: file })) as unknown as AndroidManifest;
    for (const { $ } of manifest['uses-permission'] ?? []) {
      const name = $['android:name'].replace('android.permission.', '');
      ($['tools:node'] === 'remove' ? removed : declared).add(name);
    }
  }
  return [...declared].filter((name) => !removed.has(name)).sort();
}

before(() => {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(projectDirectory, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(projectDirectory, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runTool('expo prebuild --no-install', outputDirectory);
});

after(() => rmSync(outputDirectory, { recursive: true }));

test('every patch applies to the installed version of its package', () => {
  const output = runTool('patch-package --error-on-fail --error-on-warn', projectDirectory);
  assert.match(output, /@livekit\/react-native-webrtc/);
  assert.match(output, /expo-video/);
});

test('a release build refuses an API address without TLS', () => {
  assert.throws(
    () => runTool('expo config', outputDirectory, { EXPO_PUBLIC_API_URL: `http://${LINK_HOST}` }),
    /a release build needs an https:\/\/ address/,
  );
});

describe('Android', () => {
  const autolinking = resolveAutolinking('android');
  const readManifest = (): string => readOutput('android/app/src/main/AndroidManifest.xml');

  test('has the application ID from the environment', () => {
    assert.ok(readOutput('android/app/build.gradle').includes(`applicationId '${APPLICATION_ID}'`));
  });

  test('requests only the permissions that the app uses', async () => {
    assert.deepEqual(await listMergedPermissions(autolinking), [
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('requests storage only before Android 10, where taking a photo needs it', () => {
    assert.match(readManifest(), /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);
  });

  test('declares the call service with both of its types', () => {
    assert.match(readManifest(), /ForegroundService"[^>]*ServiceType="microphone\|mediaPlayback"/);
  });

  test("has the call notification's icon", () => {
    assert.ok(readOutput('android/app/src/main/res/drawable-xxxhdpi/notification_icon.png'));
  });

  test('allows only HTTPS', () => {
    assert.match(readManifest(), /android:usesCleartextTraffic="false"/);
  });

  test('opens verified consultation links', () => {
    const filter = `autoVerify="true".*android:host="${LINK_HOST}" android:pathPrefix="/invitation/"`;
    assert.match(readManifest(), new RegExp(filter, 's'));
  });

  test("removes the components that upload ML Kit's metrics", () => {
    const removed = [
      ...readManifest().matchAll(/datatransport[\w.]*\.(\w+)" tools:node="remove"/g),
    ];
    assert.deepEqual(removed.map(([, name]) => name).sort(), [
      'AlarmManagerSchedulerBroadcastReceiver',
      'JobInfoSchedulerService',
      'TransportBackendDiscovery',
    ]);
  });

  test('builds expo-camera from source, without its barcode scanner', () => {
    assert.match(readOutput('android/gradle.properties'), /barcode-scanner-enabled=false/);
    assert.ok(autolinking.configuration.buildFromSource.includes('expo-camera'));
  });

  test('links the native modules of a call', () => assertLinked(autolinking));
});

describe('iOS', () => {
  const autolinking = resolveAutolinking('ios');

  test('has the bundle identifier from the environment', () => {
    const setting = new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${APPLICATION_ID}"?;`);
    assert.match(readOutput('ios/Klasno.xcodeproj/project.pbxproj'), setting);
  });

  test('keeps audio running in the background', () => {
    const modes = readPlistValue('Info.plist', 'UIBackgroundModes');
    assert.equal(modes, '<array><string>audio</string></array>');
  });

  test('allows only HTTPS', () => {
    assert.equal(readPlistValue('Info.plist', 'NSAllowsArbitraryLoads'), '<false/>');
    assert.equal(readPlistValue('Info.plist', 'NSAllowsLocalNetworking'), '<false/>');
  });

  test('explains each permission in three languages', () => {
    const listKeys = (text: string): string[] =>
      (text.match(/NS\w+UsageDescription/g) ?? []).sort();
    const expected = ['Camera', 'LocalNetwork', 'Microphone', 'PhotoLibrary'].map(
      (name) => `NS${name}UsageDescription`,
    );
    assert.deepEqual(listKeys(readOutput('ios/Klasno/Info.plist')), expected);
    for (const locale of ['uk', 'ru', 'en']) {
      const strings = readOutput(`ios/Klasno/Supporting/${locale}.lproj/InfoPlist.strings`);
      assert.deepEqual(listKeys(strings), expected);
    }
  });

  test('is entitled to consultation links', () => {
    const domains = readPlistValue('Klasno.entitlements', 'com.apple.developer.associated-domains');
    assert.equal(domains, `<array><string>applinks:${LINK_HOST}</string></array>`);
  });

  test('builds the patched expo-video from source', () => {
    assert.ok(autolinking.configuration.buildFromSource.includes('expo-video'));
  });

  test('links the native modules of a call', () => assertLinked(autolinking));
});
