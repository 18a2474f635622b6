import type { ReactElement } from 'react';
import { YStack } from 'tamagui';

import { Page } from '@/components/ui/page';
import { SectionTitle } from '@/components/ui/section-title';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { InputStatusChip } from './input-status-chip';
import { SetupCard } from './setup-card';
import { StudioGrid } from './studio-grid';

export function HomeScreen(): ReactElement {
  const { isTablet } = useWindowLayout();
  return (
    <Page title="Practice" actions={<InputStatusChip />}>
      <SetupCard />
      <YStack gap={SPACING.md}>
        {isTablet && <SectionTitle title="Studio" />}
        <StudioGrid />
      </YStack>
    </Page>
  );
}
