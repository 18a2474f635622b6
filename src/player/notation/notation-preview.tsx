import type { SkCanvas } from '@shopify/react-native-skia';
import { type ReactElement, useCallback, useMemo } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';

import { StaticCanvas } from '@/components/ui/static-canvas';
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

type NotationPreviewProps = InkColors & {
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
  /** Describes the notation to screen readers; without it the notation is decorative. */
  label?: string;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
};

/** The opening bars of a score, scaled to fit. A lone chord without a clef is centred on a short staff. */
export function NotationPreview(props: NotationPreviewProps): ReactElement {
  const { score, notes, barCount = 1, labels, hasClef = true, hasMeter = true, hasRests = true, isChart } = props;
  const notationStyle = useNotationStyle(props);
  const measured = useMemo(() => {
    const excerpt = { ...score, bars: score.bars.slice(0, barCount) };
    const [part] = score.drumParts;
    const excerptPart = {
      notes: (notes ?? part.notes).filter((note) => note.bar < barCount),
      percussionNotes: part.percussionNotes?.filter((note) => note.bar < barCount),
      barRepeatDistances: part.barRepeatDistances,
    };
    const options = { labels, hasClef, hasMeter, hasRests, isChart, hasPageMarks: false };
    return runTask(measureScore(excerpt, excerptPart, options));
  }, [score, notes, barCount, labels, hasClef, hasMeter, hasRests, isChart]);
  const draw = useCallback(
    (canvas: SkCanvas, size: Size) => {
      if (!notationStyle) return;
      const line = layoutPreviewLine(measured, size);
      canvas.scale(line.staffSpace, line.staffSpace);
      canvas.translate(line.left, line.frame.staffY);
      drawNotation(canvas, engraveSystem(line.measured, line.frame), notationStyle);
    },
    [measured, notationStyle],
  );
  return <StaticCanvas draw={draw} label={props.label} style={props.style} />;
}
