import type { CameraCapture, CameraFacing, MediaAdapters } from '@/lib/adapters/media';

import { resolveEffect } from './backgrounds';
import { getCaptureFormat } from './encoding';
import { type MediaStore, selectIsCapturing, turnOffDevice } from './media-store';
import { createReconciler } from './reconciler';

interface OpenCamera {
  capture: CameraCapture;
  facing: CameraFacing;
  /** Identifies the applied background. Nothing shows or sends the track while it is null. */
  effectKey: string | null;
}

/** Owns the one camera track that the Lobby shows and the call publishes. */
export class Camera {
  private current: OpenCamera | null = null;

  readonly reconcile = createReconciler('camera', () => this.applyState());

  constructor(
    private readonly adapter: MediaAdapters,
    private readonly store: MediaStore,
  ) {}

  /** The track to publish: null until it has its effect. */
  get track(): MediaStreamTrack | null {
    return this.current?.effectKey ? this.current.capture.track : null;
  }

  private async applyState(): Promise<void> {
    const { phase, settings } = this.store.getState();
    // The WebRTC library ignores facingMode in applyConstraints, so a flip needs a new track.
    const isObsolete =
      phase === 'idle' ||
      this.current?.facing !== settings.facing ||
      this.current.capture.track.readyState === 'ended';
    if (isObsolete) this.close();

    if (this.isRequired()) {
      this.current ??= await this.open(settings.facing);
      if (this.current) await this.applyEffect(this.current);
    }
    this.updateOutput();
  }

  private isRequired(): boolean {
    return selectIsCapturing(this.store.getState(), 'camera');
  }

  private async open(facing: CameraFacing): Promise<OpenCamera | null> {
    try {
      const format = getCaptureFormat(this.store.getState().isHost);
      const capture = await this.adapter.openCamera({ facing, ...format });
      capture.track.addEventListener('ended', () => this.handleEnded(capture));
      return { capture, facing, effectKey: null };
    } catch (error) {
      console.warn('Opening the camera failed', error);
      turnOffDevice(this.store, 'camera', 'camera_unavailable');
      return null;
    }
  }

  /** Applies backgrounds until the applied one is the selected one, which can change meanwhile. */
  private async applyEffect(camera: OpenCamera): Promise<void> {
    const { background, galleryPictureKey } = this.store.getState().settings;
    const effectKey = `${background}:${galleryPictureKey}`;
    if (camera.effectKey === effectKey) return;
    try {
      // Blur needs no file, so it hides the room while the picture loads.
      if (background !== 'none' && background !== 'blur') {
        await camera.capture.setEffect({ mode: 'blur' });
      }
      await camera.capture.setEffect(
        await resolveEffect(this.adapter, background, galleryPictureKey),
      );
    } catch (error) {
      console.warn(`Applying the background ${background} failed`, error);
      this.close();
      turnOffDevice(this.store, 'camera', 'effect_unavailable');
      return;
    }
    camera.effectKey = effectKey;
    await this.applyEffect(camera);
  }

  private updateOutput(): void {
    const selfView =
      this.isRequired() && this.current?.effectKey ? this.current.capture.stream : null;
    if (this.current) this.current.capture.track.enabled = selfView !== null;
    if (selfView !== this.store.getState().selfView) this.store.setState({ selfView });
  }

  private handleEnded(capture: CameraCapture): void {
    // The system takes the camera from a hidden app; it is opened again on the app's return.
    if (this.current?.capture === capture && this.isRequired()) {
      turnOffDevice(this.store, 'camera', 'camera_unavailable');
    }
  }

  private close(): void {
    const camera = this.current;
    if (!camera) return;
    this.current = null;
    this.store.setState({ selfView: null });
    camera.capture.release();
  }
}
