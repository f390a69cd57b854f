import { signOutDevice } from './signOutDevice';
import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createAccountFunctions(builder: FunctionBuilder) {
  return {
    signOutDevice: builder.buildCallable('signOutDevice', signOutDevice),
  };
}
