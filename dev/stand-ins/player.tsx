import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import type { PlayerAdapters, PlayerProps } from '@/lib/adapters/player';
import { formatDuration } from '@/lib/time';

const DURATION_SEC = 342;
const TICK_INTERVAL_MS = 250;
/** A video with this ID fails like one whose owner forbids embedding. */
const RESTRICTED_VIDEO_ID = 'restricted0';

/** A clock in place of YouTube's web view: it plays, pauses and seeks, and contacts no host. */
function SimulatedYouTubePlayer({ source, ref, onStatusChange }: PlayerProps): ReactElement {
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionSec, setPositionSec] = useState(0);

  useImperativeHandle(
    ref,
    () => ({
      play: () => setIsPlaying(true),
      pause: () => setIsPlaying(false),
      seekTo: setPositionSec,
      setVolume: () => undefined,
    }),
    [],
  );

  useEffect(() => {
    if (!isPlaying) return;
    let lastTickMs = performance.now();
    const timer = setInterval(() => {
      const elapsedSec = (performance.now() - lastTickMs) / 1000;
      lastTickMs = performance.now();
      setPositionSec((current) => Math.min(DURATION_SEC, current + elapsedSec));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  useEffect(() => {
    const failure = source === RESTRICTED_VIDEO_ID ? 'embeddingDisabled' : undefined;
    onStatusChange({
      isLoading: false,
      isPlaying,
      positionSec,
      durationSec: DURATION_SEC,
      failure,
    });
  }, [isPlaying, onStatusChange, positionSec, source]);

  return (
    <View style={styles.player} testID="youtube-stand-in">
      <Icon name="logo-youtube" size={48} color="live" />
      <Text variant="secondary">{`${source} · ${formatDuration(positionSec)}`}</Text>
      <Text variant="chip" color="secondary" weight="regular">
        YouTube plays in the phone build only
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
});

export const playerStandIn: PlayerAdapters = { YouTubePlayer: SimulatedYouTubePlayer };
