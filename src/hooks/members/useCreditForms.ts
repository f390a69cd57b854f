import { booleanField, managerNoteField, textField, type Membership } from '@soleira/domain';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { allowanceHoursField } from './enrollmentForm';
import { useRuntime } from '../../context/RuntimeContext';
import { createFormResolver } from '../../utils/createFormResolver';
import { formatHoursEntry, parseHoursEntry } from '../../utils/hoursEntry';
import { useAction } from '../useAction';

const allowanceSchema = object({ allowanceHours: allowanceHoursField });
const adjustmentSchema = object({
  isDeduction: booleanField,
  hours: textField.test('positiveHours', (text) => Boolean(parseHoursEntry(text))),
  note: managerNoteField.required(),
});

export function useAllowanceForm(membership: Membership, onSaved: () => void) {
  const { spaceId, userId } = membership;
  const { api } = useRuntime();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(allowanceSchema),
    defaultValues: { allowanceHours: formatHoursEntry(membership.monthlyAllowanceMinutes) },
  });

  const submission = useAction(() =>
    handleSubmit(async ({ allowanceHours }) => {
      const monthlyAllowanceMinutes = parseHoursEntry(allowanceHours) ?? 0;
      await api.callFunction('setMonthlyAllowance', { spaceId, userId, monthlyAllowanceMinutes });
      onSaved();
    })()
  );

  return { control, submission };
}

export type AdjustmentForm = ReturnType<typeof useAdjustmentForm>;

export function useAdjustmentForm({ spaceId, userId }: Membership, onSaved: () => void) {
  const { api } = useRuntime();
  const { control, handleSubmit, reset } = useForm({
    resolver: createFormResolver(adjustmentSchema),
    defaultValues: { isDeduction: false, hours: '', note: '' },
  });

  const submission = useAction(() =>
    handleSubmit(async ({ isDeduction, hours, note }) => {
      const minutes = parseHoursEntry(hours) ?? 0;
      const deltaMinutes = isDeduction ? -minutes : minutes;
      await api.callWithRequestId('adjustCredits', { spaceId, userId, deltaMinutes, note });
      onSaved();
      reset();
    })()
  );

  return { control, submission };
}
