import agenda from './agenda.json';
import announcements from './announcements.json';
import bookings from './bookings.json';
import common from './common.json';
import credits from './credits.json';
import doors from './doors.json';
import { errors } from './errors';
import inbox from './inbox.json';
import keys from './keys.json';
import locks from './locks.json';
import logs from './logs.json';
import managedRooms from './managedRooms.json';
import manager from './manager.json';
import memberImport from './memberImport.json';
import members from './members.json';
import rooms from './rooms.json';
import settings from './settings.json';
import sharing from './sharing.json';
import signIn from './signIn.json';

export const en = {
  agenda,
  announcements,
  bookings,
  common,
  credits,
  doors,
  errors,
  inbox,
  keys,
  locks,
  logs,
  managedRooms,
  manager,
  memberImport,
  members,
  rooms,
  settings,
  sharing,
  signIn,
};
