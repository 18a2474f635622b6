import { type ReactElement, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/components/ui/get-adjustable-props';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { isRunningStatus } from '@/lib/engine/engine-types';
import { getBarIndexAtMs, getScoreDurationMs } from '@/lib/score/bars';
import { formatBarRange } from '@/lib/score/written-bars';

import { OverviewTrack } from './overview-track';
import { seekToAnyBar } from '../clear-loop';
import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';

const TRACK_HEIGHT = 24;

type PieceOverviewProps = { session: PracticeSession; style?: StyleProp<ViewStyle> };

/** The whole piece with its sections, loop and position. While stopped, a tap or a drag seeks to a bar. */
export function PieceOverview({ session, style }: PieceOverviewProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const score = useSessionState(session, (state) => state.score);
  const barIndex = useSessionState(session, (state) => state.barIndex);
  const width = size?.width ?? 1;

  const gesture = useMemo(() => {
    const handleTouch = ({ x }: { x: number }): void =>
      seekWhileStopped(session, getBarIndexAtMs(score.bars, (x / width) * getScoreDurationMs(score)));
    return Gesture.Race(
      Gesture.Pan().runOnJS(true).activeOffsetX([-3, 3]).onUpdate(handleTouch),
      Gesture.Tap().withTestId('overview-tap').runOnJS(true).onEnd(handleTouch),
    );
  }, [session, score, width]);

  function seekToAdjacentBar(direction: 1 | -1): void {
    const nextBarIndex = barIndex + direction;
    if (nextBarIndex in score.bars) seekWhileStopped(session, nextBarIndex);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps(seekToAdjacentBar)}
        aria-label="Position in the piece"
        aria-valuemin={1}
        aria-valuemax={score.bars.length}
        aria-valuenow={barIndex + 1}
        aria-valuetext={formatBarRange(score.bars, { startBar: barIndex, endBar: barIndex + 1 })}
        onLayout={handleLayout}
        style={[styles.touchTarget, style]}
      >
        <OverviewTrack session={session} height={TRACK_HEIGHT} hasLabels />
      </View>
    </GestureDetector>
  );
}

function seekWhileStopped(session: PracticeSession, barIndex: number): void {
  const state = session.getState();
  const isAtBarStart = session.getPosition().timeMs === session.score.bars[barIndex].startMs;
  if (!isRunningStatus(state.status) && !isAtBarStart) seekToAnyBar(session, barIndex);
}

const styles = StyleSheet.create({ touchTarget: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' } });
