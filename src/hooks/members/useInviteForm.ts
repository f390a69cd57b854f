import { yupResolver } from '@hookform/resolvers/yup';
import { createEnumField, formatPhone, nameField, ROLES, type Door } from '@soleira/domain';
import { useForm } from 'react-hook-form';

import {
  buildEnrollmentRequest,
  enrollmentFormSchema,
  getDefaultEnrollment,
} from './enrollmentForm';
import { useRuntime } from '../../context/RuntimeContext';
import type { StackParams } from '../../navigation/types';
import { createMembership } from '../../services/memberService';
import { EMPTY_PHONE_ENTRY, getEntryPhone, phoneEntryField } from '../../utils/phoneEntry';
import { useAction } from '../useAction';

const formSchema = enrollmentFormSchema.shape({
  displayName: nameField,
  phoneEntry: phoneEntryField,
  role: createEnumField(ROLES),
});

export function useInviteForm(
  { spaceId, displayName = '', phone = '' }: StackParams['InviteMember'],
  doors: Door[],
  onInvited: () => void
) {
  const runtime = useRuntime();
  const form = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: {
      ...getDefaultEnrollment(doors),
      displayName,
      phoneEntry: { ...EMPTY_PHONE_ENTRY, text: formatPhone(phone) },
      role: 'member',
    },
  });

  const submission = useAction(() =>
    form.handleSubmit(async (values) => {
      await createMembership(runtime, {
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
