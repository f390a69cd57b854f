import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../context/AccountContext';
import { useRuntime } from '../../context/RuntimeContext';
import { signOutAccount, watchSession } from '../../services/sessionService';
import type { Account } from '../../stores/account';
import { useAction } from '../useAction';

/** Returns the signed-in account, and ends its session when the server revokes this device. */
export function useSession(): Account | null {
  const runtime = useRuntime();
  const { account } = useStore(runtime.accountStore);
  useEffect(() => (account ? watchSession(runtime, account) : undefined), [runtime, account]);
  return account;
}

export function useSignOut() {
  const runtime = useRuntime();
  const account = useAccount();
  return useAction(() => signOutAccount(runtime, account));
}
