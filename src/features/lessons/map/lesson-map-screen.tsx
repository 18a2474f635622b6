import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Page } from '@/components/ui/page';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { CourseSummary, LevelCard } from './course-summary';
import { UnitList } from './unit-list';

export function LessonMapScreen(): ReactElement {
  const { isWide, isShort, isTablet } = useWindowLayout();
  const actions = (
    <>
      {isShort && (
        <>
          <Chip label="Reading drill" icon="eye-outline" onPress={() => router.navigate('/play/drill')} />
          <Chip label="Basics" icon="body-outline" isIconOnly onPress={() => router.navigate('/basics')} />
        </>
      )}
      <Chip label="Drum key" icon="book-outline" isIconOnly={!isTablet} onPress={() => router.navigate('/drum-key')} />
      <Chip
        label="Achievements"
        icon="trophy-outline"
        isIconOnly={!isTablet}
        onPress={() => router.navigate('/achievements')}
      />
    </>
  );
  return (
    <Page title="Lessons" hasBackButton isScrollable={false} actions={actions}>
      {!isShort && <CourseSummary />}
      <UnitList columnCount={isWide ? 4 : 2} header={isShort && <LevelCard />} />
    </Page>
  );
}
