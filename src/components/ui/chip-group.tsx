import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '@/constants/layout';

import { Text } from './text';

export function ChipGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <YStack gap={SPACING.sm}>
      <Text role="heading" variant="caption" weight="semibold" isMuted>
        {title}
      </Text>
      <XStack flexWrap="wrap" gap={SPACING.sm}>
        {children}
      </XStack>
    </YStack>
  );
}
