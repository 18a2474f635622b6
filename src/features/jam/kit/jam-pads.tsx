import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import { emitTouchHit } from '@/input/emit-touch-hit';
import { useHits } from '@/input/use-hits';
import type { PlacedPad } from '@/lib/jam/pad-geometry';
import { findPadsForVoice, getStrikeVelocity } from '@/lib/jam/pad-hits';
import { VOICE_LANES } from '@/lib/score/voices';
import type { Pad, PadStrike } from '@/player/pads/pad';
import { PadView } from '@/player/pads/pad-view';
import { useFlashLevels } from '@/player/use-flash-levels';
import { getHitBrightness } from '@/player/use-lane-flashes';

import { getCircleStyle } from './get-circle-style';
import { getVoiceLabel } from './get-voice-label';

type DrawnPad = Pad & PlacedPad;

function createDrawnPad(pad: PlacedPad, index: number): DrawnPad {
  const { voice, x, y, diameter } = pad;
  const frame = { x: x - diameter / 2, y: y - diameter / 2, width: diameter, height: diameter };
  return { ...pad, id: `${voice}-${index}`, lane: VOICE_LANES[voice], label: getVoiceLabel(voice), frame };
}

type JamPadsProps = {
  pads: readonly PlacedPad[];
  /** When false, the pads ignore touches and are hidden from screen readers. Kit hits still light them. */
  isPlayable: boolean;
};

export function JamPads({ pads, isPlayable }: JamPadsProps): ReactElement {
  const colors = useColors();
  const drawnPads = useMemo(() => pads.map(createDrawnPad), [pads]);
  const { levels, startFlash } = useFlashLevels();
  const shadowColor = applyOpacity('#000000', colors.themeName === 'dark' ? 0.6 : 0.28);

  useHits(({ source, voice, velocity }) => {
    if (source !== 'kit') return;
    for (const pad of findPadsForVoice(drawnPads, voice)) startFlash(pad.id, getHitBrightness(velocity));
  });

  function handleStrike({ pad, distance }: PadStrike<DrawnPad>, timestampMs: number): void {
    const velocity = getStrikeVelocity(distance);
    emitTouchHit({ voice: pad.voice, velocity, timestampMs });
    startFlash(pad.id, getHitBrightness(velocity));
  }

  return (
    <View aria-hidden={!isPlayable} style={StyleSheet.absoluteFill}>
      {drawnPads.map((pad) => (
        <View key={pad.id} style={[getCircleStyle(pad), { boxShadow: `0 8px 18px ${shadowColor}` }]} />
      ))}
      <PadView pads={drawnPads} hitLevels={levels} onStrike={isPlayable ? handleStrike : undefined} />
    </View>
  );
}
