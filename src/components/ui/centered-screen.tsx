import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { Toast } from './toast';
import { useHasScreenToast } from './toast-store';

/** A whole screen that shows one message. */
export function CenteredScreen({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  // `ScreenToast` needs a navigator, which the start-up error screen lacks.
  const hasToast = useHasScreenToast();
  return (
    <YStack flex={1} justifyContent="center" padding={SPACING.lg} backgroundColor={colors.background}>
      {children}
      {hasToast && <Toast />}
    </YStack>
  );
}
