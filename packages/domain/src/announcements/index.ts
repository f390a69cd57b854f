export * from './announcement';
export * from './api';
