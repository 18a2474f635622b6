import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getArtworkGradient } from '@/components/ui/artwork';
import { decodeGroove } from '@/lib/library/groove-excerpt';
import { CYMBAL_LANES, type LaneId } from '@/lib/score/lanes';

/** Fractions of the artwork's size. */
const MARGIN = 0.15;
const MARK_WIDTH = 0.045;
const ROWS = {
  cymbals: { top: 0.2, height: 0.12 },
  drums: { top: 0.38, height: 0.2 },
  kick: { top: 0.64, height: 0.16 },
};

function getRowName(lane: LaneId): keyof typeof ROWS {
  if (lane === 'kick') return 'kick';
  return CYMBAL_LANES.includes(lane) ? 'cymbals' : 'drums';
}

type GrooveGridProps = { title: string; groove: string; size: number; radius: number };

/** `LibraryItem.groove` at a size too small for notation: cymbals, drums and kick as three rows of marks. */
export function GrooveGrid({ title, groove, size, radius }: GrooveGridProps): ReactElement {
  const marks = decodeGroove(groove).flatMap(({ position, lanes }) =>
    [...new Set(lanes.map(getRowName))].map((rowName) => ({
      left: size * (MARGIN + position * (1 - 2 * MARGIN)),
      top: size * ROWS[rowName].top,
      width: size * MARK_WIDTH,
      height: size * ROWS[rowName].height,
    })),
  );
  return (
    <LinearGradient
      aria-hidden
      colors={getArtworkGradient(title)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: radius }}
    >
      {marks.map((mark, index) => (
        <View key={index} style={[styles.mark, mark]} />
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ mark: { position: 'absolute', borderRadius: 1, backgroundColor: '#FFFFFFE6' } });
