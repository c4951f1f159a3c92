import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { boardColors } from '../../src/lib/theme/tokens';
import type { Schema } from '../harness/schema';
import type { SocketClient } from '../harness/socket-client';

type BoardPoint = [x: number, y: number];
type StrokeOptions = Partial<Schema<'BoardStrokeCommand'>>;

export async function openBoard(page: Page): Promise<void> {
  await page.getByTestId('tools-button').click();
  await page.getByTestId('board-tool').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Returns the 3:4 page's position on the screen, at the initial zoom. */
async function getPageBox(
  page: Page,
): Promise<{ x: number; y: number; width: number; height: number }> {
  const canvas = page.getByTestId('board-canvas');
  await canvas.waitFor();
  const box = (await canvas.boundingBox())!;
  const width = Math.min(box.width, box.height * 0.75);
  const height = width / 0.75;
  return {
    x: box.x + (box.width - width) / 2,
    y: box.y + (box.height - height) / 2,
    width,
    height,
  };
}

/** Presses at the first point and moves through the others, without releasing. */
export async function startDragging(page: Page, points: BoardPoint[]): Promise<void> {
  const box = await getPageBox(page);
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: index ? 4 : 1 });
    if (index === 0) await page.mouse.down();
  }
}

export async function dragOnBoard(page: Page, points: BoardPoint[]): Promise<void> {
  await startDragging(page, points);
  await page.mouse.up();
}

/** Spreads two fingers from the centre of the board to three times their distance. */
export async function pinchBoard(page: Page): Promise<void> {
  const box = await getPageBox(page);
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (offset: number): { id: number; x: number; y: number }[] =>
    [-offset, offset].map((x, id) => ({
      id,
      x: box.x + box.width / 2 + x,
      y: box.y + box.height / 2,
    }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(40),
  });
  for (let offset = 45; offset <= 120; offset += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(offset),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Returns the pen colours that the screen shows near a point of the board. */
async function readPenColors(page: Page, [x, y]: BoardPoint): Promise<string[]> {
  const box = await getPageBox(page);
  const clip = {
    x: box.x + x * box.width - 5,
    y: box.y + y * box.height - 5,
    width: 10,
    height: 10,
  };
  const image = await page.screenshot({ clip });
  const pixels = await page.evaluate(
    async (bytes) => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      return [...context.getImageData(0, 0, bitmap.width, bitmap.height).data];
    },
    [...image],
  );
  const hexPixels: string[] =
    Buffer.from(pixels).toString('hex').toUpperCase().match(/.{8}/g) ?? [];
  const pens = ['black', 'blue', 'red', 'green', 'purple', 'orange'] as const;
  return pens.filter((pen) => hexPixels.includes(`${boardColors[pen].slice(1)}FF`));
}

export async function expectPenColors(
  page: Page,
  point: BoardPoint,
  expected: string[],
): Promise<void> {
  await expect.poll(() => readPenColors(page, point)).toEqual(expected);
}

export async function expectStrokeCount(page: Page, count: number): Promise<void> {
  await expect(page.getByTestId('board-canvas')).toHaveAccessibleName(
    new RegExp(`^Board with ${count} drawing`),
  );
}

/** Draws from a participant without a browser, and returns the stroke's ID. */
export async function sendStroke(
  peer: SocketClient,
  points: number[],
  options: StrokeOptions = {},
): Promise<string> {
  const { roomId, spaceId } = peer.snapshot;
  const id = randomUUID();
  await peer.send('board:stroke', {
    roomId,
    spaceId,
    id,
    tool: 'pen',
    color: 'red',
    size: 3,
    points,
    ...options,
  });
  return id;
}
