import { type ReactElement, useEffect, useState } from 'react';
import { type DimensionValue, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import { applyOpacity } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { GOOD_WINDOW_MS, PERFECT_WINDOW_MS } from '@/lib/engine/grades';
import { addTimingMark, type TimingMark } from '@/lib/practice/timing-marks';

import type { PracticeSession } from './session/practice-session';
import { useFeedback } from './session/use-feedback';

function getMeterOffset(errorMs: number): DimensionValue {
  return `${50 + (50 * errorMs) / GOOD_WINDOW_MS}%`;
}

type TimingMeterProps = { session: PracticeSession; style?: StyleProp<ViewStyle> };

/** Marks the latest hits between early and late. The green band is the Perfect window. */
export function TimingMeter({ session, style }: TimingMeterProps): ReactElement {
  const colors = useColors();
  const [marks, setMarks] = useState<readonly TimingMark[]>([]);
  useFeedback(session, (feedback) => setMarks((previous) => addTimingMark(previous, feedback)));
  useEffect(() => {
    const unsubscribe = session.events.on('reset', () => setMarks([]));
    return () => {
      unsubscribe();
      setMarks([]);
    };
  }, [session]);
  const bandInset = getMeterOffset(-PERFECT_WINDOW_MS);

  return (
    <View accessible role="img" aria-label="Timing meter" style={style}>
      <View style={styles.scale}>
        <View style={[styles.track, { backgroundColor: applyOpacity(colors.good, 0.35) }]} />
        <View
          style={[
            styles.band,
            { left: bandInset, right: bandInset, backgroundColor: applyOpacity(colors.perfect, 0.8) },
          ]}
        />
        {marks.map(({ errorMs }, age) => (
          <View
            key={age}
            style={[
              age === 0 ? styles.latestMark : styles.mark,
              { left: getMeterOffset(errorMs), backgroundColor: colors.label },
            ]}
          />
        ))}
      </View>
      <View style={styles.captions}>
        <Text variant="label" weight="medium" isMuted>
          Early
        </Text>
        <Text variant="label" weight="medium" isMuted>
          Late
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { height: 24, justifyContent: 'center' },
  track: { height: 8, borderRadius: RADIUS.pill },
  band: { position: 'absolute', height: 8 },
  mark: { position: 'absolute', width: 2, height: 18, marginLeft: -1, opacity: 0.45 },
  latestMark: { position: 'absolute', width: 4, height: 24, marginLeft: -2, borderRadius: 2 },
  captions: { flexDirection: 'row', justifyContent: 'space-between' },
});
