import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ScreenFrame, useContentBottomPadding, type ScreenFrameProps } from './ScreenFrame';

export interface ScrollLayoutProps extends ScreenFrameProps {
  children: ReactNode;
}

export function ScrollLayout({ children, ...frameProps }: ScrollLayoutProps) {
  const paddingBottom = useContentBottomPadding(Boolean(frameProps.footer));
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-screen" style={{ paddingBottom }}>
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
