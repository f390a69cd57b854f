import { useEffect, useMemo, type ReactNode } from 'react';

import { useAccount } from './AccountContext';
import { OpeningContext } from './OpeningContext';
import { useRuntime } from './RuntimeContext';
import { useTokenRefresh } from '../hooks/opening/useTokenRefresh';
import { scheduleBackgroundSync } from '../services/opening/backgroundSync';
import { getOpeningDependencies } from '../services/opening/dependencies';
import { createOpeningServices } from '../services/opening/openingServices';

/** Runs the signed-in account's scanner, token refresh and upload queue. */
export function OpeningProvider({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const account = useAccount();
  const services = useMemo(
    () => createOpeningServices(getOpeningDependencies(runtime, account)),
    [runtime, account]
  );

  useEffect(() => services.startServices(), [services]);
  useEffect(() => scheduleBackgroundSync(runtime.gateways, services.sync), [runtime, services]);
  useTokenRefresh(services);

  return <OpeningContext value={services}>{children}</OpeningContext>;
}
