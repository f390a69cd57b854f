import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createDoorFunctions(builder: FunctionBuilder) {
  return {};
}
