import type { Door } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { ListPage } from '../../../components/Page';
import { Button, Card, ItemRow } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useManagedSpace } from '../../../hooks/manager/useManagedSpace';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useDoors, useRooms } from '../../../hooks/useSpaceData';
import type { ScreenProps } from '../../../navigation/types';
import { joinCaption } from '../../../utils/text';

export function DoorsScreen({ route, navigation }: ScreenProps<'Doors'>) {
  const { spaceId } = route.params;
  const { t } = useTranslation('doors');
  const { spaceName } = useManagedSpace(spaceId);
  const isOnline = useIsOnline();
  const doors = useDoors(spaceId);
  const rooms = useRooms(spaceId);

  function describeDoor({ name, lockId, isEntrance, roomId, allowsSharing }: Door): string {
    const roomName = rooms.data?.find(({ id }) => id === roomId)?.name;
    return joinCaption(
      lockId === null && t('list.noLock'),
      isEntrance && t('entrance'),
      roomName === name ? t('form.room') : roomName,
      t(allowsSharing ? 'list.sharingOn' : 'list.sharingOff')
    );
  }

  return (
    <ListPage
      title={t('title')}
      subtitle={spaceName}
      list={doors}
      emptyMessage={{ icon: 'enter-outline', title: t('list.empty'), message: t('list.emptyHint') }}
      renderItem={(door) => (
        <Card>
          <ItemRow
            icon={door.roomId ? 'business-outline' : 'enter-outline'}
            iconTone={door.lockId === null ? 'warning' : 'navy'}
            title={door.name}
            subtitle={describeDoor(door)}
            onPress={() => navigation.navigate(ROUTES.DOOR_FORM, { spaceId, doorId: door.id })}
          />
        </Card>
      )}
      footer={
        <Button
          icon="add"
          label={t('add')}
          onPress={() => navigation.navigate(ROUTES.DOOR_FORM, { spaceId })}
          isDisabled={!isOnline}
        />
      }
    />
  );
}
