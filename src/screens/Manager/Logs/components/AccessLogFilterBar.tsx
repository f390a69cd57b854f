import type { Door } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonFilterSheet } from './PersonFilterSheet';
import { Chip, HorizontalScroller, OptionSheet } from '../../../../components/ui';
import { useDatePresets } from '../../../../hooks/logs/useDatePresets';
import { useManagedSpace } from '../../../../hooks/manager/useManagedSpace';
import type { People } from '../../../../hooks/manager/usePeople';
import type { AccessLogFilters } from '../../../../services/logService';

interface AccessLogFilterBarProps {
  spaceId: string;
  filters: AccessLogFilters;
  doors: Door[];
  guestIds: string[];
  people: People;
  onChange: (changes: Partial<AccessLogFilters>) => void;
}

export function AccessLogFilterBar({
  spaceId,
  filters: { doorId, userId, range },
  doors,
  guestIds,
  people,
  onChange,
}: AccessLogFilterBarProps) {
  const { t } = useTranslation('logs');
  const presets = useDatePresets(useManagedSpace(spaceId).timezone);
  const [openSheet, setOpenSheet] = useState<'door' | 'person' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <HorizontalScroller>
        <Chip
          label={doors.find(({ id }) => id === doorId)?.name ?? t('filters.door')}
          icon="chevron-down"
          isSelected={doorId !== null}
          onPress={() => setOpenSheet('door')}
        />
        <Chip
          label={userId ? people.getName(userId) : t('filters.person')}
          icon="chevron-down"
          isSelected={userId !== null}
          onPress={() => setOpenSheet('person')}
        />
        <Chip
          label={t('filters.dates')}
          icon={range ? 'close' : 'chevron-down'}
          isSelected={range !== null}
          onPress={() => onChange({ range: range ? null : presets.today })}
        />
      </HorizontalScroller>

      {openSheet === 'door' && (
        <OptionSheet
          title={t('filters.door')}
          options={[
            { value: null, label: t('filters.allDoors') },
            ...doors.map(({ id, name, archivedAt }) => ({
              value: id,
              label: archivedAt === null ? name : t('filters.archivedDoor', { name }),
            })),
          ]}
          value={doorId}
          onChange={(value) => onChange({ doorId: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'person' && (
        <PersonFilterSheet
          spaceId={spaceId}
          selectedUserId={userId}
          guestIds={guestIds}
          people={people}
          onChange={(value) => onChange({ userId: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
