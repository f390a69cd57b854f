export * from './api';
export * from './grant';
export * from './schedule';
export * from './validity';
