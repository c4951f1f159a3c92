import { create } from 'zustand';

import { showSnackbar } from '@/components/snackbar';
import type { Schema } from '@/lib/api';
import { translate, translateError } from '@/lib/i18n';

import { type RoomModule, selectIsHost, usePresenceStore } from '../presence';

export const useRecordingStore = create(() => ({ isRecording: false }));

function describeChange({ isRecording, stopReason }: Schema<'RecordingEvent'>): string {
  if (isRecording) return translate('recordings.room.started');
  const stopped = translate('recordings.room.stopped');
  const isHost = selectIsHost(usePresenceStore.getState());
  return stopReason && isHost ? `${stopped} ${translateError(stopReason)}` : stopped;
}

export const recordingModule: RoomModule = {
  applySnapshot: (snapshot) =>
    useRecordingStore.setState({ isRecording: snapshot.isRecording ?? false }),
  events: {
    'recording:state': (event) => {
      useRecordingStore.setState({ isRecording: event.isRecording });
      showSnackbar(describeChange(event));
    },
  },
  reset: () => useRecordingStore.setState({ isRecording: false }),
};
