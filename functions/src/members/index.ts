import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createMemberFunctions(builder: FunctionBuilder) {
  return {};
}
