import { randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';

import { type Client, expect, type SocketClient, type TestUser } from '../harness';

/** A name of the maximum length, 60 characters. */
export const LONG_NAME = 'Anastasiia-Oleksandra Kvitka-Osnovianenko-Nechui-Levytska Jr';

export function getButton(client: Client, name: string | RegExp): Locator {
  return client.page.getByRole('button', { name, exact: true });
}

export function getTile(client: Client, user: { id: string }): Locator {
  return client.page.getByTestId(`tile-${user.id}`);
}

/** Joins the users one after another, without a browser, so that their join order is known. */
export async function joinPeers(
  connectSocket: (user: TestUser) => Promise<SocketClient>,
  lesson: { id: string },
  users: TestUser[],
): Promise<SocketClient[]> {
  const peers: SocketClient[] = [];
  for (const user of users) {
    const peer = await connectSocket(user);
    await peer.joinRoom(lesson.id);
    peers.push(peer);
  }
  return peers;
}

export async function sendPeerMessage(peer: SocketClient, text: string): Promise<void> {
  const { roomId, spaceId } = peer.snapshot;
  await peer.send('chat:message', { roomId, spaceId, clientId: randomUUID(), text });
}

export async function sendChatMessage(client: Client, text: string): Promise<void> {
  await client.page.getByTestId('message-input').fill(text);
  await getButton(client, 'Send').click();
}

/** Opens the tools sheet and presses one of its buttons. */
export async function pressTool(client: Client, name: string): Promise<void> {
  await client.page.getByTestId('tools-button').click();
  await getButton(client, name).click();
}

/** Closes the sheet by its backdrop, and waits until it is gone. */
export async function closeSheet(client: Client): Promise<void> {
  await expect(async () => {
    await client.page.mouse.click(8, 8);
    await expect(client.page.getByRole('dialog')).toHaveCount(0, { timeout: 2000 });
  }).toPass();
}

/** Holds a name in the groups sheet until it lifts, and moves it over a group without dropping. */
export async function dragMemberOver(
  client: Client,
  member: Locator,
  group: Locator,
): Promise<void> {
  await member.hover();
  await client.page.mouse.down();
  await expect(client.page.getByTestId('lifted-member')).toBeVisible();
  const box = await group.boundingBox();
  if (!box) throw new Error('the target group is not visible');
  await client.page.mouse.move(box.x + box.width * 0.7, box.y + box.height * 0.6, { steps: 8 });
}
