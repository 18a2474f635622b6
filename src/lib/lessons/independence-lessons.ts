import { TECHNIQUE_SYMBOLS } from './drum-symbols';
import type { LessonSource } from './lesson-source';

export const INDEPENDENCE_LESSONS: LessonSource[] = [
  {
    title: 'The walking kick',
    text: 'Independence means that one limb changes while another doesn’t. Keep the hi-hat on the numbers while the second kick moves one eighth later in every bar.',
    bpm: 84,
    barCount: 14,
    coverBarIndex: 2,
    rows: { hihat: 'xxxx', kick: 'xx------ | x-x----- | x--x---- | x---x--- | x----x-- | x-----x- | x------x' },
    backing: {
      chords: 'C Dm Em F G Am G',
      bass: '11====== | 1=1===== | 1==1==== | 1===1=== | 1====1== | 1=====1= | 1======1',
      keys: 'C',
    },
  },
  {
    title: 'The walking snare',
    text: 'Now the ride and the kick stay put. The snare visits the “and” of 1, 2, 3 and 4, one in each bar.',
    bpm: 88,
    barCount: 12,
    coverBarIndex: 1,
    rows: { ride: 'xxxx', snare: '-x------ | ---x---- | -----x-- | -------x', kick: 'x-x-' },
    backing: { chords: 'Gm7 C7 F Dm7', bass: '1=5=', keys: '-C------ | ---C---- | -----C-- | -------C' },
  },
  {
    title: 'Off-beat bell',
    text: 'The diamond is the bell of the ride, and it plays only on the “and”. Keep it there while the kick sometimes lands with it and sometimes doesn’t.',
    bpm: 92,
    barCount: 12,
    rows: { ride: '-b -b -b -b', snare: '-x-x', kick: 'x- -- xx -- | x- -x -x --' },
    newSymbols: [TECHNIQUE_SYMBOLS.rideBell],
    backing: { chords: 'Em7 Em7 Am7 Bm7', bass: '1===11== | 1==1=1==', keys: '-C-C-C-C' },
  },
  {
    title: 'The fourth limb',
    text: 'A cross below the staff is the hi-hat closed with your foot. Step on 2 and 4, with the snare. It isn’t scored, so on touch pads just tap your foot.',
    bpm: 92,
    barCount: 12,
    rows: { ride: 'xx xx xx xx', hihat: '-p-p', snare: '-x-x', kick: 'x-x- | x- -x x- --' },
    newSymbols: [TECHNIQUE_SYMBOLS.pedalHihat],
    backing: { chords: 'D F#m G A', bass: '1===5=== | 1==15===', keys: '15851585' },
  },
  {
    title: 'Three against two',
    text: 'The ride plays three even notes in each bar while the kick plays two. Together they say “not dif-fi-cult”: both, ride, kick, ride.',
    bpm: 96,
    barCount: 16,
    meter: { numerator: 3, denominator: 4 },
    rows: { ride: 'xxx', kick: 'xx' },
    backing: { chords: 'Am Am F F C C G G', bass: '15', keys: 'CCC' },
  },
  {
    title: 'Steady foot, free hand',
    text: 'The kick repeats three, three, two from start to finish. Put it on autopilot, and read a new snare rhythm over it in each of the eight bars.',
    bpm: 88,
    barCount: 8,
    coverBarIndex: 4,
    hidesCounts: true,
    rows: {
      snare: 'xxxx | -x-x | xx x- xx x- | -x -x -x -x | x- -x -x x- | -- xx -- xx | xx -x x- -x | xx xx xx x-',
      kick: 'x- -x -- x-',
    },
    backing: { chords: 'Cm Fm G7 Cm', bass: '1==3==5=', keys: 'C' },
  },
];
