import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export interface PhotosGateway {
  /** Returns null if the user cancels. The camera needs its permission; the library needs none. */
  pickImage(source: PhotoSource): Promise<PickedImage | null>;
  /** Returns the image as a base64 JPEG of the given width. `quality` is from 0 to 1. */
  encodeJpeg(uri: string, options: { width: number; quality: number }): Promise<string>;
}

export const nativePhotos: PhotosGateway = {
  async pickImage(source) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: ['images'] });
    return assets?.[0] ?? null;
  },

  async encodeJpeg(uri, { width, quality }) {
    const context = ImageManipulator.manipulate(uri).resize({ width });
    const image = await context.renderAsync();
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    image.release();
    context.release();
    if (!base64) throw new Error(`saveAsync returned no base64 data for ${uri}`);
    return base64;
  },
};
