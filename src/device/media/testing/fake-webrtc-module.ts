import { DeviceEventEmitter } from 'react-native';

export const EMPTY_SDP = 'v=0\r\no=- 1 1 IN IP4 127.0.0.1\r\ns=-\r\nt=0 0\r\n';

export interface NativeTrack {
  id: string;
  kind: 'audio' | 'video';
  constraints: Record<string, unknown>;
  isEnabled: boolean;
  isReleased: boolean;
  /** The names of the attached frame processors, as last passed to the native module. */
  processors: string[] | null | undefined;
}

interface NativeSender {
  id: string;
  peerConnectionId: number;
  track?: NativeTrack;
}

const RTP_PARAMETERS = { codecs: [], headerExtensions: [], rtcp: {}, encodings: [] };

let senders: NativeSender[] = [];
let nextId = 0;
let samplesDuration = 0;

/** The state behind the fake native module. */
export const webRtc = {
  tracks: [] as NativeTrack[],
  /** Whether the camera was ever enabled on a sender with no frame processor. */
  hasSentRawVideo: false,
  isAudioStalled: false,
  openPeerConnectionIds: new Set<number>(),

  listOpenTracks: (): NativeTrack[] => webRtc.tracks.filter((track) => !track.isReleased),

  getSentTrack: (kind: NativeTrack['kind']): NativeTrack | undefined =>
    senders.findLast(({ track }) => track?.kind === kind && track.isEnabled && !track.isReleased)
      ?.track,

  reset(): void {
    Object.assign(webRtc, { tracks: [], hasSentRawVideo: false, isAudioStalled: false });
    webRtc.openPeerConnectionIds.clear();
    senders = [];
  },
};

function checkOutput(): void {
  const camera = webRtc.getSentTrack('video');
  if (camera && !camera.processors?.length) webRtc.hasSentRawVideo = true;
}

function updateTrack(id: string, change: Partial<NativeTrack>): void {
  Object.assign(webRtc.tracks.find((track) => track.id === id) ?? {}, change);
  checkOutput();
}

/** Like the native worker queue, runs asynchronous methods later and in order. */
function enqueue(task: () => void): void {
  setTimeout(task, 0);
}

function describeSession(sdpInfo: object) {
  return { sdpInfo, newTransceivers: [], transceiversInfo: [] };
}

/** The methods of react-native-webrtc's WebRTCModule that a publishing client depends on. */
export const webRtcMethods = {
  requestPermission: async () => true,
  enumerateDevices: (callback: (devices: object[]) => void) => enqueue(() => callback([])),

  getUserMedia(constraints: any, resolve: (streamId: string, tracks: object[]) => void) {
    const kind = constraints.video ? 'video' : 'audio';
    const id = `track-${nextId++}`;
    const state = { isEnabled: true, isReleased: false, processors: undefined };
    webRtc.tracks.push({ id, kind, constraints: constraints[kind], ...state });
    const settings = constraints.video ?? {};
    const info = { id, kind, settings, enabled: true, readyState: 'live', remote: false };
    enqueue(() => resolve(`stream-of-${id}`, [info]));
  },
  mediaStreamTrackSetEnabled: (_: number, id: string, isEnabled: boolean) =>
    enqueue(() => updateTrack(id, { isEnabled })),
  mediaStreamTrackSetVideoEffects: (id: string, processors: string[] | null) =>
    enqueue(() => updateTrack(id, { processors })),
  mediaStreamTrackRelease: (id: string) => enqueue(() => updateTrack(id, { isReleased: true })),

  peerConnectionInit(_: object, pcId: number) {
    webRtc.openPeerConnectionIds.add(pcId);
    return true;
  },
  createDataChannel: (peerConnectionId: number, label: string) => ({
    peerConnectionId,
    label,
    id: -1,
    reactTag: `channel-${nextId++}`,
    readyState: 'connecting',
  }),
  peerConnectionAddTransceiver(peerConnectionId: number, { trackId, init }: any) {
    const id = `sender-${nextId++}`;
    senders.push({ id, peerConnectionId, track: webRtc.tracks.find((t) => t.id === trackId) });
    checkOutput();
    const endpoint = { id, peerConnectionId, rtpParameters: RTP_PARAMETERS };
    const transceiver = {
      ...endpoint,
      direction: init.direction,
      sender: endpoint,
      receiver: endpoint,
    };
    return { transceiverOrder: nextId, transceiver };
  },
  peerConnectionRemoveTrack(_: number, senderId: string) {
    senders = senders.filter(({ id }) => id !== senderId);
    return true;
  },
  peerConnectionCreateOffer: async () => describeSession({ type: 'offer', sdp: EMPTY_SDP }),
  peerConnectionSetLocalDescription: async (_: number, offer: object) => describeSession(offer),
  async peerConnectionSetRemoteDescription(pcId: number, answer: object) {
    enqueue(() => {
      const state = { pcId, connectionState: 'connected', iceConnectionState: 'connected' };
      DeviceEventEmitter.emit('peerConnectionIceConnectionChanged', state);
      DeviceEventEmitter.emit('peerConnectionStateChanged', state);
    });
    return describeSession(answer);
  },
  peerConnectionClose(pcId: number) {
    webRtc.openPeerConnectionIds.delete(pcId);
    senders = senders.filter(({ peerConnectionId }) => peerConnectionId !== pcId);
  },
  peerConnectionGetStats: async () => '[]',
  senderSetParameters: async () => RTP_PARAMETERS,
  async senderGetStats() {
    if (!webRtc.isAudioStalled) samplesDuration += 1;
    const source = { type: 'media-source', totalSamplesDuration: samplesDuration };
    return JSON.stringify([['source', source]]);
  },
};
