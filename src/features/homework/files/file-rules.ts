import type { IconName } from '@/components/icon';
import type { LocalFile } from '@/lib/adapters/files';
import { getLocale, translate } from '@/lib/i18n';

import { MAX_FILE_COUNT, MAX_FILE_SIZE_BYTES } from '../limits';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export interface Refusal {
  name: string;
  reason: 'limit' | 'tooLarge' | 'empty';
}

function findRefusalReason(file: LocalFile, fileCount: number): Refusal['reason'] | undefined {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) return 'tooLarge';
  if (file.sizeBytes === 0) return 'empty';
  return fileCount >= MAX_FILE_COUNT ? 'limit' : undefined;
}

/** Splits picked files by the limits. A refused file does not use up one of the five. */
export function applyFileLimits(
  picked: LocalFile[],
  attachedCount: number,
): { accepted: LocalFile[]; refusals: Refusal[] } {
  const accepted: LocalFile[] = [];
  const refusals: Refusal[] = [];
  for (const file of picked) {
    const reason = findRefusalReason(file, attachedCount + accepted.length);
    if (reason) refusals.push({ name: file.name, reason });
    else accepted.push(file);
  }
  return { accepted, refusals };
}

/** Replaces the camera's names with "Photo 1.jpg" and so on, skipping the names in `usedNames`. */
export function namePhotos(photos: LocalFile[], usedNames: string[]): LocalFile[] {
  let number = 0;
  return photos.map((photo) => {
    const extension = /\.\w+$/.exec(photo.name)?.[0] ?? '';
    let name: string;
    do {
      number += 1;
      name = translate('homework.files.photoName', { number }) + extension;
    } while (usedNames.includes(name));
    return { ...photo, name };
  });
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) {
    return translate('homework.files.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) });
  }
  const size = (sizeBytes / MEGABYTE).toLocaleString(getLocale(), { maximumFractionDigits: 1 });
  return translate('homework.files.megabytes', { size });
}

/** Whether the app shows the file itself. Other types go to another app. */
export function isViewableImage(mime: string): boolean {
  return ['image/jpeg', 'image/png', 'image/webp', 'image/gif'].includes(mime);
}

export function getFileIcon(mime: string): IconName {
  if (mime.startsWith('image/')) return 'image';
  if (mime.startsWith('audio/')) return 'musical-notes';
  return mime.startsWith('video/') ? 'videocam' : 'document-text';
}
