import { useTranslation } from 'react-i18next';

import { MemberDetail } from './components/MemberDetail';
import { LoadStatus } from '../../../components/LoadStatus';
import { Page } from '../../../components/Page';
import { useManagedSpace } from '../../../hooks/manager/useManagedSpace';
import { useMembership } from '../../../hooks/useSpaceData';
import type { ScreenProps } from '../../../navigation/types';

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>) {
  const { spaceId, userId } = route.params;
  const { t } = useTranslation('members');
  const { spaceKind } = useManagedSpace(spaceId);
  const membership = useMembership(spaceId, userId);

  if (membership.data) return <MemberDetail membership={membership.data} />;
  return (
    <Page title={t(`${spaceKind}.role.member`)}>
      <LoadStatus state={membership} />
    </Page>
  );
}
