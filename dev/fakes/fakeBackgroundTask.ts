import type { BackgroundTaskGateway } from '../../src/gateways/backgroundTask';

export function createFakeBackgroundTask(): BackgroundTaskGateway {
  return {};
}
