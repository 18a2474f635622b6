import { buildChartScore } from './chart-form';
import { createPercussionTracks, OTHER_PERCUSSION_NAME } from '../score/drum-backing';
import { COWBELL_PITCH } from '../score/general-midi';
import type { LaneId } from '../score/lanes';
import { buildPatternScore } from '../score/pattern';
import type { Articulation, Score } from '../score/score';

export type DrumSymbol = {
  name: string;
  description: string;
  /** The pad that plays the example. */
  lane: LaneId;
  /** Selects one of the instruments that share `lane`. */
  articulation?: Articulation;
  /** Set for an instrument without a pad, which replaces `lane`: its General MIDI note. */
  percussionPitch?: number;
  /** The example in pattern format. */
  row: string;
  /** Set for a rhythm symbol: the example fills this many beats and shows its rests. */
  beatCount?: number;
  /** The repeat marks of the bars of `row`, in the format of `buildChartScore`. */
  form?: string;
};

export const KIT_SYMBOLS = {
  hihat: { name: 'Hi-hat', description: 'A cross above the top line', lane: 'hihat', row: 'x---' },
  snare: { name: 'Snare', description: 'Second space from the top', lane: 'snare', row: 'x---' },
  kick: { name: 'Kick', description: 'The bottom space', lane: 'kick', row: 'x---' },
  crash: { name: 'Crash', description: 'A cross on its own short line', lane: 'crash', row: 'x---' },
  ride: { name: 'Ride', description: 'A cross on the top line', lane: 'ride', row: 'x---' },
  tom1: { name: 'Tom 1', description: 'The top space', lane: 'tom1', row: 'x---' },
  tom2: { name: 'Tom 2', description: 'Second line from the top', lane: 'tom2', row: 'x---' },
  tom3: { name: 'Tom 3', description: 'Second space from the bottom', lane: 'tom3', row: 'x---' },
} satisfies Record<string, DrumSymbol>;

export const EXTRA_INSTRUMENT_SYMBOLS = {
  secondCrash: {
    name: 'Second crash',
    description: 'A heavy cross above the crash',
    lane: 'crash',
    articulation: 'secondCrash',
    row: 'x---',
  },
  china: { name: 'China', description: 'A cross in a circle', lane: 'crash', articulation: 'china', row: 'x---' },
  splash: { name: 'Splash', description: 'A hollow diamond', lane: 'crash', articulation: 'splash', row: 'x---' },
  cowbell: {
    name: 'Cowbell',
    description: 'A triangle: the app plays it',
    lane: 'tom1',
    percussionPitch: COWBELL_PITCH,
    row: 'x---',
  },
} satisfies Record<string, DrumSymbol>;

export const TECHNIQUE_SYMBOLS = {
  openHihat: { name: 'Open hi-hat', description: 'A circle above: lift your foot', lane: 'hihat', row: 'o---' },
  pedalHihat: { name: 'Hi-hat pedal', description: 'Close it with your foot', lane: 'hihat', row: 'p---' },
  sideStick: { name: 'Side stick', description: 'Click the stick on the rim', lane: 'snare', row: 's---' },
  rideBell: { name: 'Ride bell', description: 'The dome of the ride', lane: 'ride', row: 'b---' },
  accent: { name: 'Accent', description: 'Play this note louder', lane: 'snare', row: 'X---' },
  ghost: { name: 'Ghost note', description: 'Play this note very softly', lane: 'snare', row: 'g---' },
  flam: { name: 'Flam', description: 'A soft stroke just before', lane: 'snare', row: 'f---' },
  drag: { name: 'Drag', description: 'Two soft strokes just before', lane: 'snare', row: 'd---' },
  roll: { name: 'Roll', description: 'Fill the note with fast strokes', lane: 'snare', row: 'r---' },
  buzz: { name: 'Buzz', description: 'Press the stick so it bounces', lane: 'snare', row: 'z---' },
} satisfies Record<string, DrumSymbol>;

export const RHYTHM_SYMBOLS = {
  quarters: { name: 'Quarter notes', description: 'One to a beat', lane: 'hihat', row: 'xx', beatCount: 2 },
  eighths: { name: 'Eighth notes', description: 'One beam: two to a beat', lane: 'hihat', row: 'xx', beatCount: 1 },
  sixteenths: {
    name: 'Sixteenth notes',
    description: 'Two beams: four to a beat',
    lane: 'snare',
    row: 'xxxx',
    beatCount: 1,
  },
  triplets: { name: 'Triplets', description: 'Three even notes to a beat', lane: 'hihat', row: 'xxx', beatCount: 1 },
  dotted: { name: 'Dotted note', description: 'A dot adds half the length', lane: 'snare', row: 'x--x', beatCount: 1 },
  quarterRest: { name: 'Quarter rest', description: 'One beat of silence', lane: 'hihat', row: 'x-', beatCount: 2 },
  eighthRest: { name: 'Eighth rest', description: 'Half a beat of silence', lane: 'hihat', row: '-x', beatCount: 1 },
  sixteenthRest: {
    name: 'Sixteenth rest',
    description: 'A quarter of a beat of silence',
    lane: 'snare',
    row: '-xxx',
    beatCount: 1,
  },
  halfNote: {
    name: 'Half note',
    description: 'A hollow head lasts two beats',
    lane: 'snare',
    row: 'x=x',
    beatCount: 3,
  },
  tie: { name: 'Tie', description: 'Play only the first of the two', lane: 'snare', row: '-x=x', beatCount: 2 },
  halfRest: { name: 'Half rest', description: 'Two beats of silence', lane: 'hihat', row: 'xx--', beatCount: 4 },
  wholeRest: { name: 'Whole rest', description: 'A whole bar of silence', lane: 'hihat', row: 'x|-', beatCount: 1 },
} satisfies Record<string, DrumSymbol>;

export const REPEAT_SYMBOLS = {
  repeatSigns: {
    name: 'Repeat signs',
    description: 'Play what is between them twice',
    lane: 'snare',
    row: 'xx',
    beatCount: 2,
    form: '[ ]',
  },
  barRepeat: {
    name: 'Bar repeat',
    description: 'Play the bar before it again',
    lane: 'snare',
    row: 'xx|xx',
    beatCount: 1,
    form: '| %',
  },
  endings: {
    name: 'Endings',
    description: 'Take 1 first, then 2 on the repeat',
    lane: 'snare',
    row: 'x|x|xx',
    beatCount: 1,
    form: '| 1. ] | 2.',
  },
} satisfies Record<string, DrumSymbol>;

export function buildSymbolScore(symbol: DrumSymbol): Score {
  const { lane, articulation, percussionPitch: pitch, row, beatCount = 4, form } = symbol;
  const pattern = { bpm: 80, rows: { [lane]: row }, meter: { numerator: beatCount, denominator: 4 } };
  const score = form ? buildChartScore(pattern, form) : buildPatternScore(pattern);
  const [part] = score.drumParts;
  if (articulation)
    return { ...score, drumParts: [{ ...part, notes: part.notes.map((note) => ({ ...note, articulation })) }] };
  if (pitch === undefined) return score;
  const percussionNotes = part.notes.map(({ timeMs, tick, velocity, bar }) => ({ timeMs, tick, velocity, bar, pitch }));
  const backingTracks = createPercussionTracks(OTHER_PERCUSSION_NAME, percussionNotes);
  return { ...score, drumParts: [{ ...part, notes: [], percussionNotes }], backingTracks };
}
