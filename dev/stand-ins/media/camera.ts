import type { BackgroundEffect, CameraCapture, CameraOptions } from '@/lib/adapters/media';

import { loadImage, loadPortrait } from './portrait';

const LOOP_DURATION_MS = 4000;

type Layer = CanvasRenderingContext2D;

function createLayer(width: number, height: number): Layer {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  return canvas.getContext('2d') as Layer;
}

/** Draws `image` centred, covering the layer and `margin` pixels beyond each edge. */
function drawCover(layer: Layer, image: HTMLImageElement, margin: number): void {
  const { width, height } = layer.canvas;
  const scale = Math.max((width + 2 * margin) / image.width, (height + 2 * margin) / image.height);
  const [drawnWidth, drawnHeight] = [image.width * scale, image.height * scale];
  layer.drawImage(
    image,
    (width - drawnWidth) / 2,
    (height - drawnHeight) / 2,
    drawnWidth,
    drawnHeight,
  );
}

/**
 * A looped test track: the user's portrait swaying in front of the chosen background.
 * Both layers are rasterized once, so a frame costs two copies. The back camera shows the room.
 */
export async function openCamera(options: CameraOptions): Promise<CameraCapture> {
  const { width, height, frameRate, facing } = options;
  const portrait = await loadPortrait();
  const output = createLayer(width, height);
  const background = createLayer(width, height);
  const personHeight = Math.round(height * 1.04);
  const person = createLayer(Math.round(personHeight * 1.25), personHeight);
  if (facing === 'user') drawCover(person, portrait.person, 0);

  const stream = output.canvas.captureStream(frameRate);
  const [track] = stream.getVideoTracks();

  function drawFrame(): void {
    if (!track.enabled) return;
    const angle = (2 * Math.PI * performance.now()) / LOOP_DURATION_MS;
    const left = (width - person.canvas.width) / 2 + Math.sin(angle) * height * 0.015;
    output.drawImage(background.canvas, 0, 0);
    output.drawImage(person.canvas, Math.round(left), Math.round(Math.sin(2 * angle) * 2));
  }
  const timer = setInterval(drawFrame, 1000 / frameRate);

  async function setEffect(effect: BackgroundEffect): Promise<void> {
    const image = effect.mode === 'image' ? await loadImage(effect.uri) : portrait.room;
    const blurRadius = effect.mode === 'blur' ? height / 24 : 0;
    background.filter = `blur(${blurRadius}px)`;
    drawCover(background, image, 3 * blurRadius);
    drawFrame();
  }

  function release(): void {
    clearInterval(timer);
    track.stop();
  }

  return { track, stream, setEffect, release };
}
