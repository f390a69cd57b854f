import { nameField, type CallableRequest, type Membership } from '@soleira/domain';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { useRuntime } from '../../context/RuntimeContext';
import { createFormResolver } from '../../utils/createFormResolver';
import { useAction } from '../useAction';

type MembershipChanges = Omit<CallableRequest<'updateMembership'>, 'spaceId' | 'userId'>;

const renameSchema = object({ displayName: nameField });

export function useMembershipUpdate({ spaceId, userId }: Membership, onSaved?: () => void) {
  const { api } = useRuntime();
  return useAction(async (changes: MembershipChanges) => {
    await api.callFunction('updateMembership', { spaceId, userId, ...changes });
    onSaved?.();
  });
}

export function useRenameForm(membership: Membership, onSaved: () => void) {
  const update = useMembershipUpdate(membership, onSaved);
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(renameSchema),
    defaultValues: { displayName: membership.displayName },
  });
  return { control, submission: { ...update, run: () => void handleSubmit(update.run)() } };
}
