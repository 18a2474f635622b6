import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { LevelProgress } from '@/components/progress/level-progress';
import { Card } from '@/components/ui/card';
import { Glow } from '@/components/ui/glow';
import { Stat } from '@/components/ui/stat';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { getTotalPracticeMs } from '@/lib/progress/history';
import { MAX_COURSE_STARS } from '@/lib/progress/lesson-rewards';
import { countPassedLessons, countStars } from '@/lib/progress/profile';
import { useHistoryStore, useProfileStore } from '@/stores/progress/progress-stores';

import { formatPracticeTime } from './format-progress';

export function SummaryCard(): ReactElement {
  const colors = useColors();
  const { level, xp } = useProfileStore();
  const passedLessonCount = useProfileStore(countPassedLessons);
  const starCount = useProfileStore(countStars);
  const totalPracticeMs = useHistoryStore(getTotalPracticeMs);
  return (
    <Card flexGrow={1} justifyContent="space-between" gap={SPACING.lg}>
      <Glow color={colors.primary} opacity={colors.themeName === 'dark' ? 0.34 : 0.16} x={1} y={0} radius={0.8} />
      <LevelProgress level={level} xp={xp} />
      <XStack
        flexWrap="wrap"
        justifyContent="space-around"
        gap={SPACING.md}
        paddingTop={SPACING.md}
        borderTopWidth={1}
        borderColor={colors.border}
      >
        <Stat value={`${passedLessonCount}/${COURSE_OUTLINE.length}`} label="Lessons" align="center" isCompact />
        <Stat value={`${starCount}/${MAX_COURSE_STARS}`} label="Stars" align="center" isCompact />
        <Stat value={formatPracticeTime(totalPracticeMs)} label="Total time" align="center" isCompact />
      </XStack>
    </Card>
  );
}
