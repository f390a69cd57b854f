import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { useRuntime } from '../../context/RuntimeContext';
import { createFormResolver } from '../../utils/createFormResolver';
import { EMPTY_PHONE_ENTRY, getEntryPhone, phoneEntryField } from '../../utils/phoneEntry';
import { useAction } from '../useAction';

const formSchema = object({ phoneEntry: phoneEntryField });

/** The form is empty again after each invitation. */
export function useGuestForm(bookingId: string, onInvited: () => void) {
  const { api } = useRuntime();
  const form = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { phoneEntry: EMPTY_PHONE_ENTRY },
  });

  const submission = useAction(() =>
    form.handleSubmit(async ({ phoneEntry }) => {
      const inviteePhone = getEntryPhone(phoneEntry);
      await api.callWithRequestId('inviteBookingGuest', { bookingId, inviteePhone });
      form.reset();
      onInvited();
    })()
  );

  return { form, submission };
}
