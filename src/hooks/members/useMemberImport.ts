import { countImportRows, type Door, type ImportRow } from '@soleira/domain';
import { useState } from 'react';
import { useForm, useFormContext } from 'react-hook-form';

import {
  buildEnrollmentRequest,
  enrollmentFormSchema,
  getDefaultEnrollment,
  type EnrollmentValues,
} from './enrollmentForm';
import type { ImportPreview } from './useImportPreview';
import { useRuntime } from '../../context/RuntimeContext';
import { buildImportProgressQuery, importMembers } from '../../services/memberImportService';
import { createFormResolver } from '../../utils/createFormResolver';
import { useAction } from '../useAction';
import { useLiveList } from '../useLiveData';

export type MemberImport = ReturnType<typeof useMemberImport>;

export function useImportForm(doors: Door[]) {
  return useForm({
    resolver: createFormResolver(enrollmentFormSchema),
    defaultValues: getDefaultEnrollment(doors),
  });
}

/**
 * Imports a previewed file with the values of the enclosing `FormProvider`. A retry reuses
 * `importId`, so `addedCount` spans all attempts.
 */
export function useMemberImport(spaceId: string, preview: ImportPreview, doors: Door[]) {
  const { importId, file } = preview;
  const runtime = useRuntime();
  const [resultRows, setResultRows] = useState<ImportRow[]>();
  const progress = useLiveList(buildImportProgressQuery(runtime.firestore, spaceId, importId));
  const form = useFormContext<EnrollmentValues>();

  const submission = useAction(async () => {
    const enrollment = buildEnrollmentRequest(form.getValues(), doors);
    setResultRows(
      await importMembers(runtime, { spaceId, importId, ...file, ...enrollment, dryRun: false })
    );
  });

  const newCount = countImportRows(preview.rows, 'new');
  // Either the response or the last progress snapshot can arrive first.
  const addedCount = Math.max(
    Number(progress.data?.[0]?.changes.memberCount ?? 0),
    countImportRows(resultRows ?? [], 'new')
  );
  const isResponseLost = submission.error !== null && addedCount >= newCount;

  return {
    form,
    submission: { ...submission, run: () => void form.handleSubmit(submission.run)() },
    newCount,
    addedCount,
    isComplete: resultRows !== undefined || isResponseLost,
  };
}
