import { YStack, type YStackProps } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

export function Card(props: YStackProps): ReactElement {
  const colors = useColors();
  return (
    <YStack
      padding={SPACING.lg}
      borderRadius={RADIUS.xl}
      borderWidth={1}
      borderColor={colors.border}
      backgroundColor={colors.surface}
      overflow="hidden"
      {...props}
    />
  );
}
