import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { FrostedPanel } from '@/components/ui/frosted-panel';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { PlayButton } from '@/player/play-button';
import type { PracticeSession } from '@/player/session/practice-session';
import { TempoControl } from '@/player/tools/tempo-control';
import type { TempoScale } from '@/player/tools/use-speed-trainer';

type ReviewTransportProps = { session: PracticeSession; tempoScale?: TempoScale; playAgainButton: ReactNode };

export function ReviewTransport({ session, tempoScale, playAgainButton }: ReviewTransportProps): ReactElement {
  const { isTablet, isShort, isWide } = useWindowLayout();
  const playButton = (
    <PlayButton
      session={session}
      size={isTablet ? undefined : TOUCH_TARGET_SIZE}
      onPlay={() => void session.startPlayback({ countInBeatCount: 0 })}
    />
  );
  const tempoControl = <TempoControl session={session} scale={tempoScale} />;
  if (isShort) {
    return (
      <>
        <XStack width={isWide ? 270 : 200} alignItems="center" gap={SPACING.sm}>
          {playButton}
          {tempoControl}
        </XStack>
        {playAgainButton}
      </>
    );
  }
  if (isTablet) {
    return (
      <FrostedPanel
        alignSelf="center"
        width="100%"
        maxWidth={800}
        gap={SPACING.xl}
        padding={SPACING.sm}
        paddingRight={SPACING.md}
        borderRadius={RADIUS.pill}
      >
        {playButton}
        {tempoControl}
        {playAgainButton}
      </FrostedPanel>
    );
  }
  return (
    <FrostedPanel
      flexDirection="column"
      alignItems="stretch"
      gap={SPACING.sm}
      padding={SPACING.sm}
      borderRadius={RADIUS.xxl}
    >
      <XStack alignItems="center" gap={SPACING.md} paddingRight={SPACING.md}>
        {playButton}
        {tempoControl}
      </XStack>
      {playAgainButton}
    </FrostedPanel>
  );
}
