import type { GpifBeat } from './read-beat';
import { getDrumKey, getPitchedKey, type GpifNote } from './read-note';
import type { GpifTrack } from './read-track';
import type { Task } from '../../../task';
import { ParseError } from '../../parse-error';
import type { StaffBar, WrittenBeat, WrittenNote, WrittenStaff, WrittenVoice } from '../../written/written-score';

const UNUSED_ID = '-1';
const EMPTY_VOICE: WrittenVoice = [];
const BARS_PER_STEP = 64;

export type GpifBar = {
  voiceIds: string[];
  /** Distance back to the bar that a simile mark replays, or 0. */
  simileDistance: number;
};

/** The records of a document by their ids. */
export type GpifPools = {
  bars: Map<string, GpifBar>;
  beatIdsByVoice: Map<string, string[]>;
  beats: Map<string, GpifBeat>;
  notes: Map<string, GpifNote>;
  ticksByRhythm: Map<string, number>;
  /** Bounds the bars, beats and notes that the ids expand to, because many ids can refer to one record. */
  countResolvedItems: (count: number) => void;
};

type StaffSource = { track: GpifTrack; tuning: number[]; barIds: (string | undefined)[] };

/** Follows the ids from a staff's bars down to its notes and writes out simile bars. */
export function* resolveStaff(pools: GpifPools, { track, tuning, barIds }: StaffSource): Task<WrittenStaff> {
  const resolvedBeats = new Map<string, WrittenBeat>();

  function resolveNote(noteId: string, dynamicLevel: number): WrittenNote {
    const note = getRecord(pools.notes, 'Note', noteId);
    const { stringIndex, isTied, isGhost, isAccented, isStaccato, isDead, isPalmMuted, isLetRing } = note;
    const key = track.isPercussion ? getDrumKey(note, track) : getPitchedKey(note, tuning);
    return { key, stringIndex, dynamicLevel, isTied, isGhost, isAccented, isStaccato, isDead, isPalmMuted, isLetRing };
  }

  function resolveBeat(beatId: string): WrittenBeat {
    const cachedBeat = resolvedBeats.get(beatId);
    if (cachedBeat) return cachedBeat;
    const { rhythmId, noteIds, isGrace, dynamicLevel, tremoloSlashCount } = getRecord(pools.beats, 'Beat', beatId);
    pools.countResolvedItems(noteIds.length);
    const beat = {
      durationTicks: isGrace ? 0 : getRecord(pools.ticksByRhythm, 'Rhythm', rhythmId),
      tremoloSlashCount,
      notes: noteIds.filter(isUsedId).map((noteId) => resolveNote(noteId, dynamicLevel)),
    };
    resolvedBeats.set(beatId, beat);
    return beat;
  }

  function resolveVoice(voiceId: string): WrittenVoice {
    if (voiceId === UNUSED_ID) return EMPTY_VOICE;
    const beatIds = getRecord(pools.beatIdsByVoice, 'Voice', voiceId);
    pools.countResolvedItems(Math.max(0, beatIds.length - 1));
    return beatIds.filter(isUsedId).map(resolveBeat);
  }

  function resolveBar(barId: string, precedingBars: WrittenStaff): StaffBar {
    const { voiceIds, simileDistance } = getRecord(pools.bars, 'Bar', barId);
    if (simileDistance > 0) return precedingBars.at(-simileDistance) ?? [];
    pools.countResolvedItems(voiceIds.length);
    return voiceIds.map(resolveVoice);
  }

  pools.countResolvedItems(barIds.length);
  const staff: WrittenStaff = [];
  for (const barId of barIds) {
    if (staff.length % BARS_PER_STEP === 0) yield staff.length / barIds.length;
    staff.push(barId !== undefined && isUsedId(barId) ? resolveBar(barId, staff) : []);
  }
  return staff;
}

function isUsedId(id: string): boolean {
  return id !== UNUSED_ID;
}

function getRecord<Value>(pool: Map<string, Value>, tagName: string, id: string): Value {
  const record = pool.get(id);
  if (record === undefined) throw new ParseError('corrupt', `no ${tagName} element has id "${id}"`);
  return record;
}
