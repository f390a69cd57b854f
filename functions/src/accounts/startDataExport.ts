import {
  DATA_EXPORT_SECTIONS,
  getPhotoId,
  type CallableResponse,
  type DataExportRecord,
} from '@soleira/domain';

import { buildExportRecord, readExportPage } from './dataExportPages';
import { findDocument, requireDocument } from '../firestore/documents';
import { getPhotos } from '../photos/photoStore';
import type { CallerContext } from '../runtime/context';

/** Returns the caller's profile and the first page of every section. */
export async function startDataExport(
  context: CallerContext
): Promise<CallableResponse<'startDataExport'>> {
  const [profile, firstPages] = await Promise.all([
    readProfile(context),
    Promise.all(DATA_EXPORT_SECTIONS.map((section) => readExportPage(context, section))),
  ]);
  return { profile, firstPages };
}

async function readProfile(context: CallerContext): Promise<DataExportRecord> {
  const user = await requireDocument(context, context.collections.users.doc(context.caller.userId));
  const photo = user.photoUrl
    ? await findDocument(context, getPhotos(context.firestore).doc(getPhotoId(user.photoUrl)))
    : undefined;

  return {
    ...buildExportRecord(user, ['id', 'displayName', 'phone', 'locale', 'createdAt']),
    photoJpegBase64: photo?.full.toString('base64') ?? null,
  };
}
