export * from './api';
export * from './lock';
export * from './lockState';
