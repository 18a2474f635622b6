import { YStack } from '@tamagui/stacks';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { SilentPadsNotice } from './silent-pads-notice';

type PlayerFrameProps = {
  /** Fills the whole screen behind the content. */
  background?: ReactNode;
  children: ReactNode;
};

/** The column of a full-screen player, inside the safe area. It keeps the screen awake. */
export function PlayerFrame({ background, children }: PlayerFrameProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const colors = useColors();
  const { insets, isTablet, isShort } = useWindowLayout();
  const horizontalPadding = isTablet ? SPACING.xl : SPACING.md;
  return (
    <YStack flex={1} backgroundColor={colors.background}>
      {background}
      <YStack
        flex={1}
        gap={isShort ? SPACING.sm : SPACING.md}
        marginTop={Math.max(insets.top + SPACING.sm, isTablet ? SPACING.xl : 0)}
        marginBottom={Math.max(insets.bottom, isShort ? SPACING.sm : SPACING.lg)}
        marginHorizontal={Math.max(insets.left, insets.right, horizontalPadding)}
      >
        <SilentPadsNotice />
        {children}
      </YStack>
    </YStack>
  );
}
