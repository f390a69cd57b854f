import { DomainError } from '@soleira/domain';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from './useErrorMessage';
import { logError } from '../utils/logError';
import { showToast } from '../utils/showToast';

export interface Action<Arguments extends unknown[] = []> {
  /** Ignored while a previous run is pending. */
  run: (...parameters: Arguments) => void;
  isPending: boolean;
  error: unknown;
  /** The user's text for the last run's failure. */
  errorMessage: string | undefined;
  clearError: () => void;
}

/** Tracks an operation that the user starts. Whatever follows success belongs inside `execute`. */
export function useAction<Arguments extends unknown[]>(
  execute: (...parameters: Arguments) => Promise<unknown>
): Action<Arguments> {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // Two taps can arrive before the render that disables the button.
  const isRunning = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function runOnce(parameters: Arguments): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await execute(...parameters);
    } catch (actionError) {
      if (!(actionError instanceof DomainError)) {
        logError(actionError);
      } else if (!isMounted.current) {
        showToast(t('lastActionFailed', { reason: getErrorMessage(actionError) }), 'error');
      }
      setError(actionError);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return {
    run: (...parameters) => void runOnce(parameters),
    isPending,
    error,
    errorMessage: error ? getErrorMessage(error) : undefined,
    clearError: () => setError(null),
  };
}
