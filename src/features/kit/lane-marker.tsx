import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import { CYMBAL_LANES, type LaneId } from '@/lib/score/lanes';

/** The lane's highway note as a row icon: a diamond for a cymbal and a bar for a drum. */
export function LaneMarker({ lane }: { lane: LaneId }): ReactElement {
  const color = useColors().lanes[lane];
  return (
    <View style={[styles.tile, { backgroundColor: applyOpacity(color, 0.16) }]}>
      <View style={[CYMBAL_LANES.includes(lane) ? styles.diamond : styles.bar, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  diamond: { width: 12, height: 12, borderRadius: 2, transform: [{ rotate: '45deg' }] },
  bar: { width: 18, height: 8, borderRadius: 4 },
});
