import { type Room, RoomEvent, type TrackPublication } from 'livekit-client';

export interface InboundTrackStats {
  trackId: string;
  participantId: string;
  kind: 'audio' | 'video';
  bytesReceived: number;
  packetsReceived: number;
  framesDecoded: number;
  frameWidth: number;
  frameHeight: number;
  totalAudioEnergy: number;
}

interface Traffic {
  bytesSent: number;
  bytesReceived: number;
}

/** Traffic is the transport's payload over every connection so far, without IP and UDP headers. */
export interface MediaStats extends Traffic {
  inbound: InboundTrackStats[];
}

const trafficByRoom = new Map<Room, Traffic>();

export function observeRoom(room: Room): void {
  room.once(RoomEvent.SignalConnected, () => {
    trafficByRoom.set(room, { bytesSent: 0, bytesReceived: 0 });
  });
}

async function readTrack(
  room: Room,
  participantId: string,
  publication: TrackPublication,
): Promise<InboundTrackStats[]> {
  const track = publication.audioTrack ?? publication.videoTrack;
  const report = await track?.getRTCStatsReport().catch(() => undefined);
  const inbound: InboundTrackStats[] = [];
  report?.forEach((stats) => {
    if (stats.type === 'transport') {
      trafficByRoom.set(room, { bytesSent: stats.bytesSent, bytesReceived: stats.bytesReceived });
    } else if (stats.type === 'inbound-rtp') {
      inbound.push({
        trackId: publication.trackSid,
        participantId,
        kind: stats.kind,
        bytesReceived: stats.bytesReceived ?? 0,
        packetsReceived: stats.packetsReceived ?? 0,
        framesDecoded: stats.framesDecoded ?? 0,
        frameWidth: stats.frameWidth ?? 0,
        frameHeight: stats.frameHeight ?? 0,
        totalAudioEnergy: stats.totalAudioEnergy ?? 0,
      });
    }
  });
  return inbound;
}

export async function getStats(): Promise<MediaStats> {
  const reads = [...trafficByRoom.keys()].flatMap((room) =>
    [room.localParticipant, ...room.remoteParticipants.values()].flatMap((participant) =>
      participant
        .getTrackPublications()
        .map((publication) => readTrack(room, participant.identity, publication)),
    ),
  );
  const inbound = (await Promise.all(reads)).flat();
  const traffic = [...trafficByRoom.values()];
  return {
    inbound,
    bytesSent: traffic.reduce((sum, { bytesSent }) => sum + bytesSent, 0),
    bytesReceived: traffic.reduce((sum, { bytesReceived }) => sum + bytesReceived, 0),
  };
}
