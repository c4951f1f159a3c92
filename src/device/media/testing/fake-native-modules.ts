// Importing this file replaces the native modules, so it must precede any import of the SDK.
import {
  AppState,
  type AppStateStatus,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';

import { webRtc, webRtcMethods } from './fake-webrtc-module';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

function createInitialState() {
  return {
    /** The native audio calls in the order in which they completed. */
    audioLog: [] as string[],
    deniedDevices: [] as string[],
    hasEffectsModule: true,
    canDecodePictures: true,
    /** The effects module answers when this resolves. */
    modelLoaded: Promise.resolve(),
    canStartAudioSession: true,
    background: null as { mode: string; uri: string | null } | null,
    /** The last configuration of the audio session, in the platform's own terms. */
    audioConfiguration: {} as Record<string, any>,
    recordingDirectory: `file:///cache/${Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'}`,
    meterFiles: new Set<string>(),
    meterOptions: {} as Record<string, unknown>,
  };
}

const mockPhone = {
  ...createInitialState(),

  setAppState(status: AppStateStatus): void {
    AppState.currentState = status;
    [...appStateListeners].forEach((listener) => listener(status));
  },

  reset(): void {
    Object.assign(mockPhone, createInitialState());
    AppState.currentState = 'active';
    webRtc.reset();
  },
};

/** The state behind the fake native modules other than WebRTC's. */
export const phone = mockPhone;

/** A method that `methods` lacks succeeds and does nothing. */
function createNativeModule(methods: Record<string, unknown>): object {
  return new Proxy(methods, {
    get: (target, name: string) => target[name] ?? (async () => undefined),
  });
}

function storeConfiguration(configuration: object): void {
  phone.audioConfiguration = configuration;
}

// The WebRTC library logs every call, through a reference that it takes when it loads.
jest.spyOn(console, 'log').mockImplementation(() => undefined);

// React Native defines this, and the SDK detects its platform by it.
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });

NativeModules.WebRTCModule = createNativeModule(webRtcMethods);
NativeModules.LivekitReactNativeModule = createNativeModule({
  configureAudio: storeConfiguration,
  setAppleAudioConfiguration: storeConfiguration,
  getAudioOutputs: async () => [],
  async startAudioSession() {
    if (!phone.canStartAudioSession) throw new Error('the session is held by a phone call');
    phone.audioLog.push('session started');
  },
  stopAudioSession: async () => phone.audioLog.push('session stopped'),
});

AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};
PermissionsAndroid.request = async () => 'granted';
PermissionsAndroid.requestMultiple = async () => ({}) as any;

jest.mock('expo-camera', () => {
  const getStatus = (device: string) => async () => ({
    status: mockPhone.deniedDevices.includes(device) ? 'denied' : 'granted',
  });
  return {
    Camera: {
      getCameraPermissionsAsync: getStatus('camera'),
      requestCameraPermissionsAsync: getStatus('camera'),
      getMicrophonePermissionsAsync: getStatus('microphone'),
      requestMicrophonePermissionsAsync: getStatus('microphone'),
    },
  };
});

jest.mock('expo-audio', () => ({
  RecordingPresets: {
    HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } },
  },
  setAudioModeAsync: async () => undefined,
  AudioModule: {
    AudioRecorder: class {
      uri = `${mockPhone.recordingDirectory}/recording.m4a`;
      isRecording = false;
      prepareToRecordAsync = async () => mockPhone.meterFiles.add(this.uri);
      getStatus = () => ({ metering: -27 });
      release = () => undefined;

      constructor(options: Record<string, unknown>) {
        mockPhone.meterOptions = options;
      }

      record() {
        this.isRecording = true;
        mockPhone.audioLog.push('meter started');
      }

      async stop() {
        await new Promise((resolve) => setTimeout(resolve, 20));
        mockPhone.audioLog.push('meter stopped');
      }
    },
  },
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: function createDirectory(...segments: string[]) {
    const exists = segments.join('/') === mockPhone.recordingDirectory;
    return { exists, delete: () => mockPhone.meterFiles.clear() };
  },
  File: function createFile(uri: string) {
    return { exists: true, delete: () => mockPhone.meterFiles.delete(uri) };
  },
}));

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///preset.png' }) }),
  },
}));

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

jest.mock('../../../../modules/background-effects', () => ({
  ...jest.requireActual('../../../../modules/background-effects'),
  getBackgroundEffects: () =>
    mockPhone.hasEffectsModule
      ? {
          async setBackground(mode: string, uri: string | null) {
            await mockPhone.modelLoaded;
            if (uri && !mockPhone.canDecodePictures) throw new Error(`cannot decode ${uri}`);
            mockPhone.background = { mode, uri };
          },
        }
      : null,
}));
