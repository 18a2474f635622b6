import { getBeatRhythm, getGraceChords } from './beat-rhythm';
import {
  type BeatSpan,
  getBeatSpans,
  getNoteVoice,
  getQuarterBpm,
  type Groove,
  type GrooveBar,
  type GrooveNote,
  QUARTER_TICKS,
} from './groove';
import { buildDrumNotes } from '../formats/written/build-drum-notes';
import { buildTimeline } from '../formats/written/build-timeline';
import {
  DEFAULT_DYNAMIC_LEVEL,
  type MasterBar,
  SWING_BY_FEEL,
  TICKS_PER_QUARTER,
  type WrittenNote,
  type WrittenScore,
  type WrittenTrack,
  type WrittenVoice,
} from '../formats/written/written-score';
import { GENERAL_MIDI_NOTES } from '../score/general-midi';
import type { Score } from '../score/score';
import { runTask } from '../task';

const TICK_SCALE = TICKS_PER_QUARTER / QUARTER_TICKS;
const SWING_FEELS = { eighths: 'Triplet8th', sixteenths: 'Triplet16th' };
const PART_NAME = 'Drums';

/** An edit replaces one bar, so the others keep their voices. */
const voicesByBar = new WeakMap<GrooveBar, WrittenVoice>();

/** Uses the conversion of the file readers, so that a groove sounds the same in the editor as from its file. */
export function buildGrooveScore(groove: Groove): Score {
  const spans = getBeatSpans(groove.meter);
  const staff = groove.bars.map((bar) => {
    const voice = voicesByBar.get(bar) ?? buildVoice(bar, spans);
    voicesByBar.set(bar, voice);
    return [voice];
  });
  const track: WrittenTrack = { name: PART_NAME, isPercussion: true, programs: [], volumes: [], staves: [staff] };
  const masterBar: MasterBar = {
    ...groove.meter,
    isRepeatStart: false,
    passCount: 0,
    endingMask: 0,
    directions: [],
    section: '',
    swing: groove.swing ? SWING_BY_FEEL.get(SWING_FEELS[groove.swing]) : undefined,
    endsWithDoubleBar: false,
  };
  const writtenScore: WrittenScore = {
    title: groove.title,
    artist: '',
    hasPickupBar: false,
    conventions: 'standard',
    tempos: [{ barPosition: 0, value: getQuarterBpm(groove) }],
    masterBars: groove.bars.map(() => masterBar),
    tracks: [track],
  };
  const timeline = runTask(buildTimeline(writtenScore, [...groove.bars.keys()]));
  const { notes } = runTask(buildDrumNotes(track, timeline));
  const drumParts = [{ name: PART_NAME, notes }];
  return { ...timeline.tempoMap, title: groove.title, offsetMs: 0, bars: timeline.bars, drumParts, backingTracks: [] };
}

function buildVoice(bar: GrooveBar, spans: readonly BeatSpan[]): WrittenVoice {
  const voice: WrittenVoice = [];
  const addBeat = (notes: readonly GrooveNote[], ticks: number): void => {
    voice.push({ durationTicks: ticks * TICK_SCALE, tremoloSlashCount: 0, notes: notes.map(convertNote) });
  };
  let restTicks = 0;
  for (const { notes, durationTicks } of bar.flatMap((beat, index) => getBeatRhythm(beat, spans[index]).events)) {
    if (notes.length === 0) {
      restTicks += durationTicks;
      continue;
    }
    if (restTicks > 0) addBeat([], restTicks);
    restTicks = 0;
    for (const graceNotes of getGraceChords(notes)) addBeat(graceNotes, 0);
    addBeat(notes, durationTicks);
  }
  return voice;
}

function convertNote(note: GrooveNote): WrittenNote {
  return {
    key: GENERAL_MIDI_NOTES[getNoteVoice(note)],
    stringIndex: undefined,
    dynamicLevel: DEFAULT_DYNAMIC_LEVEL,
    isTied: false,
    isGhost: note.dynamic === 'ghost',
    isAccented: note.dynamic === 'accent',
    isStaccato: false,
    isDead: false,
    isPalmMuted: false,
    isLetRing: false,
    isBuzz: note.ornament === 'buzz',
    hand: note.hand,
  };
}
