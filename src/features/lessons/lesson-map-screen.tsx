import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LevelProgress } from '@/components/progress/level-progress';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Page } from '@/components/ui/page';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SectionGrid } from '@/components/ui/section-grid';
import { SectionTitle } from '@/components/ui/section-title';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { COURSE_OUTLINE, LESSON_UNITS } from '@/lib/progress/course-outline';
import { countPassedLessons, getNextLessonId } from '@/lib/progress/profile';
import { useProfileStore } from '@/stores/progress/progress-stores';

import { LessonCard } from './lesson-card';

const SECTIONS = LESSON_UNITS.map((unit) => ({
  unit,
  items: COURSE_OUTLINE.filter((lesson) => lesson.unit === unit.id).map((lesson) => lesson.id),
}));

export function LessonMapScreen(): ReactElement {
  const { isWide, isShort } = useWindowLayout();
  const { level, xp } = useProfileStore();
  const nextLessonId = useProfileStore(getNextLessonId);
  const levelCard = (
    <Card>
      <LevelProgress level={level} xp={xp} />
    </Card>
  );
  const actions = (
    <>
      <Chip label="Drum key" icon="book-outline" isIconOnly={!isWide} onPress={() => router.navigate('/drum-key')} />
      <Chip
        label="Achievements"
        icon="trophy-outline"
        isIconOnly={!isWide}
        onPress={() => router.navigate('/achievements')}
      />
    </>
  );
  return (
    <Page title="Lessons" hasBackButton isScrollable={false} actions={actions}>
      {!isShort && levelCard}
      <SectionGrid
        sections={SECTIONS}
        columnCount={isWide ? 4 : 2}
        initialItem={nextLessonId ?? undefined}
        renderHeader={({ unit }) => <UnitHeader unit={unit} />}
        renderItem={(lessonId: string) => <LessonCard lessonId={lessonId} />}
        ListHeaderComponent={isShort ? levelCard : null}
      />
    </Page>
  );
}

function UnitHeader({ unit }: { unit: (typeof LESSON_UNITS)[number] }): ReactElement {
  const passedCount = useProfileStore((profile) => countPassedLessons(profile, unit.id));
  return (
    <SectionTitle title={unit.title} subtitle={`${passedCount} of ${unit.lessonCount} done`}>
      <YStack width={140}>
        <ProgressBar label={`${unit.title} progress`} progress={passedCount / unit.lessonCount} />
      </YStack>
    </SectionTitle>
  );
}
