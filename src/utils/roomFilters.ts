import {
  foldCaseAndAccents,
  removeDuplicateResources,
  removeDuplicates,
  type Room,
  type RoomAvailability,
} from '@soleira/domain';

import { compareNames } from './text';

export interface ListedRoom extends Room {
  /** Undefined while the slots load, and offline. */
  availability: RoomAvailability | undefined;
}

interface RoomFilters {
  isFreeNow: boolean;
  minCapacity: number | null;
  resources: string[];
}

export const EMPTY_ROOM_FILTERS: RoomFilters = {
  isFreeNow: false,
  minCapacity: null,
  resources: [],
};

export function hasRoomFilters({ isFreeNow, minCapacity, resources }: RoomFilters): boolean {
  return isFreeNow || minCapacity !== null || resources.length > 0;
}

export function matchesRoomFilters(room: ListedRoom, filters: RoomFilters): boolean {
  const roomResources = room.resources.map(foldCaseAndAccents);
  return (
    (!filters.isFreeNow || room.availability?.status === 'free') &&
    room.capacity >= (filters.minCapacity ?? 0) &&
    filters.resources.every((resource) => roomResources.includes(foldCaseAndAccents(resource)))
  );
}

export function listCapacities(rooms: Room[]): number[] {
  const capacities = removeDuplicates(rooms.map(({ capacity }) => capacity));
  return capacities.sort((first, second) => first - second);
}

export function listResources(rooms: Room[]): string[] {
  const resources = removeDuplicateResources(rooms.flatMap((room) => room.resources));
  return resources.sort(compareNames);
}
