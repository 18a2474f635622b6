import { useMemo, useState } from 'react';

import { useColors } from '@/hooks/use-colors';
import type { BarRange } from '@/lib/score/score';
import { findNearestMark, indexMarks, placeMarks } from '@/lib/takes/place-marks';
import { listMarks, type TakeMark, type TakePass } from '@/lib/takes/take-pass';
import type { SheetOverlay } from '@/player/notation/sheet-overlay';

import { drawMarks } from './draw-marks';

/** Leaves room for a pointer between two notes. */
const PIECE_OPTIONS = { columnGap: 1.8 };
/** A rudiment's tempo is a playback rate, so the tempo mark of its score would mislead. */
const STICKING_OPTIONS = { ...PIECE_OPTIONS, labels: 'sticking', hasPageMarks: false } as const;

type MarkOverlay = { overlay: SheetOverlay; selectedMark: TakeMark | null; visibleBars: BarRange | null };

/** Marks `pass` in a sheet of `barCount` bars. A tap selects the nearest mark. */
export function useMarkOverlay(pass: TakePass, barCount: number, hasSticking: boolean): MarkOverlay {
  const colors = useColors();
  const markIndex = useMemo(() => indexMarks(listMarks(pass)), [pass]);
  const [selection, setSelection] = useState<{ pass: TakePass; mark: TakeMark | null } | null>(null);
  const [visibleBars, setVisibleBars] = useState<BarRange | null>(null);
  const selectedMark = selection?.pass === pass ? selection.mark : null;
  const overlay = useMemo(
    (): SheetOverlay => ({
      notationOptions: hasSticking ? STICKING_OPTIONS : PIECE_OPTIONS,
      drawNoteheads: (canvas, system, style) =>
        drawMarks(canvas, system, style, { markIndex, barCount, selectedMark, colors }),
      onPress: (system, point, touchRadius) =>
        setSelection({ pass, mark: findNearestMark(placeMarks(system, markIndex, barCount), point, touchRadius) }),
      onVisibleBarsChange: setVisibleBars,
    }),
    [pass, markIndex, barCount, hasSticking, selectedMark, colors],
  );
  return { overlay, selectedMark, visibleBars };
}
