import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';

type ColumnPairProps = { children: [ReactElement, ReactElement] };

/** Two equal columns on a wide screen, and a stack on a narrow one. */
export function ColumnPair({ children: [leftChild, rightChild] }: ColumnPairProps): ReactElement {
  const { isWide } = useWindowLayout();
  const columnProps = isWide ? { flex: 1, flexBasis: 0 } : {};
  return (
    <XStack flexDirection={isWide ? 'row' : 'column'} gap={SPACING.lg}>
      <YStack {...columnProps}>{leftChild}</YStack>
      <YStack {...columnProps}>{rightChild}</YStack>
    </XStack>
  );
}
