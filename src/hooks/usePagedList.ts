import { limit, query } from 'firebase/firestore';
import { useState } from 'react';

import { useIsOnline } from './useConnectivity';
import { useLiveList, type LiveData } from './useLiveData';
import { FIRST_PAGE_SIZE, type ListQuery } from '../services/backend/liveSources';

export interface PagedList<Item> extends LiveData<Item[]> {
  isLoadingMore: boolean;
  loadMore: () => void;
}

interface Expansion<Item> {
  key: string;
  itemLimit: number;
  previousItems: Item[];
}

/**
 * A live list for a query without a limit. Each `loadMore` doubles the limit, which keeps every
 * loaded row live at fewer than two reads per row. Only the first page is saved on the phone.
 */
export function usePagedList<Item>(listQuery: ListQuery<Item>): PagedList<Item> {
  const isOnline = useIsOnline();
  const [lastExpansion, setLastExpansion] = useState<Expansion<Item>>();
  const expansion = lastExpansion?.key === listQuery.key ? lastExpansion : undefined;
  const itemLimit = expansion?.itemLimit ?? FIRST_PAGE_SIZE;

  const list = useLiveList({
    key: `${listQuery.key}.${itemLimit}`,
    query: query(listQuery.query, limit(itemLimit)),
    schema: expansion ? undefined : listQuery.schema,
  });

  return {
    ...list,
    data: list.error ? list.data : (list.data ?? expansion?.previousItems),
    isLoadingMore: isOnline && expansion !== undefined && !list.data && !list.error,
    loadMore() {
      if (isOnline && list.data?.length === itemLimit) {
        setLastExpansion({
          key: listQuery.key,
          itemLimit: itemLimit * 2,
          previousItems: list.data,
        });
      }
    },
  };
}
