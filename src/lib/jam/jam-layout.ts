import { z } from 'zod';

import { LANE_IDS } from '../score/lanes';
import { DRUM_VOICES } from '../score/voices';

export const PRESET_IDS = ['standard', 'leftHanded', 'compact'] as const;
export const MAX_PAD_COUNT = 16;

const fractionSchema = z.number().positive().max(1);

const jamPadSchema = z.object({
  lane: z.enum(LANE_IDS),
  voice: z.enum(DRUM_VOICES),
  x: fractionSchema,
  y: fractionSchema,
  w: fractionSchema,
  h: fractionSchema,
});

export const jamLayoutSchema = z.object({
  /** The preset that the layout is based on. */
  id: z.enum(PRESET_IDS),
  /** Empty until the first edit, so that the preset can be arranged for each stage shape. */
  pads: z.array(jamPadSchema).max(MAX_PAD_COUNT),
  backingItemId: z.string().optional(),
  videoUrl: z.string().startsWith('https://').optional(),
});

export type PresetId = (typeof PRESET_IDS)[number];
/** The centre (`x`, `y`) and the size (`w`, `h`) are fractions of the stage's width and height. */
export type JamPad = z.infer<typeof jamPadSchema>;
export type JamLayout = z.infer<typeof jamLayoutSchema>;
