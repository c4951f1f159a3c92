import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The longest side of a camera frame. A larger picture would only cost memory. */
const MAX_SHORT_SIDE = 960;

function getPictureDirectory(): Directory {
  return new Directory(Paths.document, 'backgrounds');
}

/** The key is a file name, because iOS moves the document directory when the app is updated. */
export function getGalleryPictureUri(key: string): string {
  return new File(getPictureDirectory(), key).uri;
}

/** Stores an upright, scaled copy of the chosen picture in place of the previous one. */
export async function pickGalleryPicture(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  if (!assets) return null;

  const [{ uri, width, height }] = assets;
  const context = ImageManipulator.manipulate(uri);
  if (Math.min(width, height) > MAX_SHORT_SIDE) {
    context.resize(width < height ? { width: MAX_SHORT_SIDE } : { height: MAX_SHORT_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  image.release();
  context.release();

  const directory = getPictureDirectory();
  directory.create({ idempotent: true });
  const previousFiles = directory.list();
  const key = `${randomUUID()}.jpg`;
  new File(saved.uri).move(new File(directory, key));
  previousFiles.forEach((file) => file.delete());
  return key;
}
