import type { Room } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { ConfirmSubmissionSheet } from '../../../../components/ConfirmSubmissionSheet';
import { useRoomArchival } from '../../../../hooks/managedRooms/useRoomArchival';
import { AffectedBookings } from '../../components/AffectedBookings';
import { ReasonInput } from '../../components/ReasonInput';

interface ArchiveRoomSheetProps {
  room: Room;
  onArchived: () => void;
  onClose: () => void;
}

export function ArchiveRoomSheet({ room, onArchived, onClose }: ArchiveRoomSheetProps) {
  const { t } = useTranslation('managedRooms');
  const { control, affectedBookings, submission } = useRoomArchival(room, onArchived);

  return (
    <ConfirmSubmissionSheet
      title={t('archive.title', { name: room.name })}
      message={t('archive.message')}
      label={t('archive.confirm')}
      isDisabled={!affectedBookings.data}
      submission={submission}
      dismissLabel={t('archive.dismiss')}
      onClose={onClose}>
      {Boolean(affectedBookings.data?.length) && <ReasonInput control={control} name="reason" />}
      <AffectedBookings spaceId={room.spaceId} bookings={affectedBookings} />
    </ConfirmSubmissionSheet>
  );
}
