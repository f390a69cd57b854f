import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessEventRow } from './components/AccessEventRow';
import { AccessEventSheet } from './components/AccessEventSheet';
import { AccessLogFilterBar } from './components/AccessLogFilterBar';
import { DateRangePicker } from './components/DateRangePicker';
import { ListPage } from '../../../components/Page';
import { Banner, Card, type StatusMessageProps } from '../../../components/ui';
import { useAccessLog, type AccessLogEntry } from '../../../hooks/logs/useAccessLog';
import { useManagedSpace } from '../../../hooks/manager/useManagedSpace';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import type { ScreenProps } from '../../../navigation/types';
import type { AccessLogFilters } from '../../../services/logService';
import { PeopleErrorBanner } from '../components/PeopleErrorBanner';

const NO_FILTERS: AccessLogFilters = { doorId: null, userId: null, range: null };

export function AccessLogScreen({ route }: ScreenProps<'AccessLog'>) {
  const { spaceId, doorId = null, userId = null } = route.params;
  const { t } = useTranslation('logs');
  const { timezone, caption } = useManagedSpace(spaceId);
  const { formatDay } = useTimeFormatter(timezone);
  const [filters, setFilters] = useState({ ...NO_FILTERS, doorId, userId });
  const [selectedEntry, setSelectedEntry] = useState<AccessLogEntry | null>(null);
  const { entries, people, doors, guestIds, receiptBacklog } = useAccessLog(spaceId, filters);
  const changeFilters = (changes: Partial<AccessLogFilters>) =>
    setFilters({ ...filters, ...changes });

  const emptyMessage: StatusMessageProps = Object.values(filters).some(Boolean)
    ? {
        icon: 'search',
        title: t('access.noMatch.title'),
        message: t('access.noMatch.message'),
        action: { label: t('access.noMatch.action'), onPress: () => setFilters(NO_FILTERS) },
      }
    : { icon: 'list-outline', title: t('access.empty.title'), message: t('access.empty.message') };

  return (
    <>
      <ListPage
        title={t('access.title')}
        subtitle={caption}
        toolbar={
          <>
            <AccessLogFilterBar
              spaceId={spaceId}
              filters={filters}
              doors={doors}
              guestIds={guestIds}
              people={people}
              onChange={changeFilters}
            />
            {filters.range && (
              <Card className="px-screen py-3">
                <DateRangePicker
                  range={filters.range}
                  timezone={timezone}
                  onChange={(range) => changeFilters({ range })}
                />
              </Card>
            )}
            <PeopleErrorBanner people={people} />
          </>
        }
        listHeader={
          receiptBacklog.count > 0 && (
            <Banner tone="warning" message={t('access.gapBanner', receiptBacklog)} />
          )
        }
        list={entries}
        getSectionTitle={({ at }) => formatDay(at, 'longDate')}
        renderItem={(entry) => (
          <AccessEventRow
            entry={entry}
            people={people}
            timezone={timezone}
            onPress={() => setSelectedEntry(entry)}
          />
        )}
        emptyMessage={emptyMessage}
      />
      {selectedEntry && (
        <AccessEventSheet
          entry={selectedEntry}
          people={people}
          timezone={timezone}
          onSelectPerson={() => changeFilters({ userId: selectedEntry.userId })}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </>
  );
}
