import type { Capture, LevelMeter } from '@/lib/adapters/media';

const SAMPLE_RATE = 48_000;
const LOOP_DURATION_SEC = 4;
const SYLLABLES_PER_SEC = 3;
const METER_INTERVAL_MS = 150;
const SYLLABLE_PITCHES_HZ = [196, 220, 196, 165, 196, 247, 220, 196, 165, 147, 165, 196];

/** The loudness of a hummed phrase: syllables under a slower swell. */
function getAmplitude(timeSec: number): number {
  const syllable = Math.abs(Math.sin(Math.PI * SYLLABLES_PER_SEC * timeSec));
  const swell = 0.7 + 0.3 * Math.sin((2 * Math.PI * timeSec) / LOOP_DURATION_SEC);
  return 0.15 * syllable * swell;
}

function getSample(timeSec: number): number {
  const pitchHz = SYLLABLE_PITCHES_HZ[Math.floor(timeSec * SYLLABLES_PER_SEC)];
  const angle = 2 * Math.PI * pitchHz * timeSec;
  return getAmplitude(timeSec) * (0.7 * Math.sin(angle) + 0.3 * Math.sin(2 * angle));
}

let shared: { context: AudioContext; buffer: AudioBuffer } | undefined;

function createLoop(): { context: AudioContext; buffer: AudioBuffer } {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 'balanced' });
  const buffer = context.createBuffer(1, SAMPLE_RATE * LOOP_DURATION_SEC, SAMPLE_RATE);
  const samples = buffer.getChannelData(0);
  for (let index = 0; index < samples.length; index++) {
    samples[index] = getSample(index / SAMPLE_RATE);
  }
  return { context, buffer };
}

export async function openMicrophone(): Promise<Capture> {
  const { context, buffer } = (shared ??= createLoop());
  void context.resume();
  const source = new AudioBufferSourceNode(context, { buffer, loop: true });
  const destination = new MediaStreamAudioDestinationNode(context, { channelCount: 1 });
  source.connect(destination);
  source.start();

  const [track] = destination.stream.getAudioTracks();
  return {
    track,
    release: () => {
      source.stop();
      track.stop();
    },
  };
}

export async function startLevelMeter(
  onAmplitude: (amplitude: number) => void,
): Promise<LevelMeter> {
  // A phone opens its microphone in milliseconds; synthesizing the loop now keeps that true here.
  shared ??= createLoop();
  const timer = setInterval(
    () => onAmplitude(getAmplitude(performance.now() / 1000)),
    METER_INTERVAL_MS,
  );
  return { stop: async () => clearInterval(timer) };
}
