import { useTranslation } from 'react-i18next';

import { ListPage } from '../../../components/Page';
import { StoredPhoto } from '../../../components/StoredPhoto';
import { Button, Card, ItemRow } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useRooms } from '../../../hooks/useSpaceData';
import type { ScreenProps } from '../../../navigation/types';
import { joinCaption } from '../../../utils/text';

export function ManagedRoomsScreen({ route, navigation }: ScreenProps<'ManagedRooms'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation(['managedRooms', 'rooms']);
  const isOnline = useIsOnline();
  const rooms = useRooms(spaceId);

  return (
    <ListPage
      title={t('title')}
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
              t('rooms:rate', { count: room.creditsPerHour })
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
