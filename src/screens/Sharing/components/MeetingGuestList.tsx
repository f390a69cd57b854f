import { getAccessWindow, type Booking, type Invitation } from '@soleira/domain';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GrantRow } from './GrantRow';
import { GuestPhoneField } from './GuestPhoneField';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { ListPage } from '../../../components/Page';
import { RevokeGrantSheet } from '../../../components/RevokeGrantSheet';
import { SubmitButton } from '../../../components/SubmitButton';
import { Banner, Card, ItemRow } from '../../../components/ui';
import { useGuestForm } from '../../../hooks/sharing/useGuestForm';
import { useMeetingDoorNames } from '../../../hooks/sharing/useMeetingDoorNames';
import { useMeetingGuests } from '../../../hooks/sharing/useMeetingGuests';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { showToast } from '../../../utils/showToast';

export function MeetingGuestList({ booking }: { booking: Booking }) {
  const { t } = useTranslation(['sharing', 'errors']);
  const now = useNow();
  const getErrorMessage = useErrorMessage();
  const formatter = useTimeFormatter(booking.timezone);
  const { guests, seats, violation } = useMeetingGuests(booking, now);
  const doorNames = useMeetingDoorNames(booking, now);
  const { form, submission } = useGuestForm(booking.id, () => showToast(t('guest.invited')));
  const [invitationToRevoke, setInvitationToRevoke] = useState<Invitation | null>(null);

  const noDoorsMessage = doorNames?.length === 0 ? t('errors:no_meeting_doors') : undefined;
  const refusalMessage = violation ? getErrorMessage(violation) : noDoorsMessage;

  const invitationFields = (
    <>
      <Card>
        <ItemRow
          icon="key-outline"
          title={formatter.formatInterval(getAccessWindow(booking))}
          subtitle={doorNames && t('meeting.doors', { doors: doorNames.join(', ') })}
        />
      </Card>
      <Controller
        control={form.control}
        name="phoneEntry"
        render={({ field, fieldState }) => (
          <GuestPhoneField {...field} showsError={fieldState.invalid} />
        )}
      />
    </>
  );

  return (
    <>
      <ListPage
        title={t('meeting.title')}
        subtitle={booking.roomName}
        listHeader={
          refusalMessage ? <Banner tone="navy" message={refusalMessage} /> : invitationFields
        }
        list={guests}
        getSectionTitle={() => seats && t('meeting.seats', seats)}
        renderItem={({ invitation }) => (
          <GrantRow
            grants={invitation}
            now={now}
            onRevoke={() => setInvitationToRevoke(invitation)}
          />
        )}
        emptyMessage={
          refusalMessage
            ? null
            : {
                icon: 'people-outline',
                title: t('meeting.emptyTitle'),
                message: t('meeting.emptyMessage'),
              }
        }
        footer={
          !refusalMessage && <SubmitButton label={t('guest.invite')} submission={submission} />
        }
      />
      {invitationToRevoke && (
        <RevokeGrantSheet grants={invitationToRevoke} onClose={() => setInvitationToRevoke(null)} />
      )}
      <DiscardGuard isEnabled={form.formState.isDirty && !submission.isPending} />
    </>
  );
}
