import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { AchievementBadge } from '@/components/progress/achievement-badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { EvaluatedAchievement } from '@/lib/progress/evaluate-achievements';

import { formatAchievementStatus } from '../format-progress';

type AchievementCardProps = { achievement: EvaluatedAchievement };

export function AchievementCard({ achievement }: AchievementCardProps): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const { title, rule, earnedAt, value, target } = achievement;
  const status = formatAchievementStatus(achievement);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${title}${earnedAt ? '' : ', locked'}. ${rule} ${status}`}
      flex={1}
      flexBasis={0}
      gap={SPACING.md}
      paddingHorizontal={isTablet ? SPACING.lg : SPACING.md}
      borderRadius={RADIUS.lg}
    >
      <YStack flexGrow={1} alignItems="center" gap={SPACING.xs}>
        <AchievementBadge achievement={achievement} size={isTablet ? 96 : 76} />
        <Text variant="card" align="center" style={{ marginTop: SPACING.xs }}>
          {title}
        </Text>
        <Text variant="caption" isMuted align="center">
          {rule}
        </Text>
      </YStack>
      <YStack gap={SPACING.sm}>
        {!earnedAt && <ProgressBar label={title} progress={value / target} height={4} />}
        <XStack alignItems="center" justifyContent="center" gap={SPACING.xs}>
          <Icon
            name={earnedAt ? 'checkmark-circle' : 'lock-closed'}
            size={13}
            color={earnedAt ? colors.perfect : colors.labelMuted}
          />
          <Text variant="label" isMuted color={earnedAt ? colors.perfect : undefined} style={{ flexShrink: 1 }}>
            {status}
          </Text>
        </XStack>
      </YStack>
    </Card>
  );
}
