import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createGrantFunctions(builder: FunctionBuilder) {
  return {};
}
