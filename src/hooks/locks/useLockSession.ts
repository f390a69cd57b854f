import { useState } from 'react';

import { useOpeningServices } from '../../context/OpeningContext';
import { useRuntime } from '../../context/RuntimeContext';
import { createLockSession, type LockSession } from '../../services/lockSetup/lockSession';

export function useLockSession(): LockSession {
  const runtime = useRuntime();
  const { scanner, uploadQueue } = useOpeningServices();
  const [session] = useState(() => createLockSession({ runtime, scanner, uploadQueue }));
  return session;
}
