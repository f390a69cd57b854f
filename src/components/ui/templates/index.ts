export * from './ListLayout';
export * from './ScreenFrame';
export * from './ScrollLayout';
