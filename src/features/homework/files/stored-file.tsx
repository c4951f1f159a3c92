import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/icon';
import { showSnackbar } from '@/components/snackbar';
import { useAdapters } from '@/lib/adapters';
import { translateError, useTranslation } from '@/lib/i18n';

import type { FileRef } from '../queries';
import { FileRow } from './file-row';
import { isViewableImage } from './file-rules';
import { ImageViewer } from './image-viewer';
import { useDownload } from './use-download';

const MAX_PREVIEW_SIZE_BYTES = 3 * 1024 * 1024;

interface StoredFileProps {
  file: FileRef;
  /** Downloads a small image without a tap and shows it above its row. */
  hasPreview?: boolean;
  /** Replaces the download icon. */
  action?: ReactNode;
}

/** A file on the server. A tap downloads it once, then opens it. */
export function StoredFile({ file, hasPreview = false, action }: StoredFileProps): ReactNode {
  const t = useTranslation();
  const { files } = useAdapters();
  const isImage = isViewableImage(file.mime);
  const isPreviewed = hasPreview && isImage && file.sizeBytes <= MAX_PREVIEW_SIZE_BYTES;
  const { uri, progress, error, start } = useDownload(file, isPreviewed);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  function openInAnotherApp(localUri: string): void {
    files.open(localUri, file).catch(() => {
      // The viewer is a native Modal, which would cover the snackbar.
      setIsViewerOpen(false);
      showSnackbar(t('homework.files.cannotOpen'));
    });
  }

  async function openFile(): Promise<void> {
    const localUri = await start();
    if (!localUri) return;
    if (isImage) setIsViewerOpen(true);
    else openInAnotherApp(localUri);
  }

  const openIcon = isImage ? 'expand-outline' : 'open-outline';
  const icon = (
    <View className="pr-1">
      <Icon name={uri ? openIcon : 'download-outline'} size={22} color="secondary" />
    </View>
  );
  return (
    <View>
      {isPreviewed && (
        // The row below is the accessible control for the same action.
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={openFile}
          className="mb-1 mt-2 h-56 overflow-hidden rounded-xl bg-well active:opacity-80"
        >
          <Image source={uri} alt="" contentPosition="top" transition={150} style={{ flex: 1 }} />
          <View className="absolute bottom-2 right-2 rounded-full bg-scrim p-2">
            <Icon name="expand-outline" size={18} />
          </View>
        </Pressable>
      )}
      <FileRow
        file={file}
        localUri={isPreviewed ? null : uri}
        progress={progress}
        errorMessage={error ? translateError(error) : undefined}
        onPress={openFile}
        accessory={action || isPreviewed ? undefined : icon}
      >
        {action}
      </FileRow>
      {isViewerOpen && uri && (
        <ImageViewer
          uri={uri}
          name={file.name}
          onShare={() => openInAnotherApp(uri)}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}
