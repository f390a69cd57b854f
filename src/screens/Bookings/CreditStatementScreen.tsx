import type { Membership } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { BalanceCard } from './components/BalanceCard';
import { CreditEntryRow } from './components/CreditEntryRow';
import { LoadStatus } from '../../components/LoadStatus';
import { ListPage, Page } from '../../components/Page';
import { useCreditStatement, type CreditStatement } from '../../hooks/credits/useCreditStatement';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { ScreenProps } from '../../navigation/types';

interface StatementPageProps extends Omit<CreditStatement, 'membership'> {
  membership: Membership;
}

function StatementPage({ membership, entries, isOwn }: StatementPageProps) {
  const { t } = useTranslation('credits');
  const { formatDay } = useTimeFormatter(membership.timezone);

  return (
    <ListPage
      title={t('title')}
      subtitle={isOwn ? membership.spaceName : membership.displayName}
      listHeader={<BalanceCard membership={membership} />}
      list={entries}
      getSectionTitle={(entry) => formatDay(entry.createdAt, 'longDate')}
      renderItem={(entry) => (
        <CreditEntryRow entry={entry} timezone={membership.timezone} canOpenBooking={isOwn} />
      )}
      emptyMessage={{
        icon: 'wallet-outline',
        title: t('empty.title'),
        message: t('empty.message'),
      }}
    />
  );
}

export function CreditStatementScreen({ route }: ScreenProps<'CreditStatement'>) {
  const { t } = useTranslation('credits');
  const { membership, ...statement } = useCreditStatement(
    route.params.spaceId,
    route.params.userId
  );

  if (membership.data) return <StatementPage {...statement} membership={membership.data} />;
  return (
    <Page title={t('title')}>
      <LoadStatus state={membership} />
    </Page>
  );
}
