import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ResourceFilterSheet } from './ResourceFilterSheet';
import { Chip, HorizontalScroller, OptionSheet } from '../../../components/ui';
import type { RoomList } from '../../../hooks/rooms/useRoomList';
import { useIsOnline } from '../../../hooks/useConnectivity';
import {
  EMPTY_ROOM_FILTERS,
  hasRoomFilters,
  listCapacities,
  listResources,
} from '../../../utils/roomFilters';
import { joinCaption } from '../../../utils/text';

export function RoomFilterBar({ roomList }: { roomList: RoomList }) {
  const { t } = useTranslation('rooms', { keyPrefix: 'filters' });
  const isOnline = useIsOnline();
  const [activeSheet, setActiveSheet] = useState<'people' | 'resources' | null>(null);
  const { allRooms, matchingRooms, filters, setFilters } = roomList;
  const { isFreeNow, minCapacity, resources } = filters;

  return (
    <>
      <HorizontalScroller>
        <Chip
          label={t('all')}
          isSelected={!hasRoomFilters(filters)}
          onPress={() => setFilters(EMPTY_ROOM_FILTERS)}
        />
        {isOnline && (
          <Chip
            label={t('freeNow')}
            isSelected={isFreeNow}
            onPress={() => setFilters({ ...filters, isFreeNow: !isFreeNow })}
          />
        )}
        <Chip
          label={minCapacity === null ? t('people') : t('minCapacity', { capacity: minCapacity })}
          isSelected={minCapacity !== null}
          onPress={() => setActiveSheet('people')}
        />
        {allRooms.some((room) => room.resources.length > 0) && (
          <Chip
            label={joinCaption(t('resources'), resources.length > 0 && String(resources.length))}
            isSelected={resources.length > 0}
            onPress={() => setActiveSheet('resources')}
          />
        )}
      </HorizontalScroller>
      {activeSheet === 'people' && (
        <OptionSheet
          title={t('peopleTitle')}
          options={[
            { value: null, label: t('anyCapacity') },
            ...listCapacities(allRooms).map((capacity) => ({
              value: capacity,
              label: t('minCapacity', { capacity }),
            })),
          ]}
          value={minCapacity}
          onChange={(capacity) => setFilters({ ...filters, minCapacity: capacity })}
          onClose={() => setActiveSheet(null)}
        />
      )}
      {activeSheet === 'resources' && (
        <ResourceFilterSheet
          resources={listResources(allRooms)}
          selectedResources={resources}
          matchCount={matchingRooms.data?.length ?? 0}
          onChange={(selectedResources) => setFilters({ ...filters, resources: selectedResources })}
          onClose={() => setActiveSheet(null)}
        />
      )}
    </>
  );
}
