import { getPhoto } from './getPhoto';
import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createPhotoFunctions(builder: FunctionBuilder) {
  return { getPhoto: builder.buildHttpFunction(getPhoto) };
}
