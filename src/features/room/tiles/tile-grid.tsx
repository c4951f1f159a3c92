import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, View } from 'react-native';

import { usePresenceStore, useSelfId } from '../presence';
import { PAGE_INDICATOR_HEIGHT, PageIndicator } from './page-indicator';
import { layOutPages, type Size, TILE_GAP, type TilePage } from './page-layout';
import { ParticipantTile, type TileBadge } from './participant-tile';
import { SpeakerChip } from './speaker-chip';
import { useTileOrder } from './use-tile-order';

interface TileGridProps {
  /** Drawn in the top left corner of each tile. */
  Badge: TileBadge;
}

const GUTTER = 12;

/** Returns the pages for a box of `size`, leaving room for the indicator if there are several. */
function usePages({ width, height }: Size): TilePage[] {
  const order = useTileOrder();
  const hostId = usePresenceStore((state) => state.host.id);
  const selfId = useSelfId();

  return useMemo(() => {
    // The host's own grid features nobody, which shows one more student on the first page.
    const isFeatured = order[0] === hostId && hostId !== selfId;
    const layOut = (bottomMargin: number): TilePage[] =>
      layOutPages(order, { width: width - 2 * GUTTER, height: height - bottomMargin }, isFeatured);
    const pages = layOut(TILE_GAP);
    return pages.length === 1 ? pages : layOut(PAGE_INDICATOR_HEIGHT);
  }, [order, hostId, selfId, width, height]);
}

function TilePager({ size, Badge }: TileGridProps & { size: Size }): ReactElement {
  const pages = usePages(size);
  const scrollRef = useRef<ScrollView>(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const pageIndex = Math.min(scrolledIndex, pages.length - 1);
  const { width } = size;

  // With another page size, the previous offset would show arbitrary participants.
  const firstPageLength = pages[0].length;
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [firstPageLength, width]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setScrolledIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)));
  }

  function selectPage(index: number): void {
    scrollRef.current?.scrollTo({ x: index * width, animated: Math.abs(index - pageIndex) === 1 });
  }

  return (
    <View className="absolute inset-0">
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        scrollEnabled={pages.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={handleScroll}
        className="flex-1"
      >
        {pages.map((page, index) => (
          <View key={index} aria-hidden={index !== pageIndex} className="h-full" style={{ width }}>
            {Math.abs(index - pageIndex) <= 1 &&
              page.map((frame) => (
                <ParticipantTile
                  key={frame.participantId}
                  {...frame}
                  left={frame.left + GUTTER}
                  isVisible={index === pageIndex}
                  Badge={Badge}
                />
              ))}
          </View>
        ))}
      </ScrollView>
      {pages.length > 1 && (
        <>
          <PageIndicator pageIndex={pageIndex} pageCount={pages.length} onSelectPage={selectPage} />
          <SpeakerChip pages={pages} pageIndex={pageIndex} onSelectPage={selectPage} />
        </>
      )}
    </View>
  );
}

/** Fills its parent with pages of tiles: a grid, or a single row when the parent is low. */
export function TileGrid({ Badge }: TileGridProps): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="tile-grid"
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && size.width > 0 && <TilePager size={size} Badge={Badge} />}
    </View>
  );
}
