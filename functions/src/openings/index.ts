import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createOpeningFunctions(builder: FunctionBuilder) {
  return {};
}
