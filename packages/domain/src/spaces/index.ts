export * from './api';
export * from './space';
export * from './spaceRules';
export * from './spaceSummary';
