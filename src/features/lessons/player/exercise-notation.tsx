import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Exercise } from '@/lib/lessons/exercise';
import { NotationSheet } from '@/player/notation/notation-sheet';
import { NotationStrip } from '@/player/notation/notation-strip';
import type { PracticeSession } from '@/player/session/practice-session';

const LANDSCAPE_VISIBLE_BAR_COUNT = 2;

type ExerciseNotationProps = {
  exercise: Exercise;
  session: PracticeSession;
  /** Shows a page at this zoom instead of a strip. */
  pageZoom?: number;
  /** Raises `pageZoom` until a short exercise fills this many points. */
  pageHeight?: number;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
};

export function ExerciseNotation(props: ExerciseNotationProps): ReactElement {
  const { exercise, session, pageZoom, pageHeight, style } = props;
  const { width, height } = useWindowLayout();
  const options = { session, labels: exercise.hasCounts ? 'counts' : undefined, isChart: exercise.isChart } as const;
  if (pageZoom) {
    // An exercise is scored from its first bar to its last, so the page accepts no seek or loop gesture.
    return (
      <NotationSheet
        {...options}
        isReadOnly
        scrollMode="scroll"
        zoom={pageZoom}
        pageHeight={pageHeight}
        style={style}
      />
    );
  }
  return (
    <NotationStrip {...options} minVisibleBarCount={width > height ? LANDSCAPE_VISIBLE_BAR_COUNT : 0} style={style} />
  );
}
