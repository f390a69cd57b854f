import { getLocalDay, type Grant, type WeeklySchedule } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { useTimeFormatter } from './useTimeFormatter';
import { useRuntime } from '../context/RuntimeContext';
import { formatSchedule } from '../utils/formatSchedule';
import { joinCaption } from '../utils/text';

/** Describes a grant: `type` is `Period`, and `validity` is `Until 15 Jan, 18:00`. */
export function useGrantLabels(grant: Grant): { type: string; validity: string } {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const formatter = useTimeFormatter(grant.timezone);

  function describePeriod({ startsAt, endsAt }: Grant): string | undefined {
    if (
      startsAt !== null &&
      endsAt !== null &&
      endsAt <= getLocalDay(startsAt, grant.timezone).endsAt
    ) {
      return `${formatter.formatDay(startsAt)}, ${formatter.formatClockRange({ startsAt, endsAt })}`;
    }
    const isFuture = startsAt !== null && startsAt > clock.getTime();
    return joinCaption(
      isFuture && t('grant.from', { time: formatter.formatDayAndTime(startsAt) }),
      endsAt !== null && t('grant.until', { time: formatter.formatDayAndTime(endsAt) })
    );
  }

  function describeSchedule(schedule: WeeklySchedule): string {
    const dayNames = t('time.weekdays', { returnObjects: true });
    return formatter.appendZoneLabel(formatSchedule(schedule, dayNames), clock.getTime());
  }

  const validity = joinCaption(
    grant.schedule && describeSchedule(grant.schedule),
    describePeriod(grant)
  );
  const isBookingKey = grant.bookingId !== null && grant.type === 'period';
  return {
    type: t(`grant.type.${isBookingKey ? 'booking' : grant.type}`),
    validity: validity || t('grant.noExpiry'),
  };
}
