import { useTranslation } from 'react-i18next';

import { MemberCredits } from './components/MemberCredits';
import { LoadStatus } from '../../../components/LoadStatus';
import { Page } from '../../../components/Page';
import { useMembership } from '../../../hooks/useSpaceData';
import type { ScreenProps } from '../../../navigation/types';

export function MemberCreditsScreen({ route }: ScreenProps<'MemberCredits'>) {
  const { t } = useTranslation('members');
  const membership = useMembership(route.params.spaceId, route.params.userId);

  if (membership.data) return <MemberCredits membership={membership.data} />;
  return (
    <Page title={t('credits.title')}>
      <LoadStatus state={membership} />
    </Page>
  );
}
