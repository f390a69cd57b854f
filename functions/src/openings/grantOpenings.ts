import { formatTime, type Grant } from '@soleira/domain';
import type { Receipt } from '@soleira/lock-protocol';

import { openingTexts } from './texts';
import { updateDocument } from '../firestore/documents';
import type { GrantReduction } from '../grants/reduceGrants';
import { notifyUser, type NotificationContent } from '../messaging/notifyUser';
import type { TransactionScope } from '../runtime/transaction';

function findOpening(grant: Grant, receipts: Receipt[]): Receipt | undefined {
  return receipts.find(({ grantId, outcome }) => grantId === grant.id && outcome === 'opened');
}

/** The single-use grants that `receipts` consume. One may have expired before its receipt came. */
export function listGrantUses(grants: Grant[], receipts: Receipt[]): GrantReduction[] {
  return grants.flatMap((grant) => {
    const opening = findOpening(grant, receipts);
    const isUnused = grant.status === 'active' || grant.status === 'expired';
    if (!opening || grant.type !== 'single_use' || !isUnused) return [];
    return { grant, changes: { status: 'used', usesLeft: 0, endedAt: opening.at } };
  });
}

export async function markFirstOpenings(
  scope: TransactionScope,
  grants: Grant[],
  receipts: Receipt[]
): Promise<void> {
  await Promise.all(
    grants.map(async (grant) => {
      const opening = findOpening(grant, receipts);
      if (!opening || grant.firstOpenedAt !== null) return;

      updateDocument(scope.transaction, scope.collections.grants.doc(grant.id), {
        firstOpenedAt: opening.at,
      });
      if (grant.sharedBy)
        await notifyUser(scope, grant.sharedBy, buildArrivalContent(grant, opening.at));
    })
  );
}

/** Names the time, because a receipt from a lock without Wi-Fi can arrive hours later. */
function buildArrivalContent(
  { spaceId, doorId, doorName, timezone }: Grant,
  openedAt: number
): NotificationContent {
  return {
    spaceId,
    topic: 'guest_arrived',
    refId: doorId,
    getText(locale) {
      const date = formatTime(openedAt, 'dateWithWeekday', { locale, timezone });
      const clockTime = formatTime(openedAt, 'clock', { locale, timezone });
      return {
        title: openingTexts[locale].guestArrivedTitle,
        body: `${doorName} · ${date}, ${clockTime}`,
      };
    },
  };
}
