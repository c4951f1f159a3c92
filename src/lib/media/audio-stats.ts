import { type LocalTrack, type RemoteTrack, type Room, Track } from 'livekit-client';

const FLOW_CHECK_INTERVAL_MS = 1500;

interface AudioStats {
  type: string;
  audioLevel?: number;
  totalSamplesDuration?: number;
}

/** Reads the statistics of the device's end of `track`: its capture, or its playout. */
async function readAudioStats(track?: LocalTrack | RemoteTrack): Promise<AudioStats | undefined> {
  if (!track || track.isMuted) return undefined;
  const type = track.isLocal ? 'media-source' : 'inbound-rtp';
  const report = await track.getRTCStatsReport().catch(() => undefined);
  let result: AudioStats | undefined;
  report?.forEach((stats: AudioStats) => {
    if (stats.type === type) result = stats;
  });
  return result;
}

function getMicrophone(room: Room | null): LocalTrack | undefined {
  return room?.localParticipant.getTrackPublication(Track.Source.Microphone)?.track;
}

/** The published microphone's amplitude, from 0 to 1. */
export async function readMicrophoneAmplitude(room: Room | null): Promise<number> {
  return (await readAudioStats(getMicrophone(room)))?.audioLevel ?? 0;
}

async function isTrackStalled(track?: LocalTrack | RemoteTrack): Promise<boolean> {
  const before = (await readAudioStats(track))?.totalSamplesDuration;
  if (before === undefined) return false;
  await new Promise((resolve) => setTimeout(resolve, FLOW_CHECK_INTERVAL_MS));
  return (await readAudioStats(track))?.totalSamplesDuration === before;
}

/** Whether the device has stopped capturing or playing samples, as it can after a phone call. */
export async function isAudioStalled(room: Room): Promise<boolean> {
  const remoteTrack = [...room.remoteParticipants.values()]
    .map((participant) => participant.getTrackPublication(Track.Source.Microphone)?.track)
    .find((track) => track && !track.isMuted);
  const results = await Promise.all([getMicrophone(room), remoteTrack].map(isTrackStalled));
  return results.includes(true);
}
