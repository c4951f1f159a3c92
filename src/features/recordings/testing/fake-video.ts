import { EventEmitter } from 'node:events';
import { useMemo } from 'react';

export { View as VideoView } from 'react-native';

/** The part of expo-video's player that usePlayback uses. A test drives it in place of a decoder. */
export class FakePlayer {
  status = 'loading';
  playing = false;
  currentTime = 0;
  duration = 0;
  playbackRate = 1;
  private readonly events = new EventEmitter();

  constructor(readonly uri: string) {}

  addListener(name: string, listener: (event: unknown) => void): { remove: () => void } {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  play(): void {
    this.setPlaying(true);
  }

  pause(): void {
    this.setPlaying(false);
  }

  setStatus(status: 'readyToPlay' | 'error', duration = this.duration): void {
    Object.assign(this, { status, duration });
    this.events.emit('statusChange', { status });
  }

  playTo(currentTime: number): void {
    this.currentTime = currentTime;
    this.events.emit('timeUpdate', { currentTime });
  }

  private setPlaying(isPlaying: boolean): void {
    this.playing = isPlaying;
    this.events.emit('playingChange', { isPlaying });
  }
}

export const createdPlayers: FakePlayer[] = [];

export function useVideoPlayer(uri: string): FakePlayer {
  return useMemo(() => {
    const player = new FakePlayer(uri);
    createdPlayers.push(player);
    return player;
  }, [uri]);
}
