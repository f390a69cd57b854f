import type { Membership } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { RoomCard } from './RoomCard';
import { RoomFilterBar } from './RoomFilterBar';
import { ListPage } from '../../../components/Page';
import type { ScreenHeaderProps, StatusMessageProps } from '../../../components/ui';
import { useRoomList } from '../../../hooks/rooms/useRoomList';
import { EMPTY_ROOM_FILTERS } from '../../../utils/roomFilters';

interface RoomListPageProps extends ScreenHeaderProps {
  membership: Membership;
}

export function RoomListPage({ membership, ...headerProps }: RoomListPageProps) {
  const { t } = useTranslation('rooms');
  const roomList = useRoomList(membership);
  const hasRooms = roomList.allRooms.length > 0;

  const emptyMessage: StatusMessageProps = hasRooms
    ? {
        icon: 'search-outline',
        title: t('noMatch.title'),
        message: t('noMatch.message'),
        action: {
          label: t('noMatch.action'),
          onPress: () => roomList.setFilters(EMPTY_ROOM_FILTERS),
        },
      }
    : { icon: 'business-outline', title: t('empty.title'), message: t('empty.message') };

  return (
    <ListPage
      {...headerProps}
      toolbar={hasRooms && <RoomFilterBar roomList={roomList} />}
      list={roomList.matchingRooms}
      renderItem={(room) => <RoomCard room={room} membership={membership} today={roomList.today} />}
      emptyMessage={emptyMessage}
    />
  );
}
