import { formatDuration } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSubmissionSheet } from '../../../../components/ConfirmSubmissionSheet';
import { Avatar, ItemRow } from '../../../../components/ui';
import { useManagerCancellation } from '../../../../hooks/agenda/useAgendaActions';
import type { People } from '../../../../hooks/manager/usePeople';
import { useTimeFormatter } from '../../../../hooks/useTimeFormatter';
import type { AgendaBooking } from '../../../../utils/agendaItems';
import { showToast } from '../../../../utils/showToast';
import { ReasonInput } from '../../components/ReasonInput';

interface CancellationSheetProps {
  booking: AgendaBooking;
  people: People;
  onClose: () => void;
}

export function CancellationSheet({ booking, people, onClose }: CancellationSheetProps) {
  const { t } = useTranslation('agenda');
  const { formatInterval } = useTimeFormatter(booking.timezone);
  const { control, submission } = useManagerCancellation(booking.id, () => {
    onClose();
    showToast(t('cancel.done'));
  });
  const bookerName = people.getName(booking.userId);
  const refund = formatDuration(booking.creditMinutesCharged);

  return (
    <ConfirmSubmissionSheet
      title={t('cancel.title')}
      message={
        booking.creditMinutesCharged > 0
          ? t('cancel.refundMessage', { refund })
          : t('cancel.message')
      }
      label={t('cancel.action')}
      submission={submission}
      dismissLabel={t('cancel.dismiss')}
      onClose={onClose}>
      <View className="-mx-4 -my-2">
        <ItemRow
          leading={<Avatar name={bookerName} />}
          title={bookerName}
          subtitle={people.getPhone(booking.userId)}
        />
        <ItemRow icon="business-outline" title={booking.name} subtitle={formatInterval(booking)} />
      </View>
      <ReasonInput control={control} name="reason" isRequired />
    </ConfirmSubmissionSheet>
  );
}
