import type { ErrorReason } from '@soleira/domain';

import bookings from './bookings.json';
import common from './common.json';
import credits from './credits.json';
import doors from './doors.json';
import grants from './grants.json';
import locks from './locks.json';
import logs from './logs.json';
import members from './members.json';
import openings from './openings.json';
import rooms from './rooms.json';
import signIn from './signIn.json';
import spaces from './spaces.json';

export const errors = {
  ...bookings,
  ...common,
  ...credits,
  ...doors,
  ...grants,
  ...locks,
  ...logs,
  ...members,
  ...openings,
  ...rooms,
  ...signIn,
  ...spaces,
} satisfies Record<ErrorReason, string>;
