export * from './api';
export * from './identity';
export * from './memberImport';
export * from './membership';
