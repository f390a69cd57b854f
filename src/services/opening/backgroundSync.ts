import type { Gateways } from '../../gateways';
import { logError } from '../../utils/logError';
import { createRuntime, type AppDependencies } from '../runtime';
import { getOpeningDependencies } from './dependencies';
import type { KeySync } from './keySync';
import { createOpeningServices } from './openingServices';

const MINIMUM_INTERVAL_MINUTES = 4 * 60;

/** A mounted app has its stores in memory, and would not see what a second runtime saves. */
const mountedSyncsByGateways = new WeakMap<Gateways, KeySync>();

async function createHeadlessSync(dependencies: AppDependencies): Promise<KeySync | null> {
  const runtime = await createRuntime(dependencies);
  const { account } = runtime.accountStore.getState();
  return account && createOpeningServices(getOpeningDependencies(runtime, account)).sync;
}

export function defineBackgroundSync(dependencies: AppDependencies): void {
  const { gateways } = dependencies;
  gateways.backgroundTask.defineTask(async () => {
    const sync = mountedSyncsByGateways.get(gateways) ?? (await createHeadlessSync(dependencies));
    await sync?.syncAll();
  });
}

/** The background task uses `sync` until the returned function is called, and stays scheduled. */
export function scheduleBackgroundSync(gateways: Gateways, sync: KeySync): () => void {
  mountedSyncsByGateways.set(gateways, sync);
  gateways.backgroundTask.scheduleTask(MINIMUM_INTERVAL_MINUTES).catch(logError);
  return () => mountedSyncsByGateways.delete(gateways);
}
