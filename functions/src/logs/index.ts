import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createLogFunctions(builder: FunctionBuilder) {
  return {};
}
