export * from './allowance';
export * from './api';
export * from './balance';
export * from './creditEntry';
