import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createLockFunctions(builder: FunctionBuilder) {
  return {};
}
