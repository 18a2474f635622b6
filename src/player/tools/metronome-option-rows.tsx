import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Row, SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Stepper } from '@/components/ui/stepper';
import { SPACING } from '@/constants/layout';
import { formatCount } from '@/lib/format-text';
import { MAX_CYCLE_BAR_COUNT } from '@/storage/definitions/metronome-options';

import { updateMetronomeOptions, useMetronomeOptionsStore } from './metronome-options-store';

const SUBDIVISION_OPTIONS = [
  { value: 1, label: 'Beats' },
  { value: 2, label: '8ths' },
  { value: 3, label: 'Triplets' },
  { value: 4, label: '16ths' },
];
const DEFAULT_SILENT_BARS = { audibleCount: 3, silentCount: 1 };
const BAR_COUNT_ROWS = [
  { field: 'audibleCount', title: 'Click for', label: 'bars with the click' },
  { field: 'silentCount', title: 'Silent for', label: 'silent bars' },
] as const;

/** Edits `useMetronomeOptionsStore`. */
export function MetronomeOptionRows(): ReactElement {
  const { metronomeSubdivision, silentBars } = useMetronomeOptionsStore();
  return (
    <RowGroup title="Metronome">
      <YStack>
        <Row title="Subdivision" icon="pulse" subtitle={`${formatCount(metronomeSubdivision, 'click')} a beat`} />
        <YStack paddingHorizontal={SPACING.lg} paddingBottom={SPACING.md}>
          <SegmentedControl
            label="Subdivision"
            options={SUBDIVISION_OPTIONS}
            value={metronomeSubdivision}
            onChange={(value) => updateMetronomeOptions({ metronomeSubdivision: value })}
          />
        </YStack>
      </YStack>
      <SwitchRow
        title="Silent bars"
        subtitle="The click drops out, and you keep the time"
        icon="volume-mute"
        value={silentBars !== null}
        onChange={(isEnabled) => updateMetronomeOptions({ silentBars: isEnabled ? DEFAULT_SILENT_BARS : null })}
      />
      {silentBars &&
        BAR_COUNT_ROWS.map(({ field, title, label }) => (
          <Row
            key={field}
            title={title}
            trailing={
              <Stepper
                label={label}
                value={silentBars[field]}
                valueText={formatCount(silentBars[field], 'bar')}
                minimum={1}
                maximum={MAX_CYCLE_BAR_COUNT}
                onChange={(count) => updateMetronomeOptions({ silentBars: { ...silentBars, [field]: count } })}
              />
            }
          />
        ))}
    </RowGroup>
  );
}
