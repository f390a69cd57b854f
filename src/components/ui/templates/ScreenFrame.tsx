import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes } from '../../../theme/tokens';
import { SurfaceContext } from '../atoms';
import { ScreenHeader, type ScreenHeaderProps } from '../organisms';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Stays under the header while the content scrolls: banners, search, filters. */
  toolbar?: ReactNode;
  /** Stays above the keyboard and the home bar: the screen's main action. */
  footer?: ReactNode;
}

/** The padding that keeps the end of scrolling content clear of the tab bar and the home bar. */
export function useContentBottomPadding(hasFooter: boolean): number {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  return sizes.screen + (hasFooter ? 0 : (tabBarHeight ?? insets.bottom));
}

export function ScreenFrame({
  toolbar,
  footer,
  children,
  ...headerProps
}: ScreenFrameProps & { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.page, paddingTop: insets.top }}>
      <View className="gap-3 px-screen pb-3 pt-3">
        <ScreenHeader {...headerProps} />
        {toolbar}
      </View>
      <View className="flex-1">{children}</View>
      {footer ? (
        <SurfaceContext value="card">
          <View
            className="gap-2 bg-card px-screen pt-3"
            style={{ paddingBottom: Math.max(insets.bottom, sizes.screen) }}>
            {footer}
          </View>
        </SurfaceContext>
      ) : null}
    </KeyboardAvoidingView>
  );
}
