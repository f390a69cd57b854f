export * from './api';
export * from './auditEntry';
export * from './exportLimits';
export * from './person';
