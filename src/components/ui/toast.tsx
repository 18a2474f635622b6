import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { Text } from './text';
import { dismissToast, type ToastAction, useToastStore } from './toast-store';
import { Touchable } from './touchable';

/** Reads each toast aloud, because iOS has no live regions. Returns the function that unsubscribes. */
export function announceToasts(): () => void {
  return useToastStore.subscribe(({ message }, previous) => {
    if (message !== null && message !== previous.message) AccessibilityInfo.announceForAccessibility(message);
  });
}

/** All but `regular` fit a player's top bar, so their text does not follow the system size. */
const SIZES = {
  regular: { variant: 'body', minHeight: TOUCH_TARGET_SIZE, paddingVertical: 10 },
  bar: { variant: 'body', minHeight: TOUCH_TARGET_SIZE, paddingVertical: 0 },
  narrowBar: { variant: 'label', minHeight: TOUCH_TARGET_SIZE, paddingVertical: 0 },
  strip: { variant: 'caption', minHeight: 22, paddingVertical: 0 },
} as const;

export type ToastSize = keyof typeof SIZES;

/** Shows the current toast. Its parent positions it. */
export function Toast({ size = 'regular' }: { size?: ToastSize }): ReactElement | null {
  const colors = useColors();
  const { message, action } = useToastStore();
  if (message === null) return null;
  const { variant, minHeight, paddingVertical } = SIZES[size];
  return (
    <Animated.View
      key={message}
      entering={FadeIn.duration(180)}
      style={[
        styles.pill,
        action ? styles.pillWithAction : styles.plainPill,
        { minHeight, backgroundColor: colors.label },
      ]}
    >
      <Text
        role="alert"
        variant={variant}
        weight="semibold"
        color={colors.background}
        align={action ? 'left' : 'center'}
        allowFontScaling={size === 'regular'}
        style={{ flexShrink: 1, paddingVertical }}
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
      <Text weight="bold">{action.label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: 660,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.xl,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  plainPill: { paddingRight: SPACING.lg, pointerEvents: 'none' },
  pillWithAction: { paddingRight: 2, paddingVertical: 2 },
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
