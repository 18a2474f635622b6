import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { EvaluatedAchievement } from '@/lib/progress/evaluate-achievements';
import { splitIntoChunks } from '@/lib/split-into-chunks';

import { AchievementCard } from './achievement-card';

type AchievementGridProps = { achievements: EvaluatedAchievement[] };

export function AchievementGrid({ achievements }: AchievementGridProps): ReactElement {
  const { isWide } = useWindowLayout();
  return (
    <YStack gap={SPACING.md}>
      {splitIntoChunks(achievements, isWide ? 4 : 2).map((row) => (
        <XStack key={row[0].id} gap={SPACING.md}>
          {row.map((achievement) => (
            <AchievementCard key={achievement.id} achievement={achievement} />
          ))}
        </XStack>
      ))}
    </YStack>
  );
}
