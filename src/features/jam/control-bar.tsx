import type { ReactElement, ReactNode } from 'react';

import { FrostedPanel } from '@/components/ui/frosted-panel';
import { RADIUS, SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';

/** Holds the metronome or the edit tools. Both have the same height, so the stage keeps its size between modes. */
export function ControlBar({ children }: { children: ReactNode }): ReactElement {
  const { isTablet, isShort } = useWindowLayout();
  return (
    <FrostedPanel
      alignSelf="center"
      justifyContent="space-between"
      width={isTablet || isShort ? undefined : '100%'}
      maxWidth="100%"
      gap={isTablet ? SPACING.sm : SPACING.xs}
      padding={isTablet ? SPACING.sm : SPACING.xs}
      borderRadius={RADIUS.pill}
    >
      {children}
    </FrostedPanel>
  );
}
