import type { Booking } from '@soleira/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeopleErrorBanner } from './PeopleErrorBanner';
import { LoadStatus } from '../../../components/LoadStatus';
import { Avatar, Banner, Button, ItemRow, RowGroup } from '../../../components/ui';
import { useManagedSpace } from '../../../hooks/manager/useManagedSpace';
import { usePeople } from '../../../hooks/manager/usePeople';
import type { LiveData } from '../../../hooks/useLiveData';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';

const BOOKINGS_PER_PAGE = 20;

interface AffectedBookingsProps {
  spaceId: string;
  bookings: LiveData<Booking[]>;
}

/** Previews the bookings that blocking or archiving a room would cancel. */
export function AffectedBookings({ spaceId, bookings }: AffectedBookingsProps) {
  const { t } = useTranslation('agenda');
  const { formatInterval } = useTimeFormatter(useManagedSpace(spaceId).timezone);
  const [visibleCount, setVisibleCount] = useState(BOOKINGS_PER_PAGE);
  const userIds = useMemo(() => bookings.data?.map(({ userId }) => userId) ?? [], [bookings.data]);
  const people = usePeople(spaceId, userIds);

  if (!bookings.data) return <LoadStatus state={bookings} />;
  if (bookings.data.length === 0) return <Banner tone="navy" message={t('affected.none')} />;
  return (
    <>
      <Banner tone="warning" message={t('affected.summary', { count: bookings.data.length })} />
      <PeopleErrorBanner people={people} />
      <RowGroup>
        {bookings.data.slice(0, visibleCount).map((booking) => (
          <ItemRow
            key={booking.id}
            leading={<Avatar name={people.getName(booking.userId)} />}
            title={people.getName(booking.userId)}
            subtitle={formatInterval(booking)}
          />
        ))}
      </RowGroup>
      {bookings.data.length > visibleCount && (
        <Button
          variant="text"
          label={t('affected.showMore')}
          onPress={() => setVisibleCount(visibleCount + BOOKINGS_PER_PAGE)}
        />
      )}
    </>
  );
}
