import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../../../theme/tokens';
import { IconButton, SurfaceContext, Typography } from '../atoms';

/** `SlideInDown` would end at a stale position if the sheet's height changed while it ran. */
const ENTERING_ANIMATION = FadeInDown.duration(220);

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a FlashList; the sheet then fills the screen. */
  hasOwnScrolling?: boolean;
  /** Keeps the sheet open while its action runs, so that a failure is shown. */
  isPending?: boolean;
}

/**
 * Open while mounted. Two mounted modals freeze iOS, so a screen mounts one sheet at a time and a
 * multi-step sheet changes its children. It closes without animation, so another can follow at once.
 */
export function BottomSheet({
  title,
  onClose,
  children,
  footer,
  hasOwnScrolling = false,
  isPending = false,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // KeyboardAvoidingView does not avoid a keyboard that opened before it mounted.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  function requestClose() {
    if (!isPending) onClose();
  }

  function handleBackdropPress() {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else requestClose();
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={requestClose}>
      <Pressable
        accessible={false}
        onPress={handleBackdropPress}
        className="absolute inset-0 bg-navy/50"
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + sizes.screen }}>
        <Animated.View
          entering={ENTERING_ANIMATION}
          style={{ flexShrink: 1, flexGrow: hasOwnScrolling ? 1 : 0 }}>
          <SurfaceContext value="card">
            <View
              onAccessibilityEscape={requestClose}
              className="shrink grow gap-3 rounded-t-sheet bg-card pt-4"
              style={{ paddingBottom: Math.max(insets.bottom, sizes.screen) }}>
              <View className="flex-row items-center gap-3 px-screen">
                <Typography role="heading" variant="subtitle" numberOfLines={3} className="flex-1">
                  {title}
                </Typography>
                <IconButton icon="close" label={t('close')} onPress={requestClose} />
              </View>
              {hasOwnScrolling ? (
                <View className="flex-1 gap-3 px-screen">{children}</View>
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-3 px-screen">
                  {children}
                </ScrollView>
              )}
              {footer ? <View className="gap-2 px-screen pt-1">{footer}</View> : null}
            </View>
          </SurfaceContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
