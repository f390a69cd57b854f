import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use } from 'react';

import { ConnectivityBanner } from './ConnectivityBanner';
import { LoadStatus } from './LoadStatus';
import {
  ListLayout,
  ScrollLayout,
  Spinner,
  StatusMessage,
  type ListLayoutProps,
  type ScreenFrameProps,
  type ScrollLayoutProps,
  type StatusMessageProps,
} from './ui';
import type { LiveData } from '../hooks/useLiveData';
import type { PagedList } from '../hooks/usePagedList';

/** What every signed-in screen has: the offline banner, and a back button unless it is a tab. */
function useFrameDefaults({ toolbar, onBack }: ScreenFrameProps): ScreenFrameProps {
  const navigation = useNavigation();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return {
    onBack: isTab ? undefined : (onBack ?? navigation.goBack),
    toolbar: (
      <>
        <ConnectivityBanner />
        {toolbar}
      </>
    ),
  };
}

export function Page(props: ScrollLayoutProps) {
  return <ScrollLayout {...props} {...useFrameDefaults(props)} />;
}

interface ListPageProps<Item> extends Omit<
  ListLayoutProps<Item>,
  'items' | 'emptyContent' | 'onEndReached'
> {
  list: LiveData<Item[]> & Partial<PagedList<Item>>;
  /** Null when the header makes an empty list self-explanatory. */
  emptyMessage: StatusMessageProps | null;
}

/** A list with its loading, error, offline, empty and paging states. */
export function ListPage<Item extends { id: string }>({
  list,
  emptyMessage,
  listFooter,
  ...layoutProps
}: ListPageProps<Item>) {
  const emptyContent = emptyMessage && <StatusMessage {...emptyMessage} />;
  return (
    <ListLayout
      {...layoutProps}
      {...useFrameDefaults(layoutProps)}
      items={list.data ?? []}
      emptyContent={list.data ? emptyContent : <LoadStatus state={list} />}
      listFooter={list.isLoadingMore ? <Spinner /> : listFooter}
      onEndReached={list.loadMore}
    />
  );
}
