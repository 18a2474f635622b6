import type { SkCanvas } from '@shopify/react-native-skia';
import { type ReactElement, useCallback } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { StaticCanvas } from '@/components/ui/static-canvas';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/hooks/use-measured-size';

import { drawWiring, getCableColor, WIRING_CABLES, WIRING_DEVICES, WIRING_SIZE } from './draw-wiring';

const NUMBER_SIZE = 22;
const CAPTION_WIDTH = 120;

function convertToPercent(ratio: number): DimensionValue {
  return `${100 * ratio}%`;
}

export function CableNumber({ cableIndex }: { cableIndex: number }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.number, { backgroundColor: getCableColor(cableIndex, colors) }]}>
      <Text variant="label" weight="heavy" color={colors.onPrimary} allowFontScaling={false}>
        {cableIndex + 1}
      </Text>
    </View>
  );
}

export function WiringPicture(): ReactElement {
  const colors = useColors();
  const draw = useCallback((canvas: SkCanvas, { width }: Size) => drawWiring(canvas, width, colors), [colors]);
  return (
    <View
      accessible
      role="img"
      aria-label="Wiring: this device’s audio out goes to the drum module’s aux in, and the headphones plug into the module"
      style={styles.frame}
    >
      <View style={styles.diagram}>
        <StaticCanvas draw={draw} style={StyleSheet.absoluteFill} />
        {WIRING_CABLES.map(({ startX, endX, y }, index) => (
          <View
            key={index}
            style={[
              styles.numberAnchor,
              {
                left: convertToPercent((startX + endX) / 2 / WIRING_SIZE.width),
                top: convertToPercent(y / WIRING_SIZE.height),
              },
            ]}
          >
            <CableNumber cableIndex={index} />
          </View>
        ))}
        {WIRING_DEVICES.map(({ label, centerX }) => (
          <Text
            key={label}
            variant="label"
            isMuted
            align="center"
            maxFontSizeMultiplier={1.1}
            style={[styles.caption, { left: convertToPercent(centerX / WIRING_SIZE.width) }]}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', paddingHorizontal: 20, paddingTop: SPACING.xxl, paddingBottom: 52 },
  diagram: { width: '100%', aspectRatio: WIRING_SIZE.width / WIRING_SIZE.height },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: NUMBER_SIZE / 2,
  },
  numberAnchor: { position: 'absolute', marginLeft: -NUMBER_SIZE / 2, marginTop: -NUMBER_SIZE / 2 },
  caption: { position: 'absolute', top: '100%', width: CAPTION_WIDTH, marginLeft: -CAPTION_WIDTH / 2 },
});
