export * from './api';
export * from './dataExport';
export * from './device';
export * from './user';
