import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Page } from '@/components/ui/page';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { CourseSummary } from './course-summary';
import { UnitList } from './unit-list';

export function LessonMapScreen(): ReactElement {
  const { isWide, isShort } = useWindowLayout();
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
      {!isShort && <CourseSummary />}
      <UnitList columnCount={isWide ? 4 : 2} header={isShort && <CourseSummary />} />
    </Page>
  );
}
