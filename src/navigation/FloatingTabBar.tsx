import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable, Typography } from '../components/ui';
import { colors, floatingShadow } from '../theme/tokens';

const MIN_BOTTOM_MARGIN = 16;
const ICON_SIZE = 22;

export function FloatingTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 px-3.5"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}>
      <View className="overflow-hidden rounded-full" style={floatingShadow}>
        <BlurView tint="light" style={StyleSheet.absoluteFill} />
        <View role="tablist" className="flex-row bg-card/95 p-1.5">
          {state.routes.map((route, index) => {
            const { title, tabBarIcon, tabBarBadge, tabBarAccessibilityLabel } =
              descriptors[route.key]?.options ?? {};
            const isFocused = index === state.index;
            return (
              <Touchable
                key={route.key}
                accessibilityRole="tab"
                accessibilityLabel={tabBarAccessibilityLabel ?? title}
                aria-selected={isFocused}
                onPress={() => navigation.navigate(route.name)}
                className={`min-h-control flex-1 items-center justify-center rounded-full ${isFocused ? 'bg-navy-tint' : 'bg-transparent'}`}>
                <View>
                  {tabBarIcon?.({
                    focused: isFocused,
                    color: colors.navy.DEFAULT,
                    size: ICON_SIZE,
                  })}
                  {tabBarBadge !== undefined && (
                    <View className="absolute -top-1.5 left-3.5 min-w-4 items-center rounded-full bg-brand px-1 py-px">
                      <Typography variant="tab" color="inverse" allowFontScaling={false}>
                        {tabBarBadge}
                      </Typography>
                    </View>
                  )}
                </View>
                <Typography
                  variant="tab"
                  color={isFocused ? 'navy' : 'secondary'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}>
                  {title}
                </Typography>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
