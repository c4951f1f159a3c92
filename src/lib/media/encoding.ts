import { Track, type TrackPublishOptions, VideoPreset } from 'livekit-client';

import type { MediaState } from './media-store';

// A student's budget is 889 kbit/s in both directions together (400 MB an hour), packet headers
// included: the host at 360p, five tiles at 180p, one speaker, and the student's own low layer.
const FRAME_RATE = 15;
const STUDENT_180P = new VideoPreset(320, 180, 70_000, FRAME_RATE);
const HOST_180P = new VideoPreset(320, 180, 90_000, FRAME_RATE);
const LAYER_360P = new VideoPreset(640, 360, 300_000, FRAME_RATE);
const HOST_540P = new VideoPreset(960, 540, 600_000, FRAME_RATE);

const CAMERA_OPTIONS = {
  source: Track.Source.Camera,
  videoCodec: 'vp8',
  backupCodec: false,
} satisfies TrackPublishOptions;

const HOST_CAMERA_OPTIONS: TrackPublishOptions = {
  ...CAMERA_OPTIONS,
  videoEncoding: HOST_540P.encoding,
  videoSimulcastLayers: [HOST_180P, LAYER_360P],
};

const STUDENT_CAMERA_OPTIONS: TrackPublishOptions = {
  ...CAMERA_OPTIONS,
  videoEncoding: LAYER_360P.encoding,
  videoSimulcastLayers: [STUDENT_180P],
};

// One layer, so that a viewer with a large tile cannot raise this user's upload.
const DATA_SAVER_CAMERA_OPTIONS: TrackPublishOptions = {
  ...CAMERA_OPTIONS,
  videoEncoding: STUDENT_180P.encoding,
  simulcast: false,
  degradationPreference: 'maintain-framerate',
};

// RED would repeat every packet and exceed the 40 MB an hour of a lesson without video.
// Opus conceals loss with its in-band error correction instead.
export const MICROPHONE_OPTIONS: TrackPublishOptions = {
  source: Track.Source.Microphone,
  audioPreset: { maxBitrate: 24_000, priority: 'high' },
  dtx: true,
  red: false,
  forceStereo: false,
};

export function getCaptureFormat(isHost: boolean): {
  width: number;
  height: number;
  frameRate: number;
} {
  const { width, height } = isHost ? HOST_540P : LAYER_360P;
  return { width, height, frameRate: FRAME_RATE };
}

export function selectCameraOptions({ isHost, settings }: MediaState): TrackPublishOptions {
  if (isHost) return HOST_CAMERA_OPTIONS;
  return settings.incomingVideo === 'all' ? STUDENT_CAMERA_OPTIONS : DATA_SAVER_CAMERA_OPTIONS;
}
