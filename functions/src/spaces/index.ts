import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createSpaceFunctions(builder: FunctionBuilder) {
  return {};
}
