export * from './api';
export * from './membership';
