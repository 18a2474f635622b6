import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { XStack } from 'tamagui';

import { Chip } from '@/components/ui/chip';
import { SPACING } from '@/constants/layout';
import { useSessionState } from '@/features/player/session/use-practice-session';
import { SpeedTrainerChip } from '@/features/player/tools/speed-trainer-chip';
import type { SpeedTrainer } from '@/features/player/tools/use-speed-trainer';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { updateSheetView, useSheetViewStore } from './sheet-view-store';
import type { PadVisibility } from './use-pad-visibility';

type ModeChipsProps = { trainer: SpeedTrainer; padVisibility: PadVisibility; onOpenTrainer: () => void };

export function ModeChips({ trainer, padVisibility, onOpenTrainer }: ModeChipsProps): ReactElement {
  const { session } = trainer;
  const { width, height, isShort } = useWindowLayout();
  const isPortrait = height > width;
  const { view, isDrumless, isSightReading, isMetronomeEnabled } = useSheetViewStore();
  const isStepMode = useSessionState(session, (state) => state.isStepMode);

  function toggleStepMode(): void {
    session.pausePlayback();
    session.engine.setStepMode(!isStepMode);
    // Step mode only waits for a hit, so it needs no Play.
    if (!isStepMode) void session.startPlayback();
  }

  const chips = (
    <>
      <Chip
        label="Drumless"
        icon="volume-mute-outline"
        isSelected={isDrumless}
        onPress={() => updateSheetView({ isDrumless: !isDrumless })}
      />
      <Chip label="Step mode" icon="footsteps-outline" isSelected={isStepMode} onPress={toggleStepMode} />
      <Chip
        label="Sight-reading"
        icon="eye-off-outline"
        isSelected={isSightReading}
        onPress={() => updateSheetView({ isSightReading: !isSightReading })}
      />
      <Chip
        label="Metronome"
        icon="timer-outline"
        isSelected={isMetronomeEnabled}
        onPress={() => updateSheetView({ isMetronomeEnabled: !isMetronomeEnabled })}
      />
      <SpeedTrainerChip trainer={trainer} isIconOnly={isPortrait} onPress={onOpenTrainer} />
      {view === 'notation' && (
        <Chip
          label="Pads"
          icon="grid-outline"
          isSelected={padVisibility.isVisible}
          onPress={padVisibility.toggleVisibility}
        />
      )}
    </>
  );

  if (isShort)
    return (
      <XStack flexWrap="wrap" gap={SPACING.sm}>
        {chips}
      </XStack>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -SPACING.md }}
      contentContainerStyle={{ gap: SPACING.sm, paddingHorizontal: SPACING.md }}
    >
      {chips}
    </ScrollView>
  );
}
