import { archiveDoor } from './archiveDoor';
import { createDoor } from './createDoor';
import { updateDoor } from './updateDoor';
import type { FunctionBuilder } from '../runtime/functionBuilder';

const GRANT_REWRITE_OPTIONS = { timeoutSeconds: 300 };

export function createDoorFunctions(builder: FunctionBuilder) {
  return {
    archiveDoor: builder.buildCallable('archiveDoor', archiveDoor, GRANT_REWRITE_OPTIONS),
    createDoor: builder.buildCallable('createDoor', createDoor),
    updateDoor: builder.buildCallable('updateDoor', updateDoor, GRANT_REWRITE_OPTIONS),
  };
}
