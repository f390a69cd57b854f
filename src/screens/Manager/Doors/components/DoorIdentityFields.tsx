import { MAX_NAME_LENGTH, type DoorFields } from '@soleira/domain';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DoorToggle } from './DoorToggle';
import { FormTextInput, ItemRow, OptionSheet, RowGroup } from '../../../../components/ui';
import { useManagedSpace } from '../../../../hooks/manager/useManagedSpace';
import { useRooms } from '../../../../hooks/useSpaceData';

interface DoorFieldsProps {
  spaceId: string;
  control: Control<DoorFields>;
}

/** A door's name and, where the space has bookings, its room and whether it is an entrance. */
export function DoorIdentityFields({ spaceId, control }: DoorFieldsProps) {
  const { t } = useTranslation('doors');
  const { spaceKind } = useManagedSpace(spaceId);
  return (
    <>
      <FormTextInput
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t(`form.nameExample.${spaceKind}`)}
        invalidMessage={t('form.nameInvalid')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      {spaceKind === 'coworking' && <BookingFields spaceId={spaceId} control={control} />}
    </>
  );
}

function BookingFields({ spaceId, control }: DoorFieldsProps) {
  const { t } = useTranslation('doors');
  const rooms = useRooms(spaceId).data ?? [];
  const { field: roomField } = useController({ control, name: 'roomId' });
  const { field: nameField } = useController({ control, name: 'name' });
  const [isChoosingRoom, setIsChoosingRoom] = useState(false);
  const findRoom = (roomId: string | null) => rooms.find(({ id }) => id === roomId);
  const room = findRoom(roomField.value);
  const hasRooms = rooms.length > 0;
  const noRoomText = t(hasRooms ? 'form.noRoom' : 'form.noRoomsYet');

  function selectRoom(roomId: string | null) {
    roomField.onChange(roomId);
    if (nameField.value === '') nameField.onChange(findRoom(roomId)?.name ?? '');
  }

  return (
    <>
      <RowGroup>
        <ItemRow
          title={t('form.room')}
          subtitle={room ? t('form.roomHint', { name: room.name }) : noRoomText}
          onPress={hasRooms ? () => setIsChoosingRoom(true) : undefined}
        />
        <DoorToggle
          control={control}
          name="isEntrance"
          title={t('entrance')}
          subtitle={t('form.entranceHint')}
        />
      </RowGroup>
      {isChoosingRoom && (
        <OptionSheet
          title={t('form.room')}
          options={[
            { value: null, label: t('form.noRoom') },
            ...rooms.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={roomField.value}
          onChange={selectRoom}
          onClose={() => setIsChoosingRoom(false)}
        />
      )}
    </>
  );
}
