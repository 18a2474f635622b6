import { type ReactElement, useMemo } from 'react';

import type { Size } from '@/hooks/use-measured-size';
import { emitTouchHit } from '@/input/emit-touch-hit';
import { LANE_LABELS } from '@/lib/score/lanes';
import type { Pad } from '@/player/pads/pad';
import { PadView } from '@/player/pads/pad-view';
import { useLaneFlashes } from '@/player/use-lane-flashes';

/** Leaves room for the hit glow. */
const PAD_SIZE_RATIO = 0.88;
/** A low, wide area shows the pad tilted, so that both thumbs reach it. */
const MAX_ASPECT_RATIO = 2.2;

export function SnarePadView({ size }: { size: Size }): ReactElement {
  const { hitLevels } = useLaneFlashes();
  const pads = useMemo((): Pad[] => {
    const height = Math.min(size.width, size.height) * PAD_SIZE_RATIO;
    const width = Math.min(size.width * PAD_SIZE_RATIO, height * MAX_ASPECT_RATIO);
    const frame = { x: (size.width - width) / 2, y: (size.height - height) / 2, width, height };
    return [{ id: 'snare', lane: 'snare', label: LANE_LABELS.snare, frame }];
  }, [size]);
  return (
    <PadView
      pads={pads}
      hitLevels={hitLevels}
      onStrike={(_, timestampMs) => emitTouchHit({ voice: 'snare', timestampMs })}
    />
  );
}
