import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaBlockRow } from './components/AgendaBlockRow';
import { AgendaBookingRow } from './components/AgendaBookingRow';
import { CancellationSheet } from './components/CancellationSheet';
import { UnblockSheet } from './components/UnblockSheet';
import { DayPicker } from '../../../components/DayPicker';
import { ListPage } from '../../../components/Page';
import { Button } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useAccount } from '../../../context/AccountContext';
import { useAgenda } from '../../../hooks/agenda/useAgenda';
import { useManagedSpace } from '../../../hooks/manager/useManagedSpace';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import type { ScreenProps } from '../../../navigation/types';
import type { AgendaItem } from '../../../utils/agendaItems';
import { capitalizeText } from '../../../utils/text';
import { FilterChips } from '../components/FilterChips';
import { PeopleErrorBanner } from '../components/PeopleErrorBanner';

export function AgendaScreen({ route, navigation }: ScreenProps<'Agenda'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation(['agenda', 'managedRooms']);
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const now = useNow();
  const { timezone } = useManagedSpace(spaceId);
  const { formatTime, appendZoneLabel } = useTimeFormatter(timezone);
  const { days, day, selectDay, rooms, roomId, selectRoom, items, people } = useAgenda(
    spaceId,
    timezone
  );
  const [selectedItem, setSelectedItem] = useState<AgendaItem | null>(null);
  const closeSheet = () => setSelectedItem(null);
  const openRoomForm = () => navigation.navigate(ROUTES.ROOM_FORM, { spaceId });
  const hasRooms = rooms.length > 0;

  function openItem(item: AgendaItem) {
    // A manager's own booking follows the refund rules of any booker.
    const isOwnBooking = item.kind === 'booking' && item.userId === userId;
    if (isOwnBooking) navigation.navigate(ROUTES.BOOKING_DETAIL, { bookingId: item.id });
    else setSelectedItem(item);
  }

  function openBlockForm() {
    const room = rooms.find(({ id }) => id === roomId || rooms.length === 1);
    navigation.navigate(ROUTES.BLOCK_ROOM, {
      spaceId,
      roomId: room?.id,
      dayStartsAt: day.startsAt,
    });
  }

  function renderItem(item: AgendaItem) {
    const onPress = item.endsAt > now ? () => openItem(item) : undefined;
    return item.kind === 'booking' ? (
      <AgendaBookingRow
        booking={item}
        bookerName={people.getName(item.userId)}
        now={now}
        onPress={onPress}
      />
    ) : (
      <AgendaBlockRow block={item} day={day} timezone={timezone} onPress={onPress} />
    );
  }

  return (
    <>
      <ListPage
        title={t('title')}
        subtitle={appendZoneLabel(
          capitalizeText(formatTime(day.startsAt, 'dateWithWeekday')),
          day.startsAt
        )}
        toolbar={
          <>
            <DayPicker days={days} selectedDay={day} timezone={timezone} onChange={selectDay} />
            {hasRooms && (
              <FilterChips
                options={[
                  { value: null, label: t('allRooms') },
                  ...rooms.map(({ id, name }) => ({ value: id, label: name })),
                ]}
                value={roomId}
                onChange={selectRoom}
              />
            )}
            <PeopleErrorBanner people={people} />
          </>
        }
        list={items}
        getSectionTitle={({ name }) => name}
        renderItem={renderItem}
        emptyMessage={{
          icon: 'calendar-outline',
          title: t('empty.title'),
          message: t(hasRooms ? 'empty.message' : 'empty.noRooms'),
          action: hasRooms ? undefined : { label: t('managedRooms:add'), onPress: openRoomForm },
        }}
        footer={
          <Button
            icon="construct-outline"
            label={t('block.title')}
            onPress={openBlockForm}
            isDisabled={!isOnline || !hasRooms}
          />
        }
      />
      {selectedItem?.kind === 'booking' && (
        <CancellationSheet booking={selectedItem} people={people} onClose={closeSheet} />
      )}
      {selectedItem?.kind === 'block' && (
        <UnblockSheet block={selectedItem} timezone={timezone} onClose={closeSheet} />
      )}
    </>
  );
}
