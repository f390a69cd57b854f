import { BOOKING_HORIZON_DAYS, DAY_MS, managerNoteField, type Room } from '@soleira/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { useRuntime } from '../../context/RuntimeContext';
import { BULK_CANCELLATION_OPTIONS } from '../../services/agendaService';
import { createFormResolver } from '../../utils/createFormResolver';
import { useAffectedBookings } from '../agenda/useAffectedBookings';
import { useFrozenValue } from '../bookings/useFrozenValue';
import { useAction } from '../useAction';

const formSchema = object({ reason: managerNoteField.defined() });
/** One more day covers bookings made while the preview is open. */
const PREVIEW_RANGE_MS = (BOOKING_HORIZON_DAYS + 1) * DAY_MS;

export function useRoomArchival({ id: roomId, spaceId }: Room, onArchived: () => void) {
  const { api, clock } = useRuntime();
  const [startsAt] = useState(clock.getTime);
  const bookings = useAffectedBookings(spaceId, {
    roomId,
    startsAt,
    endsAt: startsAt + PREVIEW_RANGE_MS,
  });
  const form = useForm({ resolver: createFormResolver(formSchema), defaultValues: { reason: '' } });
  const submission = useAction(() =>
    form.handleSubmit(async ({ reason }) => {
      await api.callFunction('archiveRoom', { roomId, reason }, BULK_CANCELLATION_OPTIONS);
      onArchived();
    })()
  );
  const affectedBookings = useFrozenValue(bookings, submission.isPending);
  return { control: form.control, affectedBookings, submission };
}
