import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

/** The dimensions are 0 or less when the system does not know them. */
export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export interface PhotosGateway {
  /** Returns null if the user cancels. The camera needs its permission; the library needs none. */
  pickImage(source: PhotoSource): Promise<PickedImage | null>;
  /** Returns an upright base64 JPEG without the original's metadata. `quality` is from 0 to 1. */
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
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      const { base64 } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
        base64: true,
      });
      if (!base64) throw new Error(`saveAsync returned no base64 data for ${uri}`);
      return base64;
    } finally {
      image?.release();
      context.release();
    }
  },
};
