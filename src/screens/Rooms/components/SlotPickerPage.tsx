import { useNavigation } from '@react-navigation/native';
import type { TimeInterval } from '@soleira/domain';
import { useState } from 'react';

import { ConfirmBookingSheet } from './ConfirmBookingSheet';
import { DaySchedule } from './DaySchedule';
import { PhotoCarousel } from './PhotoCarousel';
import { SelectionFooter } from './SelectionFooter';
import { DayPicker } from '../../../components/DayPicker';
import { Page } from '../../../components/Page';
import { Badge, HorizontalScroller } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useRoomLabels } from '../../../hooks/rooms/useRoomLabels';
import type { RoomWithRules } from '../../../hooks/rooms/useRoomWithRules';
import { useSlotPicker } from '../../../hooks/rooms/useSlotPicker';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useDoors } from '../../../hooks/useSpaceData';
import { useBookingSuccess } from '../useBookingSuccess';

export function SlotPickerPage({ roomWithRules }: { roomWithRules: RoomWithRules }) {
  const { room, space, membership } = roomWithRules;
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const showBookingSuccess = useBookingSuccess();
  const labels = useRoomLabels(room, membership);
  const doors = useDoors(space.id).data ?? [];
  const picker = useSlotPicker(roomWithRules);
  // A copy of the selection, so the sheet stays open when its slots are taken.
  const [sheetInterval, setSheetInterval] = useState<TimeInterval | null>(null);

  function openRepeatScreen({ startsAt, endsAt }: TimeInterval) {
    setSheetInterval(null);
    navigation.navigate(ROUTES.REPEAT_BOOKING, {
      spaceId: space.id,
      roomId: room.id,
      startsAt,
      endsAt,
    });
  }

  function finishBooking() {
    setSheetInterval(null);
    picker.clearSelection();
    showBookingSuccess(1);
  }

  return (
    <>
      <Page
        title={room.name}
        footer={
          <SelectionFooter
            selection={picker.selection}
            timezone={space.timezone}
            errorMessage={
              picker.violation && !sheetInterval ? getErrorMessage(picker.violation) : undefined
            }
            onClear={picker.clearSelection}
            onContinue={() => setSheetInterval(picker.selection)}
          />
        }>
        <PhotoCarousel photoUrls={room.photoUrls} />
        <HorizontalScroller>
          {[...labels, ...room.resources].map((label, index) => (
            <Badge key={index} label={label} tone="plain" />
          ))}
        </HorizontalScroller>
        <DayPicker
          days={picker.days}
          selectedDay={picker.day}
          timezone={space.timezone}
          onChange={picker.selectDay}
        />
        <DaySchedule space={space} picker={picker} />
      </Page>
      {sheetInterval && (
        <ConfirmBookingSheet
          roomWithRules={roomWithRules}
          interval={sheetInterval}
          violation={picker.violation}
          hasDoor={doors.some(({ roomId }) => roomId === room.id)}
          onBooked={finishBooking}
          onRepeat={() => openRepeatScreen(sheetInterval)}
          onClose={() => setSheetInterval(null)}
        />
      )}
    </>
  );
}
