import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { Slider } from '@/components/ui/slider';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { convertRateToBpm, RUDIMENT_SCORE_BPM } from '@/lib/rudiments/build-rudiment-score';
import { usePlanStep } from '@/player/plan/use-plan-step';
import { PlayButton } from '@/player/play-button';
import { useSessionState } from '@/player/session/use-practice-session';
import { SpeedTrainerChip } from '@/player/tools/speed-trainer-chip';
import type { SpeedTrainer } from '@/player/tools/use-speed-trainer';
import { MAX_BPM, MIN_BPM } from '@/storage/definitions/rudiment-options';

import { updateRudimentOptions, useRudimentOptionsStore } from './rudiment-options-store';

const LABELLED_CHIPS_MIN_WIDTH = 960;
const HEADER_CONTROLS_WIDTHS = { regular: 460, compact: 350, planStep: 290 };
/** In a narrower header the tempo has no step buttons, which leaves room for the title. */
const REGULAR_HEADER_MIN_WIDTH = 800;

export function RudimentControls({
  trainer,
  onOpenTrainer,
}: {
  trainer: SpeedTrainer;
  onOpenTrainer: () => void;
}): ReactElement {
  const { session } = trainer;
  const { width, isTablet, isShort } = useWindowLayout();
  const bpm = useSessionState(session, (state) => convertRateToBpm(state.rate));
  const isMetronomeEnabled = useRudimentOptionsStore((options) => options.isMetronomeEnabled);
  const isIconOnly = width < LABELLED_CHIPS_MIN_WIDTH;
  const tempoProps = {
    value: bpm,
    minimum: MIN_BPM,
    maximum: MAX_BPM,
    onChange: (value: number) => session.setRate(value / RUDIMENT_SCORE_BPM),
  };
  // The plan sets the tempo, so its chip takes the header's room from the step buttons and the speed trainer.
  const hasPlanChip = usePlanStep() !== null && isShort;
  const isCompact = hasPlanChip || (isShort && width < REGULAR_HEADER_MIN_WIDTH);
  const compactWidth = HEADER_CONTROLS_WIDTHS[hasPlanChip ? 'planStep' : 'compact'];
  const isSingleRow = isTablet || isShort;
  const slider = (
    <Slider label="Tempo" {...tempoProps} style={isSingleRow ? { flex: 1 } : { marginHorizontal: SPACING.md }} />
  );
  const controls = (
    <>
      <PlayButton session={session} size={isTablet ? undefined : TOUCH_TARGET_SIZE} />
      {isCompact ? (
        <Text variant="card" isNumeric style={{ minWidth: 76 }}>{`${bpm} BPM`}</Text>
      ) : (
        <Stepper label="tempo" valueText={`${bpm} BPM`} {...tempoProps} />
      )}
      {isSingleRow && slider}
      <Chip
        label="Metronome"
        icon="timer-outline"
        isIconOnly={isIconOnly}
        isSelected={isMetronomeEnabled}
        onPress={() => updateRudimentOptions({ isMetronomeEnabled: !isMetronomeEnabled })}
      />
      {!hasPlanChip && <SpeedTrainerChip trainer={trainer} isIconOnly={isIconOnly} onPress={onOpenTrainer} />}
    </>
  );

  if (isShort) {
    return (
      <XStack width={isCompact ? compactWidth : HEADER_CONTROLS_WIDTHS.regular} alignItems="center" gap={SPACING.sm}>
        {controls}
      </XStack>
    );
  }
  return (
    <FrostedPanel
      flexDirection="column"
      alignItems="stretch"
      alignSelf="center"
      width="100%"
      maxWidth={920}
      padding={SPACING.sm}
      borderRadius={isTablet ? 37 : 30}
    >
      <XStack alignItems="center" justifyContent="space-between" gap={isTablet ? SPACING.md : 0}>
        {controls}
      </XStack>
      {!isSingleRow && slider}
    </FrostedPanel>
  );
}
