import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { Sheet } from '@/components/ui/sheet';
import { clearNotes, deleteBar, moveBar, setGrid } from '@/lib/groove/edit-groove';
import { getAvailableGrids, getBeatSpans, type Groove } from '@/lib/groove/groove';

import { editGroove, selectBar } from '../editor-store';
import { GRID_LABELS } from '../labels';

type BarSheetProps = {
  groove: Groove;
  barIndex: number;
  /** Limits the sheet to one beat of the bar. */
  beatIndex?: number;
  onClose: () => void;
};

export function BarSheet({ groove, barIndex, beatIndex, onClose }: BarSheetProps): ReactElement {
  const bar = groove.bars[barIndex];
  const beats = beatIndex === undefined ? bar : [bar[beatIndex]];
  const span = getBeatSpans(groove.meter)[beatIndex ?? 0];
  const isWholeBar = beatIndex === undefined;

  function applyEdit(edit: (current: Groove) => Groove): void {
    onClose();
    editGroove(edit);
    // A finer grid can move the beat to another page.
    if (!isWholeBar) selectBar(barIndex, span.startTick);
  }

  function moveSelectedBar(toIndex: number): void {
    applyEdit((current) => moveBar(current, barIndex, toIndex));
    selectBar(toIndex);
  }

  return (
    <Sheet
      isOpen
      title={isWholeBar ? `Bar ${barIndex + 1}` : `Beat ${beatIndex + 1} of bar ${barIndex + 1}`}
      maxWidth={520}
      onClose={onClose}
    >
      <ChipGroup title={isWholeBar ? 'Divide every beat into' : 'Divide this beat into'}>
        {getAvailableGrids(span).map((grid) => (
          <Chip
            key={grid}
            label={GRID_LABELS[grid]}
            isSelected={beats.every((beat) => beat.grid === grid)}
            onPress={() => applyEdit((current) => setGrid(current, grid, barIndex, beatIndex))}
          />
        ))}
      </ChipGroup>
      {isWholeBar && groove.bars.length > 1 && (
        <ChipGroup title="Order">
          <Chip
            label="Move earlier"
            icon="arrow-back"
            isDisabled={barIndex === 0}
            onPress={() => moveSelectedBar(barIndex - 1)}
          />
          <Chip
            label="Move later"
            icon="arrow-forward"
            isDisabled={barIndex === groove.bars.length - 1}
            onPress={() => moveSelectedBar(barIndex + 1)}
          />
        </ChipGroup>
      )}
      <ChipGroup title="Remove">
        <Chip
          label={isWholeBar ? 'Clear bar' : 'Clear beat'}
          icon="backspace-outline"
          onPress={() => applyEdit((current) => clearNotes(current, barIndex, beatIndex))}
        />
        {isWholeBar && groove.bars.length > 1 && (
          <Chip
            label="Delete bar"
            icon="trash-outline"
            onPress={() => applyEdit((current) => deleteBar(current, barIndex))}
          />
        )}
      </ChipGroup>
    </Sheet>
  );
}
