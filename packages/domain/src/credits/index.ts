export * from './api';
export * from './creditEntry';
