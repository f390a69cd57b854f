import { randomInt } from 'node:crypto';

import {
  encodeAdvertisement,
  getPairingPublicKey,
  parseSerial,
  type GetRandomBytes,
  type LockCredentials,
  type LockTransport,
} from '@soleira/lock-protocol';

import { createBluetoothTransport } from './bluetoothTransport';
import { createLocalHttpHandler, type LocalHttpHandler } from './localHttpHandler';
import {
  createClaim,
  createVolatileMemory,
  type Actuation,
  type LockDevice,
  type LockFaults,
  type WifiNetwork,
} from './lockDevice';
import { isAccessPointActive, isInPairingMode } from './pairing';
import { pollServer, type PostSyncRequest } from './pollServer';
import { runSyncLoop } from './syncLoop';
import { generateRandomBytes } from '../../functions/src/locks/randomBytes';
import { devSecrets } from '../functions/secrets';

export const SAMPLE_WIFI_NETWORK: WifiNetwork = { ssid: 'Casa Paulista', password: 'cafezinho' };
const DEFAULT_MTU = 185;
const PINNED_SERVER_PUBLIC_KEY = getPairingPublicKey(
  new Uint8Array(Buffer.from(devSecrets.getPairingPrivateKey(), 'hex'))
);

export interface LockSimulatorOptions {
  serial?: string;
  /** Drives the lock's monotonic timer and its clock. */
  getTime?: () => number;
  getRandomBytes?: GetRandomBytes;
  /** The networks in range. */
  wifiNetworks?: WifiNetwork[];
  localAddress?: string;
}

/** The reference lock. It starts unclaimed, and learns everything from the bytes that it receives. */
export class LockSimulator {
  readonly serial: string;
  readonly faults: LockFaults = { isJammed: false, dropsAcknowledgement: false, isWifiDown: false };
  readonly actuations: Actuation[] = [];
  readonly handleLocalRequest: LocalHttpHandler;
  private readonly device: LockDevice;
  private syncLoop: { stopController: AbortController; completion: Promise<void> } | undefined;

  constructor(options: LockSimulatorOptions = {}) {
    const serial = parseSerial(options.serial ?? `SL${randomInt(1e7, 1e8)}`);
    if (!serial)
      throw new Error(`serial must be 6 to 20 letters and digits, received ${options.serial}`);

    this.serial = serial;
    this.device = {
      serial,
      serverPublicKey: PINNED_SERVER_PUBLIC_KEY,
      localAddress: options.localAddress ?? `192.168.${randomInt(10, 250)}.${randomInt(10, 250)}`,
      getMonotonicTime: options.getTime ?? Date.now,
      getRandomBytes: options.getRandomBytes ?? generateRandomBytes,
      clockOffsetMs: 0,
      claim: null,
      memory: createVolatileMemory(),
      wifiNetworks: options.wifiNetworks ?? [SAMPLE_WIFI_NETWORK],
      faults: this.faults,
      actuations: this.actuations,
    };
    this.handleLocalRequest = createLocalHttpHandler(this.device);
  }

  /** Puts the lock in the state that a set-up leaves, without running one. */
  installClaim(credentials: LockCredentials, wifiNetwork: WifiNetwork | null = null): void {
    this.device.claim = { ...createClaim(credentials), wifiNetwork };
  }

  /** For tests and the dev panel; the app and the server learn these only through the protocol. */
  getStatus() {
    const { claim, clockOffsetMs, localAddress } = this.device;
    return {
      lockId: claim?.lockId ?? null,
      stateVersion: claim?.state.version ?? 0,
      settings: claim?.state.settings ?? null,
      wifiSsid: claim?.wifiNetwork?.ssid ?? null,
      isPairing: isInPairingMode(this.device),
      isAccessPointActive: isAccessPointActive(this.device),
      clockOffsetMs,
      localAddress,
    };
  }

  pressButton(): void {
    this.device.memory.buttonPressedAt = this.device.getMonotonicTime();
  }

  restart(): void {
    const { powerController } = this.device.memory;
    this.device.memory = createVolatileMemory();
    powerController.abort();
  }

  /** The reset from inside the door. */
  reset(): void {
    this.device.claim = null;
    this.restart();
  }

  setClockOffset(offsetMs: number): void {
    this.device.clockOffsetMs = offsetMs;
  }

  /** The service data of the scan response. */
  getAdvertisement(): Uint8Array {
    return encodeAdvertisement(this.serial, isInPairingMode(this.device));
  }

  createBluetoothTransport({ mtu = DEFAULT_MTU } = {}): LockTransport {
    return createBluetoothTransport(this.device, mtu);
  }

  /** Long-polls `url` whenever the lock is on Wi-Fi, and retries after each error. */
  startSync(url: string, onError: (error: unknown) => void = () => undefined): void {
    if (this.syncLoop) throw new Error(`Lock ${this.serial} is already polling`);
    const stopController = new AbortController();
    const completion = runSyncLoop(this.device, url, stopController.signal, onError);
    this.syncLoop = { stopController, completion };
  }

  async stopSync(): Promise<void> {
    this.syncLoop?.stopController.abort();
    await this.syncLoop?.completion;
    this.syncLoop = undefined;
  }

  /** One poll, for a caller that controls the network. The first after a start is not held. */
  async pollOnce(postRequest: PostSyncRequest): Promise<void> {
    if (!this.device.claim) throw new Error(`Lock ${this.serial} is not paired`);
    await pollServer(this.device, this.device.claim, postRequest);
  }
}
