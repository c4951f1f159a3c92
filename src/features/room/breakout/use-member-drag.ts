import { type RefObject, useEffect, useRef, useState } from 'react';
import type { LayoutRectangle, View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { playHaptic } from '@/lib/haptics';

interface Point {
  x: number;
  y: number;
}

/** Window coordinates, measured when the drag started. */
interface DragGeometry {
  chip: LayoutRectangle;
  viewport: LayoutRectangle;
  cards: LayoutRectangle[];
  startScrollOffset: number;
}

interface MemberDragOptions {
  viewportRef: RefObject<View | null>;
  cardsRef: RefObject<(View | null)[]>;
  scrollOffsetRef: RefObject<number>;
  scrollTo: (offset: number) => void;
  onDrop: (participantId: string, groupIndex: number) => void;
}

export interface MemberDrag {
  draggedId: string | null;
  /** The index of the group under the dragged chip, or -1. */
  targetIndex: number;
  /** The dragged chip's top left corner within the viewport. */
  position: SharedValue<Point>;
  start: (participantId: string, chip: View | null) => void;
  move: (translation: Point) => void;
  finish: (isDropped: boolean) => void;
}

const AUTO_SCROLL_EDGE = 28;
const AUTO_SCROLL_STEP = 12;
const AUTO_SCROLL_INTERVAL_MS = 32;
const EMPTY_RECTANGLE = { x: 0, y: 0, width: 0, height: 0 };

function measureView(view: View | null): Promise<LayoutRectangle> {
  return new Promise((resolve) => {
    if (view) view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
    else resolve(EMPTY_RECTANGLE);
  });
}

function getChipCenterY({ chip }: DragGeometry, translation: Point): number {
  return chip.y + chip.height / 2 + translation.y;
}

/** Tracks a chip dragged over a scrolling list of group cards, which scrolls near its edges. */
export function useMemberDrag(options: MemberDragOptions): MemberDrag {
  const { viewportRef, cardsRef, scrollOffsetRef, scrollTo, onDrop } = options;
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const [targetIndex, setTargetIndex] = useState(-1);
  const position = useSharedValue<Point>({ x: 0, y: 0 });
  const dragRef = useRef<{
    participantId: string;
    translation: Point;
    geometry?: DragGeometry;
    scrollTimer?: ReturnType<typeof setInterval>;
  }>(null);

  useEffect(() => () => clearInterval(dragRef.current?.scrollTimer), []);

  function findTargetIndex(): number {
    if (!dragRef.current?.geometry) return -1;
    const { geometry, translation } = dragRef.current;
    const scrollDistance = scrollOffsetRef.current - geometry.startScrollOffset;
    const y = getChipCenterY(geometry, translation) + scrollDistance;
    return geometry.cards.findIndex((card) => y >= card.y && y < card.y + card.height);
  }

  function move(translation: Point): void {
    const drag = dragRef.current;
    if (!drag) return;
    drag.translation = translation;
    if (!drag.geometry) return;
    const { chip, viewport } = drag.geometry;
    position.set({
      x: chip.x - viewport.x + translation.x,
      y: chip.y - viewport.y + translation.y,
    });
    setTargetIndex(findTargetIndex());
  }

  function scrollNearEdge(geometry: DragGeometry, translation: Point): void {
    const y = getChipCenterY(geometry, translation) - geometry.viewport.y;
    const offset = scrollOffsetRef.current;
    if (y < AUTO_SCROLL_EDGE) scrollTo(Math.max(0, offset - AUTO_SCROLL_STEP));
    else if (y > geometry.viewport.height - AUTO_SCROLL_EDGE) scrollTo(offset + AUTO_SCROLL_STEP);
    setTargetIndex(findTargetIndex());
  }

  async function start(participantId: string, chipView: View | null): Promise<void> {
    dragRef.current = { participantId, translation: { x: 0, y: 0 } };
    const drag = dragRef.current;
    const views = [chipView, viewportRef.current, ...cardsRef.current];
    const [chip, viewport, ...cards] = await Promise.all(views.map(measureView));
    if (dragRef.current !== drag) return;

    const geometry = { chip, viewport, cards, startScrollOffset: scrollOffsetRef.current };
    drag.geometry = geometry;
    drag.scrollTimer = setInterval(
      () => scrollNearEdge(geometry, drag.translation),
      AUTO_SCROLL_INTERVAL_MS,
    );
    move(drag.translation);
    setDraggedId(participantId);
    playHaptic();
  }

  function finish(isDropped: boolean): void {
    const drag = dragRef.current;
    const groupIndex = findTargetIndex();
    clearInterval(drag?.scrollTimer);
    dragRef.current = null;
    setDraggedId(null);
    setTargetIndex(-1);
    if (drag && isDropped && groupIndex >= 0) onDrop(drag.participantId, groupIndex);
  }

  return { draggedId, targetIndex, position, start, move, finish };
}
