import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Page } from '@/components/ui/page';
import { SectionTitle } from '@/components/ui/section-title';
import { SPACING } from '@/constants/layout';
import { TodayCard } from '@/features/plan/today-card';
import { LevelChip } from '@/features/progress/level-chip';
import { WeeklyCard } from '@/features/progress/weekly-card';
import { RestoreOfferCard } from '@/features/settings/backup/restore-offer-card';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { InputStatusChip } from './input-status-chip';
import { SetupCard } from './setup-card';
import { SINGLE_ROW_MIN_WIDTH, StudioGrid } from './studio-grid';

export function HomeScreen(): ReactElement {
  const { width, isWide, isTablet } = useWindowLayout();
  const hasCardRow = width >= SINGLE_ROW_MIN_WIDTH;
  const actions = (
    <>
      <InputStatusChip />
      {isWide && <LevelChip />}
    </>
  );
  return (
    <Page title="Practice" actions={actions}>
      <RestoreOfferCard />
      {hasCardRow ? (
        <XStack gap={SPACING.md}>
          <YStack flex={1}>
            <TodayCard />
          </YStack>
          <YStack width="32.6%" gap={SPACING.md}>
            <WeeklyCard style={{ flexGrow: 1 }} />
            <SetupCard />
          </YStack>
        </XStack>
      ) : (
        <>
          <TodayCard />
          <SetupCard />
        </>
      )}
      <YStack gap={SPACING.md}>
        {isTablet && <SectionTitle title="Studio" />}
        <StudioGrid />
      </YStack>
      {!hasCardRow && <WeeklyCard />}
    </Page>
  );
}
