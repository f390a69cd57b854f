import { useEffect, useState } from 'react';

import { watchConnectivity } from '../../services/connectivityService';
import { createRuntime, type AppDependencies, type Runtime } from '../../services/runtime';

/** Returns undefined while the phone's storage loads. A failure goes to the error boundary. */
export function useRuntimeStartup(dependencies: AppDependencies): Runtime | undefined {
  const [{ runtime, error }, setResult] = useState<{ runtime?: Runtime; error?: unknown }>({});

  useEffect(() => {
    createRuntime(dependencies).then(
      (createdRuntime) => setResult({ runtime: createdRuntime }),
      (startupError: unknown) => setResult({ error: startupError })
    );
  }, [dependencies]);

  useEffect(() => runtime && watchConnectivity(runtime), [runtime]);

  if (error) throw error;
  return runtime;
}
