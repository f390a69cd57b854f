import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** A row of chips that scrolls to the screen's edges. */
export function HorizontalScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-screen shrink-0 grow-0"
      contentContainerClassName="gap-2 px-screen">
      {children}
    </ScrollView>
  );
}
