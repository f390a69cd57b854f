import {
  MINUTE_MS,
  spaceSummarySchema,
  type DomainError,
  type SpaceSummary,
} from '@soleira/domain';

import type { Runtime } from './runtime';
import type { LiveSource } from '../stores/liveDataCache';

const SUMMARY_POLL_INTERVAL_MS = MINUTE_MS;

/** Firestore has no listener for count aggregations, so this source polls. */
export function createSpaceSummarySource(
  { api }: Runtime,
  spaceId: string
): LiveSource<SpaceSummary> {
  return {
    key: `spaceSummary.${spaceId}`,
    schema: spaceSummarySchema,
    subscribe(observer) {
      let isSubscribed = true;
      function fetchSummary(): void {
        api.callFunction('getSpaceSummary', { spaceId }).then(
          (summary) => isSubscribed && observer.onData(summary),
          (error: DomainError) =>
            isSubscribed && observer.onError(error, error.reason === 'not_manager')
        );
      }

      fetchSummary();
      const timer = setInterval(fetchSummary, SUMMARY_POLL_INTERVAL_MS);
      return () => {
        isSubscribed = false;
        clearInterval(timer);
      };
    },
  };
}
