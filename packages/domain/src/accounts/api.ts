import { object } from 'yup';

import { dataExportCursorSchema, type DataExportPage, type DataExportRecord } from './dataExport';
import { idField, type EmptyResponse } from '../common/fields';
import { photoUploadSchema } from '../photos/photo';

export const accountRequestSchemas = {
  continueDataExport: dataExportCursorSchema,
  deleteAccount: object({}),
  removeProfilePhoto: object({}),
  setProfilePhoto: object({ photo: photoUploadSchema }),
  signOutDevice: object({ deviceId: idField }),
  startDataExport: object({}),
};

export interface AccountResponses {
  continueDataExport: DataExportPage;
  deleteAccount: EmptyResponse;
  removeProfilePhoto: EmptyResponse;
  setProfilePhoto: { photoUrl: string };
  signOutDevice: EmptyResponse;
  startDataExport: { profile: DataExportRecord; firstPages: DataExportPage[] };
}
