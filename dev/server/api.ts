import type { LockFaults } from '../lockSimulator/lockDevice';
import type { Distance } from '../lockSite/LockSite';

export interface TestLogin {
  description: string;
  phone: string;
}

export interface LockSummary {
  serial: string;
  label: string;
  distance: Distance;
  faults: LockFaults;
  clockOffsetMs: number;
  actuationCount: number;
}

/** The response of `GET /overview`. */
export interface DevOverview {
  logins: TestLogin[];
  lastSms: { phone: string; text: string } | null;
  locks: LockSummary[];
}

/** The body of `POST /locks/:serial`. */
export interface LockUpdate {
  distance?: Distance;
  faults?: Partial<LockFaults>;
  clockOffsetMs?: number;
  action?: 'pressButton' | 'restart' | 'reset';
}
