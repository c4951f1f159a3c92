import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { CameraPermissionError, type LocalFile } from '@/lib/adapters/files';

/** Handwriting on a full notebook page stays legible at this size. */
const PHOTO_MAX_SIDE_PIXELS = 2048;
const PHOTO_JPEG_QUALITY = 0.8;

/** Re-encoding saves mobile data, converts HEIC and drops the location in the EXIF data. */
async function compressPhoto(asset: ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > PHOTO_MAX_SIDE_PIXELS) {
    context.resize(
      asset.width > asset.height
        ? { width: PHOTO_MAX_SIDE_PIXELS }
        : { height: PHOTO_MAX_SIDE_PIXELS },
    );
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  image.release();
  context.release();
  const { name, size } = new File(uri);
  return { uri, name, sizeBytes: size, mime: 'image/jpeg' };
}

/** Sequential, because one decoded photo takes about 50 MB of memory. */
async function compressPhotos(assets: ImagePickerAsset[] | null): Promise<LocalFile[]> {
  const photos: LocalFile[] = [];
  for (const asset of assets ?? []) photos.push(await compressPhoto(asset));
  return photos;
}

export async function pickDocuments(): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    name,
    sizeBytes: new File(uri).size,
    mime: mimeType ?? 'application/octet-stream',
  }));
}

export async function pickPhotos(): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
  });
  return compressPhotos(assets);
}

export async function takePhoto(): Promise<LocalFile[]> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new CameraPermissionError();
  const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
  return compressPhotos(assets);
}
