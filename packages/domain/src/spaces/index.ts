export * from './api';
export * from './space';
export * from './spaceSummary';
