import { z } from 'zod';

import type { Loop } from './loop';

const beatSchema = z.int().min(1).optional();

export const loopSchema = z.object({
  startBar: z.int().min(0),
  endBar: z.int().min(0),
  startBeat: beatSchema,
  endBeat: beatSchema,
}) satisfies z.ZodType<Loop>;
