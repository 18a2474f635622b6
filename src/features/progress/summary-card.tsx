import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { Card } from '@/components/ui/card';
import { Glow } from '@/components/ui/glow';
import { Stat } from '@/components/ui/stat';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { getTotalPracticeMs } from '@/lib/progress/history';
import { MAX_COURSE_STARS } from '@/lib/progress/lesson-rewards';
import { countPassedLessons, countStars } from '@/lib/progress/profile';

import { formatPracticeTime } from './format-progress';
import { LevelProgress } from './level-progress';
import { useHistoryStore, useProfileStore } from './progress-stores';

export function SummaryCard(): ReactElement {
  const colors = useColors();
  const passedLessonCount = useProfileStore(countPassedLessons);
  const starCount = useProfileStore(countStars);
  const totalPracticeMs = useHistoryStore(getTotalPracticeMs);
  return (
    <Card flexGrow={1} justifyContent="space-between" gap={SPACING.lg}>
      <Glow color={colors.primary} opacity={colors.themeName === 'dark' ? 0.34 : 0.16} x={1} y={0} radius={0.8} />
      <LevelProgress />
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
