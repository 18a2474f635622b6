import type { SkCanvas } from '@shopify/react-native-skia';
import { type ReactElement, useCallback } from 'react';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { StaticCanvas } from '@/components/ui/static-canvas';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useNotationFonts } from '@/player/notation/notation-fonts';

import { createWaveformPaints, drawWaveformIllustration } from './draw-waveform';

/** Shows what attaching a recording leads to, and its three steps. */
export function AttachGuide(): ReactElement {
  const colors = useColors();
  const font = useNotationFonts()?.text;
  const { height, isTablet, isShort } = useWindowLayout();
  const phoneHeight = isShort ? 72 : 96;
  // A small phone in portrait needs the height for the picker's button.
  const hasIllustration = isShort || height >= 700;
  const drawIllustration = useCallback(
    (canvas: SkCanvas, size: Size) => {
      if (font) drawWaveformIllustration(canvas, { ...size, font, paints: createWaveformPaints(colors) });
    },
    [font, colors],
  );
  return (
    <Card padding={0} paddingVertical={SPACING.sm}>
      {hasIllustration && (
        <StaticCanvas
          draw={drawIllustration}
          style={{ height: isTablet ? 220 : phoneHeight, margin: SPACING.lg, marginTop: SPACING.sm }}
        />
      )}
      <Row icon="musical-notes" title="1. Choose the song" subtitle="An MP3, WAV, Ogg or Opus file" />
      <Row icon="flag" title="2. Place bar 1" subtitle="Mark where the band starts" />
      <Row icon="hand-left" title="3. Tap along" subtitle="The notes and the click follow the band" />
    </Card>
  );
}
