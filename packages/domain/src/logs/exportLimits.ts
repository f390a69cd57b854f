import { DomainError } from '../common/DomainError';
import { addLocalDays, type TimeInterval } from '../common/time';

const MAX_EXPORT_DAYS = 366;
/** The phone holds the whole file in memory: about 12 MB at this count. */
export const MAX_EXPORT_ROWS = 100_000;

export function findExportRangeViolation(
  { startsAt, endsAt }: TimeInterval,
  timezone: string
): DomainError | null {
  if (startsAt < endsAt && endsAt <= addLocalDays(startsAt, MAX_EXPORT_DAYS, timezone)) return null;
  return new DomainError(
    'invalid_export_range',
    `endsAt must be up to ${MAX_EXPORT_DAYS} days after startsAt ${startsAt}, received ${endsAt}`,
    { field: 'endsAt', maxDays: MAX_EXPORT_DAYS }
  );
}
