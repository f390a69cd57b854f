import { useTranslation } from 'react-i18next';

import { InviteForm } from './components/InviteForm';
import { LoadStatus } from '../../../components/LoadStatus';
import { Page } from '../../../components/Page';
import { useDoors } from '../../../hooks/useSpaceData';
import type { ScreenProps } from '../../../navigation/types';

export function InviteMemberScreen({ route }: ScreenProps<'InviteMember'>) {
  const { t } = useTranslation('members');
  const doors = useDoors(route.params.spaceId);

  if (doors.data) return <InviteForm params={route.params} doors={doors.data} />;
  return (
    <Page title={t('list.invite')}>
      <LoadStatus state={doors} />
    </Page>
  );
}
