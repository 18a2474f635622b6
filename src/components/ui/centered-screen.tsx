import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

/** A whole screen that shows one message. */
export function CenteredScreen({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <YStack flex={1} justifyContent="center" padding={SPACING.lg} backgroundColor={colors.background}>
      {children}
    </YStack>
  );
}
