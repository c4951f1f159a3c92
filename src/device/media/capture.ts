import { mediaDevices, type MediaStream as NativeStream } from '@livekit/react-native-webrtc';
import { Platform } from 'react-native';

import type { BackgroundEffect, CameraCapture, CameraOptions, Capture } from '@/lib/adapters/media';

import { getBackgroundEffects, PROCESSOR_NAME } from '../../../modules/background-effects';

// An empty list makes Android release each frame twice, and iOS refuses null.
const NO_PROCESSORS = (Platform.OS === 'android' ? null : []) as string[];

function createCapture(stream: NativeStream): Capture {
  const [track] = stream.getTracks();
  return {
    // registerGlobals makes this class the global MediaStreamTrack.
    track: track as unknown as MediaStreamTrack,
    release: () => {
      track.stop();
      // stop() only disables the track; release() frees the device.
      stream.release();
    },
  };
}

export async function openCamera({ facing, ...format }: CameraOptions): Promise<CameraCapture> {
  const stream = await mediaDevices.getUserMedia({ video: { facingMode: facing, ...format } });
  const [track] = stream.getVideoTracks();
  let hasProcessor = false;

  async function setEffect(effect: BackgroundEffect): Promise<void> {
    if (effect.mode === 'none') {
      if (hasProcessor) track._setVideoEffects(NO_PROCESSORS);
      hasProcessor = false;
      return;
    }
    // Both platforms send raw frames if no processor has the name, so the module must be present.
    const effects = getBackgroundEffects();
    if (!effects) throw new Error('the native module BackgroundEffects is not in this build');

    // The processor is attached first: it covers the frame while setBackground loads the model.
    if (!hasProcessor) {
      track._setVideoEffects([PROCESSOR_NAME]);
      hasProcessor = true;
      // _setVideoEffects returns nothing. WebRTC's native calls run in order on one queue, so the
      // processor is attached once a later call has been answered.
      await mediaDevices.enumerateDevices();
    }
    await effects.setBackground(effect.mode, effect.mode === 'image' ? effect.uri : null);
  }

  return { ...createCapture(stream), stream: stream as unknown as MediaStream, setEffect };
}

export async function openMicrophone(options: { noiseSuppression: boolean }): Promise<Capture> {
  const audio = { ...options, echoCancellation: true, autoGainControl: true };
  // The library's constraint type lists only the video constraints; its native code reads these.
  return createCapture(await mediaDevices.getUserMedia({ audio: audio as object }));
}
