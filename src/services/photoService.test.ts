import { photoUploadSchema } from '@soleira/domain';
import sharp from 'sharp';

import { createPhotoUpload } from './photoService';

const NOISE = { type: 'gaussian', mean: 128, sigma: 80 };

async function compressPicture({ width, height, noise = undefined, reportedWidth = width }) {
  const create = { width, height, channels: 3, background: 'navy', ...(noise && { noise }) };
  const original = await sharp({ create }).jpeg({ quality: 95 }).toBuffer();
  const photos = {
    async encodeJpeg(_uri, options) {
      const resized = sharp(original).resize({ width: options.width });
      const bytes = await resized.jpeg({ quality: Math.round(options.quality * 100) }).toBuffer();
      return bytes.toString('base64');
    },
  };
  return createPhotoUpload(photos, { uri: 'file:///photo.heic', width: reportedWidth, height });
}

function readWidths({ fullBase64, thumbnailBase64 }) {
  const readWidth = async (base64) => (await sharp(Buffer.from(base64, 'base64')).metadata()).width;
  return Promise.all([readWidth(fullBase64), readWidth(thumbnailBase64)]);
}

describe('createPhotoUpload', () => {
  it('resizes a camera photo to 1440 px with a thumbnail of 720 px', async () => {
    const upload = await compressPicture({ width: 4032, height: 3024 });

    expect(await readWidths(upload)).toEqual([1440, 720]);
  });

  it('does not enlarge a small image', async () => {
    const upload = await compressPicture({ width: 400, height: 300 });

    expect(await readWidths(upload)).toEqual([400, 400]);
  });

  it('resizes an image whose width the system does not report', async () => {
    const upload = await compressPicture({ width: 2000, height: 1500, reportedWidth: 0 });

    expect(await readWidths(upload)).toEqual([1440, 720]);
  });

  it('fits a portrait of pure noise within the upload limits', async () => {
    const upload = await compressPicture({ width: 1440, height: 1920, noise: NOISE });

    expect(photoUploadSchema.isValidSync(upload)).toBe(true);
  });

  it('refuses an image that is too large at every compression level', async () => {
    const photos = { encodeJpeg: async () => 'A'.repeat(500_000) };

    const result = createPhotoUpload(photos, { uri: 'file:///scroll.png', width: 9, height: 9 });

    await expect(result).rejects.toMatchObject({ reason: 'invalid_photo' });
  });
});
