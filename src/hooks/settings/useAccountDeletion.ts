import { useAccount } from '../../context/AccountContext';
import { useRuntime } from '../../context/RuntimeContext';
import { deleteAccount } from '../../services/accountService';
import { useAction, type Action } from '../useAction';

export function useAccountDeletion(onDeleted: () => void): Action {
  const runtime = useRuntime();
  const account = useAccount();
  return useAction(async () => {
    await deleteAccount(runtime, account);
    onDeleted();
  });
}
