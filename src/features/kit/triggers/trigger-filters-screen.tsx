import { XStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { SliderRow } from '@/components/ui/slider-row';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { MAX_DATA_VALUE } from '@/lib/midi/parse-midi-messages';
import { getTriggerFilter, MAX_RETRIGGER_MS, type TriggerFilter } from '@/lib/midi/trigger-filters';
import { LANE_IDS, LANE_LABELS, type LaneId } from '@/lib/score/lanes';
import { type KitSetup, updateKnownKit } from '@/stores/kits/known-kits-store';

import { Columns } from '../columns';
import { resetKitFilters } from '../edit-kit';
import { KitPage } from '../kit-page';
import { hasAdjustedFilters } from '../kit-status';
import { MAX_ROW_COUNT, MidiMonitor, useRecentNotes } from '../midi-monitor';
import { LaneFilterTile } from './lane-filter-tile';

export function TriggerFiltersScreen(): ReactElement {
  return <KitPage title="Trigger filters" renderContent={(kit) => <TriggerFilters kit={kit} />} />;
}

function TriggerFilters({ kit }: { kit: KitSetup }): ReactElement {
  const { isWide, isShort } = useWindowLayout();
  const notes = useRecentNotes();
  const wideRowCount = isShort ? 6 : MAX_ROW_COUNT;
  // The monitor comes first, so that a phone shows it together with the sliders.
  return (
    <Columns
      left={<MidiMonitor notes={notes} rowCount={isWide ? wideRowCount : 3} />}
      right={<TriggerFilterEditor kit={kit} />}
    />
  );
}

function TriggerFilterEditor({ kit }: { kit: KitSetup }): ReactElement {
  const [selectedLane, setSelectedLane] = useState<LaneId>('snare');
  const { name, profile, triggerFilters } = kit;
  const filter = getTriggerFilter(triggerFilters, selectedLane);

  function updateFilter(changes: Partial<TriggerFilter>): void {
    updateKnownKit(name, { triggerFilters: { ...triggerFilters, [selectedLane]: { ...filter, ...changes } } });
  }

  return (
    <>
      <XStack role="radiogroup" aria-label="Pad" flexWrap="wrap" gap={SPACING.sm}>
        {LANE_IDS.map((lane) => (
          <LaneFilterTile
            key={lane}
            lane={lane}
            filter={getTriggerFilter(triggerFilters, lane)}
            isSelected={lane === selectedLane}
            onPress={() => setSelectedLane(lane)}
          />
        ))}
      </XStack>
      <RowGroup title={`${LANE_LABELS[selectedLane]} filters`}>
        <SliderRow
          title="Minimum velocity"
          subtitle="Raise it if another pad sets this one off. Lower it if ghost notes go missing."
          value={filter.minVelocity}
          valueText={String(filter.minVelocity)}
          minimum={1}
          maximum={MAX_DATA_VALUE}
          onChange={(minVelocity) => updateFilter({ minVelocity })}
        />
        <SliderRow
          title="Retrigger interval"
          subtitle="Raise it if one stroke counts twice. Lower it if flams lose a stroke."
          value={filter.retriggerMs}
          valueText={`${filter.retriggerMs} ms`}
          minimum={0}
          maximum={MAX_RETRIGGER_MS}
          onChange={(retriggerMs) => updateFilter({ retriggerMs })}
        />
        {selectedLane === 'hihat' && (
          <SliderRow
            title="Closed pedal position"
            subtitle="Lower it if a closed hi-hat sounds open."
            value={profile.hihatClosedThreshold}
            valueText={String(profile.hihatClosedThreshold)}
            minimum={1}
            maximum={MAX_DATA_VALUE}
            onChange={(hihatClosedThreshold) => updateKnownKit(name, { hihatClosedThreshold })}
          />
        )}
      </RowGroup>
      <Button
        label="Reset all filters"
        icon="refresh"
        variant="secondary"
        isDisabled={!hasAdjustedFilters(kit)}
        onPress={() => resetKitFilters(name)}
      />
    </>
  );
}
