import { getSpaceSummary } from './getSpaceSummary';
import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createSpaceFunctions(builder: FunctionBuilder) {
  return {
    getSpaceSummary: builder.buildCallable('getSpaceSummary', getSpaceSummary),
  };
}
