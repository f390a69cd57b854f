import { DomainError, SHEET_NAME_SEPARATOR, type ImportRow } from '@soleira/domain';
import { useState } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { importMembers, pickMemberFile, type MemberFile } from '../../services/memberImportService';
import { useAction } from '../useAction';

export interface ImportPreview {
  importId: string;
  file: MemberFile;
  rows: ImportRow[];
}

/** Picks a file and asks the server what importing it would do. */
export function useImportPreview(spaceId: string, onPreview: (preview: ImportPreview) => void) {
  const runtime = useRuntime();
  const [pickedFile, setPickedFile] = useState<MemberFile | null>(null);

  /** With `sheetName`, previews that sheet of the workbook that was picked last. */
  const fileCheck = useAction(async (sheetName?: string) => {
    const file =
      pickedFile && sheetName ? { ...pickedFile, sheetName } : await pickMemberFile(runtime);
    if (!file) return;
    setPickedFile(file);
    const rows = await importMembers(runtime, { spaceId, ...file, dryRun: true });
    onPreview({ importId: runtime.gateways.system.generateUuid(), file, rows });
  });

  return { fileCheck, sheetNames: listAmbiguousSheets(fileCheck.error) };
}

function listAmbiguousSheets(error: unknown): string[] | undefined {
  const isAmbiguous = error instanceof DomainError && error.reason === 'import_sheet_ambiguous';
  return isAmbiguous ? String(error.details.sheetNames).split(SHEET_NAME_SEPARATOR) : undefined;
}
