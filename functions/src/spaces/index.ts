import { getSpaceSummary } from './getSpaceSummary';
import { updateSpace } from './updateSpace';
import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createSpaceFunctions(builder: FunctionBuilder) {
  return {
    getSpaceSummary: builder.buildCallable('getSpaceSummary', getSpaceSummary),
    updateSpace: builder.buildCallable('updateSpace', updateSpace),
  };
}
