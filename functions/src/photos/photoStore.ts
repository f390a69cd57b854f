import { randomUUID } from 'node:crypto';

import {
  buildPhotoUrl,
  DomainError,
  getPhotoId,
  type PhotoSize,
  type PhotoUpload,
} from '@soleira/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../firestore/collections';
import type { TransactionScope } from '../runtime/transaction';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_END = Buffer.from([0xff, 0xd9]);

interface Photo extends Record<PhotoSize, Buffer> {
  id: string;
  createdAt: number;
}

export function getPhotos(firestore: Firestore): CollectionReference<Photo> {
  return getCollection(firestore, 'photos');
}

/** Stores a photo and returns its URL. Only an unguessable `id` protects it from strangers. */
export function addPhoto(
  scope: TransactionScope,
  upload: PhotoUpload,
  id: string = randomUUID()
): string {
  scope.transaction.create(getPhotos(scope.firestore).doc(id), {
    id,
    full: decodeJpeg('fullBase64', upload.fullBase64),
    thumbnail: decodeJpeg('thumbnailBase64', upload.thumbnailBase64),
    createdAt: scope.now,
  });
  return buildPhotoUrl(id);
}

export function deletePhoto(scope: TransactionScope, photoUrl: string): void {
  scope.transaction.delete(getPhotos(scope.firestore).doc(getPhotoId(photoUrl)));
}

function decodeJpeg(field: string, base64: string): Buffer {
  const bytes = Buffer.from(base64, 'base64');
  const hasJpegMarkers =
    bytes.subarray(0, JPEG_START.length).equals(JPEG_START) &&
    bytes.subarray(-JPEG_END.length).equals(JPEG_END);
  if (!hasJpegMarkers) {
    throw new DomainError('invalid_photo', `${field} must be a complete JPEG file`, { field });
  }
  return bytes;
}
