import {
  createListField,
  MAX_PEOPLE_PER_REQUEST,
  personSchema,
  removeDuplicates,
  splitIntoChunks,
  type Person,
} from '@soleira/domain';
import { createStore } from 'zustand';

import type { CallableClient } from './backend/callableClient';
import type { ScopedStorage } from '../stores/scopedStorage';
import { logError } from '../utils/logError';

const MAX_CACHED_PEOPLE = 300;
const cacheSchema = createListField(personSchema);

interface DirectoryState {
  /** Most recently loaded first. */
  people: Person[];
  error: unknown;
}

/** Requests each person once. Cached names show until the response arrives, and offline. */
export function createPersonDirectory(
  api: CallableClient,
  storage: ScopedStorage,
  spaceId: string
) {
  const storageKey = `people.${spaceId}`;
  const requestedIds = new Set<string>();
  const store = createStore<DirectoryState>(() => ({
    people: storage.readValue(storageKey, cacheSchema) ?? [],
    error: null,
  }));

  async function loadChunk(userIds: string[]): Promise<void> {
    for (const userId of userIds) requestedIds.add(userId);
    try {
      const response = await api.callFunction('getPeople', { spaceId, userIds });
      const otherPeople = store.getState().people.filter(({ userId }) => !userIds.includes(userId));
      const people = [...response.people, ...otherPeople];
      store.setState({ people });
      storage.writeValue(storageKey, people.slice(0, MAX_CACHED_PEOPLE)).catch(logError);
    } catch (error) {
      for (const userId of userIds) requestedIds.delete(userId);
      store.setState({ error });
    }
  }

  /** Never rejects: a failure is in the store, and the next call repeats the request. */
  async function loadPeople(userIds: string[]): Promise<void> {
    const newIds = removeDuplicates(userIds).filter((userId) => !requestedIds.has(userId));
    if (store.getState().error) store.setState({ error: null });
    await Promise.all(splitIntoChunks(newIds, MAX_PEOPLE_PER_REQUEST).map(loadChunk));
  }

  return { store, loadPeople };
}
