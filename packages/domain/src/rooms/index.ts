export * from './api';
export * from './room';
export * from './roomBlock';
