import type { Door } from '@soleira/domain';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { FileStep } from './FileStep';
import { PreviewedFileSteps } from './PreviewedFileSteps';
import type { ImportPreview } from '../../../../../hooks/members/useImportPreview';
import { useImportForm } from '../../../../../hooks/members/useMemberImport';

/** Owns the form, so the doors and the credit plan are still there after choosing another file. */
export function ImportSteps({ spaceId, doors }: { spaceId: string; doors: Door[] }) {
  const form = useImportForm(doors);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const { isDirty } = form.formState;

  if (!preview) return <FileStep spaceId={spaceId} isFormDirty={isDirty} onPreview={setPreview} />;
  return (
    <FormProvider {...form}>
      <PreviewedFileSteps
        spaceId={spaceId}
        preview={preview}
        doors={doors}
        onChangeFile={() => setPreview(null)}
      />
    </FormProvider>
  );
}
