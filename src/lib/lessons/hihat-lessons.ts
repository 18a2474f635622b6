import { KIT_SYMBOLS, RHYTHM_SYMBOLS } from './drum-symbols';
import type { LessonSource } from './lesson-source';

export const HIHAT_LESSONS: LessonSource[] = [
  {
    title: 'Meet the staff',
    text: 'Drum music sits on five lines called the staff, and each × on top means hi-hat. Press play, wait for four clicks, then hit it as the marker reaches each note.',
    bpm: 60,
    barCount: 6,
    rows: { hihat: 'xxxx' },
    newSymbols: [KIT_SYMBOLS.hihat],
  },
  {
    title: 'Feel the pulse',
    text: 'The steady click is the pulse, and it goes on when you stop. Count 1, 2, 3, 4 out loud and play the hi-hat on the first three. The squiggle on 4 is a rest: one silent beat.',
    bpm: 66,
    barCount: 8,
    rows: { hihat: 'xxx-' },
    newSymbols: [RHYTHM_SYMBOLS.quarterRest],
  },
  {
    title: 'Quarter notes',
    text: 'A note with a plain stem is a quarter note, and it lasts one beat. The 4/4 sign says that the notes and rests of each bar add up to four, so start again from 1 at every bar line.',
    bpm: 80,
    barCount: 8,
    rows: { hihat: 'x-x- | xxxx' },
    newSymbols: [RHYTHM_SYMBOLS.quarters],
  },
  {
    title: 'Rests',
    text: 'A rest can fall on any beat, even on 1. Keep counting through it, and come back in on the next hi-hat.',
    bpm: 70,
    barCount: 8,
    coverBarIndex: 2,
    rows: { hihat: 'xx-x | x-xx | -xxx | xxx-' },
  },
  {
    title: 'Eighth notes',
    text: 'Notes joined by one beam are eighth notes, two to each beat. Count “1 and 2 and” and play the hi-hat on every word.',
    bpm: 60,
    barCount: 4,
    rows: { hihat: 'xx xx xx xx' },
    newSymbols: [RHYTHM_SYMBOLS.eighths],
  },
  {
    title: 'Quarters and eighths',
    text: 'Now mix the two. The pulse never changes, so look one beat ahead to see whether it gets one note or two.',
    bpm: 66,
    barCount: 6,
    rows: { hihat: 'x- x- xx xx | xx x- xx x-' },
  },
  {
    title: 'Off-beats',
    text: 'The small hooked rest lasts half a beat. Stay silent on the click and play the hi-hat on each “and”, halfway between clicks.',
    bpm: 60,
    barCount: 6,
    rows: { hihat: 'xx xx -x -x | -x -x -x -x' },
    newSymbols: [RHYTHM_SYMBOLS.eighthRest],
  },
  {
    title: 'Read a whole line',
    text: 'Every bar here is different, so memory won’t help. Keep your eyes a little ahead of your hand, as you do when you read aloud.',
    bpm: 70,
    barCount: 8,
    coverBarIndex: 2,
    rows: {
      hihat:
        'x- x- xx x- | xx xx x- -- | x- -x -x x- | xx x- -- x- | x- xx -- xx | -x x- xx x- | xx -x x- x- | x- xx x- --',
    },
  },
];
