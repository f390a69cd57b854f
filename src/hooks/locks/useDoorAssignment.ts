import { doorFieldsSchema, type DoorFields } from '@soleira/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useRuntime } from '../../context/RuntimeContext';
import { createFormResolver } from '../../utils/createFormResolver';
import { NEW_DOOR_FIELDS } from '../doors/useDoorForm';
import { useAction } from '../useAction';

export interface DoorAssignmentOptions {
  spaceId: string;
  lockId: string;
  initialDoorId: string | null;
  onAssigned: () => void;
}

/** Attaches a lock to the selected door, or to a new one when `doorId` is null. */
export function useDoorAssignment(options: DoorAssignmentOptions) {
  const { spaceId, lockId, initialDoorId, onAssigned } = options;
  const { api } = useRuntime();
  const [doorId, setDoorId] = useState(initialDoorId);
  const form = useForm<DoorFields>({
    resolver: createFormResolver(doorFieldsSchema),
    defaultValues: NEW_DOOR_FIELDS,
  });

  async function attachLock(targetDoorId: string, replacesLockId?: string): Promise<void> {
    await api.callFunction('attachLock', { lockId, doorId: targetDoorId, replacesLockId });
    onAssigned();
  }

  async function attachToNewDoor(fields: DoorFields): Promise<void> {
    const creation = await api.callWithRequestId('createDoor', { spaceId, ...fields });
    try {
      await attachLock(creation.doorId);
    } finally {
      // A retry must use this door instead of creating another.
      setDoorId(creation.doorId);
    }
  }

  const submission = useAction((replacesLockId: string | undefined) =>
    doorId === null ? form.handleSubmit(attachToNewDoor)() : attachLock(doorId, replacesLockId)
  );

  return { doorId, setDoorId, control: form.control, submission };
}
