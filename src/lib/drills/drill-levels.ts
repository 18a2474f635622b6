import { type DrumSymbol, KIT_SYMBOLS, RHYTHM_SYMBOLS, TECHNIQUE_SYMBOLS } from '../lessons/drum-symbols';
import { HAND_DRUM_LANES, type LaneId } from '../score/lanes';

/**
 * The unit of reading, and its own id. Its characters divide its length equally.
 *
 * - A rhythm figure is one beat on one drum, in the symbols of `PatternRows`.
 * - A groove figure is two beats under the cymbal: `k` kick, `s` snare, `S` accented snare, `g` ghost note, `-` rest.
 */
export type Figure = string;

export type DrillLevel = {
  title: string;
  text: string;
  bpm: number;
  newSymbols?: DrumSymbol[];
  /** The figures of a line, or of the fills when the level has `grooves`. */
  rhythms: Figure[];
  /** The drums on which `rhythms` are played, from the highest. */
  lanes: readonly LaneId[];
  grooves?: Figure[];
  /** The hi-hat's figure on each beat of a groove. */
  cymbal?: Figure;
};

const QUARTERS = ['x', '-'];
const EIGHTHS = [...QUARTERS, 'xx'];
const OFFBEATS = [...EIGHTHS, '-x'];
const SIXTEENTHS = ['x', 'xx', 'xxxx', 'x-xx', 'xxx-'];
const DOTTED = ['x--x', 'xx--', 'xx-x', '-xxx', '--xx'];
const TRIPLETS = ['x', 'xxx', 'x-x'];

const ROCK_GROOVES = ['k-s-', 'kks-', 'k-sk', '-ks-', 'kksk', 'k-ss'];
const GHOST_GROOVES = ['k-S-', 'kkS-', 'k-Sg', 'kgS-', '-kSg', 'kgSk'];
const SIXTEENTH_GROOVES = ['k-s-', 'k--ks---', 'k---s--k', 'kk--s---', '--kks---', 'k-k-s--s', '-sk-s---', 'k--k--s-'];
const SHUFFLE_GROOVES = ['k--s--', 'k-ks--', 'k--s-k', '--ks--', 'k-ks-k'];

const SNARE: LaneId[] = ['snare'];

/** In the order of `DRILL_LEVEL_LESSON_IDS`. */
export const DRILL_LEVELS: readonly DrillLevel[] = [
  {
    title: 'Quarter notes',
    text: 'Play the hi-hat on each note and stay silent on each rest. Keep counting 1, 2, 3, 4 through both.',
    bpm: 76,
    newSymbols: [RHYTHM_SYMBOLS.quarterRest],
    rhythms: QUARTERS,
    lanes: ['hihat'],
  },
  {
    title: 'Eighth notes',
    text: 'Each beat has one note, two notes or none. Look one beat ahead of your hand.',
    bpm: 70,
    newSymbols: [RHYTHM_SYMBOLS.eighths],
    rhythms: EIGHTHS,
    lanes: ['hihat'],
  },
  {
    title: 'Off-beats',
    text: 'After a small hooked rest, the note falls on the “and”. Say the number, then play.',
    bpm: 70,
    newSymbols: [RHYTHM_SYMBOLS.eighthRest],
    rhythms: OFFBEATS,
    lanes: ['hihat'],
  },
  {
    title: 'Two drums',
    text: 'Now the height of a note matters too. Crosses are hi-hat and round notes are snare.',
    bpm: 72,
    newSymbols: [KIT_SYMBOLS.snare],
    rhythms: OFFBEATS,
    lanes: ['hihat', 'snare'],
  },
  {
    title: 'Sixteenth notes',
    text: 'Read each beat as one shape, like a word. Share the snare between both hands.',
    bpm: 62,
    newSymbols: [RHYTHM_SYMBOLS.sixteenths],
    rhythms: [...SIXTEENTHS, '-'],
    lanes: SNARE,
  },
  {
    title: 'Kick and snare',
    text: 'The kick is in the bottom space and the snare is above it. Watch for notes on the “and”.',
    bpm: 74,
    newSymbols: [KIT_SYMBOLS.kick],
    rhythms: [],
    lanes: [],
    grooves: ROCK_GROOVES,
  },
  {
    title: 'Rock beats',
    text: 'The hi-hat never changes, so let it run and read the kick and snare under it.',
    bpm: 72,
    rhythms: [],
    lanes: [],
    grooves: ROCK_GROOVES,
    cymbal: 'xx',
  },
  {
    title: 'Around the toms',
    text: 'Each bar travels from high drums to low ones. Find the next drum with your eyes before you move.',
    bpm: 66,
    newSymbols: [KIT_SYMBOLS.tom1, KIT_SYMBOLS.tom2, KIT_SYMBOLS.tom3],
    rhythms: [...SIXTEENTHS, '-x'],
    lanes: HAND_DRUM_LANES,
  },
  {
    title: 'Beats with fills',
    text: 'Every fourth bar ends in a fill. Land on the crash and kick together after it.',
    bpm: 70,
    newSymbols: [KIT_SYMBOLS.crash],
    rhythms: SIXTEENTHS,
    lanes: HAND_DRUM_LANES,
    grooves: ROCK_GROOVES,
    cymbal: 'xx',
  },
  {
    title: 'Accents and ghosts',
    text: 'Play the snare loudly under an accent, and barely at all in brackets.',
    bpm: 78,
    newSymbols: [TECHNIQUE_SYMBOLS.ghost],
    rhythms: ['X', 'Xx', 'xX', 'Xxxx', 'X-xx'],
    lanes: SNARE,
    grooves: GHOST_GROOVES,
    cymbal: 'xx',
  },
  {
    title: 'Dots and short rests',
    text: 'Count “1 e and a” on every beat, and find where each note falls in it.',
    bpm: 62,
    newSymbols: [RHYTHM_SYMBOLS.dotted],
    rhythms: ['x', 'xx', '-x', 'x-xx', ...DOTTED],
    lanes: SNARE,
  },
  {
    title: 'Sixteenth grooves',
    text: 'Some kick and snare notes now fall between two hi-hat notes. Keep the hi-hat from following them.',
    bpm: 68,
    rhythms: [],
    lanes: [],
    grooves: SIXTEENTH_GROOVES,
    cymbal: 'xx',
  },
  {
    title: 'Flams in fills',
    text: 'A small note before a large one is a flam. The large note is the one that lands in time.',
    bpm: 76,
    newSymbols: [TECHNIQUE_SYMBOLS.flam],
    rhythms: ['f', 'fx', 'ff', 'f-xx', 'xxxx', 'xx'],
    lanes: HAND_DRUM_LANES,
    grooves: ROCK_GROOVES,
    cymbal: 'xx',
  },
  {
    title: 'Triplets',
    text: 'A small 3 splits the beat in three. Keep the pulse still while the beats around it split in two.',
    bpm: 70,
    newSymbols: [RHYTHM_SYMBOLS.triplets],
    rhythms: [...TRIPLETS, 'xx', '-xx', '-'],
    lanes: SNARE,
  },
  {
    title: 'Shuffles with fills',
    text: 'Everything here comes from triplets. Feel all three notes of each beat, even the silent one.',
    bpm: 76,
    rhythms: TRIPLETS,
    lanes: HAND_DRUM_LANES,
    grooves: SHUFFLE_GROOVES,
    cymbal: 'x-x',
  },
  {
    title: 'The whole kit',
    text: 'Sixteenth grooves, ghost notes and broken fills, as on a real chart. If you slip, keep going and catch the next 1.',
    bpm: 76,
    rhythms: [...SIXTEENTHS, ...DOTTED, 'f', 'fx'],
    lanes: HAND_DRUM_LANES,
    grooves: [...SIXTEENTH_GROOVES, 'k---S--g', '-gk-S---', 'k--kS--g'],
    cymbal: 'xx',
  },
];
