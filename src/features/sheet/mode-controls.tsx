import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Toolbar, type ToolbarItem } from '@/components/ui/toolbar';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useSessionState } from '@/player/session/use-practice-session';
import { getSpeedTrainerChipProps } from '@/player/tools/speed-trainer-chip';
import type { SpeedTrainer } from '@/player/tools/use-speed-trainer';

import { updateSheetView, useSheetViewStore } from './sheet-view-store';
import type { PadVisibility } from './use-pad-visibility';

/** A narrower window cannot hold the six labelled chips in one row. */
const CHIP_ROW_MIN_WIDTH = 960;

type ModeControlsProps = { trainer: SpeedTrainer; padVisibility: PadVisibility; onOpenTrainer: () => void };

export function ModeControls({ trainer, padVisibility, onOpenTrainer }: ModeControlsProps): ReactElement {
  const { session } = trainer;
  const colors = useColors();
  const { width } = useWindowLayout();
  const { view, isDrumless, isSightReading, isMetronomeEnabled } = useSheetViewStore();
  const isStepMode = useSessionState(session, (state) => state.isStepMode);

  function toggleStepMode(): void {
    session.pausePlayback();
    session.setStepMode(!isStepMode);
    // Step mode only waits for a hit, so it needs no Play.
    if (!isStepMode) void session.startPlayback();
  }

  const padsItem = {
    label: 'Pads',
    icon: 'grid-outline',
    isSelected: padVisibility.isVisible,
    onPress: padVisibility.toggleVisibility,
  } as const;
  const items: ToolbarItem[] = [
    {
      label: 'Drumless',
      icon: 'volume-mute-outline',
      isSelected: isDrumless,
      onPress: () => updateSheetView({ isDrumless: !isDrumless }),
    },
    {
      label: 'Step mode',
      shortLabel: 'Step',
      icon: 'footsteps-outline',
      isSelected: isStepMode,
      onPress: toggleStepMode,
    },
    {
      label: 'Sight-reading',
      shortLabel: 'Sight',
      icon: 'eye-off-outline',
      isSelected: isSightReading,
      onPress: () => updateSheetView({ isSightReading: !isSightReading }),
    },
    {
      label: 'Metronome',
      icon: 'timer-outline',
      isSelected: isMetronomeEnabled,
      onPress: () => updateSheetView({ isMetronomeEnabled: !isMetronomeEnabled }),
    },
    {
      ...getSpeedTrainerChipProps(trainer, colors),
      shortLabel: trainer.state ? `${trainer.state.tempo} ${trainer.scale.unit}` : 'Trainer',
      onPress: onOpenTrainer,
    },
    ...(view === 'notation' ? [padsItem] : []),
  ];

  if (width < CHIP_ROW_MIN_WIDTH) return <Toolbar items={items} />;
  return (
    <XStack flexWrap="wrap" gap={SPACING.sm}>
      {items.map((item, index) => (
        <Chip key={index} {...item} />
      ))}
    </XStack>
  );
}
