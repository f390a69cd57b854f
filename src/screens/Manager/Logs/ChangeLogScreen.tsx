import { useTranslation } from 'react-i18next';

import { AuditEntryRow } from './components/AuditEntryRow';
import { ListPage } from '../../../components/Page';
import { useChangeLog } from '../../../hooks/logs/useChangeLog';
import { useManagedSpace } from '../../../hooks/manager/useManagedSpace';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { joinCaption } from '../../../utils/text';
import { PeopleErrorBanner } from '../components/PeopleErrorBanner';

export function ChangeLogScreen({ route }: ScreenProps<'ChangeLog'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation('logs');
  const { timezone, caption } = useManagedSpace(spaceId);
  const { formatDay, formatTime } = useTimeFormatter(timezone);
  const { entries, people, describeEntry } = useChangeLog(spaceId, timezone);

  return (
    <ListPage
      title={t('changes.title')}
      subtitle={caption}
      toolbar={<PeopleErrorBanner people={people} />}
      list={entries}
      getSectionTitle={({ createdAt }) => formatDay(createdAt, 'longDate')}
      renderItem={(entry) => (
        <AuditEntryRow
          {...describeEntry(entry)}
          action={entry.action}
          caption={joinCaption(formatTime(entry.createdAt, 'clock'), people.getName(entry.actorId))}
        />
      )}
      emptyMessage={{
        icon: 'time-outline',
        title: t('changes.empty.title'),
        message: t('changes.empty.message'),
      }}
    />
  );
}
