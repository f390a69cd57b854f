import { randomUUID } from 'node:crypto';

import {
  buildDoor,
  buildInitialLockState,
  buildMemberGrant,
  DomainError,
  MAX_DOORS_PER_SPACE,
  type CallableRequest,
  type CallableResponse,
} from '@soleira/domain';

import { addDoorAuditEntry, assertAssignableRoom } from './managedDoors';
import { buildDoorBookingGrants } from '../bookings/doorBookingGrants';
import { countDocuments, findDocument } from '../firestore/documents';
import { deriveId } from '../firestore/ids';
import { requireManager } from '../members/authorization';
import { addDoorToRoom } from '../rooms/roomDoors';
import type { CallerContext } from '../runtime/context';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

export function createDoor(
  context: CallerContext,
  { requestId, spaceId, ...fields }: CallableRequest<'createDoor'>
): Promise<CallableResponse<'createDoor'>> {
  const { doors, grants, lockStates } = context.collections;
  const doorId = deriveId('door', context.caller.userId, requestId);

  return runTransaction(context, async (scope) => {
    const { transaction, now } = scope;
    const manager = await requireManager(scope, spaceId);
    if (await findDocument(scope, doors.doc(doorId))) return { doorId };
    await assertBelowDoorLimit(scope, spaceId);
    if (fields.roomId) await assertAssignableRoom(scope, manager, fields.roomId);

    const door = buildDoor({ id: doorId, spaceId, createdAt: now, ...fields });
    const bookingGrants = await buildDoorBookingGrants(scope, door);
    const managerGrant = buildMemberGrant(manager, door, {
      id: randomUUID(),
      createdBy: manager.userId,
      createdAt: now,
    });

    transaction.create(doors.doc(doorId), door);
    addDoorToRoom(scope, door);
    transaction.create(lockStates.doc(doorId), buildInitialLockState(doorId, spaceId));
    for (const grant of [managerGrant, ...bookingGrants]) {
      transaction.create(grants.doc(grant.id), grant);
    }
    addDoorAuditEntry(scope, door, 'door_created', fields);
    return { doorId };
  });
}

async function assertBelowDoorLimit(scope: TransactionScope, spaceId: string): Promise<void> {
  const { doors } = scope.collections;
  const query = doors.where('spaceId', '==', spaceId).where('archivedAt', '==', null);
  const doorCount = await countDocuments(scope, query);
  if (doorCount < MAX_DOORS_PER_SPACE) return;
  throw new DomainError(
    'door_limit',
    `Space ${spaceId} has ${doorCount} doors; the maximum is ${MAX_DOORS_PER_SPACE}`,
    { maxDoors: MAX_DOORS_PER_SPACE }
  );
}
