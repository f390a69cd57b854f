import type { Room } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../../components/ui';
import { useRoomArchival } from '../../../../hooks/managedRooms/useRoomArchival';
import { useIsOnline } from '../../../../hooks/useConnectivity';
import { AffectedBookings } from '../../components/AffectedBookings';
import { ReasonInput } from '../../components/ReasonInput';

interface ArchiveRoomSheetProps {
  room: Room;
  onArchived: () => void;
  onClose: () => void;
}

export function ArchiveRoomSheet({ room, onArchived, onClose }: ArchiveRoomSheetProps) {
  const { t } = useTranslation('managedRooms');
  const isOnline = useIsOnline();
  const { control, affectedBookings, submission } = useRoomArchival(room, onArchived);

  return (
    <ConfirmSheet
      title={t('archive.title', { name: room.name })}
      message={t('archive.message')}
      confirmButton={{
        variant: 'danger',
        label: t('archive.confirm'),
        onPress: submission.run,
        isDisabled: !isOnline || !affectedBookings.data,
        isPending: submission.isPending,
      }}
      dismissLabel={t('archive.dismiss')}
      errorMessage={submission.errorMessage}
      onClose={onClose}>
      {Boolean(affectedBookings.data?.length) && <ReasonInput control={control} name="reason" />}
      <AffectedBookings spaceId={room.spaceId} bookings={affectedBookings} />
    </ConfirmSheet>
  );
}
