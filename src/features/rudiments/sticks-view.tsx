import { type ReactElement, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { AnimatedCanvas } from '@/components/ui/animated-canvas';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { Size } from '@/hooks/use-measured-size';
import { emitTouchHit } from '@/input/emit-touch-hit';
import { TouchSurface } from '@/input/touch-surface';
import { getStickLevels, listStickStrokes } from '@/lib/rudiments/stick-levels';
import { getScoreDurationMs } from '@/lib/score/bars';
import type { Hand } from '@/lib/score/score';
import { PadLabel } from '@/player/pads/pad-label';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { useFlashLevels } from '@/player/use-flash-levels';

import { createStickScene, drawSticks, layoutStickPanels } from './draw-sticks';

const HAND_NAMES: Record<Hand, string> = { L: 'Left stick', R: 'Right stick' };
const UNLIT = { L: 0, R: 0 };

/** Two sticks that light on each expected stroke. Each half of the view is the pad of that hand. */
export function SticksView({ session, size }: { session: PracticeSession; size: Size }): ReactElement {
  const { position, notes, score } = session;
  const colors = useColors();
  const isPlaying = useSessionState(session, (state) => state.status === 'playing');
  const { levels: playedLevels, startFlash } = useFlashLevels();
  const panels = useMemo(() => layoutStickPanels(size), [size]);
  const scene = useMemo(() => createStickScene(panels, colors), [panels, colors]);
  const strokes = useMemo(() => listStickStrokes(notes), [notes]);
  const durationMs = getScoreDurationMs(score);
  const frame = useDerivedValue(() => ({
    expected: isPlaying ? getStickLevels(strokes, position.get().timeMs, durationMs) : UNLIT,
    played: playedLevels.get(),
  }));
  const fontSize = Math.min(84, size.width / 8, size.height / 3);

  function playStroke(hand: Hand, timestampMs: number): void {
    emitTouchHit({ voice: 'snare', hand, timestampMs });
    startFlash(hand);
  }

  return (
    <>
      <AnimatedCanvas draw={drawSticks} scene={scene} frame={frame} />
      {panels.map(({ hand, frame: panelFrame }) => (
        <PadLabel
          key={hand}
          name={HAND_NAMES[hand]}
          frame={panelFrame}
          onActivate={() => playStroke(hand, performance.now())}
        >
          <Text
            variant="display"
            allowFontScaling={false}
            style={[
              { position: 'absolute', top: SPACING.lg, fontSize, lineHeight: 1.2 * fontSize },
              hand === 'L' ? { left: '9%' } : { right: '9%' },
            ]}
          >
            {hand}
          </Text>
        </PadLabel>
      ))}
      <TouchSurface onTouch={({ x, timestampMs }) => playStroke(x < size.width / 2 ? 'L' : 'R', timestampMs)} />
    </>
  );
}
