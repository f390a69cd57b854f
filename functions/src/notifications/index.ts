import { registerPushToken } from './registerPushToken';
import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createNotificationFunctions(builder: FunctionBuilder) {
  return { registerPushToken: builder.buildCallable('registerPushToken', registerPushToken) };
}
