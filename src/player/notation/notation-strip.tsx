import { type ReactElement, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { AnimatedCanvas } from '@/components/ui/animated-canvas';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { layoutStripLine } from '@/lib/notation/layout-line';
import type { NoteLabels } from '@/lib/notation/layout-types';
import { measureScore, PAGE_OPTIONS } from '@/lib/notation/measure-score';
import { runTask } from '@/lib/task';

import { drawStrip, type StripScene } from './draw-strip';
import { recordSystem } from './record-system';
import { useNotationStyle } from './use-notation-style';
import type { PracticeSession } from '../session/practice-session';
import { useDisplayedNotes } from '../session/use-displayed-notes';
import { useSessionState } from '../session/use-practice-session';

type NotationStripProps = {
  session: PracticeSession;
  labels?: NoteLabels;
  /** Prints repeats as signs, which the playhead follows. */
  isChart?: boolean;
  hasLaneColors?: boolean;
  /** The staff shrinks until this many bars are in view. */
  minVisibleBarCount?: number;
  /** Must give the view a size. The staff scales with the height. */
  style: StyleProp<ViewStyle>;
};

/** A short piece on one line, with playhead and judgements. It scrolls when the piece does not fit. */
export function NotationStrip(props: NotationStripProps): ReactElement {
  const { session, labels, isChart, hasLaneColors, minVisibleBarCount, style } = props;
  const { position, noteGrades } = session;
  const score = useSessionState(session, (state) => state.score);
  const [size, handleLayout] = useMeasuredSize();
  const notationStyle = useNotationStyle({ hasLaneColors });
  const notes = useDisplayedNotes(session);
  // The passes of a loop can be laid end to end only when every bar is printed where it is played.
  const loop = useSessionState(session, (state) => (isChart ? null : state.loop));
  const measured = useMemo(
    () =>
      runTask(
        measureScore(
          score,
          { ...score.drumParts[0], notes },
          { ...PAGE_OPTIONS, hasPageMarks: false, labels, isChart },
        ),
      ),
    [score, notes, labels, isChart],
  );
  const scene = useMemo((): StripScene | null => {
    if (!size || !notationStyle) return null;
    const { frame, staffSpace } = layoutStripLine(measured, size, minVisibleBarCount);
    const system = recordSystem(measured, frame, notationStyle);
    return { system, style: notationStyle, staffSpace, viewWidth: size.width / staffSpace, loop };
  }, [measured, size, minVisibleBarCount, notationStyle, loop]);
  const frame = useDerivedValue(() => ({ position: position.get(), grades: noteGrades.get() }));

  return (
    <View accessible role="img" aria-label="Notation" onLayout={handleLayout} style={style}>
      {scene && <AnimatedCanvas draw={drawStrip} scene={scene} frame={frame} />}
    </View>
  );
}
