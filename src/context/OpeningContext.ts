import { createContext, use } from 'react';

import type { OpeningServices } from '../services/opening/openingServices';

export const OpeningContext = createContext<OpeningServices | null>(null);

export function useOpeningServices(): OpeningServices {
  const services = use(OpeningContext);
  if (!services) throw new Error('useOpeningServices was called outside OpeningContext');
  return services;
}
