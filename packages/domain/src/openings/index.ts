export * from './accessEvent';
export * from './api';
