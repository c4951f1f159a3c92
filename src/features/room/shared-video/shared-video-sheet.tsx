import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import type { Schema } from '@/lib/api';
import { translateError, useTranslation } from '@/lib/i18n';

import {
  closePanel,
  sendRoomCommand,
  showRoomError,
  useIsPanelOpen,
  usePresenceStore,
} from '../presence';
import { RecordingPicker } from './recording-picker';

type VideoChoice = Pick<Schema<'VideoStartCommand'>, 'url' | 'recordingId'>;

async function startVideo(choice: VideoChoice): Promise<void> {
  await sendRoomCommand('video:start', { ...choice, videoId: randomUUID() });
  closePanel('video-picker');
}

/** The server alone decides which links are playable, and its refusal is shown under the field. */
export function SharedVideoSheet(): ReactElement {
  const t = useTranslation();
  const isOpen = useIsPanelOpen('video-picker');
  const isLesson = usePresenceStore((state) => state.kind === 'lesson');
  const [url, setUrl] = useState('');
  const [failure, setFailure] = useState<unknown>();
  const [isStarting, setIsStarting] = useState(false);
  const isBlank = url.trim() === '';

  function changeUrl(text: string): void {
    setUrl(text);
    setFailure(undefined);
  }

  async function submitUrl(): Promise<void> {
    if (isBlank || isStarting) return;
    setIsStarting(true);
    await startVideo({ url }).then(() => changeUrl(''), setFailure);
    setIsStarting(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => closePanel('video-picker')}
      title={t('sharedVideo.title')}
    >
      <TextField
        label={t('sharedVideo.picker.link')}
        placeholder={t('sharedVideo.picker.linkPlaceholder')}
        hint={t('sharedVideo.picker.linkHint')}
        error={failure === undefined ? undefined : translateError(failure)}
        icon="link"
        value={url}
        onChangeText={changeUrl}
        onSubmitEditing={() => void submitUrl()}
        isInSheet
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        right={
          <IconButton
            icon={isBlank ? 'clipboard-outline' : 'close-circle'}
            color={isBlank ? 'accent' : 'secondary'}
            accessibilityLabel={t(
              isBlank ? 'sharedVideo.picker.paste' : 'sharedVideo.picker.clear',
            )}
            onPress={() =>
              isBlank ? void getStringAsync().then(changeUrl, showRoomError) : changeUrl('')
            }
          />
        }
      />
      <Button
        label={t('sharedVideo.picker.start')}
        icon="play"
        disabled={isBlank}
        isLoading={isStarting}
        onPress={() => void submitUrl()}
      />
      {isLesson && (
        <RecordingPicker
          onSelect={(recordingId) => void startVideo({ recordingId }).catch(showRoomError)}
        />
      )}
    </Sheet>
  );
}
