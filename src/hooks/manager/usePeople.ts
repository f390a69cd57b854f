import { formatPhone } from '@soleira/domain';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '../../context/AccountContext';
import { useRuntime } from '../../context/RuntimeContext';
import { createPersonDirectory } from '../../services/personDirectory';
import { useIsOnline } from '../useConnectivity';
import type { LoadState } from '../useLiveData';

const LOADING_NAME = '…';

export interface People extends LoadState {
  /** Falls back to the number of a guest who has accepted no invitation. */
  getName: (userId: string) => string;
  /** Empty while loading and for a deleted account. */
  getPhone: (userId: string) => string;
}

/** Names the members and guests with `userIds`, which the caller memoizes. */
export function usePeople(spaceId: string, userIds: string[]): People {
  const { t } = useTranslation(['manager', 'members']);
  const { api } = useRuntime();
  const { storage } = useAccount();
  const isOnline = useIsOnline();
  const directory = useMemo(
    () => createPersonDirectory(api, storage, spaceId),
    [api, storage, spaceId]
  );
  const { people, error } = useStore(directory.store);
  const peopleById = useMemo(
    () => new Map(people.map((person) => [person.userId, person])),
    [people]
  );

  const loadPeople = useCallback(() => {
    if (isOnline) void directory.loadPeople(userIds);
  }, [directory, isOnline, userIds]);
  useEffect(() => loadPeople(), [loadPeople]);

  function getPhone(userId: string): string {
    const phone = peopleById.get(userId)?.phone;
    return phone ? formatPhone(phone) : '';
  }

  function getName(userId: string): string {
    const person = peopleById.get(userId);
    if (!person) return LOADING_NAME;
    return person.name || getPhone(userId) || t('members:deletedAccount');
  }

  return { getName, getPhone, error: isOnline ? error : null, retry: loadPeople };
}
