import type { Door } from '@soleira/domain';
import { useState } from 'react';

import { AccessStep } from './AccessStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { SummaryStep } from './SummaryStep';
import { DiscardGuard } from '../../../../../components/DiscardGuard';
import type { ImportPreview } from '../../../../../hooks/members/useImportPreview';
import { useMemberImport } from '../../../../../hooks/members/useMemberImport';
import { useSpaceKind } from '../../../../../hooks/members/useSpaceKind';

interface ImportStepsProps {
  spaceId: string;
  preview: ImportPreview;
  doors: Door[];
  onChangeFile: () => void;
}

/** Everything after a file was read: preview, access, progress and summary. */
export function ImportSteps({ spaceId, preview, doors, onChangeFile }: ImportStepsProps) {
  const spaceKind = useSpaceKind(spaceId);
  const [isPreviewAccepted, setIsPreviewAccepted] = useState(false);
  const memberImport = useMemberImport(spaceId, preview, doors);
  const { addedCount, newCount, isComplete, submission } = memberImport;

  if (isComplete) return <SummaryStep preview={preview} addedCount={addedCount} />;
  if (submission.isPending) return <ProgressStep addedCount={addedCount} newCount={newCount} />;
  return (
    <>
      {isPreviewAccepted ? (
        <AccessStep
          memberImport={memberImport}
          doors={doors}
          spaceKind={spaceKind}
          onBack={() => setIsPreviewAccepted(false)}
        />
      ) : (
        <PreviewStep
          preview={preview}
          onBack={onChangeFile}
          onContinue={() => setIsPreviewAccepted(true)}
        />
      )}
      <DiscardGuard isEnabled={newCount > 0} />
    </>
  );
}
