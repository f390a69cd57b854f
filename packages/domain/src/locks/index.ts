export * from './api';
export * from './lock';
export * from './lockSettings';
export * from './lockState';
export * from './lockStatus';
export * from './receiptLog';
