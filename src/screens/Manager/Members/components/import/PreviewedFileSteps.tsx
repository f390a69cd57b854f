import { usePreventRemove } from '@react-navigation/native';
import type { Door } from '@soleira/domain';
import { useState } from 'react';

import { AccessStep } from './AccessStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { SummaryStep } from './SummaryStep';
import { useManagedSpace } from '../../../../../hooks/manager/useManagedSpace';
import type { ImportPreview } from '../../../../../hooks/members/useImportPreview';
import { useMemberImport } from '../../../../../hooks/members/useMemberImport';

interface PreviewedFileStepsProps {
  spaceId: string;
  preview: ImportPreview;
  doors: Door[];
  onChangeFile: () => void;
}

export function PreviewedFileSteps(props: PreviewedFileStepsProps) {
  const { spaceId, preview, doors, onChangeFile } = props;
  const { spaceKind } = useManagedSpace(spaceId);
  const [isPreviewAccepted, setIsPreviewAccepted] = useState(false);
  const memberImport = useMemberImport(spaceId, preview, doors);
  const { addedCount, newCount, isComplete, submission } = memberImport;

  // The header's button, Android's back button and the iOS gesture all go back one step.
  usePreventRemove(!isComplete && !submission.isPending, () => {
    if (isPreviewAccepted) setIsPreviewAccepted(false);
    else onChangeFile();
  });

  if (isComplete) return <SummaryStep preview={preview} addedCount={addedCount} />;
  if (submission.isPending) return <ProgressStep addedCount={addedCount} newCount={newCount} />;
  return isPreviewAccepted ? (
    <AccessStep memberImport={memberImport} doors={doors} spaceKind={spaceKind} />
  ) : (
    <PreviewStep
      preview={preview}
      onChangeFile={onChangeFile}
      onContinue={() => setIsPreviewAccepted(true)}
    />
  );
}
