import { object, string } from 'yup';

import { MAX_IMPORT_BYTES, type ImportRow } from './memberImport';
import { MEMBERSHIP_STATUSES, ROLES } from './membership';
import type { ErrorCode } from '../common/DomainError';
import {
  booleanField,
  createEnumField,
  createListField,
  idField,
  integerField,
  nameField,
  textField,
  type EmptyResponse,
} from '../common/fields';
import { phoneField } from '../common/phone';
import { MAX_CREDIT_MINUTES } from '../credits/api';
import { MAX_DOORS_PER_SPACE } from '../doors/door';
import { getBase64Length } from '../photos/photo';

const MAX_FILE_NAME_LENGTH = 255;
const BASE64_PATTERN = /^[A-Za-z0-9+/]*={0,2}$/;

const roleField = createEnumField(ROLES);
const doorIdsField = createListField(idField).max(MAX_DOORS_PER_SPACE);
const allowanceField = integerField.min(0).max(MAX_CREDIT_MINUTES).optional();

export const memberRequestSchemas = {
  createMembership: object({
    spaceId: idField,
    phone: phoneField,
    displayName: nameField,
    role: roleField,
    usesCredits: booleanField,
    doorIds: doorIdsField,
    monthlyAllowanceMinutes: allowanceField,
  }),
  updateMembership: object({
    spaceId: idField,
    userId: idField,
    role: roleField.optional(),
    status: createEnumField(MEMBERSHIP_STATUSES).optional(),
    usesCredits: booleanField.optional(),
    displayName: nameField.min(1).optional(),
  }),
  importMembers: object({
    spaceId: idField,
    fileName: string().required().max(MAX_FILE_NAME_LENGTH),
    contentBase64: textField.max(getBase64Length(MAX_IMPORT_BYTES)).matches(BASE64_PATTERN),
    dryRun: booleanField,
    /** Required when several sheets of a workbook list people. */
    sheetName: string().max(MAX_FILE_NAME_LENGTH),
    doorIds: doorIdsField.optional(),
    usesCredits: booleanField.optional(),
    monthlyAllowanceMinutes: allowanceField,
    /** Becomes the `targetId` of the import's audit entry, which a client can watch for progress. */
    importId: idField.optional(),
  }),
};

export interface MemberResponses {
  createMembership: { userId: string };
  updateMembership: EmptyResponse;
  importMembers: { rows: ImportRow[] };
}

export const memberErrorCodes = {
  already_member: 'already-exists',
  member_removed: 'failed-precondition',
  last_manager: 'failed-precondition',
  import_format_unsupported: 'invalid-argument',
  import_file_too_large: 'invalid-argument',
  import_workbook_too_large: 'invalid-argument',
  import_workbook_unreadable: 'invalid-argument',
  import_encoding_invalid: 'invalid-argument',
  import_quotes_invalid: 'invalid-argument',
  import_columns_missing: 'invalid-argument',
  import_columns_ambiguous: 'invalid-argument',
  import_sheet_ambiguous: 'invalid-argument',
  import_empty: 'invalid-argument',
  import_row_limit: 'invalid-argument',
} as const satisfies Record<string, ErrorCode>;
