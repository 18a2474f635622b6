import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { Text } from './text';
import { useToastStore } from './toast-store';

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
  const message = useToastStore((state) => state.message);
  if (message === null) return null;
  return (
    <View style={[styles.container, { top: insets.top + SPACING.lg }]}>
      <Animated.View
        key={message}
        entering={FadeInUp.duration(180)}
        style={[styles.pill, { backgroundColor: colors.label }]}
      >
        <Text role="alert" weight="semibold" color={colors.background} align="center">
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center', pointerEvents: 'none' },
  pill: {
    maxWidth: 520,
    paddingHorizontal: 20,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.xl,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
  },
});
