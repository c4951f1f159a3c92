import { type RemoteTrackPublication, type Room, Track, VideoQuality } from 'livekit-client';

import type { IncomingVideo } from './device-settings';

export const MAX_VIDEO_COUNT = 6;

// The longest tile side, in points, that each layer still fills acceptably on a phone.
const LOW_LAYER_MAX_SIDE = 280;
const MEDIUM_LAYER_MAX_SIDE = 640;

export interface VideoRequest {
  participantId: string;
  isHost: boolean;
  /** The tile's longer side in points; 0 before its first layout. */
  longestSide: number;
}

function selectQuality(longestSide: number): VideoQuality {
  if (longestSide <= LOW_LAYER_MAX_SIDE) return VideoQuality.LOW;
  return longestSide <= MEDIUM_LAYER_MAX_SIDE ? VideoQuality.MEDIUM : VideoQuality.HIGH;
}

/** Chooses the cameras to receive and their layers, by participant ID. The host comes first. */
export function selectVideos(
  requests: VideoRequest[],
  mode: IncomingVideo,
): Map<string, VideoQuality> {
  const qualities = new Map<string, VideoQuality>();
  if (mode === 'off') return qualities;

  const hosts = requests.filter((request) => request.isHost);
  const others = mode === 'all' ? requests.filter((request) => !request.isHost) : [];
  for (const { participantId, longestSide } of [...hosts, ...others]) {
    const previous = qualities.get(participantId);
    if (previous === undefined && qualities.size === MAX_VIDEO_COUNT) continue;
    const quality = mode === 'all' ? selectQuality(longestSide) : VideoQuality.LOW;
    qualities.set(participantId, Math.max(quality, previous ?? quality));
  }
  return qualities;
}

function updateCamera(publication: RemoteTrackPublication, quality?: VideoQuality): void {
  const isRequired = quality !== undefined;
  if (publication.isDesired !== isRequired) publication.setSubscribed(isRequired);
  if (isRequired) publication.setVideoQuality(quality);
}

export function updateSubscriptions(
  room: Room,
  requests: VideoRequest[],
  mode: IncomingVideo,
): void {
  const hasCamera = ({ participantId }: VideoRequest): boolean =>
    room.remoteParticipants.get(participantId)?.isCameraEnabled ?? false;
  const qualities = selectVideos(requests.filter(hasCamera), mode);

  for (const participant of room.remoteParticipants.values()) {
    // A microphone is subscribed at its first unmute and then kept: a class of muted microphones
    // would lengthen the first negotiation and add RTCP traffic.
    const microphone = participant.getTrackPublication(Track.Source.Microphone);
    if (microphone && !microphone.isMuted && !microphone.isDesired) microphone.setSubscribed(true);

    const camera = participant.getTrackPublication(Track.Source.Camera);
    if (camera) updateCamera(camera, qualities.get(participant.identity));
  }
}
