import { clamp } from '../math';
import type { LaneId } from '../score/lanes';
import type { NoteEvent } from '../score/score';
import { type DrumVoice, getDrumVoice } from '../score/voices';

const GRACE_INTERVAL_MS = 28;
/** Faster playback tightens the grace strokes, so that they stay after the previous note. */
const MIN_GRACE_INTERVAL_MS = 18;
const GRACE_VELOCITY_RATIO = 0.45;
const BUZZ_INTERVAL_MS = 30;
const BUZZ_DECAY = 0.78;
const MAX_BUZZ_BOUNCE_COUNT = 6;
const MIN_ROLL_INTERVAL_MS = 20;

/** One audible stroke. `offsetMs` is real time relative to the note. */
export type Stroke = { lane: LaneId; voice: DrumVoice; velocity: number; offsetMs: number };

export function getGraceCount({ ornament }: Pick<NoteEvent, 'ornament'>): number {
  if (ornament === 'flam') return 1;
  return ornament === 'drag' ? 2 : 0;
}

/** Expands `note` into its grace, main, roll and buzz strokes at playback `rate`, in time order. */
export function getStrokes(note: NoteEvent, rate: number): Stroke[] {
  const { lane, velocity } = note;
  const voice = getDrumVoice(lane, note.articulation);
  const strokes: Stroke[] = [];
  for (let index = getGraceCount(note); index > 0; index--) {
    strokes.push({
      lane: note.graceLane ?? lane,
      voice: note.graceLane ? getDrumVoice(note.graceLane) : voice,
      velocity: Math.ceil(velocity * GRACE_VELOCITY_RATIO),
      offsetMs: -index * clamp(GRACE_INTERVAL_MS / rate, MIN_GRACE_INTERVAL_MS, GRACE_INTERVAL_MS),
    });
  }
  strokes.push({ lane, voice, velocity, offsetMs: 0 });

  const lengthMs = ((note.rollEndMs ?? note.timeMs) - note.timeMs) / rate;
  if (note.ornament === 'buzz') {
    const bounceCount = Math.min(MAX_BUZZ_BOUNCE_COUNT, Math.round(lengthMs / BUZZ_INTERVAL_MS) - 1);
    for (let index = 1; index <= bounceCount; index++) {
      const bounceVelocity = Math.ceil(velocity * BUZZ_DECAY ** index);
      strokes.push({ lane, voice, velocity: bounceVelocity, offsetMs: index * BUZZ_INTERVAL_MS });
    }
  } else if (note.rollStrokeMs) {
    const intervalMs = Math.max(MIN_ROLL_INTERVAL_MS, note.rollStrokeMs / rate);
    for (let index = 1; index < Math.round(lengthMs / intervalMs); index++) {
      strokes.push({ lane, voice, velocity, offsetMs: index * intervalMs });
    }
  }
  return strokes;
}
