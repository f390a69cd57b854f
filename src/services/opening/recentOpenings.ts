import type { AccessEvent, UnconfirmedEvent } from '@soleira/domain';

export const RECENT_OPENING_COUNT = 10;

export interface RecentOpening extends Pick<
  AccessEvent,
  'attemptId' | 'channel' | 'result' | 'at'
> {
  isQueued: boolean;
}

/** Newest first. The server's event replaces the queued one of the same attempt. */
export function mergeRecentOpenings(
  serverEvents: AccessEvent[],
  queuedEvents: UnconfirmedEvent[]
): RecentOpening[] {
  const openingsByAttemptId = new Map<string, RecentOpening>();
  for (const event of queuedEvents)
    openingsByAttemptId.set(event.attemptId, { ...event, isQueued: true });
  for (const event of serverEvents)
    openingsByAttemptId.set(event.attemptId, { ...event, isQueued: false });
  return [...openingsByAttemptId.values()]
    .sort((first, second) => second.at - first.at)
    .slice(0, RECENT_OPENING_COUNT);
}
