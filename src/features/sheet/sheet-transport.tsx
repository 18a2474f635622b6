import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { IconButton } from '@/components/ui/icon-button';
import { Slider } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { getBeatBpm } from '@/lib/score/bars';
import { formatBarRange } from '@/lib/score/written-bars';
import { clearLoop } from '@/player/clear-loop';
import { PlayButton } from '@/player/play-button';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { PERCENT_TEMPO_SCALE, TEMPO_STEP_PERCENT } from '@/player/tools/use-speed-trainer';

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

function TempoControl({ session }: { session: PracticeSession }): ReactElement {
  const { score } = session;
  const rate = useSessionState(session, (state) => state.rate);
  const writtenBpm = useSessionState(session, (state) => getBeatBpm(score, score.bars[state.barIndex]));
  const percent = Math.round(rate * 100);
  const { minimum, maximum } = PERCENT_TEMPO_SCALE;
  return (
    <XStack flex={1} alignItems="center" gap={SPACING.sm}>
      <YStack minWidth={58}>
        <Text variant="card" isNumeric>{`${percent} %`}</Text>
        <Text variant="label" weight="medium" isMuted isNumeric>{`${Math.round(writtenBpm * rate)} BPM`}</Text>
      </YStack>
      <Slider
        label="Tempo"
        value={percent}
        minimum={minimum}
        maximum={maximum}
        step={TEMPO_STEP_PERCENT}
        onChange={(value) => session.setRate(value / 100)}
        style={{ flex: 1 }}
      />
    </XStack>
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
