import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { Text } from './text';
import { dismissToast, type ToastAction, useHasScreenToast, useToastStore } from './toast-store';
import { Touchable } from './touchable';

/** Reads each toast aloud, because iOS has no live regions. Returns the function that unsubscribes. */
export function announceToasts(): () => void {
  return useToastStore.subscribe(({ message }, previous) => {
    if (message !== null && message !== previous.message) AccessibilityInfo.announceForAccessibility(message);
  });
}

type ToastProps = { style?: StyleProp<ViewStyle> };

/** Each screen's frame renders this in its layout flow, where the toast covers nothing. */
export function ScreenToast(props: ToastProps): ReactElement | null {
  return useHasScreenToast() ? <FocusedToast {...props} /> : null;
}

function FocusedToast(props: ToastProps): ReactElement | null {
  return useIsFocused() ? <Toast {...props} /> : null;
}

/** Shows the current toast, centred in its parent. */
export function Toast({ style }: ToastProps): ReactElement | null {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const { message, action } = useToastStore();
  if (message === null) return null;
  return (
    <Animated.View
      key={message}
      entering={FadeIn.duration(180)}
      style={[styles.pill, action ? styles.pillWithAction : styles.plainPill, { backgroundColor: colors.label }, style]}
    >
      <Text
        role="alert"
        variant={isTablet ? 'body' : 'caption'}
        weight="semibold"
        color={colors.background}
        align={action ? 'left' : 'center'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={{ flexShrink: 1, paddingVertical: isTablet ? SPACING.md : 6 }}
      >
        {message}
      </Text>
      {action && <ToastButton action={action} />}
    </Animated.View>
  );
}

function ToastButton({ action }: { action: ToastAction }): ReactElement {
  const colors = useColors();

  function handlePress(): void {
    dismissToast();
    action.onPress();
  }

  return (
    <Touchable onPress={handlePress} style={[styles.button, { backgroundColor: colors.background }]}>
      <Text weight="bold" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {action.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: 660,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.xl,
  },
  plainPill: { paddingRight: SPACING.lg },
  pillWithAction: { paddingRight: 2, paddingVertical: 2 },
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
