import { useMemo, useState } from 'react';

import { useColors } from '@/hooks/use-colors';
import type { BarRange } from '@/lib/score/score';
import { findNearestMark, indexMarks, placeMarks } from '@/lib/takes/place-marks';
import { listMarks, type TakeMark, type TakePass } from '@/lib/takes/take-pass';
import type { SheetOverlay } from '@/player/notation/sheet-overlay';

import { drawMarks } from './draw-marks';

type MarkOverlay = { overlay: SheetOverlay; selectedMark: TakeMark | null; visibleBars: BarRange | null };

/** Marks `pass` in a sheet of `barCount` bars. A tap selects the nearest mark. */
export function useMarkOverlay(pass: TakePass, barCount: number): MarkOverlay {
  const colors = useColors();
  const markIndex = useMemo(() => indexMarks(listMarks(pass)), [pass]);
  const [selection, setSelection] = useState<{ pass: TakePass; mark: TakeMark | null } | null>(null);
  const [visibleBars, setVisibleBars] = useState<BarRange | null>(null);
  const selectedMark = selection?.pass === pass ? selection.mark : null;
  const overlay = useMemo(
    (): SheetOverlay => ({
      drawNoteheads: (canvas, system, style) =>
        drawMarks(canvas, system, style, { markIndex, barCount, selectedMark, colors }),
      onPress: (system, point, touchRadius) =>
        setSelection({ pass, mark: findNearestMark(placeMarks(system, markIndex, barCount), point, touchRadius) }),
      onVisibleBarsChange: setVisibleBars,
    }),
    [pass, markIndex, barCount, selectedMark, colors],
  );
  return { overlay, selectedMark, visibleBars };
}
