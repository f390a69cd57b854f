import {
  addLocalDays,
  createEnumField,
  MINUTE_MS,
  SHARE_TYPES,
  timeField,
  weeklyScheduleSchema,
  type Grant,
  type ShareRequest,
} from '@soleira/domain';
import { useForm, useWatch } from 'react-hook-form';
import { object, type InferType } from 'yup';

import type { SharePlanner } from './useSharePlanner';
import { useRuntime } from '../../context/RuntimeContext';
import { createFormResolver } from '../../utils/createFormResolver';
import { EMPTY_PHONE_ENTRY, getEntryPhone, phoneEntryField } from '../../utils/phoneEntry';
import { useAction } from '../useAction';

const formSchema = object({
  phoneEntry: phoneEntryField,
  type: createEnumField(SHARE_TYPES),
  /** Kept while another type is selected, and sent only for `period`. */
  period: object({ startsAt: timeField, endsAt: timeField }),
  schedule: weeklyScheduleSchema.nullable(),
});
type FormValues = InferType<typeof formSchema>;

/** The period is one day from now, within the limits of `parent`. */
function buildDefaultValues(parent: Grant, now: number): FormValues {
  const startsAt = Math.max(now - (now % MINUTE_MS), parent.startsAt ?? 0);
  const endsAt = Math.min(addLocalDays(startsAt, 1, parent.timezone), parent.endsAt ?? Infinity);
  return {
    phoneEntry: EMPTY_PHONE_ENTRY,
    type: 'single_use',
    period: { startsAt, endsAt },
    schedule: parent.schedule,
  };
}

function buildShareRequest({
  type,
  period,
  schedule,
}: Omit<FormValues, 'phoneEntry'>): ShareRequest {
  return type === 'period' ? { type, schedule, ...period } : { type, schedule };
}

export function useShareForm(planner: SharePlanner, defaultParent: Grant, onShared: () => void) {
  const { api, clock } = useRuntime();
  const form = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: buildDefaultValues(defaultParent, clock.getTime()),
  });
  const [type, period, schedule] = useWatch({
    control: form.control,
    name: ['type', 'period', 'schedule'],
  });

  const submission = useAction(() =>
    form.handleSubmit(async (values) => {
      await api.callWithRequestId('createShare', {
        ...buildShareRequest(values),
        doorId: planner.door.id,
        inviteePhone: getEntryPhone(values.phoneEntry),
      });
      onShared();
    })()
  );

  const { violation } = planner.planRequest(buildShareRequest({ type, period, schedule }));
  return { form, submission, hasPeriod: type === 'period', violation };
}
