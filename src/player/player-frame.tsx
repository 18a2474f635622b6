import { YStack } from '@tamagui/stacks';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement, ReactNode } from 'react';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { PlanBar } from './plan/plan-bar';
import { SilentPadsNotice } from './silent-pads-notice';

type PlayerFrameProps = {
  /** Fills the whole screen behind the content. */
  background?: ReactNode;
  /** Removes the vertical spacing and extends the colour of `StageCard` to the whole screen. */
  isImmersive?: boolean;
  children: ReactNode;
};

/** Returns the distance from each side of the safe area to the content of `PlayerFrame`. */
export function useFramePadding(): number {
  const { insets, isTablet } = useWindowLayout();
  return Math.max(0, (isTablet ? SPACING.xl : SPACING.md) - Math.max(insets.left, insets.right));
}

/** The column of a full-screen player, inside the safe area. It keeps the screen awake. */
export function PlayerFrame({ background, isImmersive, children }: PlayerFrameProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const colors = useColors();
  const { insets, isTablet, isShort } = useWindowLayout();
  const padding = useFramePadding();
  const verticalSpacing = isImmersive
    ? { gap: 0, marginTop: insets.top, marginBottom: insets.bottom }
    : {
        gap: isShort ? SPACING.sm : SPACING.md,
        marginTop: Math.max(insets.top + SPACING.sm, isTablet ? SPACING.xl : 0),
        marginBottom: Math.max(insets.bottom, isShort ? SPACING.sm : SPACING.lg),
      };
  return (
    <YStack flex={1} backgroundColor={isImmersive ? colors.surface : colors.background}>
      {background}
      <YStack
        flex={1}
        {...verticalSpacing}
        marginHorizontal={Math.max(insets.left, insets.right)}
        paddingHorizontal={padding}
      >
        <SilentPadsNotice />
        <PlanBar isHidden={isImmersive} />
        {children}
      </YStack>
    </YStack>
  );
}
