import { continueDataExport } from './continueDataExport';
import { deleteAccount } from './deleteAccount';
import { removeProfilePhoto } from './removeProfilePhoto';
import { setProfilePhoto } from './setProfilePhoto';
import { signOutDevice } from './signOutDevice';
import { startDataExport } from './startDataExport';
import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createAccountFunctions(builder: FunctionBuilder) {
  return {
    continueDataExport: builder.buildCallable('continueDataExport', continueDataExport),
    deleteAccount: builder.buildCallable('deleteAccount', deleteAccount, { timeoutSeconds: 120 }),
    removeProfilePhoto: builder.buildCallable('removeProfilePhoto', removeProfilePhoto),
    setProfilePhoto: builder.buildCallable('setProfilePhoto', setProfilePhoto),
    signOutDevice: builder.buildCallable('signOutDevice', signOutDevice),
    startDataExport: builder.buildCallable('startDataExport', startDataExport),
  };
}
