import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createAnnouncementFunctions(builder: FunctionBuilder) {
  return {};
}
