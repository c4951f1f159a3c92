import type {
  AudioRoute,
  CallNotification,
  Capture,
  LevelMeter,
  MediaAdapters,
} from '@/lib/adapters/media';

import { type MediaStore, selectIsCapturing, turnOffDevice } from './media-store';
import { createReconciler } from './reconciler';

interface AudioOptions {
  getNotification(): CallNotification;
  onAmplitude(amplitude: number): void;
  onTrackChange(): void;
}

/**
 * The only owner of the Lobby's meter, the audio session, the microphone and the call service.
 * One serialized step orders them, because stopping the meter deactivates the iOS audio session.
 */
export class Audio {
  private meter: LevelMeter | null = null;
  private sessionRoute: AudioRoute | null = null;
  private microphone: { capture: Capture; noiseSuppression: boolean } | null = null;
  private service: { hasMicrophone: boolean } | null = null;
  private isRestartRequested = false;

  readonly reconcile = createReconciler('audio', () => this.applyState());

  constructor(
    private readonly adapter: MediaAdapters,
    private readonly store: MediaStore,
    private readonly options: AudioOptions,
  ) {}

  get track(): MediaStreamTrack | null {
    return this.microphone?.capture.track ?? null;
  }

  /** Reactivates the audio session and reopens the microphone, after an interruption. */
  restart(): Promise<void> {
    this.isRestartRequested = true;
    return this.reconcile();
  }

  private async applyState(): Promise<void> {
    const { phase, isForeground, permissions, settings } = this.store.getState();
    const needsMeter = phase === 'preview' && isForeground && permissions.microphone === 'granted';
    const isRestart = this.isRestartRequested;
    this.isRestartRequested = false;

    if (!needsMeter) await this.stopMeter();
    if (phase !== 'call' || isRestart) {
      this.closeMicrophone();
      await this.stopSession();
    }
    if (phase === 'call') {
      // A phone call can hold the session. The next run tries again, and video does not wait.
      await this.startSession(settings.audioRoute).catch((error: unknown) =>
        console.warn('Starting the audio session failed', error),
      );
      await this.updateMicrophone(settings.noiseSuppression);
      await this.startService();
    } else {
      await this.stopService();
    }
    if (needsMeter) this.meter ??= await this.adapter.startLevelMeter(this.options.onAmplitude);
  }

  private async stopMeter(): Promise<void> {
    const meter = this.meter;
    if (!meter) return;
    this.meter = null;
    await meter.stop().catch((error: unknown) => console.warn('Stopping the meter failed', error));
    this.options.onAmplitude(0);
  }

  private async startSession(route: AudioRoute): Promise<void> {
    if (this.sessionRoute === route) return;
    await (this.sessionRoute === null
      ? this.adapter.startAudioSession(route)
      : this.adapter.setAudioRoute(route));
    this.sessionRoute = route;
  }

  private async stopSession(): Promise<void> {
    if (this.sessionRoute === null) return;
    this.sessionRoute = null;
    await this.adapter
      .stopAudioSession()
      .catch((error: unknown) => console.warn('Stopping the audio session failed', error));
  }

  /** The microphone opens at the first unmute, so a student who only listens never captures. */
  private async updateMicrophone(noiseSuppression: boolean): Promise<void> {
    const isRequired = (): boolean => selectIsCapturing(this.store.getState(), 'microphone');
    // Audio constraints are fixed when a track is created.
    const isObsolete =
      this.microphone?.noiseSuppression !== noiseSuppression || this.track?.readyState === 'ended';
    if (isObsolete) this.closeMicrophone();

    if (!this.microphone && isRequired()) {
      try {
        const capture = await this.adapter.openMicrophone({ noiseSuppression });
        this.microphone = { capture, noiseSuppression };
        this.options.onTrackChange();
      } catch (error) {
        console.warn('Opening the microphone failed', error);
        turnOffDevice(this.store, 'microphone', 'microphone_unavailable');
      }
    }
    if (this.microphone) this.microphone.capture.track.enabled = isRequired();
  }

  private closeMicrophone(): void {
    const microphone = this.microphone;
    if (!microphone) return;
    this.microphone = null;
    this.options.onTrackChange();
    microphone.capture.release();
  }

  /** Android lets only a visible app start a foreground service or add a type to it. */
  private async startService(): Promise<void> {
    const hasMicrophone = this.microphone !== null;
    const isSufficient = this.service !== null && (this.service.hasMicrophone || !hasMicrophone);
    if (isSufficient || !this.store.getState().isForeground) return;
    await this.adapter.startCallService(this.options.getNotification(), hasMicrophone);
    this.service = { hasMicrophone };
  }

  private async stopService(): Promise<void> {
    if (!this.service) return;
    this.service = null;
    await this.adapter.stopCallService();
  }
}
