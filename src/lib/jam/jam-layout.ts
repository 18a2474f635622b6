import { z } from 'zod';

import { LANE_IDS } from '../score/lanes';
import { DRUM_VOICES } from '../score/voices';

export const PRESET_IDS = ['standard', 'compact'] as const;
export const MAX_PAD_COUNT = 16;

const fractionSchema = z.number().positive().max(1);
const voiceSchema = z.enum(DRUM_VOICES);
const padFrameSchema = z.object({ x: fractionSchema, y: fractionSchema, w: fractionSchema, h: fractionSchema });
const jamPadSchema = padFrameSchema.extend({ lane: z.enum(LANE_IDS), voice: voiceSchema });

const padEditSchema = z.union([
  z.object({ voice: voiceSchema, baseIndex: z.int().nonnegative() }),
  z.object({ voice: voiceSchema, frame: padFrameSchema }),
]);

/** Positions are those of a right-handed kit; the left-handed setting mirrors them on screen. */
export const jamLayoutSchema = z.object({
  /** The preset that the layout is based on. */
  id: z.enum(PRESET_IDS),
  /** The base layout. Empty while it is the preset, which has an arrangement for each stage shape. */
  pads: z.array(jamPadSchema).max(MAX_PAD_COUNT),
  /** Every pad of the kit, in terms of the base layout. Empty while the kit equals that layout. */
  padEdits: z.array(padEditSchema).max(MAX_PAD_COUNT),
  backingItemId: z.string().optional(),
  videoUrl: z.string().startsWith('https://').optional(),
});

export type PresetId = (typeof PRESET_IDS)[number];
/** The centre (`x`, `y`) and the size (`w`, `h`) are fractions of the stage's width and height. */
export type PadFrame = z.infer<typeof padFrameSchema>;
export type JamPad = z.infer<typeof jamPadSchema>;
/** A pad that has the position of the base layout's pad at `baseIndex`, or a `frame` of its own. */
export type PadEdit = z.infer<typeof padEditSchema>;
export type JamLayout = z.infer<typeof jamLayoutSchema>;
export type JamKit = Pick<JamLayout, 'id' | 'pads' | 'padEdits'>;
