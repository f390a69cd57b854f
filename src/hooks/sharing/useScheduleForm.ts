import { grantRequestSchemas, type Grant } from '@soleira/domain';
import { useForm } from 'react-hook-form';

import { useRuntime } from '../../context/RuntimeContext';
import { createFormResolver } from '../../utils/createFormResolver';
import { useAction } from '../useAction';

const formSchema = grantRequestSchemas.setGrantSchedule.pick(['schedule']);

export function useScheduleForm(grant: Grant, onSaved: () => void) {
  const { api } = useRuntime();
  const form = useForm({
    resolver: createFormResolver(formSchema),
    values: { schedule: grant.schedule },
  });

  const submission = useAction(() =>
    form.handleSubmit(async ({ schedule }) => {
      await api.callFunction('setGrantSchedule', { grantId: grant.id, schedule });
      onSaved();
    })()
  );

  return { form, submission };
}
