import {
  groupItems,
  isGrantLive,
  removeDuplicates,
  type Grant,
  type NotificationTopic,
} from '@soleira/domain';

import { grantTexts, type GrantTitleKey } from './texts';
import { notifyUser, type NotificationContent } from '../messaging/notifyUser';
import type { CallerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

type HolderGrants = [Grant, ...Grant[]];

/** Refers to the first of `grants`, and names their doors and their space. */
export function buildGrantContent(
  grants: HolderGrants,
  topic: NotificationTopic,
  titleKey: GrantTitleKey
): NotificationContent {
  const [{ id, spaceId, spaceName }] = grants;
  const doorNames = removeDuplicates(grants.map((grant) => grant.doorName)).join(', ');
  return {
    spaceId,
    topic,
    refId: id,
    getText: (locale) => ({
      title: grantTexts[locale][titleKey],
      body: `${doorNames} · ${spaceName}`,
    }),
  };
}

export function buildNewKeyContent(grants: HolderGrants): NotificationContent {
  return buildGrantContent(grants, 'key_granted', 'grantedTitle');
}

export function buildRevocationContent(grants: HolderGrants): NotificationContent {
  const wasAccepted = grants.some((grant) => grant.status === 'active');
  return buildGrantContent(grants, 'key_revoked', wasAccepted ? 'revokedTitle' : 'withdrawnTitle');
}

export function buildRescheduleContent(grants: HolderGrants): NotificationContent {
  return buildGrantContent(grants, 'key_changed', 'rescheduledTitle');
}

/** Notifies each holder other than the caller once. Pass `grants` as they were before the change. */
export async function notifyHolders(
  scope: TransactionScope<CallerContext>,
  grants: Grant[],
  buildContent: (holderGrants: HolderGrants) => NotificationContent
): Promise<void> {
  const notifiedGrants = grants.filter(
    (grant) => grant.userId !== scope.caller.userId && isGrantLive(grant, scope.now)
  );
  await Promise.all(
    [...groupItems(notifiedGrants, (grant) => grant.userId)].map(([userId, holderGrants]) =>
      notifyUser(scope, userId, buildContent(holderGrants))
    )
  );
}
