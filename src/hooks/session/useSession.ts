import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../context/AccountContext';
import { useRuntime } from '../../context/RuntimeContext';
import { signOutAccount, watchSession } from '../../services/sessionService';
import type { Account } from '../../stores/account';
import { useAction } from '../useAction';
import { useCredentialStatus } from '../useConnectivity';

/** Returns the signed-in account, and ends its session when the server revokes this device. */
export function useSession(): Account | null {
  const runtime = useRuntime();
  const { account } = useStore(runtime.accountStore);
  const lacksCredentials = useCredentialStatus() === 'missing';

  useEffect(() => {
    if (!account || lacksCredentials) return undefined;
    return watchSession(runtime, account);
  }, [runtime, account, lacksCredentials]);

  return account;
}

export function useSignOut() {
  const runtime = useRuntime();
  const account = useAccount();
  return useAction(() => signOutAccount(runtime, account));
}
