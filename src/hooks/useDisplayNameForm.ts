import { nameField } from '@soleira/domain';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { useAction } from './useAction';
import { useAccount } from '../context/AccountContext';
import { useRuntime } from '../context/RuntimeContext';
import { updateDisplayName } from '../services/userService';
import { createFormResolver } from '../utils/createFormResolver';

const formSchema = object({ displayName: nameField });

export function useDisplayNameForm(displayName: string, onSaved?: () => void) {
  const { firestore } = useRuntime();
  const { userId } = useAccount();
  const form = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { displayName },
  });

  const submission = useAction(() =>
    form.handleSubmit(async (values) => {
      await updateDisplayName(firestore, userId, values.displayName);
      onSaved?.();
    })()
  );

  return { form, submission };
}
