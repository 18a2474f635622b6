import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { applyOpacity } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { getHitGrade, PERFECT_WINDOW_MS } from '@/lib/engine/grades';
import { formatCount } from '@/lib/format-text';
import { CLICK_COUNT, type ClickOffset, summarizeOffsets } from '@/lib/midi/calibration';

const RANGE_STEP_MS = 100;
/** Keeps the outermost dot inside the plot. */
const RANGE_HEADROOM = 1.15;
const CLICK_INDICES = Array.from({ length: CLICK_COUNT }, (_, index) => index);

function getClickLeft(clickIndex: number): DimensionValue {
  return `${(100 * ((clickIndex % CLICK_COUNT) + 0.5)) / CLICK_COUNT}%`;
}

type OffsetPlotProps = {
  offsets: readonly ClickOffset[];
  /** Colours each hit by its grade, and shows the Perfect window instead of the spread. */
  isGraded: boolean;
};

/** One column per click, with each hit above the centre line when late and below it when early. */
export function OffsetPlot({ offsets, isGraded }: OffsetPlotProps): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const summary = summarizeOffsets(offsets);
  const largestOffsetMs = Math.max(1, ...offsets.map(({ offsetMs }) => Math.abs(offsetMs)));
  const rangeMs = Math.ceil((largestOffsetMs * RANGE_HEADROOM) / RANGE_STEP_MS) * RANGE_STEP_MS;
  const dotSize = isTablet ? 16 : 10;
  const dotStyle = { width: dotSize, height: dotSize, marginLeft: -dotSize / 2, marginTop: -dotSize / 2 };

  function getTop(offsetMs: number): DimensionValue {
    return `${50 - (50 * offsetMs) / rangeMs}%`;
  }

  function renderBand(centerMs: number, radiusMs: number, backgroundColor: string): ReactElement {
    return (
      <View
        style={[
          styles.band,
          { top: getTop(centerMs + radiusMs), height: `${(100 * radiusMs) / rangeMs}%`, backgroundColor },
        ]}
      />
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Timing plot of ${formatCount(offsets.length, 'hit')}`}
      style={styles.frame}
    >
      <View style={styles.axis}>
        {[`${rangeMs} ms late`, 'Click', `${rangeMs} ms early`].map((label) => (
          <Text key={label} variant="label" weight="medium" isMuted isNumeric align="right" allowFontScaling={false}>
            {label}
          </Text>
        ))}
      </View>
      <View style={[styles.plot, { backgroundColor: applyOpacity(colors.background, 0.6) }]}>
        {CLICK_INDICES.map((index) => (
          <View
            key={index}
            style={[
              styles.clickLine,
              {
                left: getClickLeft(index),
                backgroundColor: applyOpacity(colors.labelMuted, index % 4 === 0 ? 0.35 : 0.14),
              },
            ]}
          />
        ))}
        {isGraded
          ? renderBand(0, PERFECT_WINDOW_MS, applyOpacity(colors.perfect, 0.14))
          : summary && renderBand(summary.medianMs, summary.spreadMs, applyOpacity(colors.primary, 0.2))}
        <View style={[styles.line, { top: getTop(0), backgroundColor: colors.labelMuted }]} />
        {summary && <View style={[styles.line, { top: getTop(summary.medianMs), backgroundColor: colors.primary }]} />}
        {offsets.map(({ clickIndex, offsetMs }, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              dotStyle,
              {
                left: getClickLeft(clickIndex),
                top: getTop(offsetMs),
                backgroundColor: isGraded ? colors[getHitGrade(offsetMs)] : colors.label,
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  axis: { justifyContent: 'space-between' },
  plot: { flex: 1, borderRadius: RADIUS.sm, overflow: 'hidden' },
  clickLine: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  band: { position: 'absolute', left: 0, right: 0 },
  line: { position: 'absolute', left: 0, right: 0, height: 2, marginTop: -1 },
  dot: { position: 'absolute', borderRadius: RADIUS.pill },
});
