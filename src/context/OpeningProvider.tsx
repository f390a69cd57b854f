import type { ReactNode } from 'react';

export function OpeningProvider({ children }: { children: ReactNode }) {
  return children;
}
