import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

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
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
};

export function ExerciseNotation({ exercise, session, pageZoom, style }: ExerciseNotationProps): ReactElement {
  const { width, height } = useWindowLayout();
  const options = { session, labels: exercise.hasCounts ? 'counts' : undefined, isChart: exercise.isChart } as const;
  if (pageZoom) return <NotationSheet {...options} scrollMode="scroll" zoom={pageZoom} style={[style, styles.page]} />;
  return (
    <NotationStrip {...options} minVisibleBarCount={width > height ? LANDSCAPE_VISIBLE_BAR_COUNT : 0} style={style} />
  );
}

const styles = StyleSheet.create({
  // An exercise is scored from its first bar to its last, so the page accepts no seek or loop gesture.
  page: { pointerEvents: 'none' },
});
