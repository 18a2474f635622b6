import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';

/** Two equal columns in a wide window; otherwise `left` above `right`. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  const { isWide } = useWindowLayout();
  const columnStyle = isWide ? { flexGrow: 1, flexBasis: 0 } : undefined;
  return (
    <YStack flexDirection={isWide ? 'row' : 'column'} gap={isWide ? SPACING.xl : SPACING.lg}>
      <YStack gap={SPACING.lg} {...columnStyle}>
        {left}
      </YStack>
      <YStack gap={SPACING.lg} {...columnStyle}>
        {right}
      </YStack>
    </YStack>
  );
}
