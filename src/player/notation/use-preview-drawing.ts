import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useMemo } from 'react';

import type { Size } from '@/hooks/use-measured-size';
import { engraveSystem } from '@/lib/notation/engrave-system';
import { layoutPreviewLine } from '@/lib/notation/layout-line';
import type { NoteLabels } from '@/lib/notation/layout-types';
import { measureScore } from '@/lib/notation/measure-score';
import type { NoteEvent, Score } from '@/lib/score/score';
import { runTask } from '@/lib/task';

import { drawNotation } from './draw-notation';
import type { InkColors } from './notation-style';
import { useNotationStyle } from './use-notation-style';

export type PreviewOptions = InkColors & {
  /** Needs a stable identity. */
  score: Score;
  /** Defaults to the first drum part. */
  notes?: readonly NoteEvent[];
  /** Number of opening bars to show; defaults to 1. */
  barCount?: number;
  labels?: NoteLabels;
  hasClef?: boolean;
  hasMeter?: boolean;
  hasRests?: boolean;
  /** Prints repeats as signs; `barCount` still counts played bars. */
  isChart?: boolean;
};

/**
 * Returns a function that draws the opening bars of a score, scaled to fit `size`. A lone chord without a clef is
 * centred on a short staff. The function changes the transform of `canvas`.
 */
export function usePreviewDrawing(options: PreviewOptions): (canvas: SkCanvas, size: Size) => void {
  const { score, notes, barCount = 1, labels, hasClef = true, hasMeter = true, hasRests = true, isChart } = options;
  const notationStyle = useNotationStyle(options);
  const measured = useMemo(() => {
    const excerpt = { ...score, bars: score.bars.slice(0, barCount) };
    const [part] = score.drumParts;
    const excerptPart = {
      notes: (notes ?? part.notes).filter((note) => note.bar < barCount),
      percussionNotes: part.percussionNotes?.filter((note) => note.bar < barCount),
      barRepeatDistances: part.barRepeatDistances,
    };
    const notationOptions = { labels, hasClef, hasMeter, hasRests, isChart, hasPageMarks: false };
    return runTask(measureScore(excerpt, excerptPart, notationOptions));
  }, [score, notes, barCount, labels, hasClef, hasMeter, hasRests, isChart]);
  return useCallback(
    (canvas: SkCanvas, size: Size) => {
      if (!notationStyle) return;
      const line = layoutPreviewLine(measured, size);
      canvas.scale(line.staffSpace, line.staffSpace);
      canvas.translate(line.left, line.frame.staffY);
      drawNotation(canvas, engraveSystem(line.measured, line.frame), notationStyle);
    },
    [measured, notationStyle],
  );
}
