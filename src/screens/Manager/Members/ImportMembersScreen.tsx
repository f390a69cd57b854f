import { useTranslation } from 'react-i18next';

import { ImportSteps } from './components/import/ImportSteps';
import { LoadStatus } from '../../../components/LoadStatus';
import { Page } from '../../../components/Page';
import { useDoors } from '../../../hooks/useSpaceData';
import type { ScreenProps } from '../../../navigation/types';

export function ImportMembersScreen({ route }: ScreenProps<'ImportMembers'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation('members');
  const doors = useDoors(spaceId);

  if (doors.data) return <ImportSteps spaceId={spaceId} doors={doors.data} />;
  return (
    <Page title={t('list.import')}>
      <LoadStatus state={doors} />
    </Page>
  );
}
