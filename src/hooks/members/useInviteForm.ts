import { createEnumField, nameField, ROLES, type Door } from '@soleira/domain';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { useForm } from 'react-hook-form';

import {
  buildEnrollmentRequest,
  enrollmentFormSchema,
  getDefaultEnrollment,
} from './enrollmentForm';
import { useRuntime } from '../../context/RuntimeContext';
import type { StackParams } from '../../navigation/types';
import { createFormResolver } from '../../utils/createFormResolver';
import {
  EMPTY_PHONE_ENTRY,
  getEntryPhone,
  phoneEntryField,
  type PhoneEntry,
} from '../../utils/phoneEntry';
import { useAction } from '../useAction';

const formSchema = enrollmentFormSchema.shape({
  displayName: nameField,
  phoneEntry: phoneEntryField,
  role: createEnumField(ROLES),
});

function buildPhoneEntry(phone: string): PhoneEntry {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber?.country) return EMPTY_PHONE_ENTRY;
  return { country: phoneNumber.country, text: phoneNumber.formatNational() };
}

export function useInviteForm(
  { spaceId, displayName = '', phone = '' }: StackParams['InviteMember'],
  doors: Door[],
  onInvited: () => void
) {
  const { api } = useRuntime();
  const form = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: {
      ...getDefaultEnrollment(doors),
      displayName,
      phoneEntry: buildPhoneEntry(phone),
      role: 'member' as const,
    },
  });

  const submission = useAction(() =>
    form.handleSubmit(async (values) => {
      await api.callFunction('createMembership', {
        ...buildEnrollmentRequest(values, doors),
        spaceId,
        displayName: values.displayName,
        phone: getEntryPhone(values.phoneEntry),
        role: values.role,
      });
      onInvited();
    })()
  );

  return { form, submission };
}
