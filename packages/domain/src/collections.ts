import type { Device } from './accounts/device';
import type { User } from './accounts/user';
import type { Announcement } from './announcements/announcement';
import type { Booking, BookingSlot } from './bookings/booking';
import type { CreditEntry } from './credits/creditEntry';
import type { Door } from './doors/door';
import type { Grant } from './grants/grant';
import type { Lock } from './locks/lock';
import type { LockState } from './locks/lockState';
import type { AuditEntry } from './logs/auditEntry';
import type { Membership } from './members/membership';
import type { Notification } from './notifications/notification';
import type { AccessEvent } from './openings/accessEvent';
import type { Room } from './rooms/room';
import type { RoomBlock } from './rooms/roomBlock';
import type { Space } from './spaces/space';

/** The document type of each collection that a client can read. */
export interface ClientDocuments {
  accessEvents: AccessEvent;
  announcements: Announcement;
  auditEntries: AuditEntry;
  bookings: Booking;
  bookingSlots: BookingSlot;
  creditEntries: CreditEntry;
  devices: Device;
  doors: Door;
  grants: Grant;
  locks: Lock;
  lockStates: LockState;
  memberships: Membership;
  notifications: Notification;
  roomBlocks: RoomBlock;
  rooms: Room;
  spaces: Space;
  users: User;
}
