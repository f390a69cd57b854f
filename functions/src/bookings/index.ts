import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createBookingFunctions(builder: FunctionBuilder) {
  return {};
}
