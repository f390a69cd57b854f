import { SlotPickerPage } from './components/SlotPickerPage';
import { UnbookableRoomStatus } from './components/UnbookableRoomStatus';
import { Page } from '../../components/Page';
import { useRoomWithRules } from '../../hooks/rooms/useRoomWithRules';
import type { ScreenProps } from '../../navigation/types';

export function RoomDetailScreen({ route }: ScreenProps<'RoomDetail'>) {
  const state = useRoomWithRules(route.params.spaceId, route.params.roomId);

  if (state.status === 'ready') return <SlotPickerPage roomWithRules={state} />;
  return (
    <Page>
      <UnbookableRoomStatus state={state} />
    </Page>
  );
}
