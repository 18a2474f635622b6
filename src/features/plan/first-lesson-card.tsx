import { XStack, YStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatDuration } from '@/lib/format-text';
import { buildLesson } from '@/lib/lessons/lessons';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { getScoreDurationMs } from '@/lib/score/bars';
import { KitControl } from '@/player/tools/kit-control';
import firstBarImage from '@assets/images/first-lesson.png';

import { HeroCard, HeroHeading } from './hero-card';

/** A new student's plan. The lesson opens outside the plan, so that its results lead on to the second one. */
export function FirstLessonCard(): ReactElement | null {
  const colors = useColors();
  const { isWide, isTablet } = useWindowLayout();
  const lesson = useMemo(() => buildLesson(COURSE_OUTLINE[0].id), []);
  if (!lesson) return null;
  const { id, title, unitTitle, bpm, score } = lesson;
  const action = { label: 'Start lesson', icon: 'play' as const, onPress: () => router.navigate(`/play/lesson/${id}`) };
  return (
    <HeroCard>
      <XStack alignItems="center" gap={SPACING.lg}>
        <YStack flex={1} alignItems="flex-start" gap={20}>
          <HeroHeading
            caption="START HERE"
            title={title}
            subtitle={`${unitTitle} · ${bpm} BPM · ${formatDuration(getScoreDurationMs(score))}`}
          />
          {isWide && <Button {...action} />}
        </YStack>
        {isWide ? (
          <Image
            aria-hidden
            source={firstBarImage}
            tintColor={colors.label}
            contentFit="contain"
            style={{ flex: 1.2, height: isTablet ? 150 : 110 }}
          />
        ) : (
          <IconButton variant="primary" size={56} {...action} />
        )}
      </XStack>
      <KitControl actions={[{ ...action, gesture: 'continue' }]} />
    </HeroCard>
  );
}
