export * from './accessEvent';
export * from './api';
export * from './openToken';
export * from './withdrawal';
