import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, View } from 'react-native';

import { cancelConfirmation } from '@/components/confirm-dialog';
import { Screen } from '@/components/screen';
import { hideSnackbar } from '@/components/snackbar';

import { BoardShortcut } from './board';
import { GroupsSheet, GroupsShortcuts } from './breakout';
import { ChatButton, ChatPanel } from './chat';
import {
  AutoEndNotice,
  HostAbsentNotice,
  LeaveSheet,
  ReconnectingOverlay,
  ReconnectingNotice,
  useBackButton,
} from './connection';
import {
  CameraButton,
  DevicesSheet,
  IncomingVideoShortcut,
  MicrophoneButton,
  useMediaIssueSnackbar,
} from './devices';
import { HandBadge, HandButton } from './hands';
import { LocksSheet, LocksShortcut } from './moderation';
import { PeopleSheet } from './people-sheet';
import { PollSheet, PollShortcut } from './polls';
import { useIsPanelOpen, useLayoutStore } from './presence';
import { ReactionButton, ReactionPicker } from './reactions';
import { RecordingIndicator } from './recording';
import { RoomHeader } from './room-header';
import { RoomStage } from './room-stage';
import { SharedVideoSheet, SharedVideoShortcut } from './shared-video';
import { ToolsButton, ToolsSheet } from './tools-sheet';

interface LiveRoomProps {
  /** The socket or the media has been down for too long, so the Lobby is offered. */
  hasTimedOut: boolean;
  onExit: () => void;
  onReturnToLobby: () => void;
}

/** Each shortcut renders only when it applies; with none the row has no height. */
function Shortcuts(): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-3"
    >
      <GroupsShortcuts />
      <PollShortcut />
      <SharedVideoShortcut />
      <BoardShortcut />
      <LocksShortcut />
      <IncomingVideoShortcut />
    </ScrollView>
  );
}

function ControlBar(): ReactElement {
  // Under the chat the bar keeps its height but has no controls for a screen reader to find.
  if (useIsPanelOpen('chat')) return <View className="mb-2 h-[66px]" />;
  return (
    <View className="mx-3 mb-2 h-[66px] flex-row items-center justify-between gap-1 rounded-bar border border-line bg-control-bar px-2">
      <MicrophoneButton />
      <CameraButton />
      <HandButton />
      <ReactionButton />
      <ChatButton />
      <ToolsButton />
    </View>
  );
}

/** A question or a message about the room has no meaning once the user is out of it. */
function dismissOverlays(): void {
  cancelConfirmation();
  hideSnackbar();
}

export function LiveRoom({ onExit, ...reconnecting }: LiveRoomProps): ReactElement {
  const isFullScreen = useLayoutStore((state) => state.isFullScreen);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useBackButton(onExit);
  useMediaIssueSnackbar();
  useEffect(() => dismissOverlays, []);

  return (
    <View className="flex-1" testID="room-screen">
      <Screen variant="flat">
        {isFullScreen ? (
          <RecordingIndicator className="mx-3 my-1 self-start" />
        ) : (
          <RoomHeader onExit={onExit} />
        )}
        <ReconnectingNotice {...reconnecting} />
        <AutoEndNotice />
        <HostAbsentNotice />
        {!isFullScreen && <Shortcuts />}
        <View className="flex-1">
          <RoomStage />
          <ReconnectingOverlay {...reconnecting} />
          <ReactionPicker />
        </View>
        {!isFullScreen && <ControlBar />}
      </Screen>
      <ChatPanel />
      <ToolsSheet />
      <PeopleSheet />
      <DevicesSheet />
      <LocksSheet />
      <GroupsSheet Badge={HandBadge} />
      <PollSheet />
      <SharedVideoSheet />
      <LeaveSheet onExit={onExit} />
    </View>
  );
}
