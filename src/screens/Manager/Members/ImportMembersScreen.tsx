import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FileStep } from './components/import/FileStep';
import { ImportSteps } from './components/import/ImportSteps';
import { LoadStatus } from '../../../components/LoadStatus';
import { Page } from '../../../components/Page';
import type { ImportPreview } from '../../../hooks/members/useImportPreview';
import { useSpaceKind } from '../../../hooks/members/useSpaceKind';
import { useDoors } from '../../../hooks/useSpaceData';
import type { ScreenProps } from '../../../navigation/types';

export function ImportMembersScreen({ route }: ScreenProps<'ImportMembers'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation('memberImport');
  const title = t(`title.${useSpaceKind(spaceId)}`);
  const doors = useDoors(spaceId);
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  if (!doors.data) {
    return (
      <Page title={title}>
        <LoadStatus state={doors} />
      </Page>
    );
  }
  if (!preview) return <FileStep spaceId={spaceId} title={title} onPreview={setPreview} />;
  return (
    <ImportSteps
      spaceId={spaceId}
      preview={preview}
      doors={doors.data}
      onChangeFile={() => setPreview(null)}
    />
  );
}
