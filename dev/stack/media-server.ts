import { createHmac } from 'node:crypto';

import type { Ports } from './ports';

export interface MediaServerSettings {
  /** The IP address that clients connect to. */
  host: string;
  ports: Ports;
  apiKey: string;
  apiSecret: string;
}

/** Returns the value of LIVEKIT_CONFIG. No setting in it names a host outside this machine. */
export function createMediaServerConfig(settings: MediaServerSettings): string {
  const { host, ports, apiKey, apiSecret } = settings;
  return JSON.stringify({
    port: ports.media,
    bind_addresses: [host],
    keys: { [apiKey]: apiSecret },
    rtc: {
      node_ip: host,
      use_external_ip: false,
      enable_loopback_candidate: true,
      udp_port: ports.mediaUdp,
      tcp_port: ports.mediaTcp,
      ips: { includes: [`${host}/32`] },
      // With an empty list, LiveKit sends clients to public STUN hosts.
      stun_servers: [`${host}:3478`],
    },
    room: { auto_create: false, enabled_codecs: [{ mime: 'audio/opus' }, { mime: 'video/vp8' }] },
    token_revocation: { enabled: true },
    webhook: { api_key: apiKey, urls: [`http://${host}:${ports.api}/media/webhook`] },
  });
}

function createAdminToken({ apiKey, apiSecret }: MediaServerSettings, room?: string): string {
  const claims = {
    iss: apiKey,
    exp: Math.floor(Date.now() / 1000) + 60,
    video: { roomList: true, roomAdmin: true, room },
  };
  const content = [{ alg: 'HS256', typ: 'JWT' }, claims]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  return `${content}.${createHmac('sha256', apiSecret).update(content).digest('base64url')}`;
}

async function callRoomService<T>(
  settings: MediaServerSettings,
  method: string,
  room?: string,
): Promise<T> {
  const url = `http://${settings.host}:${settings.ports.media}/twirp/livekit.RoomService/${method}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${createAdminToken(settings, room)}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({ room }),
  });
  // A room can be deleted between ListRooms and ListParticipants.
  if (!response.ok && response.status !== 404) {
    throw new Error(`${method} returned ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as T;
}

/** Returns the identities of the participants of every room, as the media server reports them. */
export async function listMediaParticipants(settings: MediaServerSettings): Promise<string[]> {
  const { rooms } = await callRoomService<{ rooms: { name: string }[] }>(settings, 'ListRooms');
  const replies = await Promise.all(
    rooms.map(({ name }) =>
      callRoomService<{ participants?: { identity: string }[] }>(
        settings,
        'ListParticipants',
        name,
      ),
    ),
  );
  return replies.flatMap(({ participants = [] }) => participants.map(({ identity }) => identity));
}
