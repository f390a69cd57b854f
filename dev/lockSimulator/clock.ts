import type { LockDevice } from './lockDevice';

export function readClock(device: LockDevice): number {
  return device.getMonotonicTime() + device.clockOffsetMs;
}

export function setClock(device: LockDevice, time: number): void {
  device.clockOffsetMs = time - device.getMonotonicTime();
}

/** Any time that the server has signed is in the past, so it is a lower bound. */
export function raiseClock(device: LockDevice, signedTime: number): void {
  if (readClock(device) < signedTime) setClock(device, signedTime);
}

export function getElapsedMs(device: LockDevice, monotonicTime: number): number {
  return device.getMonotonicTime() - monotonicTime;
}
