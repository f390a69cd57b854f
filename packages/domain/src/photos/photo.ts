import { object, string, type InferType } from 'yup';

import type { ErrorCode } from '../common/DomainError';

export const MAX_PHOTO_BYTES = 300 * 1024;
export const MAX_THUMBNAIL_BYTES = 60 * 1024;

export type PhotoSize = 'full' | 'thumbnail';

export const photoErrorCodes = {
  invalid_photo: 'invalid-argument',
} as const satisfies Record<string, ErrorCode>;

export function getBase64Length(byteCount: number): number {
  return Math.ceil(byteCount / 3) * 4;
}

/** Two JPEG files of one picture, resized by the phone. */
export const photoUploadSchema = object({
  fullBase64: string().required().max(getBase64Length(MAX_PHOTO_BYTES)),
  thumbnailBase64: string().required().max(getBase64Length(MAX_THUMBNAIL_BYTES)),
});
export type PhotoUpload = InferType<typeof photoUploadSchema>;

const PHOTO_URL_PREFIX = 'getPhoto?id=';

/** Stored URLs are relative to the functions' base URL, so data survives a change of host. */
export function buildPhotoUrl(photoId: string): string {
  return `${PHOTO_URL_PREFIX}${photoId}`;
}

export function getPhotoId(photoUrl: string): string {
  return photoUrl.slice(PHOTO_URL_PREFIX.length);
}

export function resolvePhotoUrl(functionsUrl: string, photoUrl: string, size: PhotoSize): string {
  return `${functionsUrl}/${photoUrl}&size=${size}`;
}
