import { randomUUID } from 'node:crypto';

import {
  assertCoworkingSpace,
  buildMemberGrant,
  buildMembership,
  DomainError,
  type Door,
  type Membership,
  type Role,
  type Space,
  type User,
} from '@soleira/domain';

import { requireManager } from './authorization';
import { memberTexts } from './texts';
import { addUser } from '../accounts/userRegistry';
import { startAllowance } from '../credits/creditLedger';
import { findDocumentsByIds, requireDocument } from '../firestore/documents';
import { formatSmsName } from '../messaging/formatSmsName';
import type { CallerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

export interface EnrollmentRequest {
  spaceId: string;
  role?: Role;
  doorIds?: string[];
  usesCredits?: boolean;
  monthlyAllowanceMinutes?: number;
}

/** What each person in an invitation or an import receives. */
interface EnrollmentPlan {
  space: Space;
  role: Role;
  doors: Door[];
  usesCredits: boolean;
  monthlyAllowanceMinutes: number;
}

interface Invitee {
  /** E.164. */
  phone: string;
  displayName: string;
  /** The account that already has this number. */
  user: User | undefined;
  removedMembership?: Membership;
}

/** Checks that the caller manages the space and that the space has the doors and credits. */
export async function requireEnrollmentPlan(
  context: CallerContext,
  request: EnrollmentRequest
): Promise<EnrollmentPlan> {
  const { spaceId, role = 'member', usesCredits = false, monthlyAllowanceMinutes = 0 } = request;
  const manager = await requireManager(context, spaceId);
  if (usesCredits || monthlyAllowanceMinutes > 0) assertCoworkingSpace(manager);

  const [space, doors] = await Promise.all([
    requireDocument(context, context.collections.spaces.doc(spaceId)),
    requireSpaceDoors(context, spaceId, request.doorIds ?? []),
  ]);
  return { space, role, doors, usesCredits, monthlyAllowanceMinutes };
}

async function requireSpaceDoors(
  context: CallerContext,
  spaceId: string,
  doorIds: string[]
): Promise<Door[]> {
  const doors = (await findDocumentsByIds(context, context.collections.doors, doorIds)).filter(
    (door) => door.spaceId === spaceId && door.archivedAt === null
  );
  const missingDoorId = doorIds.find((doorId) => !doors.some(({ id }) => id === doorId));
  if (missingDoorId) {
    throw new DomainError('not_found', `Space ${spaceId} has no door ${missingDoorId}`, {
      field: 'doorIds',
    });
  }
  return doors;
}

/** Writes the membership with its grants and queues the SMS. An existing profile is left as it is. */
export function enrollMember(
  scope: TransactionScope<CallerContext>,
  { space, role, doors, usesCredits, monthlyAllowanceMinutes }: EnrollmentPlan,
  { phone, displayName, user, removedMembership }: Invitee
): Membership {
  const { transaction, collections, caller, now: createdAt } = scope;
  const { id: userId, locale } = user ?? addUser(scope, { phone, displayName });
  const initialMembership = {
    ...buildMembership(space, { userId, role, displayName, phone, usesCredits, createdAt }),
    ...(removedMembership && getCreditFields(removedMembership)),
  };
  const membership = startAllowance(scope, initialMembership, monthlyAllowanceMinutes);

  transaction.set(collections.memberships.doc(membership.id), membership);
  for (const door of doors) {
    const fields = { id: randomUUID(), createdBy: caller.userId, createdAt };
    transaction.create(
      collections.grants.doc(fields.id),
      buildMemberGrant(membership, door, fields)
    );
  }
  const text = memberTexts[locale].formatInvitation(formatSmsName(space.name));
  scope.outbox.smsMessages.push({ phone, text });
  return membership;
}

/** The ledger outlives a removal, so a returning member keeps the balance that it sums to. */
function getCreditFields(membership: Membership) {
  const { creditMinutes, monthlyAllowanceMinutes, allowanceMinutes, allowanceRenewsAt } =
    membership;
  return { creditMinutes, monthlyAllowanceMinutes, allowanceMinutes, allowanceRenewsAt };
}
