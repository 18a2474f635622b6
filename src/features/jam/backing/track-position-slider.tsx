import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Slider, SLIDER_THUMB_WIDTH } from '@/components/ui/slider';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import type { TrackPlayer } from './track-player';

const MARK_WIDTH = 2;

/** The position in whole seconds, over a band that shows the A/B marks. */
export function TrackPositionSlider({ player }: { player: TrackPlayer }): ReactElement {
  const colors = useColors();
  const durationSeconds = useStore(player.store, (state) => Math.floor(state.durationMs / 1000));
  const positionSeconds = useStore(player.store, (state) => Math.floor(state.positionMs / 1000));
  const marks = useStore(player.store, (state) => state.loopMarks);
  const getPercentage = (timeMs: number): `${number}%` =>
    `${Math.min(100, timeMs / 10 / Math.max(1, durationSeconds))}%`;
  return (
    <View style={styles.container}>
      {marks && (
        <View style={styles.travel}>
          <View
            style={[
              styles.band,
              {
                left: getPercentage(marks.startMs),
                width: getPercentage((marks.endMs ?? marks.startMs) - marks.startMs),
                borderColor: colors.primary,
                backgroundColor: colors.primaryTint,
              },
            ]}
          />
        </View>
      )}
      <Slider
        label="Track position"
        value={positionSeconds}
        minimum={0}
        maximum={durationSeconds}
        onChange={(seconds) => player.seekToTime(seconds * 1000)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginRight: SPACING.sm },
  travel: { position: 'absolute', top: 5, bottom: 5, left: SLIDER_THUMB_WIDTH / 2, right: SLIDER_THUMB_WIDTH / 2 },
  band: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: MARK_WIDTH, borderRightWidth: MARK_WIDTH },
});
