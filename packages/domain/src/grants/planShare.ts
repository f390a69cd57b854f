import type { Grant, ShareType } from './grant';
import { isScheduleWithin } from './scheduleLimits';
import { findNextValidTime, getEffectiveStatus } from './validity';
import { DomainError } from '../common/DomainError';
import type { Door } from '../doors/door';

const LIMIT_FIELDS = ['startsAt', 'endsAt', 'schedule'] as const;
type GrantLimits = Pick<Grant, (typeof LIMIT_FIELDS)[number]>;

/** A limit that is absent or null is inherited from the parent. */
export interface ShareRequest extends Partial<GrantLimits> {
  type: ShareType;
}

export interface SharePlan {
  parent: Grant;
  terms: GrantLimits & { type: ShareType };
}

export type SharePlanResult =
  { plan: SharePlan; violation: null } | { plan: null; violation: DomainError };

/** A grant that has not started yet, such as a booking's, can be shared in advance. */
export function isGrantShareable(grant: Grant, now: number): boolean {
  return (
    getEffectiveStatus(grant, now) === 'active' &&
    grant.type !== 'single_use' &&
    grant.suspendedUserIds.length === 0
  );
}

/**
 * Selects the one of `sharerGrants` that can give what `request` asks for. If none can, the
 * violation is that of the preferred one. The caller checks the sharer's membership.
 */
export function planShare(
  door: Door,
  sharerGrants: Grant[],
  request: ShareRequest,
  now: number
): SharePlanResult {
  const violation = findDoorViolation(door) ?? findRequestViolation(request, now);
  if (violation) return { plan: null, violation };

  const results = sharerGrants
    .filter((grant) => grant.doorId === door.id && isGrantShareable(grant, now))
    .sort((first, second) => compareParents(first, second, request, now))
    .map((parent) => planShareOfParent(parent, request, now));
  const result = results.find(({ plan }) => plan !== null) ?? results[0];
  if (result) return result;

  const message = `The sharer holds no active, reusable grant for door ${door.id}`;
  return { plan: null, violation: new DomainError('no_shareable_grant', message) };
}

function findDoorViolation(door: Door): DomainError | null {
  if (door.allowsSharing) return null;
  return new DomainError('sharing_disabled', `Door ${door.id} has allowsSharing set to false`);
}

function findRequestViolation(
  { type, startsAt = null, endsAt = null }: ShareRequest,
  now: number
): DomainError | null {
  if (type === 'permanent' && endsAt !== null) {
    const message = `endsAt must be absent for a permanent share, received ${endsAt}`;
    return new DomainError('invalid_request', message, { field: 'endsAt' });
  }
  const firstValidTime = Math.max(now, startsAt ?? now);
  const isEndValid = endsAt === null ? type !== 'period' : endsAt > firstValidTime;
  if (isEndValid) return null;
  const message = `endsAt must be after ${firstValidTime}, received ${endsAt}`;
  return new DomainError('invalid_share_period', message, { field: 'endsAt' });
}

/** Prefers the parent that adds the fewest limits, starts first, ends last, and is held directly. */
function compareParents(first: Grant, second: Grant, request: ShareRequest, now: number): number {
  const countAddedLimits = (parent: Grant) =>
    LIMIT_FIELDS.filter((field) => parent[field] !== null && !request[field]).length;
  const getStart = (parent: Grant) => Math.max(now, parent.startsAt ?? now);
  const getEnd = (parent: Grant) => parent.endsAt ?? Number.MAX_SAFE_INTEGER;
  return (
    countAddedLimits(first) - countAddedLimits(second) ||
    getStart(first) - getStart(second) ||
    getEnd(second) - getEnd(first) ||
    first.ancestorGrantIds.length - second.ancestorGrantIds.length
  );
}

function planShareOfParent(parent: Grant, request: ShareRequest, now: number): SharePlanResult {
  const { type, startsAt = null } = request;
  const terms = {
    type,
    // A start in the past means "at once", and may precede the parent's own start in the past.
    startsAt: startsAt === null ? parent.startsAt : Math.max(startsAt, parent.startsAt ?? startsAt),
    endsAt: request.endsAt ?? parent.endsAt,
    schedule: request.schedule ?? parent.schedule,
  };
  const violation =
    findParentViolation(parent, request, now) ?? findValidityViolation({ parent, terms }, now);
  return violation ? { plan: null, violation } : { plan: { parent, terms }, violation: null };
}

function findParentViolation(
  parent: Grant,
  { type, startsAt = null, endsAt = null, schedule = null }: ShareRequest,
  now: number
): DomainError | null {
  if (type === 'permanent' && parent.type === 'period') {
    const message = `type must not be permanent, because parent grant ${parent.id} has type period`;
    return new DomainError('permanent_share_not_allowed', message, { field: 'type' });
  }
  if (startsAt !== null && Math.max(now, startsAt) < (parent.startsAt ?? -Infinity)) {
    const message = `startsAt must be at least ${parent.startsAt}, received ${startsAt}`;
    return new DomainError('share_exceeds_period', message, { field: 'startsAt' });
  }
  if (endsAt !== null && endsAt > (parent.endsAt ?? Infinity)) {
    const message = `endsAt must be at most ${parent.endsAt}, received ${endsAt}`;
    return new DomainError('share_exceeds_period', message, { field: 'endsAt' });
  }
  if (schedule !== null && !isScheduleWithin(schedule, parent.schedule)) {
    const message = `schedule must be within ${JSON.stringify(parent.schedule)}, received ${JSON.stringify(schedule)}`;
    return new DomainError('share_exceeds_schedule', message, { field: 'schedule' });
  }
  return null;
}

function findValidityViolation({ parent, terms }: SharePlan, now: number): DomainError | null {
  if (findNextValidTime({ ...parent, ...terms }, now) !== null) return null;
  const message = `A share with ${JSON.stringify(terms)} has no valid window after ${now}`;
  return new DomainError('share_never_valid', message, { field: 'endsAt' });
}
