import { createContext, use } from 'react';

/** The background behind a component. Cards, sheets and footers provide `card`. */
export const SurfaceContext = createContext<'page' | 'card'>('page');

/** The background class of a control: white on the grey page, grey on a white card. */
export function useControlFill(): string {
  return use(SurfaceContext) === 'page' ? 'bg-card' : 'bg-page';
}
