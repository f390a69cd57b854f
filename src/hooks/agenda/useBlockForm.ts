import {
  findBlockViolation,
  getLocalDay,
  getSlotStart,
  managerNoteField,
  roomRequestSchemas,
} from '@soleira/domain';
import { useController, useForm } from 'react-hook-form';

import { useAffectedBookings } from './useAffectedBookings';
import { useRuntime } from '../../context/RuntimeContext';
import { BULK_CANCELLATION_OPTIONS } from '../../services/agendaService';
import { createFormResolver } from '../../utils/createFormResolver';
import { useFrozenValue } from '../bookings/useFrozenValue';
import { useAction } from '../useAction';
import { useErrorMessage } from '../useErrorMessage';
import { useNow } from '../useNow';

const formSchema = roomRequestSchemas.blockRoom
  .pick(['roomId', 'startsAt', 'endsAt'])
  .shape({ reason: managerNoteField.defined() });

interface BlockFormOptions {
  spaceId: string;
  timezone: string;
  roomId?: string;
  dayStartsAt: number;
  onBlocked: () => void;
}

/** Starts with what is left of the day at `dayStartsAt`, or of today if that day has passed. */
export function useBlockForm({
  spaceId,
  timezone,
  roomId = '',
  dayStartsAt,
  onBlocked,
}: BlockFormOptions) {
  const { api } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const now = useNow();
  const initialStart = Math.max(dayStartsAt, getSlotStart(now, timezone));
  const { control, formState, handleSubmit } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: {
      roomId,
      startsAt: initialStart,
      endsAt: getLocalDay(initialStart, timezone).endsAt,
      reason: '',
    },
  });
  const { field: roomField } = useController({ control, name: 'roomId' });
  const { field: startField } = useController({ control, name: 'startsAt' });
  const { field: endField } = useController({ control, name: 'endsAt' });
  const block = { roomId: roomField.value, startsAt: startField.value, endsAt: endField.value };

  const submission = useAction(() =>
    handleSubmit(async (request) => {
      await api.callWithRequestId('blockRoom', request, BULK_CANCELLATION_OPTIONS);
      onBlocked();
    })()
  );
  const violation = findBlockViolation(block, timezone, now);
  const isComplete = block.roomId !== '' && violation === null;
  const bookings = useFrozenValue(
    useAffectedBookings(spaceId, isComplete ? block : null),
    submission.isPending
  );

  function setStart(time: number): void {
    const startsAt = getSlotStart(time, timezone);
    startField.onChange(startsAt);
    if (startsAt >= block.endsAt) endField.onChange(getLocalDay(startsAt, timezone).endsAt);
  }

  return {
    control,
    block,
    isDirty: formState.isDirty,
    /** Null until the room and a valid interval are chosen. */
    affectedBookings: isComplete ? bookings : null,
    submission,
    selectRoom: (nextRoomId: string) => roomField.onChange(nextRoomId),
    setStart,
    setEnd: (time: number) => endField.onChange(getSlotStart(time, timezone)),
    getFieldError: (field: 'startsAt' | 'endsAt') =>
      violation?.details.field === field ? getErrorMessage(violation) : undefined,
  };
}
