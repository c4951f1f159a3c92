const POLL_INTERVAL_MS = 150;

/** Amplitudes at or below this level show an empty meter. */
const SILENCE_DECIBELS = -54;

type LevelListener = (level: number) => void;

/** Maps an amplitude to a level from 0 to 1 on a decibel scale, as loudness is perceived. */
function convertAmplitudeToLevel(amplitude: number): number {
  const decibels = 20 * Math.log10(amplitude);
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** Delivers the microphone level outside the store, which would notify every tile of each sample. */
export class LevelMonitor {
  private readonly listeners = new Set<LevelListener>();
  private pollTimer: ReturnType<typeof setInterval> | undefined;

  /** `pollAmplitude` runs only while there is a listener, and resolves to null for no reading. */
  constructor(private readonly pollAmplitude: () => Promise<number | null>) {}

  report(amplitude: number): void {
    const level = convertAmplitudeToLevel(amplitude);
    this.listeners.forEach((listener) => listener(level));
  }

  subscribe(listener: LevelListener): () => void {
    if (this.listeners.size === 0) {
      this.pollTimer = setInterval(() => void this.poll(), POLL_INTERVAL_MS);
    }
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) clearInterval(this.pollTimer);
    };
  }

  private async poll(): Promise<void> {
    const amplitude = await this.pollAmplitude();
    if (amplitude !== null) this.report(amplitude);
  }
}
