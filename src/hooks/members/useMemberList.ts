import type { Membership } from '@soleira/domain';
import { useEffect, useMemo, useState } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import {
  buildMemberSearchQuery,
  buildMembersQuery,
  MAX_SEARCH_RESULT_COUNT,
  type MemberFilter,
} from '../../services/memberService';
import { compareNames } from '../../utils/text';
import { useLiveList } from '../useLiveData';
import { usePagedList, type PagedList } from '../usePagedList';

const DEBOUNCE_DELAY_MS = 250;

interface MemberList extends PagedList<Membership> {
  isSearchResult: boolean;
  /** The search may have more matches than `data` holds. */
  isTruncated: boolean;
}

/** A space's members in name order, narrowed to those who match `searchText` unless it is empty. */
export function useMemberList(
  spaceId: string,
  filter: MemberFilter,
  searchText: string
): MemberList {
  const { firestore } = useRuntime();
  const debouncedText = useDebouncedText(searchText);
  const searchQuery = buildMemberSearchQuery(firestore, spaceId, filter, debouncedText);
  const members = usePagedList(buildMembersQuery(firestore, spaceId, filter));
  const matches = useLiveList(searchQuery);
  const sortedMatches = useMemo(
    () =>
      matches.data?.slice().sort((first, second) => compareNames(first.sortName, second.sortName)),
    [matches.data]
  );

  if (!searchQuery) return { ...members, isSearchResult: false, isTruncated: false };
  return {
    ...matches,
    data: sortedMatches,
    isSearchResult: true,
    isTruncated: sortedMatches?.length === MAX_SEARCH_RESULT_COUNT,
    isLoadingMore: false,
    loadMore: () => undefined,
  };
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    if (text === debouncedText) return undefined;
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, debouncedText]);
  return debouncedText;
}
