import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/ui/button';
import { CenteredScreen } from '@/components/ui/centered-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { buildLesson } from '@/lib/lessons/lessons';
import { isLessonUnlocked } from '@/lib/progress/profile';
import { useProfileStore } from '@/stores/progress/progress-stores';

import { LOCKED_LESSON_MESSAGE } from './lesson-card';
import { LessonPlayer } from './lesson-player';

export function LessonScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lesson = useMemo(() => buildLesson(id), [id]);
  const isUnlocked = useProfileStore((profile) => isLessonUnlocked(profile, id));
  if (!lesson) return <NotFoundScreen />;
  if (isUnlocked) return <LessonPlayer key={id} lesson={lesson} />;
  return (
    <CenteredScreen>
      <EmptyState icon="lock-closed" title="This lesson is locked" message={LOCKED_LESSON_MESSAGE}>
        <Button label="See all lessons" onPress={() => router.dismissTo('/lessons')} />
      </EmptyState>
    </CenteredScreen>
  );
}
