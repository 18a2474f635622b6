import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import { Chip } from '@/components/ui/chip';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { IconButton } from '@/components/ui/icon-button';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatLoopBeats } from '@/lib/score/loop';
import { formatBarRange } from '@/lib/score/written-bars';
import { clearLoop } from '@/player/clear-loop';
import { PlayButton } from '@/player/play-button';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { TempoControl } from '@/player/tools/tempo-control';
import { useSheetFile } from '@/stores/sheet-file-store';

import { OverviewRow } from './overview-row';

const TRANSPORT_HEIGHT = 72;
/** A narrower window shows only the numbers of a bar range. */
const FULL_RANGE_MIN_WIDTH = 375;
const LOOP_CONTROL_MAX_WIDTH = 240;

type SheetTransportProps = { session: PracticeSession; storageKey: string; onOpenLoop: () => void };

export function SheetTransport({ session, storageKey, onOpenLoop }: SheetTransportProps): ReactElement {
  const { isTablet, isShort } = useWindowLayout();
  const buttons = (
    <XStack alignItems="center" gap={isTablet ? SPACING.sm : 0}>
      <IconButton variant="plain" icon="refresh" label="Restart" onPress={() => void session.restartPlayback()} />
      <IconButton variant="plain" icon="play-skip-back" label="Previous note" onPress={() => session.stepToNote(-1)} />
      <PlayButton session={session} size={isTablet ? undefined : TOUCH_TARGET_SIZE} />
      <IconButton variant="plain" icon="play-skip-forward" label="Next note" onPress={() => session.stepToNote(1)} />
    </XStack>
  );
  const loopControl = <LoopControl session={session} storageKey={storageKey} onOpenLoop={onOpenLoop} />;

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

function LoopControl({ session, storageKey, onOpenLoop }: SheetTransportProps): ReactElement {
  const colors = useColors();
  const { width, isTablet, isShort } = useWindowLayout();
  const loop = useSessionState(session, (state) => state.loop);
  const savedName = useSheetFile(
    storageKey,
    (file) => file.savedLoops.find((saved) => shallow(saved.loop, loop))?.name,
  );
  const barsText = loop && formatBarRange(session.score.bars, loop);
  const rangeText = width < FULL_RANGE_MIN_WIDTH ? barsText?.replace('Bars ', '') : barsText;
  // A phone in portrait has no width for both the icon and a two-digit bar range.
  const hasIcon = !loop || isTablet || isShort;
  return (
    <XStack flexShrink={1} maxWidth={LOOP_CONTROL_MAX_WIDTH} alignItems="center">
      <Chip
        label={savedName ?? rangeText ?? 'Loop'}
        accessibilityLabel={savedName ?? barsText ?? 'Loop'}
        caption={loop && !savedName ? formatLoopBeats(session.score, loop) : undefined}
        icon={hasIcon ? 'repeat' : undefined}
        iconColor={loop ? colors.primary : undefined}
        isIconOnly={isShort}
        onPress={onOpenLoop}
      />
      {loop && <IconButton variant="plain" icon="close" label="Clear loop" onPress={() => clearLoop(session)} />}
    </XStack>
  );
}
