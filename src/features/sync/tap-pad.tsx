import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { TouchSurface } from '@/input/touch-surface';
import { useHits } from '@/input/use-hits';
import type { InputTime } from '@/lib/engine/lane-hit';
import { useSettingsStore } from '@/stores/settings-store';

const FLASH_OPACITY = 0.35;
const FLASH_DURATION_MS = 250;

type TapPadProps = {
  isActive: boolean;
  title: string;
  message: string;
  onTap: (input: InputTime) => void;
  /** A button after the text, for the inactive pad. */
  children?: ReactNode;
};

/** Shows the next step. While it is active, it reports each touch on it and each hit on a kit. */
export function TapPad({ isActive, title, message, onTap, children }: TapPadProps): ReactElement {
  const colors = useColors();
  const { isShort } = useWindowLayout();
  const touchLatencyMs = useSettingsStore((settings) => settings.touchLatencyMs);
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));

  function handleTap(input: InputTime): void {
    if (!isActive) return;
    flashOpacity.set(
      withSequence(withTiming(FLASH_OPACITY, { duration: 0 }), withTiming(0, { duration: FLASH_DURATION_MS })),
    );
    onTap(input);
  }

  useHits(handleTap);
  return (
    <YStack
      flex={1}
      alignItems="center"
      justifyContent="center"
      flexDirection={isShort ? 'row' : 'column'}
      gap={SPACING.md}
      paddingHorizontal={SPACING.lg}
      overflow="hidden"
      borderRadius={RADIUS.xl}
      borderWidth={2}
      borderColor={isActive ? colors.primary : colors.border}
      backgroundColor={isActive ? colors.primaryTint : colors.surface}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.primary }, flashStyle]} />
      <YStack alignItems="center" gap={SPACING.xs} flex={isShort ? 1 : undefined}>
        {!isShort && !children && <Icon name={isActive ? 'hand-left' : 'pulse'} size={32} color={colors.primary} />}
        <Text variant={isShort ? 'card' : 'section'} align="center">
          {title}
        </Text>
        <Text variant="caption" isMuted align="center">
          {message}
        </Text>
      </YStack>
      {isActive ? (
        <TouchSurface onTouch={({ timestampMs }) => handleTap({ timestampMs, latencyMs: touchLatencyMs })} />
      ) : (
        children
      )}
    </YStack>
  );
}
