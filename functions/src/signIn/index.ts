import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';
import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createSignInFunctions(builder: FunctionBuilder) {
  return {
    requestCode: builder.buildPublicCallable('requestCode', requestCode),
    verifyCode: builder.buildPublicCallable('verifyCode', verifyCode),
  };
}
