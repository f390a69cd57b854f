import {
  MAX_ROOM_RESOURCES,
  normalizeName,
  removeDuplicateResources,
  roomFieldsSchema,
  textField,
  type Room,
  type RoomFields,
} from '@soleira/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { InferType } from 'yup';
import { useStore } from 'zustand';

import { useRuntime } from '../../context/RuntimeContext';
import { createRoomPhotoDraft } from '../../services/roomPhotoDraft';
import { createFormResolver } from '../../utils/createFormResolver';
import { useAction } from '../useAction';
import { useRooms } from '../useSpaceData';

const NEW_ROOM_FIELDS: RoomFields = { name: '', capacity: 4, resources: [], creditsPerHour: 1 };

/** `typedResource` is text not yet added to `resources`; saving adds it. */
const formSchema = roomFieldsSchema.shape({ typedResource: textField });
export type RoomFormValues = InferType<typeof formSchema>;

export function appendResource(resources: string[], text: string): string[] {
  const resource = normalizeName(text);
  if (resource === '' || resources.length >= MAX_ROOM_RESOURCES) return resources;
  return removeDuplicateResources([...resources, resource]);
}

/** Creates a room if `room` is undefined. */
export function useRoomForm(spaceId: string, room: Room | undefined, onSaved: () => void) {
  const { api } = useRuntime();
  const rooms = useRooms(spaceId).data;
  // Set on creation too, so that saving again after a failed upload makes no second room.
  const [roomId, setRoomId] = useState(room?.id);
  const [photoDraft] = useState(() => createRoomPhotoDraft(api, room?.photoUrls ?? []));
  const { photos, isDirty: hasPhotoChanges } = useStore(photoDraft.store);

  const { name, capacity, resources, creditsPerHour } = room ?? NEW_ROOM_FIELDS;
  const form = useForm<RoomFormValues>({
    resolver: createFormResolver(formSchema),
    defaultValues: { name, capacity, resources, creditsPerHour, typedResource: '' },
  });
  const [initialRoom] = useState(room);

  async function saveFields(fields: RoomFields): Promise<string> {
    if (!roomId) return (await api.callWithRequestId('createRoom', { spaceId, ...fields })).roomId;
    await api.callFunction('updateRoom', { roomId, ...selectEditedFields(fields, initialRoom) });
    return roomId;
  }

  async function saveRoom({ typedResource, ...fields }: RoomFormValues): Promise<void> {
    const id = await saveFields({
      ...fields,
      resources: appendResource(fields.resources, typedResource),
    });
    setRoomId(id);
    await photoDraft.savePhotos(rooms?.find((other) => other.id === id) ?? { id, photoUrls: [] });
    onSaved();
  }

  const submission = useAction(() => form.handleSubmit(saveRoom)());
  return {
    control: form.control,
    photos,
    photoDraft,
    isDirty: form.formState.isDirty || hasPhotoChanges,
    submission,
  };
}

/** Sending only these preserves another manager's concurrent edit of the rest. */
function selectEditedFields(
  fields: RoomFields,
  initialFields: Record<string, unknown> = {}
): Partial<RoomFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[name])
    )
  );
}
