import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Glow } from '@/components/ui/glow';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatDuration } from '@/lib/format-text';
import { buildLesson } from '@/lib/lessons/lessons';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { TEMPO_LEVELS } from '@/lib/progress/lesson-rewards';
import { findNextMedal, getNextLessonId, type Profile } from '@/lib/progress/profile';
import { getScoreDurationMs } from '@/lib/score/bars';
import { NotationPreview } from '@/player/notation/notation-preview';
import { useProfileStore } from '@/stores/progress/progress-stores';

/** After the course, suggests the next medal, and then the closing piece. */
function suggestLesson(profile: Profile): { lessonId: string; tempoLevel: number; caption: string } {
  const nextLessonId = getNextLessonId(profile);
  if (nextLessonId)
    return { lessonId: nextLessonId, tempoLevel: 1, caption: profile.xp === 0 ? 'START HERE' : 'NEXT LESSON' };
  const nextMedal = findNextMedal(profile);
  if (nextMedal)
    return { ...nextMedal, caption: `GO FOR ${TEMPO_LEVELS[nextMedal.tempoLevel - 1].medal.toUpperCase()}` };
  return { lessonId: COURSE_OUTLINE[COURSE_OUTLINE.length - 1].id, tempoLevel: 1, caption: 'COURSE COMPLETE' };
}

/** Home's hero card. */
export function NextLessonCard(): ReactElement | null {
  const colors = useColors();
  const { isWide, isTablet } = useWindowLayout();
  const { lessonId, tempoLevel, caption } = suggestLesson(useProfileStore());
  const lesson = useMemo(() => buildLesson(lessonId), [lessonId]);
  if (!lesson) return null;
  const openLesson = (): void => router.navigate(`/play/lesson/${lessonId}?tempoLevel=${tempoLevel}`);
  const { rate } = TEMPO_LEVELS[tempoLevel - 1];

  return (
    <Card flexGrow={1} justifyContent="center" padding={isTablet ? SPACING.xl : 20}>
      <Glow color={colors.primary} opacity={colors.themeName === 'dark' ? 0.55 : 0.25} x={1} y={0} radius={0.85} />
      <XStack alignItems="center" gap={SPACING.lg}>
        <YStack flex={1} alignItems="flex-start" gap={SPACING.xs}>
          <Text variant="label" weight="bold" color={colors.primary} style={{ letterSpacing: 0.8 }}>
            {caption}
          </Text>
          <Text variant={isTablet ? 'header' : 'section'} weight="heavy" numberOfLines={2}>
            {lesson.title}
          </Text>
          <Text variant={isTablet ? 'body' : 'caption'} isMuted>
            {`${lesson.unitTitle} · ${Math.round(lesson.bpm * rate)} BPM · ${formatDuration(getScoreDurationMs(lesson.score) / rate)}`}
          </Text>
          {isWide && <Button label="Start lesson" icon="play" onPress={openLesson} style={{ marginTop: SPACING.lg }} />}
        </YStack>
        {isWide ? (
          <NotationPreview score={lesson.score} style={{ flex: 1.2, height: isTablet ? 150 : 110 }} />
        ) : (
          <IconButton variant="primary" size={56} icon="play" label="Start lesson" onPress={openLesson} />
        )}
      </XStack>
    </Card>
  );
}
