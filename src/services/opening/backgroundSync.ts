import type { AppDependencies } from '../runtime';

export function defineBackgroundSync(dependencies: AppDependencies): void {}
