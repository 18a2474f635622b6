import type { Take } from './take';
import { type AlignedNote, getDueTimeMs } from '../engine/aligned-notes';
import { GOOD_WINDOW_MS } from '../engine/grades';
import { STRAY_LOOKAHEAD_MS } from '../engine/judge';
import type { NoteJudgement, RecordedHit } from '../engine/performance';
import { createGradeCounts, getRunAccuracy } from '../engine/run-result';
import { SIMULTANEOUS_MS } from '../engine/target';
import { getMedian } from '../math';
import { sortByTime } from '../score/sort-by-time';
import { getVoiceArticulation } from '../score/voices';

/** Something to show in the score: a judged note, or a hit that belongs to none. */
export type TakeMark =
  /** `wrongHit` is a stray hit on another drum at the time of a note that was not played. */
  { kind: 'note'; judgement: NoteJudgement; wrongHit: RecordedHit | null } | { kind: 'stray'; hit: RecordedHit };

/** One time through the piece or its loop. */
export type TakePass = { passIndex: number; judgements: NoteJudgement[]; strayHits: RecordedHit[]; accuracy: number };

/** Returns the passes that have a judged note, in order. */
export function listPasses({ judgements, strayHits, settings }: Take['performance']): TakePass[] {
  const passes = new Map<number, Omit<TakePass, 'accuracy'>>();
  for (const judgement of judgements) {
    const { passIndex } = judgement;
    const pass = passes.get(passIndex) ?? { passIndex, judgements: [], strayHits: [] };
    pass.judgements.push(judgement);
    passes.set(passIndex, pass);
  }
  for (const hit of strayHits) passes.get(hit.passIndex)?.strayHits.push(hit);
  return [...passes.values()]
    .sort((first, second) => first.passIndex - second.passIndex)
    .map((pass) => {
      const counts = createGradeCounts();
      for (const { grade } of pass.judgements) counts[grade]++;
      return { ...pass, accuracy: getRunAccuracy({ counts, strayCount: pass.strayHits.length }, settings) };
    });
}

export function listMarks({ judgements, strayHits }: TakePass): TakeMark[] {
  const judgedHits = new Set(judgements.map(({ hit }) => hit));
  const unclaimedHits = new Set(strayHits.filter((hit) => !judgedHits.has(hit)));
  function claimWrongHit({ grade, hit, lane, audioTimeMs }: NoteJudgement): RecordedHit | null {
    if (grade !== 'miss' || hit) return null;
    for (const strayHit of unclaimedHits) {
      if (strayHit.lane === lane || Math.abs(strayHit.audioTimeMs - audioTimeMs) > GOOD_WINDOW_MS) continue;
      unclaimedHits.delete(strayHit);
      return strayHit;
    }
    return null;
  }
  const noteMarks = judgements.map((judgement): TakeMark => ({
    kind: 'note',
    judgement,
    wrongHit: claimWrongHit(judgement),
  }));
  return [...noteMarks, ...Array.from(unclaimedHits, (hit): TakeMark => ({ kind: 'stray', hit }))];
}

/** Returns the median playback rate between the notes of `pass`, or 1 when they are all simultaneous. */
export function getPassRate({ judgements }: TakePass, notes: readonly AlignedNote[]): number {
  const getNoteTimeMs = ({ noteIndices }: NoteJudgement): number => getDueTimeMs(notes[noteIndices[0]]);
  const rates = judgements.slice(1).flatMap((judgement, index) => {
    const elapsedMs = judgement.audioTimeMs - judgements[index].audioTimeMs;
    return elapsedMs > SIMULTANEOUS_MS ? (getNoteTimeMs(judgement) - getNoteTimeMs(judgements[index])) / elapsedMs : [];
  });
  // Rounding removes the floating-point error, so that the written tempo is exactly 1.
  return rates.length > 0 ? Number(getMedian(rates).toFixed(6)) : 1;
}

function createStrokeNote({ lane, voice, velocity, timeMs }: RecordedHit): AlignedNote {
  return { timeMs, lane, velocity, tick: 0, bar: 0, articulation: getVoiceArticulation(voice), isAutomatic: true };
}

/** Returns the strokes without a grade, such as grace strokes, except those of a lead-in or a bar that a resume repeats. */
function listUngradedHits(performance: Take['performance'], passIndex: number): RecordedHit[] {
  const { hits, judgements, strayHits, transportEvents } = performance;
  const gradedHits = new Set(judgements.map(({ hit }) => hit));
  const penalizedHits = new Set(strayHits);
  const firstNoteMs = judgements[0].audioTimeMs - STRAY_LOOKAHEAD_MS;
  const startTimesMs = transportEvents.flatMap((event) => (event.kind === 'start' ? event.plan.audioStartMs : []));
  let lastGradedHit: RecordedHit | undefined;
  function isRepeated({ timeMs, audioTimeMs }: RecordedHit, reached: RecordedHit): boolean {
    const hasResumed = startTimesMs.some(
      (startMs) => startMs > reached.audioTimeMs && startMs - GOOD_WINDOW_MS <= audioTimeMs,
    );
    return hasResumed && timeMs <= reached.timeMs + GOOD_WINDOW_MS;
  }
  return hits.filter((hit) => {
    if (hit.passIndex !== passIndex || hit.kind === 'softHit') return false;
    if (gradedHits.has(hit)) {
      lastGradedHit = hit;
      return false;
    }
    if (penalizedHits.has(hit)) return true;
    return hit.audioTimeMs >= firstNoteMs && !(lastGradedHit && isRepeated(hit, lastGradedHit));
  });
}

/**
 * Returns what was heard in `pass` as notes for the engine to play: the player's strokes and the automatic notes.
 * A graded stroke is scheduled with its note, so that a loop or a seek includes an early downbeat.
 */
export function listPlayedNotes(
  performance: Take['performance'],
  pass: TakePass,
  notes: readonly AlignedNote[],
): AlignedNote[] {
  const rate = getPassRate(pass, notes);
  const notesByHit = new Map<RecordedHit, AlignedNote>();
  for (const { hit, noteIndices, audioTimeMs } of pass.judgements) {
    if (!hit) continue;
    const { timeMs, leadMs = 0 } = notes[noteIndices[0]];
    notesByHit.set(hit, { ...createStrokeNote(hit), timeMs, leadMs: leadMs - (hit.audioTimeMs - audioTimeMs) * rate });
  }
  return sortByTime([
    ...notesByHit.values(),
    ...listUngradedHits(performance, pass.passIndex).map(createStrokeNote),
    ...notes.filter(({ isAutomatic }) => isAutomatic),
  ]);
}
