import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { nativePhotos } from './photos';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ASSET = { uri: 'file:///photo.heic', width: 4032, height: 3024 };
const OPTIONS = { width: 720, quality: 0.7 };

function mockManipulator() {
  const image = { saveAsync: jest.fn(async () => ({ base64: '/9j/' })), release: jest.fn() };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

describe('pickImage', () => {
  it.each([
    ['camera', launchCameraAsync],
    ['library', launchImageLibraryAsync],
  ])('returns the image from the %s', async (source, launchPicker) => {
    launchPicker.mockResolvedValueOnce({ canceled: false, assets: [ASSET] });

    expect(await nativePhotos.pickImage(source)).toEqual(ASSET);
  });

  it('returns null when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await nativePhotos.pickImage('library')).toBeNull();
  });
});

describe('encodeJpeg', () => {
  it('converts to a JPEG of the requested width and quality', async () => {
    const { context, image } = mockManipulator();

    expect(await nativePhotos.encodeJpeg(ASSET.uri, OPTIONS)).toBe('/9j/');
    expect(context.resize).toHaveBeenCalledWith({ width: 720 });
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7, base64: true });
  });

  it('releases the native bitmaps when saving fails', async () => {
    const { context, image } = mockManipulator();
    image.saveAsync.mockRejectedValue(new Error('Disk full'));

    await expect(nativePhotos.encodeJpeg(ASSET.uri, OPTIONS)).rejects.toThrow('Disk full');
    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });
});
