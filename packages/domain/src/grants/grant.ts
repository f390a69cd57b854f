import { object, type InferType } from 'yup';

import { weeklyScheduleSchema } from './schedule';
import { removeDuplicates } from '../common/arrays';
import {
  booleanField,
  createEnumField,
  createListField,
  idField,
  integerField,
  textField,
  timeField,
} from '../common/fields';
import { formatPhone } from '../common/phone';
import type { Door } from '../doors/door';
import type { Membership } from '../members/membership';
import { SPACE_KINDS } from '../spaces/space';

export const SHARE_TYPES = ['single_use', 'period', 'permanent'] as const;
export type ShareType = (typeof SHARE_TYPES)[number];
const GRANT_TYPES = ['membership', ...SHARE_TYPES] as const;
export const LIVE_GRANT_STATUSES = ['pending', 'active'] as const;
const GRANT_STATUSES = [...LIVE_GRANT_STATUSES, 'declined', 'used', 'expired', 'revoked'] as const;
export type GrantStatus = (typeof GRANT_STATUSES)[number];

export const grantSchema = object({
  id: idField,
  doorId: idField,
  spaceId: idField,
  /** The holder. An invitation registers the number, so a pending grant has one too. */
  userId: idField,
  inviteePhone: textField,
  createdBy: idField,
  type: createEnumField(GRANT_TYPES),
  startsAt: timeField.nullable(),
  endsAt: timeField.nullable(),
  schedule: weeklyScheduleSchema.nullable(),
  usesLeft: integerField.nullable(),
  status: createEnumField(GRANT_STATUSES),
  createdAt: timeField,
  /** When the status left `pending` or `active`. */
  endedAt: timeField.nullable(),
  firstOpenedAt: timeField.nullable(),
  bookingId: idField.nullable(),
  /** A guest's grants with this flag and the same `bookingId` form one invitation. */
  isMeetingGuest: booleanField,

  /** The member who shared this grant; null unless it is a share. */
  sharedBy: idField.nullable(),
  parentGrantId: idField.nullable(),
  /** Every grant that this one derives from, so one query finds descendants at any depth. */
  ancestorGrantIds: createListField(idField),
  /** The holders of this grant and of its ancestors. */
  chainUserIds: createListField(idField),
  /** Those of `chainUserIds` whose membership is suspended. */
  suspendedUserIds: createListField(idField),

  /** Incremented whenever access is reduced; locks refuse tokens of an earlier revision. */
  revision: integerField,
  reducedAt: timeField.nullable(),
  /** The first LockState version that carries the latest reduction; null if never accepted. */
  reducedInStateVersion: integerField.nullable(),

  /** Empty for a share until the guest accepts. */
  holderName: textField,
  doorName: textField,
  spaceName: textField,
  spaceKind: createEnumField(SPACE_KINDS),
  timezone: textField,
});
export type Grant = InferType<typeof grantSchema>;

/** A guest who has not accepted is shown by number. */
export function formatHolderName(grant: Grant): string {
  return grant.holderName || formatPhone(grant.inviteePhone);
}

/** Builds an active grant that a member holds directly; `fields` override the defaults. */
export function buildMemberGrant(
  membership: Membership,
  door: Pick<Door, 'id' | 'name'>,
  fields: Pick<Grant, 'id' | 'createdBy' | 'createdAt'> & Partial<Grant>
): Grant {
  return {
    doorId: door.id,
    spaceId: membership.spaceId,
    userId: membership.userId,
    inviteePhone: membership.phone,
    type: 'membership',
    startsAt: null,
    endsAt: null,
    schedule: null,
    usesLeft: null,
    status: 'active',
    endedAt: null,
    firstOpenedAt: null,
    bookingId: null,
    isMeetingGuest: false,
    sharedBy: null,
    parentGrantId: null,
    ancestorGrantIds: [],
    chainUserIds: [membership.userId],
    suspendedUserIds: membership.status === 'suspended' ? [membership.userId] : [],
    revision: 0,
    reducedAt: null,
    reducedInStateVersion: null,
    holderName: membership.displayName,
    doorName: door.name,
    spaceName: membership.spaceName,
    spaceKind: membership.spaceKind,
    timezone: membership.timezone,
    ...fields,
  };
}

/** Builds a pending share that inherits the limits of `parent`; `fields` override the defaults. */
export function buildShareGrant(
  parent: Grant,
  fields: Pick<Grant, 'id' | 'userId' | 'inviteePhone' | 'type' | 'createdAt'> & Partial<Grant>
): Grant {
  return {
    ...parent,
    createdBy: parent.userId,
    usesLeft: fields.type === 'single_use' ? 1 : null,
    status: 'pending',
    endedAt: null,
    firstOpenedAt: null,
    isMeetingGuest: false,
    sharedBy: parent.userId,
    parentGrantId: parent.id,
    ancestorGrantIds: [...parent.ancestorGrantIds, parent.id],
    chainUserIds: removeDuplicates([...parent.chainUserIds, fields.userId]),
    revision: 0,
    reducedAt: null,
    reducedInStateVersion: null,
    holderName: '',
    ...fields,
  };
}
