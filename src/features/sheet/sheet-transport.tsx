import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { IconButton } from '@/components/ui/icon-button';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatBarRange } from '@/lib/score/written-bars';
import { clearLoop } from '@/player/clear-loop';
import { PlayButton } from '@/player/play-button';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { TempoControl } from '@/player/tools/tempo-control';

import { OverviewRow } from './overview-row';

const TRANSPORT_HEIGHT = 72;

type SheetTransportProps = { session: PracticeSession; onOpenLoop: () => void };

export function SheetTransport({ session, onOpenLoop }: SheetTransportProps): ReactElement {
  const { isTablet, isShort } = useWindowLayout();
  const buttons = (
    <XStack alignItems="center" gap={isTablet ? SPACING.sm : 0}>
      <IconButton variant="plain" icon="refresh" label="Restart" onPress={() => void session.restartPlayback()} />
      <IconButton variant="plain" icon="play-skip-back" label="Previous note" onPress={() => session.stepToNote(-1)} />
      <PlayButton session={session} size={isTablet ? undefined : TOUCH_TARGET_SIZE} />
      <IconButton variant="plain" icon="play-skip-forward" label="Next note" onPress={() => session.stepToNote(1)} />
    </XStack>
  );
  const loopControl = <LoopControl session={session} onOpenLoop={onOpenLoop} />;

  if (isShort) {
    return (
      <XStack alignItems="center" gap={SPACING.sm}>
        {buttons}
        <XStack width="24%">
          <TempoControl session={session} />
        </XStack>
        <OverviewRow session={session} />
        {loopControl}
      </XStack>
    );
  }
  if (isTablet) {
    return (
      <FrostedPanel
        alignSelf="center"
        width="100%"
        maxWidth={800}
        height={TRANSPORT_HEIGHT}
        gap={SPACING.xl}
        paddingHorizontal={SPACING.lg}
        borderRadius={TRANSPORT_HEIGHT / 2}
      >
        {buttons}
        <TempoControl session={session} />
        {loopControl}
      </FrostedPanel>
    );
  }
  return (
    <FrostedPanel
      flexDirection="column"
      alignItems="stretch"
      padding={SPACING.sm}
      paddingBottom={SPACING.xs}
      borderRadius={RADIUS.xxl}
    >
      <XStack justifyContent="space-between">
        {buttons}
        {loopControl}
      </XStack>
      <XStack paddingHorizontal={SPACING.md}>
        <TempoControl session={session} />
      </XStack>
    </FrostedPanel>
  );
}

function LoopControl({ session, onOpenLoop }: SheetTransportProps): ReactElement {
  const colors = useColors();
  const { isShort } = useWindowLayout();
  const loop = useSessionState(session, (state) => state.loop);
  return (
    <XStack flexShrink={1} alignItems="center">
      <Chip
        label={loop ? formatBarRange(session.score.bars, loop) : 'Loop'}
        icon="repeat"
        iconColor={loop ? colors.primary : undefined}
        isIconOnly={isShort}
        onPress={onOpenLoop}
      />
      {loop && <IconButton variant="plain" icon="close" label="Clear loop" onPress={() => clearLoop(session)} />}
    </XStack>
  );
}
