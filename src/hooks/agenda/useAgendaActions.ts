import { managerNoteField } from '@soleira/domain';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { useRuntime } from '../../context/RuntimeContext';
import { createFormResolver } from '../../utils/createFormResolver';
import { useAction } from '../useAction';

const cancellationSchema = object({ reason: managerNoteField.required() });

export function useManagerCancellation(bookingId: string, onCancelled: () => void) {
  const { api } = useRuntime();
  const form = useForm({
    resolver: createFormResolver(cancellationSchema),
    defaultValues: { reason: '' },
  });
  const submission = useAction(() =>
    form.handleSubmit(async ({ reason }) => {
      await api.callFunction('cancelBooking', { bookingId, reason });
      onCancelled();
    })()
  );
  return { control: form.control, submission };
}

export function useBlockRemoval(blockId: string, onRemoved: () => void) {
  const { api } = useRuntime();
  return useAction(async () => {
    await api.callFunction('unblockRoom', { blockId });
    onRemoved();
  });
}
