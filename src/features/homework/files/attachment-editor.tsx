import { type ReactNode, useState } from 'react';
import { Linking, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow, RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { showSnackbar } from '@/components/snackbar';
import { Text } from '@/components/text';
import { useAdapters } from '@/lib/adapters';
import { CameraPermissionError, type LocalFile } from '@/lib/adapters/files';
import { translate, useTranslation } from '@/lib/i18n';

import { MAX_FILE_COUNT } from '../limits';
import type { FileRef } from '../queries';
import { RemoveButton } from './file-row';
import { applyFileLimits, namePhotos, type Refusal } from './file-rules';
import { StoredFile } from './stored-file';
import { usePendingUploads } from './upload-queue';
import { UploadRow } from './upload-row';

interface AttachmentEditorProps {
  homeworkId: string;
  attachments: FileRef[];
  /** Called for each picked file within the limits. The caller queues its upload. */
  onPick: (file: LocalFile) => void;
  onRemove: (file: FileRef) => void;
}

function showPickerError(error: unknown): void {
  if (error instanceof CameraPermissionError) {
    showSnackbar(translate('homework.files.cameraDenied'), {
      label: translate('homework.files.openSettings'),
      onPress: () => void Linking.openSettings(),
    });
  } else {
    showSnackbar(translate('homework.files.cannotRead'));
  }
}

export function AttachmentEditor(props: AttachmentEditorProps): ReactNode {
  const { homeworkId, attachments, onPick, onRemove } = props;
  const t = useTranslation();
  const { files } = useAdapters();
  const uploads = usePendingUploads(homeworkId);
  const [refusals, setRefusals] = useState<Refusal[]>([]);
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const [activePicker, setActivePicker] = useState<'photo' | 'file'>();
  const names = [...attachments, ...uploads.map(({ file }) => file)].map(({ name }) => name);

  async function attachFiles(
    picker: 'photo' | 'file',
    pickFiles: () => Promise<LocalFile[]>,
  ): Promise<void> {
    setIsPhotoSheetOpen(false);
    setActivePicker(picker);
    try {
      const picked = await pickFiles();
      const named = picker === 'photo' ? namePhotos(picked, names) : picked;
      const result = applyFileLimits(named, names.length);
      setRefusals(result.refusals);
      for (const file of result.accepted) onPick(file);
    } catch (error) {
      showPickerError(error);
    }
    setActivePicker(undefined);
  }

  function removeAttachment(file: FileRef): void {
    setRefusals([]);
    onRemove(file);
  }

  return (
    <View className="gap-3">
      {/* Above the list, because new rows would push it off a small screen. */}
      {refusals.length > 0 && (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          message={refusals
            .map(({ name, reason }) => t(`homework.files.refusals.${reason}`, { name }))
            .join('\n')}
        />
      )}
      {names.length > 0 && (
        <Card className="py-1.5 pl-3 pr-1">
          {attachments.map((file) => (
            <StoredFile
              key={file.id}
              file={file}
              action={<RemoveButton name={file.name} onPress={() => removeAttachment(file)} />}
            />
          ))}
          {uploads.map((upload) => (
            <UploadRow key={upload.id} upload={upload} />
          ))}
        </Card>
      )}
      <View className="flex-row gap-2">
        <Button
          label={t('homework.files.photo')}
          icon="camera-outline"
          variant="secondary"
          size="small"
          className="flex-1"
          isLoading={activePicker === 'photo'}
          disabled={activePicker === 'file'}
          onPress={() => setIsPhotoSheetOpen(true)}
        />
        <Button
          label={t('homework.files.file')}
          icon="attach"
          variant="secondary"
          size="small"
          className="flex-1"
          isLoading={activePicker === 'file'}
          disabled={activePicker === 'photo'}
          onPress={() => attachFiles('file', files.pickDocuments)}
        />
      </View>
      <Text variant="secondary" className="text-center">
        {t('homework.files.limits', { fileCount: names.length, maxFileCount: MAX_FILE_COUNT })}
      </Text>
      <Sheet
        isOpen={isPhotoSheetOpen}
        onClose={() => setIsPhotoSheetOpen(false)}
        title={t('homework.files.addPhoto')}
      >
        <RowGroup>
          <ListRow
            icon="camera-outline"
            label={t('homework.files.takePhoto')}
            onPress={() => attachFiles('photo', files.takePhoto)}
          />
          <ListRow
            icon="images-outline"
            label={t('homework.files.choosePhotos')}
            onPress={() => attachFiles('photo', files.pickPhotos)}
          />
        </RowGroup>
      </Sheet>
    </View>
  );
}
