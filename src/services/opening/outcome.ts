import type { Channel, Grant, GrantDenialReason, LockInfo, OpenToken } from '@soleira/domain';

import type { BluetoothProblem } from './bluetoothMonitor';

export type OpeningFailure =
  | GrantDenialReason
  | BluetoothProblem
  | 'authentication_failed'
  | 'authentication_unavailable'
  | 'token_missing'
  | 'token_expired'
  | 'grant_changed'
  | 'device_revoked'
  | 'lock_not_installed'
  | 'lock_removed'
  | 'lock_clock_wrong'
  | 'out_of_range'
  | 'connection_failed'
  | 'lock_offline'
  | 'internet_opening_disabled'
  | 'server_unreachable'
  | 'no_acknowledgement'
  | 'jammed'
  | 'unexpected';

export type OpeningOutcome =
  | { status: 'opened'; channel: Channel }
  /** `channel` is absent when no command was sent. */
  | { status: 'failed'; reason: OpeningFailure; channel?: Channel }
  | { status: 'cancelled' };

/** One tap on Open, from the moment that its channel is chosen. */
export interface Attempt {
  attemptId: string;
  grant: Grant;
  token: OpenToken;
  lock: LockInfo;
  /** The time left until the attempt counts as unacknowledged. */
  getRemainingMs(): number;
}
