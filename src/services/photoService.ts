import {
  DomainError,
  getBase64Length,
  MAX_PHOTO_BYTES,
  MAX_THUMBNAIL_BYTES,
  type PhotoSize,
  type PhotoUpload,
} from '@soleira/domain';

import type { PhotosGateway, PickedImage } from '../gateways/photos';

const LIMITS_BY_SIZE: Record<PhotoSize, { maxWidth: number; maxByteCount: number }> = {
  full: { maxWidth: 1440, maxByteCount: MAX_PHOTO_BYTES },
  // The rooms list shows a thumbnail at the full width of the screen.
  thumbnail: { maxWidth: 720, maxByteCount: MAX_THUMBNAIL_BYTES },
};

/** A JPEG's size depends on its content, so these are tried in order until one fits. */
const COMPRESSION_LEVELS = [
  { scale: 1, quality: 0.7 },
  { scale: 1, quality: 0.45 },
  { scale: 0.75, quality: 0.45 },
  { scale: 0.5, quality: 0.45 },
  { scale: 0.25, quality: 0.45 },
];

export async function createPhotoUpload(
  photos: PhotosGateway,
  image: PickedImage
): Promise<PhotoUpload> {
  // Sequential, because each encoding holds the decoded original in memory.
  const fullBase64 = await encodeWithinLimit(photos, image, 'full');
  const thumbnailBase64 = await encodeWithinLimit(photos, image, 'thumbnail');
  return { fullBase64, thumbnailBase64 };
}

async function encodeWithinLimit(
  photos: PhotosGateway,
  image: PickedImage,
  size: PhotoSize
): Promise<string> {
  const { maxWidth, maxByteCount } = LIMITS_BY_SIZE[size];
  const baseWidth = image.width > 0 ? Math.min(image.width, maxWidth) : maxWidth;

  for (const { scale, quality } of COMPRESSION_LEVELS) {
    const width = Math.ceil(baseWidth * scale);
    const base64 = await photos.encodeJpeg(image.uri, { width, quality });
    if (base64.length <= getBase64Length(maxByteCount)) return base64;
  }
  throw new DomainError(
    'invalid_photo',
    `The ${size} JPEG of a ${image.width}×${image.height} image exceeds ${maxByteCount} bytes`
  );
}
