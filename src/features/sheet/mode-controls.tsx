import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Toolbar, type ToolbarItem } from '@/components/ui/toolbar';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';

import { updateSheetView, useSheetViewStore } from './sheet-view-store';

/** A narrower window cannot hold six labelled chips in one row. */
const CHIP_ROW_MIN_WIDTH = 960;

/** `isDefault` marks a mode that is selected on a fresh install. */
type ModeToggle = ToolbarItem & { isDefault?: boolean };

/** Returns the toggles for Drumless, Step mode, Sight-reading and Metronome. */
export function useModeToggles(session: PracticeSession, onStepModeStart: () => void): ModeToggle[] {
  const { isDrumless, isSightReading, isMetronomeEnabled } = useSheetViewStore();
  const isStepMode = useSessionState(session, (state) => state.isStepMode);

  function toggleStepMode(): void {
    session.pausePlayback();
    session.setStepMode(!isStepMode);
    if (isStepMode) return;
    // Step mode only waits for a hit, so it needs no Play.
    void session.startPlayback();
    onStepModeStart();
  }

  return [
    {
      label: 'Drumless',
      icon: 'volume-mute-outline',
      isSelected: isDrumless,
      onPress: () => updateSheetView({ isDrumless: !isDrumless }),
    },
    {
      label: 'Step mode',
      icon: 'footsteps-outline',
      isSelected: isStepMode,
      onPress: toggleStepMode,
    },
    {
      label: 'Sight-reading',
      icon: 'eye-off-outline',
      isSelected: isSightReading,
      onPress: () => updateSheetView({ isSightReading: !isSightReading }),
    },
    {
      label: 'Metronome',
      icon: 'timer-outline',
      isSelected: isMetronomeEnabled,
      isDefault: true,
      onPress: () => updateSheetView({ isMetronomeEnabled: !isMetronomeEnabled }),
    },
  ];
}

export function ModeControls({ items }: { items: readonly ToolbarItem[] }): ReactElement {
  const { width } = useWindowLayout();
  if (width < CHIP_ROW_MIN_WIDTH) return <Toolbar items={items} />;
  return (
    <XStack flexWrap="wrap" gap={SPACING.sm}>
      {items.map((item, index) => (
        <Chip key={index} {...item} />
      ))}
    </XStack>
  );
}
