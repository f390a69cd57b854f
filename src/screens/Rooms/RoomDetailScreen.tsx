import { SlotPickerPage } from './components/SlotPickerPage';
import { UnbookableRoomStatus } from './components/UnbookableRoomStatus';
import { Page } from '../../components/Page';
import { useBookableRoom } from '../../hooks/rooms/useBookableRoom';
import type { ScreenProps } from '../../navigation/types';

export function RoomDetailScreen({ route }: ScreenProps<'RoomDetail'>) {
  const state = useBookableRoom(route.params.spaceId, route.params.roomId);

  if (state.status === 'ready') return <SlotPickerPage bookableRoom={state} />;
  return (
    <Page>
      <UnbookableRoomStatus state={state} />
    </Page>
  );
}
