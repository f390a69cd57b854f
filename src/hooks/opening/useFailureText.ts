import { findNextValidTime, type Grant } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../context/RuntimeContext';
import type { OpeningFailure } from '../../services/opening/outcome';
import { useTimeFormatter } from '../useTimeFormatter';

/** What went wrong, and what to do next. */
export function useFailureText(
  grant: Grant,
  reason: OpeningFailure
): { title: string; hint: string } {
  const { t } = useTranslation('keys');
  const { clock } = useRuntime();
  const formatter = useTimeFormatter(grant.timezone);

  const worksLater = reason === 'grant_not_started' || reason === 'grant_outside_schedule';
  const nextValidTime = worksLater ? findNextValidTime(grant, clock.getTime()) : null;
  return {
    title: t(`failure.${reason}.title`),
    hint:
      nextValidTime === null
        ? t(`failure.${reason}.hint`)
        : t('nextValidHint', { time: formatter.formatDayAndTime(nextValidTime) }),
  };
}
