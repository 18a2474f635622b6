import type { SkCanvas } from '@shopify/react-native-skia';
import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { createStarPath, parseSvgPath } from '@/components/progress/svg-paths';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { createFillPaint, createLinearGradientPaint, drawRoundedRect } from '@/components/ui/drawing';
import { Glow } from '@/components/ui/glow';
import { StaticCanvas } from '@/components/ui/static-canvas';
import { Text } from '@/components/ui/text';
import { applyOpacity, type ThemeColors } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';

const BAR_HEIGHT_RATIOS = [0.14, 0.26, 0.22, 0.44, 0.58, 0.76, 1];
const STAR_RADIUS = 15;

function drawRisingBars(canvas: SkCanvas, { width, height }: Size, colors: ThemeColors): void {
  const columnWidth = width / BAR_HEIGHT_RATIOS.length;
  const maxBarHeight = height - 2 * STAR_RADIUS - SPACING.xs;
  const laneColors = Object.values(colors.lanes);
  BAR_HEIGHT_RATIOS.forEach((ratio, index) => {
    const barHeight = ratio * maxBarHeight;
    const bar = {
      x: (index + 0.12) * columnWidth,
      y: height - barHeight,
      width: 0.76 * columnWidth,
      height: barHeight,
    };
    const stops = { colors: [laneColors[index], applyOpacity(laneColors[index], 0.3)] };
    drawRoundedRect(canvas, bar, 8, createLinearGradientPaint({ x: 0, y: bar.y }, { x: 0, y: height }, stops));
  });
  const star = parseSvgPath(createStarPath(width - columnWidth / 2, STAR_RADIUS, STAR_RADIUS));
  canvas.drawPath(star, createFillPaint(colors.good));
}

/** Shown instead of the charts until the first run is recorded. */
export function FirstDayCard(): ReactElement {
  const colors = useColors();
  const { isWide, isTablet } = useWindowLayout();
  const drawIllustration = useCallback(
    (canvas: SkCanvas, size: Size) => drawRisingBars(canvas, size, colors),
    [colors],
  );
  const buttonStyle = { alignSelf: isWide ? 'flex-start' : 'stretch', marginTop: SPACING.sm } as const;
  return (
    <Card
      flexDirection={isWide ? 'row-reverse' : 'column'}
      gap={isWide ? SPACING.xxl : SPACING.lg}
      padding={isTablet ? SPACING.xl : SPACING.lg}
    >
      <Glow color={colors.primary} opacity={0.18} x={0.9} y={0} radius={0.7} />
      <StaticCanvas draw={drawIllustration} style={isWide ? { width: '36%', minHeight: 160 } : { height: 110 }} />
      <YStack flexGrow={1} flexShrink={1} justifyContent="center" gap={SPACING.sm}>
        <Text role="heading" variant="header">
          Day one starts here
        </Text>
        <Text isMuted style={{ maxWidth: 480 }}>
          Play anything, and this page starts charting your practice time, how steady your timing is and how fast your
          hands get.
        </Text>
        <Button label="Start a lesson" icon="play" onPress={() => router.navigate('/lessons')} style={buttonStyle} />
      </YStack>
    </Card>
  );
}
