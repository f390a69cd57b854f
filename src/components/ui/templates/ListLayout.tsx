import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { sizes } from '../../../theme/tokens';
import { SectionTitle } from '../molecules';
import { ScreenFrame, useContentBottomPadding, type ScreenFrameProps } from './ScreenFrame';

/** FlashList's default would keep a new first row scrolled out of view. */
const SCROLL_ANCHORING = { disabled: true };

export interface ListLayoutProps<Item> extends ScreenFrameProps {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  /** A title appears above each item whose title differs from the previous item's. */
  getSectionTitle?: (item: Item) => string | undefined;
  /** Scrolls with the list. */
  listHeader?: ReactNode;
  listFooter?: ReactElement | null;
  emptyContent?: ReactElement | null;
  onEndReached?: () => void;
}

export function ListLayout<Item extends { id: string }>({
  items,
  renderItem,
  getSectionTitle,
  listHeader,
  listFooter,
  emptyContent,
  onEndReached,
  ...frameProps
}: ListLayoutProps<Item>) {
  const paddingBottom = useContentBottomPadding(Boolean(frameProps.footer));

  function renderRow({ item, index }: { item: Item; index: number }) {
    const previousItem = items[index - 1];
    const title = getSectionTitle?.(item);
    const startsSection = !previousItem || getSectionTitle?.(previousItem) !== title;
    return (
      <View className="gap-3 pb-3">
        {title && startsSection ? <SectionTitle title={title} /> : null}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <ScreenFrame {...frameProps}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderRow}
        ListHeaderComponent={listHeader ? <View className="gap-3 pb-3">{listHeader}</View> : null}
        ListFooterComponent={listFooter}
        ListEmptyComponent={emptyContent}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={{ paddingHorizontal: sizes.screen, paddingBottom }}
      />
    </ScreenFrame>
  );
}
