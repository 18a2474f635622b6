import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';

export const COLUMNS_MAX_WIDTH = 1120;

type GroupColumnsProps = { first: ReactNode; second: ReactNode };

/** Lays out row groups in two columns on a wide screen and in one on a narrow screen. */
export function GroupColumns({ first, second }: GroupColumnsProps): ReactElement {
  const { isWide } = useWindowLayout();
  const columnProps = isWide ? { flex: 1, flexBasis: 0 } : {};
  return (
    <XStack flexDirection={isWide ? 'row' : 'column'} gap={SPACING.xl}>
      <YStack gap={SPACING.xl} {...columnProps}>
        {first}
      </YStack>
      <YStack gap={SPACING.xl} {...columnProps}>
        {second}
      </YStack>
    </XStack>
  );
}
