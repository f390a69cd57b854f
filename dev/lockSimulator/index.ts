export type { Actuation, LockFaults, WifiNetwork } from './lockDevice';
export * from './LockSimulator';
