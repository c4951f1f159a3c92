import { expect, type Page } from '@playwright/test';

import type { InboundTrackStats, MediaStats } from '../../dev/stand-ins/media/stats';

export interface RtcStats {
  framesDecoded: number;
  audioBytesReceived: number;
  audioEnergy: number;
  bytesReceived: number;
  bytesSent: number;
  inboundTracks: InboundTrackStats[];
}

interface MediaWindow {
  klasnoMedia: {
    getStats(): Promise<MediaStats>;
  };
}

type Counter = 'bytesReceived' | 'framesDecoded' | 'totalAudioEnergy';

export async function getRtcStats(page: Page): Promise<RtcStats> {
  const { inbound, bytesReceived, bytesSent } = await page.evaluate(() =>
    (window as unknown as MediaWindow).klasnoMedia.getStats(),
  );
  const sumCounter = (kind: InboundTrackStats['kind'], counter: Counter): number =>
    inbound
      .filter((track) => track.kind === kind)
      .reduce((total, track) => total + track[counter], 0);
  return {
    framesDecoded: sumCounter('video', 'framesDecoded'),
    audioBytesReceived: sumCounter('audio', 'bytesReceived'),
    audioEnergy: sumCounter('audio', 'totalAudioEnergy'),
    bytesReceived,
    bytesSent,
    inboundTracks: inbound,
  };
}

/** Waits until no audio has arrived between two samples taken half a second apart. */
export async function expectNoAudio(page: Page): Promise<void> {
  let previousByteCount: number | undefined;
  async function isAudioArriving(): Promise<boolean> {
    const { audioBytesReceived } = await getRtcStats(page);
    const hasChanged = audioBytesReceived !== previousByteCount;
    previousByteCount = audioBytesReceived;
    return hasChanged;
  }
  await expect.poll(isAudioArriving, { intervals: [500] }).toBe(false);
}

/** The number of senders, or the senders themselves. */
export type Senders = number | { id: string }[];

/**
 * Waits until the counter has increased since this call for exactly these senders: decoded frames
 * for video, and the energy of the decoded samples for audio, so silence does not count.
 */
export async function expectMediaFrom(
  page: Page,
  kind: InboundTrackStats['kind'],
  senders: Senders,
): Promise<void> {
  const counter = kind === 'video' ? 'framesDecoded' : 'totalAudioEnergy';
  const firstValues = new Map<string, number>();

  async function getActiveSenderIds(): Promise<string[]> {
    const senderIds = new Set<string>();
    for (const track of (await getRtcStats(page)).inboundTracks) {
      if (track.kind !== kind) continue;
      const firstValue = Math.min(firstValues.get(track.trackId) ?? Infinity, track[counter]);
      firstValues.set(track.trackId, firstValue);
      if (track[counter] > firstValue) senderIds.add(track.participantId);
    }
    return [...senderIds].sort();
  }

  const activeSenderIds = expect.poll(getActiveSenderIds, {
    message: `participants whose ${kind} ${counter} increases`,
    intervals: [200],
    timeout: 60_000,
  });
  if (typeof senders === 'number') await activeSenderIds.toHaveLength(senders);
  else await activeSenderIds.toEqual(senders.map(({ id }) => id).sort());
}
