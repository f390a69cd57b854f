import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { BookingListItem } from './components/BookingListItem';
import { ListPage } from '../../components/Page';
import { PushPermissionOffer } from '../../components/PushPermissionOffer';
import { SegmentedControl } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { usePastBookings, useUpcomingBookings } from '../../hooks/bookings/useOwnBookings';
import { useNow } from '../../hooks/useNow';
import { useCoworkingMemberships } from '../../hooks/useOwnAccess';
import type { TabParams } from '../../navigation/types';

const LIST_NAMES = ['upcoming', 'past'] as const;

export function BookingsScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'Bookings'>) {
  const { t } = useTranslation('bookings');
  const now = useNow();
  const hasSeveralSpaces = useCoworkingMemberships().length > 1;
  const lists = { upcoming: useUpcomingBookings(now), past: usePastBookings(now) };
  const listName = route.params?.list ?? 'upcoming';
  const bookings = lists[listName].data ?? [];

  return (
    <ListPage
      // Each list starts at its top.
      key={listName}
      title={t('title')}
      toolbar={
        <SegmentedControl
          isCompact
          label={t('title')}
          options={LIST_NAMES.map((name) => ({ value: name, label: t(`lists.${name}`) }))}
          value={listName}
          onChange={(list) => navigation.setParams({ list })}
        />
      }
      list={lists[listName]}
      renderItem={(booking) => (
        <BookingListItem
          booking={booking}
          previousBooking={bookings[bookings.indexOf(booking) - 1]}
          now={now}
          showsSpaceName={hasSeveralSpaces}
        />
      )}
      listFooter={
        listName === 'upcoming' && bookings.length > 0 ? (
          <PushPermissionOffer message={t('reminder.offer')} />
        ) : null
      }
      emptyMessage={{
        icon: 'calendar-outline',
        title: t(`empty.${listName}.title`),
        message: t(`empty.${listName}.message`),
        action: { label: t('empty.action'), onPress: () => navigation.navigate(ROUTES.ROOMS) },
      }}
    />
  );
}
