import {
  isScheduleWithin,
  listShareRestrictions,
  type Grant,
  type WeeklySchedule,
} from '@soleira/domain';

import { addGrantAuditEntry } from './addGrantAuditEntry';
import {
  buildRescheduleContent,
  buildRevocationContent,
  notifyHolders,
} from './grantNotifications';
import { listDescendantGrants } from './grantQueries';
import { buildRevocation, reduceGrants } from './reduceGrants';
import { updateDocument } from '../firestore/documents';
import type { CallerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

/** A manager's change. Shares lose the hours that `grant` loses, and gain none that it gains. */
export async function changeGrantSchedule(
  scope: TransactionScope<CallerContext>,
  grant: Grant,
  schedule: WeeklySchedule | null
): Promise<void> {
  const removesHours = schedule !== null && !isScheduleWithin(grant.schedule, schedule);
  const addsHours = !isScheduleWithin(schedule, grant.schedule);
  if (!removesHours && !addsHours) return;

  if (removesHours) await restrictGrantChain(scope, grant, schedule);
  else updateDocument(scope.transaction, scope.collections.grants.doc(grant.id), { schedule });

  addGrantAuditEntry(scope, grant, 'grant_updated', { schedule });
  await notifyHolders(scope, [grant], buildRescheduleContent);
}

async function restrictGrantChain(
  scope: TransactionScope<CallerContext>,
  grant: Grant,
  schedule: WeeklySchedule
): Promise<void> {
  const descendants = await listDescendantGrants(scope, grant.id);
  const restrictions = listShareRestrictions(grant.id, schedule, descendants, scope.now);
  const reschedules = restrictions.flatMap(({ share, remainingSchedule }) =>
    remainingSchedule ? { grant: share, changes: { schedule: remainingSchedule } } : []
  );
  const rescheduledShares = reschedules.map((reduction) => reduction.grant);
  const revokedShares = restrictions.flatMap(({ share, remainingSchedule }) =>
    remainingSchedule ? [] : share
  );

  await reduceGrants(scope, [
    { grant, changes: { schedule } },
    ...reschedules,
    ...revokedShares.map((share) => buildRevocation(share, scope.now)),
  ]);
  await Promise.all([
    notifyHolders(scope, rescheduledShares, buildRescheduleContent),
    notifyHolders(scope, revokedShares, buildRevocationContent),
  ]);
}
