import { useTranslation } from 'react-i18next';

import { ListPage } from '../../../components/Page';
import { StoredPhoto } from '../../../components/StoredPhoto';
import { Button, Card, ItemRow } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useManagedSpace } from '../../../hooks/manager/useManagedSpace';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useDoors, useRooms } from '../../../hooks/useSpaceData';
import type { ScreenProps } from '../../../navigation/types';
import { joinCaption } from '../../../utils/text';

export function ManagedRoomsScreen({ route, navigation }: ScreenProps<'ManagedRooms'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation(['managedRooms', 'rooms']);
  const { spaceName } = useManagedSpace(spaceId);
  const isOnline = useIsOnline();
  const rooms = useRooms(spaceId);
  const doors = useDoors(spaceId).data;

  return (
    <ListPage
      title={t('title')}
      subtitle={spaceName}
      list={rooms}
      emptyMessage={{
        icon: 'business-outline',
        title: t('empty.title'),
        message: t('empty.message'),
      }}
      renderItem={(room) => (
        <Card>
          <ItemRow
            leading={
              <StoredPhoto
                photoUrl={room.photoUrls[0]}
                size="thumbnail"
                className="size-16 rounded-tile"
              />
            }
            title={room.name}
            subtitle={joinCaption(
              t('rooms:capacity', { count: room.capacity }),
              t('rooms:rate', { count: room.creditsPerHour }),
              doors?.every(({ roomId }) => roomId !== room.id) && t('noDoor.label')
            )}
            onPress={() => navigation.navigate(ROUTES.ROOM_FORM, { spaceId, roomId: room.id })}
          />
        </Card>
      )}
      footer={
        <Button
          icon="add"
          label={t('add')}
          onPress={() => navigation.navigate(ROUTES.ROOM_FORM, { spaceId })}
          isDisabled={!isOnline}
        />
      }
    />
  );
}
