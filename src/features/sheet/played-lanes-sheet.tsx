import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { ToolbarItem } from '@/components/ui/toolbar';
import type { ThemeColors } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import { LIMB_PRESETS, type LimbPreset } from '@/lib/practice/played-lanes';
import { LANE_LABELS, type LaneId } from '@/lib/score/lanes';
import { useSettingsStore } from '@/stores/settings-store';
import { updateSheetFile } from '@/stores/sheet-file-store';

import type { PlayedLanes } from './use-played-lanes';

const PRESET_ROWS: Record<LimbPreset, { title: string; icon: IconName }> = {
  everything: { title: 'Everything', icon: 'body' },
  hands: { title: 'Hands only', icon: 'hand-left' },
  feet: { title: 'Feet only', icon: 'footsteps' },
};

/** Returns the label and icon of the control that opens `PlayedLanesSheet`. */
export function getPlayedLanesItem(lanes: PlayedLanes, colors: ThemeColors): Omit<ToolbarItem, 'onPress'> {
  const { partLanes, automaticLanes, preset } = lanes;
  if (automaticLanes.length === 0) return { label: 'What you play', icon: 'body-outline' };
  const count = `${partLanes.length - automaticLanes.length} of ${partLanes.length}`;
  const { title, icon } = preset ? PRESET_ROWS[preset] : { title: `${count} drums`, icon: PRESET_ROWS.everything.icon };
  return { label: title, icon, iconColor: colors.primary, accessibilityLabel: `What you play: ${title}` };
}

type PlayedLanesSheetProps = { storageKey: string; lanes: PlayedLanes; onClose: () => void };

/** Chooses the drums that the user plays. The app plays the others. */
export function PlayedLanesSheet({ storageKey, lanes, onClose }: PlayedLanesSheetProps): ReactElement {
  const { partLanes, automaticLanes, preset: selectedPreset } = lanes;
  const colors = useColors();
  const hasOwnKitSounds = useSettingsStore((settings) => settings.useKitSounds);
  const hasHandsAndFeet = partLanes.includes('kick') && partLanes.length > 1;
  const presets: LimbPreset[] = hasHandsAndFeet ? ['everything', 'hands', 'feet'] : ['everything'];
  const isOneLanePlayed = partLanes.length - automaticLanes.length === 1;
  const setAutomaticLanes = (laneIds: readonly LaneId[]): void =>
    updateSheetFile(storageKey, { automaticLanes: [...laneIds] });

  function toggleLane(lane: LaneId): void {
    if (automaticLanes.includes(lane)) setAutomaticLanes(automaticLanes.filter((other) => other !== lane));
    else if (!isOneLanePlayed) setAutomaticLanes([...automaticLanes, lane]);
  }

  const soundText = hasOwnKitSounds
    ? 'The other drums aren’t judged. They stay silent while “Use own kit sounds” is on.'
    : 'Stickwork plays the other drums and doesn’t judge them.';
  return (
    <Sheet isOpen onClose={onClose} title="What you play">
      <RowGroup>
        {presets.map((preset) => (
          <Row
            key={preset}
            title={PRESET_ROWS[preset].title}
            icon={PRESET_ROWS[preset].icon}
            isSelected={preset === selectedPreset}
            onPress={() => setAutomaticLanes(LIMB_PRESETS[preset])}
          />
        ))}
      </RowGroup>
      <ChipGroup title="Single drums">
        {partLanes.map((lane) => (
          <Chip
            key={lane}
            label={LANE_LABELS[lane]}
            icon={automaticLanes.includes(lane) ? 'ellipse-outline' : 'checkmark-circle'}
            iconColor={colors.lanes[lane]}
            isSelected={!automaticLanes.includes(lane)}
            onPress={() => toggleLane(lane)}
          />
        ))}
      </ChipGroup>
      <Text variant="caption" isMuted>{`${soundText} Only a run with every drum sets a best.`}</Text>
    </Sheet>
  );
}
