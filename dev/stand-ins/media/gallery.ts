import { launchImageLibraryAsync } from 'expo-image-picker';

const PICTURE_SIDE = 960;

/** Resolves to a data URL, which outlives a reload as a phone's copied file does. */
export async function pickGalleryPicture(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const file = assets?.[0].file;
  if (!file) return null;

  const picture = await createImageBitmap(file, { resizeWidth: PICTURE_SIDE });
  const { width, height } = picture;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(picture, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.8);
}
