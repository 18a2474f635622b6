import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { type SharedValue, useDerivedValue, useReducedMotion } from 'react-native-reanimated';

import { AnimatedCanvas } from '@/components/ui/animated-canvas';
import { Text } from '@/components/ui/text';
import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import { type SurfaceTouch, TouchSurface } from '@/input/touch-surface';
import { CYMBAL_LANES } from '@/lib/score/lanes';

import type { FlashLevels } from '../use-flash-levels';
import { createPadScene, drawPads } from './draw-pads';
import { findStruckPad, type Pad, type PadStrike } from './pad';
import { PadLabel } from './pad-label';

const CYMBAL_LABEL_COLOR = '#000000';
const SMALL_PAD_WIDTH = 110;
const TINY_PAD_WIDTH = 80;

type PadViewProps<PadType extends Pad> = {
  /** Memoise the list: each change records the pads' pictures again. */
  pads: readonly PadType[];
  hitLevels: SharedValue<FlashLevels>;
  errorLevels?: SharedValue<FlashLevels>;
  /** Without it the pads are only a picture. */
  onStrike?: (strike: PadStrike<PadType>, timestampMs: number) => void;
};

/** Draws `pads` over its parent and reports strikes at touch-down. */
export function PadView<PadType extends Pad>({
  pads,
  hitLevels,
  errorLevels,
  onStrike,
}: PadViewProps<PadType>): ReactElement {
  const colors = useColors();
  const dimmedLabelColor = applyOpacity(colors.label, 0.75);
  const isMotionReduced = useReducedMotion();
  const scene = useMemo(() => createPadScene(pads, colors, isMotionReduced), [pads, colors, isMotionReduced]);
  const frame = useDerivedValue(() => ({ hits: hitLevels.get(), errors: errorLevels?.get() ?? {} }));

  function handleTouch({ x, y, timestampMs }: SurfaceTouch): void {
    const strike = findStruckPad(pads, x, y);
    if (strike) onStrike?.(strike, timestampMs);
  }

  return (
    <>
      <AnimatedCanvas draw={drawPads} scene={scene} frame={frame} />
      {pads.map((pad) => {
        const isCymbal = CYMBAL_LANES.includes(pad.lane);
        const isTiny = pad.frame.width < TINY_PAD_WIDTH;
        return (
          <PadLabel
            key={pad.id}
            name={pad.label}
            frame={pad.frame}
            onActivate={onStrike && (() => onStrike({ pad, distance: 0 }, performance.now()))}
          >
            <Text
              variant={pad.frame.width < SMALL_PAD_WIDTH ? 'label' : 'body'}
              weight="bold"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              allowFontScaling={pad.frame.width >= SMALL_PAD_WIDTH}
              color={pad.isDimmed ? dimmedLabelColor : isCymbal ? CYMBAL_LABEL_COLOR : undefined}
              style={[isCymbal && { marginTop: pad.frame.height * (isTiny ? 0.42 : 0.52) }, isTiny && styles.tinyLabel]}
            >
              {pad.label}
            </Text>
          </PadLabel>
        );
      })}
      {onStrike && <TouchSurface onTouch={handleTouch} />}
    </>
  );
}

const styles = StyleSheet.create({ tinyLabel: { fontSize: 10, letterSpacing: -0.2 } });
