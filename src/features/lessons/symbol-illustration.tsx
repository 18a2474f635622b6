import type { SkCanvas } from '@shopify/react-native-skia';
import { XStack } from '@tamagui/stacks';
import { type ReactElement, useCallback, useMemo } from 'react';

import { StaticCanvas } from '@/components/ui/static-canvas';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/hooks/use-measured-size';
import { buildSymbolScore, type DrumSymbol } from '@/lib/lessons/drum-symbols';
import { NotationPreview } from '@/player/notation/notation-preview';
import { createPadScene, drawPads } from '@/player/pads/draw-pads';

/** A symbol on the staff, beside the pad that it means. Rhythm symbols and other percussion have no pad. */
export function SymbolIllustration({ symbol, height }: { symbol: DrumSymbol; height: number }): ReactElement {
  const colors = useColors();
  const { lane, name } = symbol;
  const isRhythm = symbol.beatCount !== undefined;
  const hasPad = !isRhythm && symbol.percussionPitch === undefined;
  const score = useMemo(() => buildSymbolScore(symbol), [symbol]);
  const drawPad = useCallback(
    (canvas: SkCanvas, size: Size) => {
      const pad = { id: lane, lane, label: name, frame: { x: 0, y: 0, ...size } };
      drawPads(canvas, createPadScene([pad], colors, true), { hits: {}, errors: {} });
    },
    [lane, name, colors],
  );
  const padSize = Math.round(height * 0.56);
  return (
    <XStack alignItems="center" gap={SPACING.sm}>
      <NotationPreview
        score={score}
        barCount={score.bars.length}
        isChart={symbol.form !== undefined}
        label={`${name} on the staff`}
        hasClef={false}
        hasMeter={false}
        hasRests={isRhythm}
        hasLaneColors={!isRhythm}
        style={{ height, width: Math.round(height * (isRhythm ? 1.5 : 0.8)) }}
      />
      {hasPad && <StaticCanvas draw={drawPad} style={{ width: padSize, height: padSize }} />}
    </XStack>
  );
}
