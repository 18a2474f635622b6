import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '@/constants/layout';

import { Text } from './text';

type SectionTitleProps = { title: string; subtitle?: string; children?: ReactNode };

export function SectionTitle({ title, subtitle, children }: SectionTitleProps): ReactElement {
  return (
    <XStack alignItems="center" gap={SPACING.md}>
      <YStack flex={1}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" isMuted>
            {subtitle}
          </Text>
        ) : null}
      </YStack>
      {children}
    </XStack>
  );
}
