import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Typography, type IconName } from '../atoms';

interface SwipeableRowProps {
  actionIcon: IconName;
  actionLabel: string;
  isEnabled: boolean;
  onSwipe: () => void;
  /** Includes a button for the same action. */
  children: ReactNode;
}

/** A left swipe starts a destructive action. The row closes at once, so a recycled row is never open. */
export function SwipeableRow({
  actionIcon,
  actionLabel,
  isEnabled,
  onSwipe,
  children,
}: SwipeableRowProps) {
  const swipeable = useRef<SwipeableMethods>(null);

  return (
    <Swipeable
      ref={swipeable}
      enabled={isEnabled}
      overshootRight={false}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        onSwipe();
      }}
      renderRightActions={() => (
        <View aria-hidden className="w-28 pl-2">
          <View className="flex-1 items-center justify-center gap-1 rounded-card bg-danger">
            <Icon name={actionIcon} color="inverse" />
            <Typography variant="label" color="inverse" maxFontSizeMultiplier={1.3}>
              {actionLabel}
            </Typography>
          </View>
        </View>
      )}>
      {children}
    </Swipeable>
  );
}
