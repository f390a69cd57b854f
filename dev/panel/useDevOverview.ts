import { useCallback, useEffect, useState } from 'react';

import { logError } from '../../src/utils/logError';
import { requestDevServer } from '../app/devServerClient';
import type { DevOverview, LockUpdate } from '../server/api';

const POLL_INTERVAL_MS = 1_000;

export function useDevOverview() {
  const [overview, setOverview] = useState<DevOverview>();
  const loadOverview = useCallback(() => {
    requestDevServer<DevOverview>('/overview').then(setOverview, logError);
  }, []);

  useEffect(() => {
    loadOverview();
    const timer = setInterval(loadOverview, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [loadOverview]);

  function updateLock(serial: string, update: LockUpdate): void {
    requestDevServer(`/locks/${serial}`, update).then(loadOverview, logError);
  }

  return { overview, updateLock };
}
