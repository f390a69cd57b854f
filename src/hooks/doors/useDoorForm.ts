import {
  DEFAULT_DOOR_FIELDS,
  doorFieldsSchema,
  MINUTE_MS,
  type Door,
  type DoorFields,
} from '@soleira/domain';
import { useForm } from 'react-hook-form';

import { useRuntime } from '../../context/RuntimeContext';
import { createFormResolver } from '../../utils/createFormResolver';
import { useAction } from '../useAction';

export const NEW_DOOR_FIELDS: DoorFields = { name: '', ...DEFAULT_DOOR_FIELDS };
/** Renaming or archiving a door rewrites each of its grants. */
const GRANT_REWRITE_OPTIONS = { timeoutMs: 2 * MINUTE_MS };

/** Creates a door if `door` is undefined. */
export function useDoorForm(spaceId: string, door: Door | undefined, onSaved: () => void) {
  const { api } = useRuntime();
  const form = useForm<DoorFields>({
    resolver: createFormResolver(doorFieldsSchema),
    defaultValues: door ?? NEW_DOOR_FIELDS,
  });
  const { dirtyFields, isDirty } = form.formState;

  async function saveDoor(fields: DoorFields): Promise<void> {
    if (door) {
      // Sending only the edited fields preserves another manager's concurrent edit of the rest.
      const editedEntries = Object.entries(fields).filter(([name]) => name in dirtyFields);
      const request = { doorId: door.id, ...Object.fromEntries(editedEntries) };
      await api.callFunction('updateDoor', request, GRANT_REWRITE_OPTIONS);
    } else {
      await api.callWithRequestId('createDoor', { spaceId, ...fields });
    }
    onSaved();
  }

  const submission = useAction(() => form.handleSubmit(saveDoor)());
  return { control: form.control, isDirty, submission };
}

export function useDoorArchival(onArchived: () => void) {
  const { api } = useRuntime();
  return useAction(async (doorId: string) => {
    await api.callFunction('archiveDoor', { doorId }, GRANT_REWRITE_OPTIONS);
    onArchived();
  });
}
