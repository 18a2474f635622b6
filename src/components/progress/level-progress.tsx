import type { SkCanvas } from '@shopify/react-native-skia';
import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { createFillPaint, createStrokePaint } from '@/components/ui/drawing';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { StaticCanvas } from '@/components/ui/static-canvas';
import { Text } from '@/components/ui/text';
import { applyOpacity } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { formatInteger } from '@/lib/format-text';
import { MAX_XP, XP_PER_LEVEL } from '@/lib/progress/lesson-rewards';
import type { Profile } from '@/lib/progress/profile';

const RING_SIZE = 72;
const RING_WIDTH = 6;

type LevelProgressProps = Pick<Profile, 'level' | 'xp'>;

/** The level, the total XP and the XP to the next level. */
export function LevelProgress({ level, xp }: LevelProgressProps): ReactElement {
  const isMaxLevel = xp >= MAX_XP;
  const levelXp = xp % XP_PER_LEVEL;
  const progress = isMaxLevel ? 1 : levelXp / XP_PER_LEVEL;
  return (
    <XStack alignItems="center" gap={SPACING.lg}>
      <LevelRing progress={progress} />
      <YStack flex={1} gap={6}>
        <XStack alignItems="baseline" justifyContent="space-between" flexWrap="wrap" columnGap={SPACING.sm}>
          <Text variant="header">{`Level ${level}`}</Text>
          <Text weight="bold" isNumeric>{`${formatInteger(xp)} XP`}</Text>
        </XStack>
        <ProgressBar label="Progress to the next level" progress={progress} height={8} />
        <Text variant="caption" isMuted>
          {isMaxLevel ? 'Top level. You’ve earned every star.' : `${XP_PER_LEVEL - levelXp} XP to level ${level + 1}`}
        </Text>
      </YStack>
    </XStack>
  );
}

function LevelRing({ progress }: { progress: number }): ReactElement {
  const { good: color } = useColors();
  const drawRing = useCallback(
    (canvas: SkCanvas) => {
      const diameter = RING_SIZE - RING_WIDTH;
      const bounds = { x: RING_WIDTH / 2, y: RING_WIDTH / 2, width: diameter, height: diameter };
      canvas.drawOval(bounds, createStrokePaint(applyOpacity(color, 0.18), RING_WIDTH));
      canvas.drawCircle(
        RING_SIZE / 2,
        RING_SIZE / 2,
        diameter / 2 - RING_WIDTH,
        createFillPaint(applyOpacity(color, 0.1)),
      );
      canvas.drawArc(bounds, -90, 360 * progress, false, createStrokePaint(color, RING_WIDTH));
    },
    [color, progress],
  );
  return (
    <YStack width={RING_SIZE} height={RING_SIZE} alignItems="center" justifyContent="center">
      <StaticCanvas draw={drawRing} style={StyleSheet.absoluteFill} />
      <Icon name="flash" size={30} color={color} />
    </YStack>
  );
}
