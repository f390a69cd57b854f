import { DomainError, RESEND_INTERVAL_MS } from '@soleira/domain';

import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../useAction';

/** Calls `onSent` with the time, on the phone's clock, from which another code can be requested. */
export function useCodeRequest(onSent: (phone: string, resendAt: number) => void) {
  const { api } = useRuntime();

  return useAction(async (phone: string) => {
    try {
      await api.callFunction('requestCode', { phone });
      onSent(phone, Date.now() + RESEND_INTERVAL_MS);
    } catch (error) {
      const isThrottled = error instanceof DomainError && error.reason === 'resend_throttled';
      const retryAfterMs = isThrottled ? Number(error.details.retryAfterMs) : Infinity;
      if (retryAfterMs > RESEND_INTERVAL_MS) throw error;
      // A code went out less than a minute ago and is still valid.
      onSent(phone, Date.now() + retryAfterMs);
    }
  });
}
