import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useTranslation } from '@/lib/i18n';

import { BoardTool } from './board';
import { GroupsTool } from './breakout';
import { EndRoomButton } from './connection';
import { DataSaverRow, DevicesRow, FlipCameraTool, IncomingVideoRow } from './devices';
import { LocksRow, MuteAllTool } from './moderation';
import { PeopleTool } from './people-sheet';
import { PollTool } from './polls';
import {
  closePanel,
  ControlButton,
  openPanel,
  useIsHost,
  useIsPanelOpen,
  useRoomKind,
} from './presence';
import { RecordingTool } from './recording';
import { SharedVideoTool } from './shared-video';

export function ToolsButton(): ReactElement {
  const t = useTranslation();
  return (
    <ControlButton
      icon="grid"
      label={t(`room.tools.${useRoomKind()}`)}
      onPress={() => openPanel('tools')}
      testID="tools-button"
    />
  );
}

export function ToolsSheet(): ReactElement {
  const t = useTranslation();
  const isOpen = useIsPanelOpen('tools');
  const kind = useRoomKind();
  const isHost = useIsHost();
  const isModerator = isHost && kind === 'lesson';

  return (
    <Sheet isOpen={isOpen} onClose={() => closePanel('tools')} title={t(`room.tools.${kind}`)}>
      <View className="flex-row flex-wrap gap-2">
        <BoardTool />
        <PollTool />
        <GroupsTool />
        <SharedVideoTool />
        {isModerator && <MuteAllTool />}
        <RecordingTool />
        {!isHost && <PeopleTool />}
        {!isHost && <FlipCameraTool />}
      </View>
      <RowGroup>
        {isModerator && <LocksRow />}
        <DevicesRow />
        <DataSaverRow />
        <IncomingVideoRow />
      </RowGroup>
      {isHost && <EndRoomButton />}
    </Sheet>
  );
}
