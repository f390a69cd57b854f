export * from './api';
export * from './auditEntry';
