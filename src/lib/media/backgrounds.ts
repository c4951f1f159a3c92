import { Asset } from 'expo-asset';

import type { BackgroundEffect, MediaAdapters } from '@/lib/adapters/media';

export const PRESET_PICTURES = {
  library: require('../../../assets/backgrounds/library.png') as number,
  classroom: require('../../../assets/backgrounds/classroom.png') as number,
  mountains: require('../../../assets/backgrounds/mountains.png') as number,
  space: require('../../../assets/backgrounds/space.png') as number,
};

export type PresetId = keyof typeof PRESET_PICTURES;
export type Background = 'none' | 'blur' | PresetId | 'gallery';

export const PRESET_IDS = Object.keys(PRESET_PICTURES) as PresetId[];
export const BACKGROUNDS: Background[] = ['none', 'blur', ...PRESET_IDS, 'gallery'];

export async function resolveEffect(
  adapter: MediaAdapters,
  background: Background,
  galleryPictureKey: string | null,
): Promise<BackgroundEffect> {
  if (background === 'none' || background === 'blur') return { mode: background };
  if (background === 'gallery') {
    if (galleryPictureKey === null) throw new Error('background is gallery without a picture key');
    return { mode: 'image', uri: adapter.getGalleryPictureUri(galleryPictureKey) };
  }
  const asset = await Asset.fromModule(PRESET_PICTURES[background]).downloadAsync();
  return { mode: 'image', uri: asset.localUri ?? asset.uri };
}
