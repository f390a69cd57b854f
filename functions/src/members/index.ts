import { IMPORT_TIMEOUT_MS } from '@soleira/domain';

import { createMembership } from './createMembership';
import { importMembers } from './importMembers';
import { updateMembership } from './updateMembership';
import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createMemberFunctions(builder: FunctionBuilder) {
  return {
    createMembership: builder.buildCallable('createMembership', createMembership),
    updateMembership: builder.buildCallable('updateMembership', updateMembership),
    importMembers: builder.buildCallable('importMembers', importMembers, {
      timeoutSeconds: IMPORT_TIMEOUT_MS / 1000,
      memory: '512MiB',
      // A workbook is parsed in memory, so an instance takes one at a time.
      concurrency: 1,
    }),
  };
}
