import { mixed, object, type InferType } from 'yup';

import { createEnumField, idField, textField, timeField } from '../common/fields';
import type { TimeInterval } from '../common/time';
import type { DoorFields } from '../doors/api';
import type { WeeklySchedule } from '../grants/schedule';
import type { LockSettings } from '../locks/lockSettings';
import type { Membership } from '../members/membership';
import type { Room } from '../rooms/room';
import type { Space } from '../spaces/space';

const AUDIT_ACTIONS = [
  'space_updated',
  'member_added',
  'member_updated',
  'members_imported',
  'credits_adjusted',
  'allowance_changed',
  'door_created',
  'door_updated',
  'door_archived',
  'door_granted',
  'grant_created',
  'grant_updated',
  'grant_revoked',
  'lock_added',
  'lock_updated',
  'lock_removed',
  'lock_setup_started',
  'room_created',
  'room_updated',
  'room_archived',
  'room_blocked',
  'room_unblocked',
  'booking_cancelled',
  'announcement_sent',
  'access_log_exported',
  'credit_ledger_exported',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** Every value that an action may record. */
interface AuditValues
  extends
    DoorFields,
    LockSettings,
    TimeInterval,
    Pick<Membership, 'role' | 'status' | 'usesCredits' | 'monthlyAllowanceMinutes'>,
    Pick<Room, 'capacity' | 'resources' | 'creditsPerHour' | 'photoUrls'>,
    Pick<Space, 'bookableHours'> {
  hasReceptionPhone: boolean;
  isRenamed: boolean;
  doorIds: string[];
  memberCount: number;
  deltaMinutes: number;
  note: string;
  schedule: WeeklySchedule | null;
  serial: string;
  reason: string;
}

/** One manager action. It refers to people by id and never holds a person's name or number. */
export const auditEntrySchema = object({
  id: idField,
  spaceId: idField,
  actorId: idField,
  action: createEnumField(AUDIT_ACTIONS),
  targetId: idField,
  /** The name of the door, room or announcement concerned; empty if there is none. */
  targetName: textField,
  /** The person concerned. */
  targetUserId: idField.nullable(),
  /** The new value of each changed field. */
  changes: mixed<Partial<AuditValues>>().required(),
  createdAt: timeField,
});
export type AuditEntry = InferType<typeof auditEntrySchema>;
