import { DEFAULT_LOCK_SETTINGS } from '@soleira/domain';
import {
  REMOVAL_STATE_VERSION,
  type GetRandomBytes,
  type LockCredentials,
  type Receipt,
  type RemoteDenial,
  type Settings,
  type StateRecord,
} from '@soleira/lock-protocol';

export const FIRMWARE_VERSION = '1.0.0';

export interface WifiNetwork {
  ssid: string;
  password: string;
}

/** What a paired lock keeps in flash. A restart preserves it; a reset or a new pairing erases it. */
export interface Claim extends LockCredentials {
  state: Omit<StateRecord, 'lockId' | 'issuedAt'>;
  /** The ring buffer, oldest first. */
  receipts: Receipt[];
  acknowledgedSequence: number;
  usedGrantIds: Set<string>;
  reportCounter: number;
  wifiNetwork: WifiNetwork | null;
}

/** What a restart erases. */
export interface VolatileMemory {
  /** In monotonic time. */
  buttonPressedAt: number | null;
  unreportedDenials: RemoteDenial[];
  needsServerTime: boolean;
  /** Aborted by a restart, which ends every connection. */
  powerController: AbortController;
}

export interface LockFaults {
  isJammed: boolean;
  /** The lock actuates, and its acknowledgement is lost on either channel. */
  dropsAcknowledgement: boolean;
  isWifiDown: boolean;
}

/** A movement of the motor, as an observer at the door would record it. */
export type Actuation = Omit<Receipt, 'sequence'> & { settings: Settings };

export interface LockDevice {
  serial: string;
  serverPublicKey: Uint8Array;
  localAddress: string;
  getMonotonicTime: () => number;
  getRandomBytes: GetRandomBytes;
  /** The battery-backed clock shows the monotonic time plus this. */
  clockOffsetMs: number;
  claim: Claim | null;
  memory: VolatileMemory;
  wifiNetworks: WifiNetwork[];
  faults: LockFaults;
  actuations: Actuation[];
}

export function createClaim(credentials: LockCredentials): Claim {
  return {
    ...credentials,
    state: {
      version: 0,
      settings: DEFAULT_LOCK_SETTINGS,
      minIssuedAt: 0,
      reducedGrants: [],
      revokedDeviceIds: [],
    },
    receipts: [],
    acknowledgedSequence: 0,
    usedGrantIds: new Set(),
    reportCounter: 0,
    wifiNetwork: null,
  };
}

export function createVolatileMemory(): VolatileMemory {
  return {
    buttonPressedAt: null,
    unreportedDenials: [],
    needsServerTime: true,
    powerController: new AbortController(),
  };
}

export function isClaimRemoved(claim: Claim): boolean {
  return claim.state.version === REMOVAL_STATE_VERSION;
}
