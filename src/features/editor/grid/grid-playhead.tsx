import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { PlaybackPosition } from '@/lib/engine/timeline';

type GridPlayheadProps = {
  position: SharedValue<PlaybackPosition>;
  /** The score time at which each column starts, then the time at which the last one ends. */
  boundariesMs: readonly number[];
  left: number;
  columnWidth: number;
};

/** Outlines the column that is sounding. */
export function GridPlayhead({ position, boundariesMs, left, columnWidth }: GridPlayheadProps): ReactElement {
  const colors = useColors();
  const positionStyle = useAnimatedStyle(() => {
    const { timeMs } = position.get();
    let columnIndex = -1;
    while (columnIndex + 1 < boundariesMs.length && boundariesMs[columnIndex + 1] <= timeMs) columnIndex++;
    const isOnPage = columnIndex >= 0 && columnIndex < boundariesMs.length - 1;
    return { opacity: isOnPage ? 1 : 0, transform: [{ translateX: isOnPage ? columnIndex * columnWidth : 0 }] };
  });
  const columnStyle = { left, width: columnWidth, borderColor: colors.primary, backgroundColor: colors.primaryTint };
  return <Animated.View style={[styles.playhead, columnStyle, positionStyle]} />;
}

const styles = StyleSheet.create({
  playhead: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.sm, borderWidth: 2, pointerEvents: 'none' },
});
