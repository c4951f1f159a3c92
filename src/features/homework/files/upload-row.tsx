import type { ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { translateError, useTranslation } from '@/lib/i18n';

import { FileRow, RemoveButton } from './file-row';
import { type PendingUpload, removeUpload, retryUpload } from './upload-queue';

export function UploadRow({ upload }: { upload: PendingUpload }): ReactNode {
  const t = useTranslation();
  const { id, file, progress, error } = upload;
  const isMissing = error?.code === 'file_unavailable';

  function describeError(): string | undefined {
    if (!error) return undefined;
    if (isMissing) return t('homework.files.missing');
    return error.isTransient ? t('homework.files.uploadInterrupted') : translateError(error);
  }

  return (
    <FileRow
      file={file}
      localUri={isMissing ? null : file.uri}
      progress={progress}
      errorMessage={describeError()}
    >
      {error && !isMissing && (
        <IconButton
          icon="refresh"
          color="accent"
          accessibilityLabel={t('homework.files.retry', { name: file.name })}
          onPress={() => retryUpload(id)}
        />
      )}
      <RemoveButton name={file.name} onPress={() => removeUpload(id)} />
    </FileRow>
  );
}
