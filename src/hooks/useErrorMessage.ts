import { DomainError, formatDuration, MINUTE_MS } from '@soleira/domain';
import { FirebaseError } from 'firebase/app';
import { useTranslation } from 'react-i18next';

/** Texts may interpolate any of the error's `details`, and `retryAfter` for its `retryAfterMs`. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');

  return (error) => {
    if (error instanceof DomainError) {
      const retryAfterMinutes = Math.ceil(Number(error.details.retryAfterMs ?? 0) / MINUTE_MS);
      return t(error.reason, {
        replace: { ...error.details, retryAfter: formatDuration(retryAfterMinutes) },
      });
    }
    // The rules refuse a document that does not exist and one that is not the user's alike.
    const isRefusedRead = error instanceof FirebaseError && error.code === 'permission-denied';
    return t(isRefusedRead ? 'not_found' : 'unexpected');
  };
}
