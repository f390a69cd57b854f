export * from './api';
export * from './booking';
