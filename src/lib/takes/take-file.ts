import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { replayPerformance } from './replay-performance';
import type { Take } from './take';
import { type HitRow, type JudgementRow, TAKE_FORMAT, type TakeFile, takeFileSchema } from './take-schema';
import { DEFAULT_ENGINE_SETTINGS } from '../engine/engine-settings';
import type { NoteJudgement, RecordedHit } from '../engine/performance';
import type { Task } from '../task';

function encodeHit(hit: RecordedHit): HitRow {
  const { kind, lane, voice, velocity, source, hand = null, isPenaltyExempt = false, audioTimeMs, timeMs } = hit;
  return [kind, lane, voice, velocity, source, hand, isPenaltyExempt, audioTimeMs, timeMs, hit.passIndex];
}

function decodeHit(row: HitRow): RecordedHit {
  const [kind, lane, voice, velocity, source, hand, isPenaltyExempt, audioTimeMs, timeMs, passIndex] = row;
  return {
    kind,
    lane,
    voice,
    velocity,
    source,
    hand: hand ?? undefined,
    isPenaltyExempt,
    audioTimeMs,
    timeMs,
    passIndex,
  };
}

function encodeJudgement(judgement: NoteJudgement, hitIndex: number | null): JudgementRow {
  const { noteIndices, passIndex, bar, lane, hand = null, audioTimeMs, grade, errorMs } = judgement;
  return [[...noteIndices], passIndex, bar, lane, hand, audioTimeMs, grade, hitIndex, errorMs];
}

function decodeJudgement(row: JudgementRow, hits: readonly RecordedHit[]): NoteJudgement {
  const [noteIndices, passIndex, bar, lane, hand, audioTimeMs, grade, hitIndex, errorMs] = row;
  const hit = hitIndex === null ? null : hits[hitIndex];
  return { noteIndices, passIndex, bar, lane, hand: hand ?? undefined, audioTimeMs, grade, hit, errorMs };
}

/** A judgement or a stray hit can refer to a hit that `hits` has discarded, so those hits are added. */
function encodeJudgedHits({ hits, judgements, strayHits }: Take['performance']): Pick<TakeFile, 'hits' | 'judged'> {
  const allHits = [...new Set([...judgements.flatMap(({ hit }) => hit ?? []), ...strayHits, ...hits])];
  allHits.sort((first, second) => first.audioTimeMs - second.audioTimeMs);
  const indicesByHit = new Map<RecordedHit | null, number>(allHits.map((hit, index) => [hit, index]));
  return {
    hits: allHits.map(encodeHit),
    judged: {
      judgements: judgements.map((judgement) => encodeJudgement(judgement, indicesByHit.get(judgement.hit) ?? null)),
      strayHitIndices: strayHits.flatMap((hit) => indicesByHit.get(hit) ?? []),
    },
  };
}

export function encodeTake({ score, performance }: Take): Uint8Array {
  const { hits, transportEvents, isPartial } = performance;
  // Parsing strips the settings that do not affect judging.
  const settings = takeFileSchema.shape.settings.parse(performance.settings);
  // A run that a split or an edit ended has no final stop.
  const isReplayable = !isPartial && transportEvents.at(-1)?.kind === 'stop';
  const played = isReplayable ? { hits: hits.map(encodeHit), judged: null } : encodeJudgedHits(performance);
  return new TextEncoder().encode(JSON.stringify({ ...TAKE_FORMAT, score, settings, transportEvents, ...played }));
}

/** Reads a take and judges it again. Throws when `bytes` is not a valid take. */
export function* decodeTake(bytes: Uint8Array): Task<Take> {
  const file = takeFileSchema.parse(JSON.parse(legacyHookDecode(bytes, 'utf-8')));
  const { score, transportEvents, judged } = file;
  const hits = file.hits.map(decodeHit);
  const input = { hits, transportEvents, settings: { ...DEFAULT_ENGINE_SETTINGS, ...file.settings } };
  if (judged) {
    const judgements = judged.judgements.map((row) => decodeJudgement(row, hits));
    const strayHits = judged.strayHitIndices.map((index) => hits[index]);
    return { score, performance: { ...input, judgements, strayHits, isPartial: true } };
  }
  const { scorer, hits: replayedHits } = yield* replayPerformance(score, input);
  const judgements = scorer.getJudgements();
  const strayHits = scorer.strayHits.entries;
  return { score, performance: { ...input, hits: replayedHits, judgements, strayHits, isPartial: false } };
}
