import type { JamLayout, JamPad, PresetId } from './jam-layout';
import { getPadGap, type PlacedPad, placePads, type StageSize } from './pad-geometry';
import { placeEditedPads } from './place-edited-pads';
import { DRUM_VOICES, type DrumVoice, VOICE_LANES } from '../score/voices';

/** In points. Rounding can give two pads that touch a negative gap. */
const GAP_TOLERANCE = 1e-6;

/** Pad centres and radii in arbitrary units. */
type Arrangement = Partial<Record<DrumVoice, [x: number, y: number, radius: number]>>;

/** From the tallest stage to the widest. */
const FULL_KIT: Arrangement[] = [
  {
    crash: [88, 84, 82],
    ride: [280, 88, 86],
    hihatOpen: [55, 240, 53],
    tom1: [180, 228, 58],
    tom2: [309, 246, 61],
    hihatClosed: [88, 400, 82],
    tom3: [282, 402, 80],
    snare: [91, 588, 89],
    kick: [281, 588, 89],
  },
  {
    crash: [140, 140, 138],
    ride: [630, 148, 146],
    tom1: [268, 372, 110],
    tom2: [502, 386, 112],
    hihatOpen: [104, 600, 102],
    snare: [368, 630, 144],
    tom3: [652, 622, 124],
    hihatClosed: [195, 890, 138],
    kick: [535, 898, 152],
  },
  {
    crash: [205, 135, 130],
    tom1: [452, 175, 108],
    tom2: [684, 175, 112],
    ride: [968, 160, 155],
    hihatOpen: [88, 326, 84],
    hihatClosed: [112, 524, 106],
    snare: [350, 428, 138],
    kick: [648, 474, 150],
    tom3: [952, 480, 138],
  },
  {
    hihatOpen: [85, 105, 82],
    crash: [290, 95, 93],
    tom1: [502, 92, 86],
    tom2: [712, 92, 88],
    ride: [1020, 116, 114],
    hihatClosed: [165, 296, 102],
    snare: [395, 292, 107],
    kick: [628, 292, 108],
    tom3: [860, 290, 102],
  },
  {
    hihatOpen: [50, 50, 50],
    hihatClosed: [143, 100, 50],
    crash: [236, 50, 50],
    snare: [329, 100, 50],
    tom1: [422, 50, 50],
    kick: [515, 100, 50],
    tom2: [608, 50, 50],
    tom3: [701, 100, 50],
    ride: [794, 50, 50],
  },
];

const COMPACT_KIT: Arrangement[] = [
  {
    crash: [92, 92, 90],
    ride: [300, 98, 96],
    hihatClosed: [190, 285, 100],
    snare: [98, 480, 96],
    kick: [300, 480, 96],
  },
  {
    crash: [300, 135, 133],
    ride: [690, 147, 145],
    hihatClosed: [152, 425, 150],
    snare: [485, 440, 165],
    kick: [838, 455, 170],
  },
  {
    hihatClosed: [60, 125, 60],
    crash: [165, 55, 55],
    snare: [275, 122, 64],
    kick: [411, 122, 64],
    ride: [524, 58, 58],
  },
  { crash: [50, 50, 48], hihatClosed: [156, 50, 50], snare: [264, 50, 50], kick: [372, 50, 50], ride: [478, 50, 48] },
];

const PRESETS: Record<PresetId, Arrangement[]> = { standard: FULL_KIT, compact: COMPACT_KIT };

/** Returns the pads of `arrangement` relative to its bounding box. */
function convertArrangement(arrangement: Arrangement): JamPad[] {
  const circles = Object.values(arrangement);
  const left = Math.min(...circles.map(([x, , radius]) => x - radius));
  const top = Math.min(...circles.map(([, y, radius]) => y - radius));
  const width = Math.max(...circles.map(([x, , radius]) => x + radius)) - left;
  const height = Math.max(...circles.map(([, y, radius]) => y + radius)) - top;
  return DRUM_VOICES.flatMap((voice) => {
    const circle = arrangement[voice];
    if (!circle) return [];
    const [centerX, centerY, radius] = circle;
    const x = (centerX - left) / width;
    const y = (centerY - top) / height;
    return {
      lane: VOICE_LANES[voice],
      voice,
      x,
      y,
      w: (2 * radius) / width,
      h: (2 * radius) / height,
    };
  });
}

function sumDiameters(pads: readonly PlacedPad[]): number {
  return pads.reduce((sum, pad) => sum + pad.diameter, 0);
}

function hasOverlap(pads: readonly PlacedPad[]): boolean {
  return pads.some((pad, index) => pads.slice(index + 1).some((other) => getPadGap(pad, other) < -GAP_TOLERANCE));
}

/** Places the user's pads, or else the arrangement of the preset that gives the largest pads on `stage`. */
export function placeLayout({ id, pads }: Pick<JamLayout, 'id' | 'pads'>, stage: StageSize): PlacedPad[] {
  if (pads.length > 0) return placeEditedPads(pads, stage);
  const candidates = PRESETS[id].map((arrangement) => placePads(convertArrangement(arrangement), stage));
  // On a small stage, a pad that is enlarged to `MIN_PAD_DIAMETER` can overlap its neighbour.
  const separateCandidates = candidates.filter((candidate) => !hasOverlap(candidate));
  return (separateCandidates.length > 0 ? separateCandidates : candidates).reduce((best, candidate) =>
    sumDiameters(candidate) > sumDiameters(best) ? candidate : best,
  );
}
