export * from './api';
export * from './space';
