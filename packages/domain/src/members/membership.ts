import { mixed, object, type InferType } from 'yup';

import { buildMemberIdentity, type SearchTokens } from './identity';
import {
  booleanField,
  createEnumField,
  idField,
  integerField,
  textField,
  timeField,
} from '../common/fields';
import { SPACE_KINDS, type Space } from '../spaces/space';

export const ROLES = ['member', 'manager'] as const;
export type Role = (typeof ROLES)[number];
export const MEMBERSHIP_STATUSES = ['active', 'suspended', 'removed'] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

export const membershipSchema = object({
  id: idField,
  userId: idField,
  spaceId: idField,
  role: createEnumField(ROLES),
  status: createEnumField(MEMBERSHIP_STATUSES),
  /** The name and number as the manager entered them, independent of the user's profile. */
  displayName: textField,
  phone: textField,
  /** These two derive from the name and number; see `buildMemberIdentity`. */
  sortName: textField,
  searchTokens: mixed<SearchTokens>().required(),
  usesCredits: booleanField,
  /** The whole balance, `allowanceMinutes` included. */
  creditMinutes: integerField,
  monthlyAllowanceMinutes: integerField,
  /** The unspent part of this month's allowance. */
  allowanceMinutes: integerField,
  allowanceRenewsAt: timeField.nullable(),
  spaceName: textField,
  spaceKind: createEnumField(SPACE_KINDS),
  timezone: textField,
  createdAt: timeField,
});
export type Membership = InferType<typeof membershipSchema>;

export function getMembershipId(spaceId: string, userId: string): string {
  return `${spaceId}_${userId}`;
}

export function isActiveManager(membership: Membership): boolean {
  return membership.role === 'manager' && membership.status === 'active';
}

export function buildMembership(
  space: Space,
  fields: Pick<
    Membership,
    'userId' | 'role' | 'displayName' | 'phone' | 'usesCredits' | 'createdAt'
  >
): Membership {
  return {
    id: getMembershipId(space.id, fields.userId),
    spaceId: space.id,
    status: 'active',
    creditMinutes: 0,
    monthlyAllowanceMinutes: 0,
    allowanceMinutes: 0,
    allowanceRenewsAt: null,
    spaceName: space.name,
    spaceKind: space.kind,
    timezone: space.timezone,
    ...fields,
    ...buildMemberIdentity(fields.displayName, fields.phone),
  };
}
