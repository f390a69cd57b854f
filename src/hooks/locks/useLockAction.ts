import { getAccessPointSsid } from '@soleira/lock-protocol/phone';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LockSetupError, type LockSetupErrorReason } from '../../services/lockSetup/LockSetupError';
import { useAction } from '../useAction';

/** `useAction` for an operation that involves a lock. `signal` aborts on `cancel` and on unmount. */
export function useLockAction<Arguments extends unknown[]>(
  serial: string,
  execute: (signal: AbortSignal, ...parameters: Arguments) => Promise<unknown>
) {
  const { t } = useTranslation('locks');
  const [errorReason, setErrorReason] = useState<LockSetupErrorReason | null>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  const action = useAction(async (...parameters: Arguments) => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setErrorReason(null);
    try {
      await execute(signal, ...parameters);
    } catch (error) {
      if (!(error instanceof LockSetupError)) throw error;
      if (!signal.aborted) setErrorReason(error.reason);
    }
  });

  return {
    run: action.run,
    isPending: action.isPending,
    errorMessage: errorReason
      ? t(`error.${errorReason}`, { ssid: getAccessPointSsid(serial) })
      : action.errorMessage,
    cancel: () => abortController.current?.abort(),
    clearError() {
      setErrorReason(null);
      action.clearError();
    },
  };
}
