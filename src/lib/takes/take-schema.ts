import { z } from 'zod';

import { STROKE_KINDS } from '../engine/hit-source';
import { LANE_IDS } from '../score/lanes';
import { loopSchema } from '../score/loop-schema';
import { DRUM_VOICES } from '../score/voices';

export const TAKE_FORMAT = { format: 'stickwork-take', version: 1 } as const;

const indexSchema = z.int().min(0);
const laneSchema = z.enum(LANE_IDS);
const handSchema = z.enum(['L', 'R']);
const barRangeSchema = z.object({ startBar: indexSchema, endBar: indexSchema });

/** Checks the required fields of a `Score` and keeps the optional ones as they are. */
const scoreSchema = z.looseObject({
  title: z.string(),
  offsetMs: z.number(),
  ticksPerQuarter: z.number().positive(),
  tempoChanges: z
    .array(
      z.object({ tick: z.number(), timeMs: z.number(), bpm: z.number().positive(), writtenBpm: z.number().optional() }),
    )
    .min(1),
  bars: z
    .array(
      z.looseObject({
        numerator: z.number().positive(),
        denominator: z.number().positive(),
        startTick: z.number(),
        endTick: z.number(),
        startMs: z.number(),
        endMs: z.number(),
      }),
    )
    .min(1),
  drumParts: z.tuple([
    z.object({
      name: z.string(),
      notes: z.array(
        z.looseObject({
          timeMs: z.number(),
          tick: z.number(),
          lane: laneSchema,
          velocity: z.number(),
          bar: indexSchema,
        }),
      ),
    }),
  ]),
  backingTracks: z.array(
    z.object({
      name: z.string(),
      program: z.number(),
      notes: z.array(z.object({ timeMs: z.number(), durationMs: z.number(), pitch: z.number(), velocity: z.number() })),
    }),
  ),
});

const planSchema = z.object({
  audioStartMs: z.number(),
  startMs: z.number(),
  endMs: z.number(),
  rate: z.number().positive(),
  passIndex: indexSchema,
  loop: loopSchema.nullish(),
  countInBeatCount: z.number().optional(),
  demo: barRangeSchema.optional(),
});

const transportEventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('start'), hitCount: indexSchema, plan: planSchema }),
  z.object({ kind: z.literal('rateChange'), hitCount: indexSchema, rate: z.number().positive(), afterMs: z.number() }),
  z.object({
    kind: z.literal('stop'),
    hitCount: indexSchema,
    // JSON writes the -Infinity of a playback that had settled nothing as null.
    settledMs: z
      .number()
      .nullable()
      .transform((settledMs) => settledMs ?? -Infinity),
  }),
]);

/** kind, lane, voice, velocity, source, hand, isPenaltyExempt, audioTimeMs, timeMs, passIndex. */
const hitRowSchema = z.tuple([
  z.enum(STROKE_KINDS),
  laneSchema,
  z.enum(DRUM_VOICES),
  z.number(),
  z.enum(['touch', 'kit']),
  handSchema.nullable(),
  z.boolean(),
  z.number(),
  z.number(),
  indexSchema,
]);

/** noteIndices, passIndex, bar, lane, hand, audioTimeMs, grade, index in `hits`, errorMs. */
const judgementRowSchema = z.tuple([
  z.array(indexSchema).min(1),
  indexSchema,
  indexSchema,
  laneSchema,
  handSchema.nullable(),
  z.number(),
  z.enum(['perfect', 'good', 'miss']),
  indexSchema.nullable(),
  z.number().nullable(),
]);

export const takeFileSchema = z.object({
  format: z.literal(TAKE_FORMAT.format),
  version: z.literal(TAKE_FORMAT.version),
  score: scoreSchema,
  settings: z.object({
    acceptsAnyCymbal: z.boolean(),
    laneSubstitutions: z.partialRecord(laneSchema, laneSchema),
    startsJudgingAtFirstHit: z.boolean(),
    countsStraysAsMisses: z.boolean(),
    recordingDurationMs: z.number(),
  }),
  hits: z.array(hitRowSchema),
  transportEvents: z.array(transportEventSchema).readonly(),
  /** Only for a partial performance, which a replay cannot judge again. */
  judged: z.object({ judgements: z.array(judgementRowSchema), strayHitIndices: z.array(indexSchema) }).nullable(),
});

export type TakeFile = z.infer<typeof takeFileSchema>;
export type HitRow = z.infer<typeof hitRowSchema>;
export type JudgementRow = z.infer<typeof judgementRowSchema>;
