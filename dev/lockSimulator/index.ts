export * from './LockSimulator';
