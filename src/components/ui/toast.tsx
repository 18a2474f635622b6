import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { Text } from './text';
import { dismissToast, type ToastAction, useToastStore } from './toast-store';
import { Touchable } from './touchable';

/** Reads each toast aloud, because iOS has no live regions. Returns the function that unsubscribes. */
export function announceToasts(): () => void {
  return useToastStore.subscribe(({ message }) => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  });
}

/** Shows the current toast at the top of the screen, clear of the pads and floating bars. */
export function ToastOutlet(): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { message, action } = useToastStore();
  if (message === null) return null;
  return (
    <View style={[styles.container, { top: insets.top + SPACING.lg }]}>
      <Animated.View
        key={message}
        entering={FadeInUp.duration(180)}
        style={[styles.pill, action ? styles.pillWithAction : styles.plainPill, { backgroundColor: colors.label }]}
      >
        <Text
          role="alert"
          weight="semibold"
          color={colors.background}
          align={action ? 'left' : 'center'}
          style={styles.message}
        >
          {message}
        </Text>
        {action && <ToastButton action={action} />}
      </Animated.View>
    </View>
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
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: 520,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: 20,
    borderRadius: RADIUS.xxl,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
  },
  plainPill: { paddingRight: 20, paddingVertical: SPACING.md, pointerEvents: 'none' },
  pillWithAction: { paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
  message: { flexShrink: 1 },
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
