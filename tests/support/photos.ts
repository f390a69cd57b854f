import sharp from 'sharp';

function createJpegBase64(size) {
  const image = sharp({ create: { width: size, height: size, channels: 3, background: 'navy' } });
  return image
    .jpeg()
    .toBuffer()
    .then((bytes) => bytes.toString('base64'));
}

export async function createPhotoUpload() {
  return { fullBase64: await createJpegBase64(64), thumbnailBase64: await createJpegBase64(8) };
}
