export * from './api';
export * from './door';
