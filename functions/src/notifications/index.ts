import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createNotificationFunctions(builder: FunctionBuilder) {
  return {};
}
