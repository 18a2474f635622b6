import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring } from 'react-native-reanimated';

import { AchievementBadge } from '@/components/progress/achievement-badge';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { Achievement } from '@/lib/progress/evaluate-achievements';

/** Lets the sheet and its stars animate first. */
const ENTRY_DELAY_MS = 600;
const STAGGER_MS = 220;
const ENTRY_SPRING = { damping: 11, stiffness: 170, mass: 0.9 };

type NewAchievementsProps = { achievements: readonly Achievement[] };

/** The achievements that a run earned, for its results sheet. */
export function NewAchievements({ achievements }: NewAchievementsProps): ReactElement | null {
  if (achievements.length === 0) return null;
  return (
    <XStack flexWrap="wrap" gap={SPACING.md}>
      {achievements.map((achievement, index) => (
        <NewAchievementRow
          key={achievement.id}
          achievement={achievement}
          delayMs={ENTRY_DELAY_MS + index * STAGGER_MS}
        />
      ))}
    </XStack>
  );
}

type NewAchievementRowProps = { achievement: Achievement; delayMs: number };

function NewAchievementRow({ achievement, delayMs }: NewAchievementRowProps): ReactElement {
  const entryProgress = useSharedValue(0);
  useEffect(() => entryProgress.set(withDelay(delayMs, withSpring(1, ENTRY_SPRING))), [entryProgress, delayMs]);
  const rowStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, 2 * entryProgress.get()) }));
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1.6 - 0.6 * entryProgress.get() }, { rotate: `${30 * (entryProgress.get() - 1)}deg` }],
  }));
  return (
    <Animated.View
      accessible
      role="group"
      aria-label={`New achievement: ${achievement.title}`}
      accessibilityHint={achievement.rule}
      style={[styles.row, rowStyle]}
    >
      <Animated.View style={badgeStyle}>
        <AchievementBadge achievement={achievement} size={52} />
      </Animated.View>
      <YStack flex={1}>
        <Text weight="bold">{achievement.title}</Text>
        <Text variant="caption" isMuted>
          New achievement
        </Text>
      </YStack>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexBasis: 200, flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
