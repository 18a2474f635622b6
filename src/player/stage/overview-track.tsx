import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { getBarSpan } from '@/lib/engine/playable-span';
import { getScoreDurationMs } from '@/lib/score/bars';
import type { Loop } from '@/lib/score/loop';
import { getOverviewSections } from '@/lib/score/sections';

import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';

const MARKER_WIDTH = 4;
const SECTION_GAP = 2;
const MAX_RADIUS = 7;
/** A narrower section is not drawn, which bounds the number of views. */
const MIN_SECTION_WIDTH = 3;
const LABEL_PADDING = 7;
/** The mean width of a label's character. A name that needs more than its section has is omitted. */
const CHARACTER_WIDTH = 7.5;

type OverviewTrackProps = { session: PracticeSession; height: number; hasLabels?: boolean };

/** Draws the sections, the loop and the playhead of `session` to scale in time. */
export function OverviewTrack({ session, height, hasLabels }: OverviewTrackProps): ReactElement {
  const colors = useColors();
  const [size, handleLayout] = useMeasuredSize();
  const score = useSessionState(session, (state) => state.score);
  const loop = useSessionState(session, (state) => state.loop);
  const sections = useMemo(() => getOverviewSections(score.bars), [score]);
  const trackWidth = size?.width ?? 0;
  const pointsPerMs = trackWidth / getScoreDurationMs(score);
  const borderRadius = Math.min(MAX_RADIUS, height / 2);

  const { position } = session;
  // Rounding limits the style updates to one per point of movement.
  const markerX = useDerivedValue(() =>
    Math.round(Math.max(0, Math.min(position.get().timeMs * pointsPerMs, trackWidth - MARKER_WIDTH))),
  );
  const markerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: markerX.get() }] }));

  function getFrame(range: Loop): { left: number; width: number } {
    const { startMs, endMs } = getBarSpan(score, range);
    return { left: startMs * pointsPerMs, width: (endMs - startMs) * pointsPerMs };
  }

  const sectionStyle = { borderRadius, backgroundColor: colors.surfaceRaised };
  const loopStyle = {
    borderRadius,
    borderColor: colors.primary,
    backgroundColor: applyOpacity(colors.primary, hasLabels ? 0.2 : 0.6),
  };
  return (
    <View onLayout={handleLayout} style={{ height, pointerEvents: 'none' }}>
      {sections.map((section) => {
        const { left, width } = getFrame(section);
        if (width < MIN_SECTION_WIDTH) return null;
        const isLabelVisible = hasLabels && width >= section.name.length * CHARACTER_WIDTH + LABEL_PADDING;
        return (
          <View key={section.startBar} style={[styles.span, sectionStyle, { left, width: width - SECTION_GAP }]}>
            {isLabelVisible && (
              <Text variant="label" numberOfLines={1} allowFontScaling={false} style={styles.label}>
                {section.name}
              </Text>
            )}
          </View>
        );
      })}
      {loop && <View style={[styles.span, styles.loop, hasLabels && styles.loopOutline, loopStyle, getFrame(loop)]} />}
      <Animated.View style={[styles.span, styles.marker, { backgroundColor: colors.label }, markerStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  span: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  label: { paddingLeft: LABEL_PADDING },
  loop: { minWidth: MARKER_WIDTH },
  loopOutline: { borderWidth: 2 },
  marker: { left: 0, top: -4, bottom: -4, width: MARKER_WIDTH, borderRadius: MARKER_WIDTH / 2 },
});
