import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { Row, SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Slider } from '@/components/ui/slider';
import { Stepper } from '@/components/ui/stepper';
import { SPACING } from '@/constants/layout';
import { setMeter } from '@/lib/groove/edit-groove';
import { type Groove, GROOVE_BPM_RANGE, type GrooveMeter } from '@/lib/groove/groove';

import { editGroove } from '../editor-store';
import { formatMeter, GRID_LABELS } from '../labels';

const METERS: GrooveMeter[] = [
  ...[2, 3, 4, 5, 6, 7].map((numerator) => ({ numerator, denominator: 4 as const })),
  ...[5, 6, 7, 9, 11, 12].map((numerator) => ({ numerator, denominator: 8 as const })),
];
const SWING_VALUES = [null, 'eighths', 'sixteenths'] as const;

type TempoSheetProps = {
  groove: Groove;
  hasClick: boolean;
  onClickChange: (hasClick: boolean) => void;
  onClose: () => void;
};

function setBpm(bpm: number): void {
  editGroove((groove) => (groove.bpm === bpm ? groove : { ...groove, bpm }), 'bpm');
}

export function TempoSheet({ groove, hasClick, onClickChange, onClose }: TempoSheetProps): ReactElement {
  const { bpm } = groove;
  return (
    <Sheet isOpen title="Tempo and meter" onClose={onClose}>
      <RowGroup>
        <YStack paddingVertical={SPACING.xs}>
          <Row
            title="Tempo"
            trailing={
              <Stepper label="tempo" value={bpm} valueText={`${bpm} BPM`} {...GROOVE_BPM_RANGE} onChange={setBpm} />
            }
          />
          <Slider
            label="Tempo"
            value={bpm}
            {...GROOVE_BPM_RANGE}
            onChange={setBpm}
            style={{ marginHorizontal: SPACING.lg }}
          />
        </YStack>
        <SwitchRow title="Metronome" subtitle="Always on while you record" value={hasClick} onChange={onClickChange} />
      </RowGroup>
      <ChipGroup title="Meter">
        {METERS.map((meter) => {
          const label = formatMeter(meter);
          const isSelected = label === formatMeter(groove.meter);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={isSelected}
              onPress={() => editGroove((current) => (isSelected ? current : setMeter(current, meter)))}
            />
          );
        })}
      </ChipGroup>
      {groove.meter.denominator === 4 && (
        <ChipGroup title="Swing">
          {SWING_VALUES.map((swing) => (
            <Chip
              key={String(swing)}
              label={swing ? GRID_LABELS[swing] : 'Straight'}
              isSelected={swing === groove.swing}
              onPress={() => editGroove((current) => ({ ...current, swing }))}
            />
          ))}
        </ChipGroup>
      )}
    </Sheet>
  );
}
