import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { applyOpacity } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { PracticeSession } from '@/player/session/practice-session';

import { BEAT_DURATION_MS, BEATS_PER_BAR } from './use-metronome-session';

type BeatLightsProps = { position: PracticeSession['position']; isRunning: boolean };

export function BeatLights(props: BeatLightsProps): ReactElement {
  const { isWide } = useWindowLayout();
  return (
    <XStack aria-hidden gap={isWide ? 6 : 2} marginHorizontal={isWide ? SPACING.sm : 0}>
      {Array.from({ length: BEATS_PER_BAR }, (_, beatIndex) => (
        <BeatLight key={beatIndex} beatIndex={beatIndex} width={isWide ? 8 : 4} {...props} />
      ))}
    </XStack>
  );
}

function BeatLight({
  position,
  isRunning,
  beatIndex,
  width,
}: BeatLightsProps & { beatIndex: number; width: number }): ReactElement {
  const colors = useColors();
  const levelStyle = useAnimatedStyle(() => {
    const phase = position.get().timeMs / BEAT_DURATION_MS - beatIndex;
    return { opacity: isRunning && phase >= 0 && phase < 1 ? 1 - phase / 2 : 0 };
  });
  const backgroundColor = beatIndex === 0 ? colors.good : colors.primary;
  return (
    <View style={[styles.light, { width, backgroundColor: applyOpacity(colors.labelMuted, 0.3) }]}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, levelStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ light: { height: 22, borderRadius: RADIUS.pill, overflow: 'hidden' } });
