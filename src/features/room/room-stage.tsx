import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BoardStage } from './board';
import { GroupsOverview } from './breakout';
import { HandBadge } from './hands';
import { ExpectedAttendees } from './people';
import {
  selectIsAlone,
  useAreGroupsRunning,
  useIsHost,
  useIsInGroup,
  useLayoutStore,
  usePresenceStore,
} from './presence';
import { ReactionOverlay } from './reactions';
import { SharedVideoStage } from './shared-video';
import { TileGrid } from './tiles';

/**
 * Arranges the tiles around the board or the shared video. Each part keeps its position among its
 * siblings, so that a change of stage or of full screen remounts none of the others.
 */
export function RoomStage(): ReactElement {
  const stage = useLayoutStore((state) => state.stage);
  const isFullScreen = useLayoutStore((state) => state.isFullScreen);
  const isAlone = usePresenceStore(selectIsAlone);
  const isHost = useIsHost();
  const isInGroup = useIsInGroup();
  const isHostOutsideGroups = useAreGroupsRunning() && isHost && !isInGroup;

  // A shared video cannot play while groups run. It is back on the stage after "Return all".
  if (isHostOutsideGroups && stage !== 'board') return <GroupsOverview Badge={HandBadge} />;
  return (
    <>
      {stage === 'video' && (
        <View className={isFullScreen ? 'flex-1' : 'shrink px-3 pb-2'}>
          <SharedVideoStage />
        </View>
      )}
      {!isFullScreen && (
        <View
          className={
            stage === 'board' ? 'h-[18%] max-h-[132px] min-h-[100px]' : 'min-h-[88px] flex-1'
          }
        >
          <TileGrid Badge={HandBadge} />
          {stage === 'video' && <ReactionOverlay />}
        </View>
      )}
      {stage === 'board' && (
        <View className={isFullScreen ? 'flex-1' : 'flex-1 px-3 pb-2'}>
          <BoardStage />
        </View>
      )}
      {stage === null && isAlone && (isHost || isInGroup) && <ExpectedAttendees />}
      {stage !== 'video' && <ReactionOverlay />}
    </>
  );
}
