export * from './BottomSheet';
export * from './ConfirmSheet';
export * from './DateTimeInput';
export * from './OptionSheet';
export * from './RowGroup';
export * from './ScreenHeader';
export * from './SwipeableRow';
export * from './Toaster';
