import { DomainError, SIGN_IN_CODE_LENGTH } from '@soleira/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../context/RuntimeContext';
import { signInWithCode } from '../../services/sessionService';
import { useAction } from '../useAction';
import { useCodeRequest } from './useCodeRequest';

const SECOND_MS = 1_000;

function useRemainingSeconds(deadline: number): number {
  const [time, setTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.ceil((deadline - time) / SECOND_MS));
}

export function useCodeEntry(phone: string, initialResendAt: number) {
  const { t } = useTranslation('signIn');
  const runtime = useRuntime();
  const [code, setCode] = useState('');
  const [refusal, setRefusal] = useState<'invalid' | 'expired' | null>(null);
  const [resendAt, setResendAt] = useState(initialResendAt);
  const codeRequest = useCodeRequest((_phone, nextResendAt) => setResendAt(nextResendAt));

  const verification = useAction(async (submittedCode: string) => {
    const response = await signInWithCode(runtime, phone, submittedCode);
    if (response.status === 'verified') return;
    setCode('');
    if (response.status === 'locked') {
      const { retryAfterMs } = response;
      throw new DomainError('sign_in_locked', `phone is locked out for ${retryAfterMs} ms`, {
        retryAfterMs,
      });
    }
    setRefusal(response.status);
  });

  function clearErrors() {
    setRefusal(null);
    verification.clearError();
    codeRequest.clearError();
  }

  return {
    code,
    isComplete: code.length === SIGN_IN_CODE_LENGTH,
    isVerifying: verification.isPending,
    isResending: codeRequest.isPending,
    resendDelaySeconds: useRemainingSeconds(resendAt),
    errorMessage: refusal
      ? t(`code.${refusal}`)
      : (verification.errorMessage ?? codeRequest.errorMessage),
    submitCode: () => verification.run(code),

    /** Accepts a pasted code with spaces or the whole SMS, and submits a complete code. */
    changeCode(text: string) {
      const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
      clearErrors();
      setCode(digits);
      if (digits.length === SIGN_IN_CODE_LENGTH) verification.run(digits);
    },

    resendCode() {
      clearErrors();
      codeRequest.run(phone);
    },
  };
}
