import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/layout';
import { type Cell, findNote, repeatOnEveryBeat } from '@/lib/groove/edit-groove';
import { type Groove, isFootRow, type NoteMarks, ROW_ARTICULATIONS } from '@/lib/groove/groove';

import { editGroove } from '../editor-store';
import { useWriteNote } from '../grid/use-cell-editing';
import { type Mark, MARK_LABELS, ROW_LABELS } from '../labels';

type MarkGroup = { title: string; field: keyof NoteMarks; marks: readonly Mark[] };

function getMarkGroups({ row }: Cell): MarkGroup[] {
  const groups: MarkGroup[] = [
    { title: 'Loudness', field: 'dynamic', marks: ['accent', 'ghost'] },
    { title: 'Sound', field: 'articulation', marks: ROW_ARTICULATIONS[row] ?? [] },
    { title: 'Stroke', field: 'ornament', marks: isFootRow(row) ? [] : ['flam', 'drag', 'buzz'] },
    { title: 'Sticking', field: 'hand', marks: isFootRow(row) ? [] : ['R', 'L'] },
  ];
  return groups.filter(({ marks }) => marks.length > 0);
}

/** Each choice applies at once and closes the sheet. In an empty cell it also creates the note. */
export function NoteSheet({
  groove,
  cell,
  onClose,
}: {
  groove: Groove;
  cell: Cell;
  onClose: () => void;
}): ReactElement {
  const writeNote = useWriteNote();
  const note = findNote(groove, cell);

  function applyMarks(marks: NoteMarks | null): void {
    onClose();
    writeNote(cell, marks);
  }

  function repeatNote(): void {
    onClose();
    editGroove((current) => repeatOnEveryBeat(current, cell, note ?? {}));
  }

  const footer = (
    <>
      {note && <Button label="Remove" variant="destructive" onPress={() => applyMarks(null)} />}
      <Button label="On every beat" icon="repeat" variant="secondary" onPress={repeatNote} style={{ flex: 1 }} />
    </>
  );
  return (
    <Sheet
      isOpen
      title={`${ROW_LABELS[cell.row]} in beat ${cell.beatIndex + 1}`}
      maxWidth={560}
      onClose={onClose}
      footer={footer}
    >
      <XStack flexWrap="wrap" columnGap={SPACING.xxl} rowGap={SPACING.md}>
        {getMarkGroups(cell).map(({ title, field, marks }) => (
          <ChipGroup key={field} title={title}>
            {marks.map((mark) => {
              const isSelected = note?.[field] === mark;
              return (
                <Chip
                  key={mark}
                  label={MARK_LABELS[mark]}
                  isSelected={isSelected}
                  onPress={() => applyMarks({ ...note, [field]: isSelected ? undefined : mark })}
                />
              );
            })}
          </ChipGroup>
        ))}
      </XStack>
    </Sheet>
  );
}
