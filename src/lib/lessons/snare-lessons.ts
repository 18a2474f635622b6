import { KIT_SYMBOLS, RHYTHM_SYMBOLS } from './drum-symbols';
import type { LessonSource } from './lesson-source';

export const SNARE_LESSONS: LessonSource[] = [
  {
    title: 'Meet the snare',
    text: 'Round notes are drums, and the snare lives in the second space from the top. Play it with your other hand.',
    bpm: 66,
    barCount: 6,
    rows: { snare: 'x- x- x- x- | xx xx x- --' },
    newSymbols: [KIT_SYMBOLS.snare],
  },
  {
    title: 'Taking turns',
    text: 'The height of a note tells you what to hit. Crosses on top are hi-hat and round notes are snare, one hand for each.',
    bpm: 70,
    barCount: 8,
    rows: { hihat: 'xx-- | xxx-', snare: '--xx | ---x' },
  },
  {
    title: 'The backbeat',
    text: 'A snare on beats 2 and 4 is called the backbeat. It’s where a crowd claps, and nearly every pop song has one.',
    bpm: 80,
    barCount: 8,
    rows: { hihat: 'x-x-', snare: '-x-x' },
  },
  {
    title: 'Two hands together',
    text: 'Notes on the same stem are played at the same moment. Keep the hi-hat on every beat and let the snare join it on 2 and 4.',
    bpm: 66,
    barCount: 6,
    rows: { hihat: 'xxxx', snare: '-x-x' },
  },
  {
    title: 'Eighths with a backbeat',
    text: 'Double the hi-hat to eighth notes while the snare stays on 2 and 4. This is what your hands do in most rock beats.',
    bpm: 60,
    barCount: 6,
    rows: { hihat: 'xx xx xx xx', snare: '-- x- -- x-' },
  },
  {
    title: 'Sixteenth notes',
    text: 'Two beams mean sixteenth notes, four to each beat. Count “1 e and a” and share the snare between both hands.',
    bpm: 60,
    barCount: 4,
    rows: { snare: 'xxxx x--- xxxx x---' },
    newSymbols: [RHYTHM_SYMBOLS.sixteenths],
  },
  {
    title: 'Eighths and sixteenths',
    text: 'One beat can hold both kinds of note. Count the beams on each stem: one beam is long and two are short, like a gallop.',
    bpm: 60,
    barCount: 4,
    rows: { snare: 'x-xx x--- x-xx x--- | xxx- x--- xxx- x---' },
  },
  {
    title: 'An extra snare',
    text: 'The snare can land between beats too. Keep the hi-hat steady, and catch the extra note on the last “and” of every second bar.',
    bpm: 70,
    barCount: 6,
    coverBarIndex: 1,
    rows: { hihat: 'xx xx xx xx', snare: '-- x- -- x- | -- x- -- xx' },
  },
];
