import { View, type ViewProps } from 'react-native';

import { SurfaceContext } from './surface';

/** Has no padding of its own: rows bring theirs, and other content adds `p-4`. */
export function Card({ className = '', ...viewProps }: ViewProps) {
  return (
    <SurfaceContext value="card">
      <View className={`overflow-hidden rounded-card bg-card ${className}`} {...viewProps} />
    </SurfaceContext>
  );
}
