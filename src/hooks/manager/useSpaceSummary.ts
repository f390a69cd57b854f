import { useIsFocused } from '@react-navigation/native';
import type { SpaceSummary } from '@soleira/domain';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../context/AccountContext';
import { useRuntime } from '../../context/RuntimeContext';
import { createSpaceSummarySource } from '../../services/managedSpaceService';
import { useIsOnline } from '../useConnectivity';
import type { LiveData } from '../useLiveData';

/** Refreshes whenever the screen regains focus or the phone reconnects. */
export function useSpaceSummary(spaceId: string): LiveData<SpaceSummary> {
  const entry = useAccount().liveData.getEntry(createSpaceSummarySource(useRuntime(), spaceId));
  const isOnline = useIsOnline();
  const shouldPoll = useIsFocused() && isOnline;
  const { data, error } = useStore(entry.store);

  useEffect(() => (shouldPoll ? entry.retainListener() : undefined), [entry, shouldPoll]);

  return { data, error: isOnline ? error : null, retry: entry.restartListener };
}
