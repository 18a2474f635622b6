import type { SkCanvas } from '@shopify/react-native-skia';
import { type ReactElement, useCallback, useMemo } from 'react';

import { StaticCanvas } from '@/components/ui/static-canvas';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { buildSymbolScore, type DrumSymbol } from '@/lib/lessons/drum-symbols';
import { usePreviewDrawing } from '@/player/notation/use-preview-drawing';
import { createPadScene, drawPads } from '@/player/pads/draw-pads';

/** A symbol on the staff, beside the pad that it means. Rhythm symbols and other percussion have no pad. */
export function SymbolIllustration({ symbol, height }: { symbol: DrumSymbol; height: number }): ReactElement {
  const colors = useColors();
  const { lane, name } = symbol;
  const isRhythm = symbol.beatCount !== undefined;
  const hasPad = !isRhythm && symbol.percussionPitch === undefined;
  const staffWidth = Math.round(height * (isRhythm ? 1.5 : 0.8));
  const padX = staffWidth + SPACING.sm;
  const padSize = Math.round(height * 0.56);
  const score = useMemo(() => buildSymbolScore(symbol), [symbol]);
  const drawStaff = usePreviewDrawing({
    score,
    barCount: score.bars.length,
    isChart: symbol.form !== undefined,
    hasClef: false,
    hasMeter: false,
    hasRests: isRhythm,
    hasLaneColors: !isRhythm,
  });
  const drawIllustration = useCallback(
    (canvas: SkCanvas) => {
      if (hasPad) {
        const frame = { x: padX, y: (height - padSize) / 2, width: padSize, height: padSize };
        const scene = createPadScene([{ id: lane, lane, label: name, frame }], colors, true);
        drawPads(canvas, scene, { hits: {}, errors: {} });
      }
      drawStaff(canvas, { width: staffWidth, height });
    },
    [hasPad, padX, padSize, lane, name, colors, drawStaff, staffWidth, height],
  );
  const width = hasPad ? padX + padSize : staffWidth;
  return <StaticCanvas draw={drawIllustration} label={`${name} on the staff`} style={{ width, height }} />;
}
