import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createCreditFunctions(builder: FunctionBuilder) {
  return {};
}
