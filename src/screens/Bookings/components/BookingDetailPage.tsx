import { useNavigation } from '@react-navigation/native';
import {
  findCancellationViolation,
  findEarlyEndViolation,
  isBookingUpcoming,
  isInAccessWindow,
  type Booking,
} from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingActions } from './BookingActions';
import { BookingFacts } from './BookingFacts';
import { BookingSummaryCard } from './BookingSummaryCard';
import { CancelBookingSheet } from './CancelBookingSheet';
import { CurrentBookingCard } from './CurrentBookingCard';
import { EndBookingSheet } from './EndBookingSheet';
import { ExtendBookingSheet } from './ExtendBookingSheet';
import { Page } from '../../../components/Page';
import { Banner, Button } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useRoomWithRules } from '../../../hooks/rooms/useRoomWithRules';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useNow } from '../../../hooks/useNow';

function ManagerCancellationBanner({ booking }: { booking: Booking }) {
  const { t } = useTranslation('bookings', { keyPrefix: 'detail' });
  if (booking.status !== 'cancelled' || booking.cancelledBy === booking.userId) return null;

  const reason = booking.cancellationReason;
  const message = reason === '' ? t('cancelledBySpace') : t('cancelledWithReason', { reason });
  return <Banner tone="warning" message={message} />;
}

export function BookingDetailPage({ booking }: { booking: Booking }) {
  const { t } = useTranslation(['bookings', 'errors']);
  const navigation = useNavigation();
  const now = useNow();
  const isOnline = useIsOnline();
  const { spaceId, roomId } = booking;
  const roomState = useRoomWithRules(spaceId, roomId);
  const roomWithRules = roomState.status === 'ready' ? roomState : undefined;
  const [activeSheet, setActiveSheet] = useState<'cancel' | 'end' | 'extend' | null>(null);
  const closeSheet = () => setActiveSheet(null);

  function renderFooter() {
    if (!findCancellationViolation(booking, 'booker', now)) {
      return (
        <Button
          variant="dangerTint"
          isDisabled={!isOnline}
          label={t('cancel.action')}
          onPress={() => setActiveSheet('cancel')}
        />
      );
    }
    if (!findEarlyEndViolation(booking, now)) {
      return (
        <Button
          variant="dangerTint"
          isDisabled={!isOnline}
          label={t('end.action')}
          onPress={() => setActiveSheet('end')}
        />
      );
    }
    const openRoom = () => navigation.navigate(ROUTES.ROOM_DETAIL, { spaceId, roomId });
    return roomWithRules && <Button label={t('detail.bookAgain')} onPress={openRoom} />;
  }

  return (
    <>
      <Page title={t('detail.title')} subtitle={booking.spaceName} footer={renderFooter()}>
        <ManagerCancellationBanner booking={booking} />
        {roomState.status === 'suspended' && (
          <Banner tone="warning" message={t('errors:membership_suspended')} />
        )}
        {isInAccessWindow(booking, now) ? (
          <CurrentBookingCard booking={booking} now={now} />
        ) : (
          <BookingSummaryCard
            booking={booking}
            now={now}
            photoUrl={roomWithRules?.room.photoUrls[0]}
          />
        )}
        <BookingFacts booking={booking} now={now} />
        {isBookingUpcoming(booking, now) && (
          <BookingActions
            booking={booking}
            canExtend={isOnline && roomWithRules !== undefined}
            onExtend={() => setActiveSheet('extend')}
          />
        )}
      </Page>
      {activeSheet === 'cancel' && (
        <CancelBookingSheet booking={booking} now={now} onClose={closeSheet} />
      )}
      {activeSheet === 'end' && <EndBookingSheet booking={booking} onClose={closeSheet} />}
      {activeSheet === 'extend' && roomWithRules && (
        <ExtendBookingSheet booking={booking} roomWithRules={roomWithRules} onClose={closeSheet} />
      )}
    </>
  );
}
