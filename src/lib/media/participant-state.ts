import { ConnectionQuality, type Participant, type Room, Track } from 'livekit-client';
import { shallow } from 'zustand/shallow';

import type { MediaState, ParticipantMedia } from './media-store';

export const ABSENT_PARTICIPANT: ParticipantMedia = {
  isConnected: false,
  isMicOn: false,
  isCameraOn: false,
  isSpeaking: false,
  hasVideo: false,
  quality: 'unknown',
};

const QUALITIES: Record<ConnectionQuality, ParticipantMedia['quality']> = {
  [ConnectionQuality.Excellent]: 'good',
  [ConnectionQuality.Good]: 'good',
  [ConnectionQuality.Poor]: 'poor',
  [ConnectionQuality.Lost]: 'lost',
  [ConnectionQuality.Unknown]: 'unknown',
};

type ParticipantsState = Pick<MediaState, 'participants' | 'remoteVideos' | 'speakerIds'>;

function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}

function describeParticipant(
  participant: Participant | undefined,
  media: Pick<ParticipantMedia, 'isMicOn' | 'isCameraOn' | 'hasVideo'>,
): ParticipantMedia {
  return {
    ...media,
    isConnected: participant !== undefined,
    isSpeaking: media.isMicOn && (participant?.isSpeaking ?? false),
    quality: QUALITIES[participant?.connectionQuality ?? ConnectionQuality.Unknown],
  };
}

/** Reads everyone's state from `room`, reusing each unchanged value of `state`. */
export function readParticipants(room: Room | null, state: MediaState): ParticipantsState {
  const participants: MediaState['participants'] = {};
  const remoteVideos: MediaState['remoteVideos'] = {};

  for (const [id, participant] of room?.remoteParticipants ?? []) {
    const camera = participant.getTrackPublication(Track.Source.Camera);
    if (camera?.track?.mediaStream && camera.isSubscribed && !camera.isMuted) {
      remoteVideos[id] = camera.track.mediaStream;
    }
    const media = describeParticipant(participant, {
      isMicOn: participant.isMicrophoneEnabled,
      isCameraOn: participant.isCameraEnabled,
      hasVideo: id in remoteVideos,
    });
    participants[id] = reuseIfEqual(state.participants[id], media);
  }

  if (state.selfId !== null) {
    const { isMicOn, isCameraOn, selfView } = state;
    const hasVideo = selfView !== null;
    const media = describeParticipant(room?.localParticipant, { isMicOn, isCameraOn, hasVideo });
    participants[state.selfId] = reuseIfEqual(state.participants[state.selfId], media);
  }

  const speakerIds = (room?.activeSpeakers ?? [])
    .map((speaker) => speaker.identity)
    .filter((id) => participants[id]?.isSpeaking);
  return {
    participants: reuseIfEqual(state.participants, participants),
    remoteVideos: reuseIfEqual(state.remoteVideos, remoteVideos),
    speakerIds: reuseIfEqual(state.speakerIds, speakerIds),
  };
}
