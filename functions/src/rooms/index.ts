import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createRoomFunctions(builder: FunctionBuilder) {
  return {};
}
