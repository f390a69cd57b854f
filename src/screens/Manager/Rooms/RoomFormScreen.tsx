import { useTranslation } from 'react-i18next';

import { RoomForm } from './components/RoomForm';
import { LoadStatus } from '../../../components/LoadStatus';
import { Page } from '../../../components/Page';
import { StatusMessage } from '../../../components/ui';
import { useRooms } from '../../../hooks/useSpaceData';
import type { ScreenProps } from '../../../navigation/types';

export function RoomFormScreen({ route }: ScreenProps<'RoomForm'>) {
  const { spaceId, roomId } = route.params;
  const { t } = useTranslation('managedRooms');
  const rooms = useRooms(spaceId);
  const room = rooms.data?.find(({ id }) => id === roomId);

  if (room || roomId === undefined) return <RoomForm spaceId={spaceId} room={room} />;
  return (
    <Page title={t('title')}>
      {rooms.data ? (
        <StatusMessage
          icon="archive-outline"
          title={t('archive.done')}
          message={t('archive.history')}
        />
      ) : (
        <LoadStatus state={rooms} />
      )}
    </Page>
  );
}
