import type { LessonSource } from './lesson-source';

export const SIXTEENTH_LESSONS: LessonSource[] = [
  {
    title: 'Two hands on the hi-hat',
    text: 'Alternate your hands in sixteenths on the hi-hat. On 2 and 4 your leading hand moves across to the snare, so the flow never stops.',
    bpm: 64,
    barCount: 8,
    rows: { hihat: 'xxxx -xxx xxxx -xxx', snare: '-x-x', kick: 'x-x-' },
    backing: { chords: 'Fm7 Bbm7 Eb Ab', bass: '1==81==8', keys: 'C' },
  },
  {
    title: 'The kick on “a”',
    text: 'The second kick lands on the “a” of 2, between two hi-hat notes. Hear it as a skip into beat 3.',
    bpm: 70,
    barCount: 8,
    rows: { hihat: 'xx xx xx xx', snare: '-x-x', kick: 'x--- ---x x--- ----' },
    backing: { chords: 'C Em F G', bass: '1=== ===1 1=== ====', keys: 'C=C=' },
  },
  {
    title: 'The kick on “e”',
    text: 'Two quick kicks start beats 1 and 3. The first lands with the hi-hat, and the second lands alone on the “e”.',
    bpm: 68,
    barCount: 8,
    rows: { hihat: 'xx xx xx xx', snare: '-x-x', kick: 'xx-- ---- xx-- ----' },
    backing: { chords: 'Em Em G A', bass: '11== ---- 11== ----', keys: '-P-P' },
  },
  {
    title: 'A snare that skips',
    text: 'Add the snare on the “a” of 2 and the “e” of 3, either side of one hi-hat note. This skip is in hundreds of breakbeats.',
    bpm: 70,
    barCount: 8,
    rows: { hihat: 'xx xx xx xx', snare: '---- x--x -x-- x---', kick: 'xx -- -x --' },
    backing: { chords: 'Gm7 C7', bass: '11===1=7', keys: 'C===-C--' },
  },
  {
    title: 'The galloping hi-hat',
    text: 'The hi-hat plays “1, and a” on every beat. Keep the two short notes light so that the next number lands on time.',
    bpm: 70,
    barCount: 8,
    rows: { hihat: 'x-xx x-xx x-xx x-xx', snare: '-x-x', kick: 'x-x- | x- -- xx --' },
    backing: { chords: 'Dm Bb F C', bass: '1=11 1=11 1=11 1=11', keys: 'C' },
  },
  {
    title: 'In the pocket',
    text: 'Each of these four bars puts a sixteenth somewhere new. Hold the hi-hat steady and read the kick and snare against it.',
    bpm: 72,
    barCount: 12,
    coverBarIndex: 2,
    hidesCounts: true,
    rows: {
      hihat: 'xx xx xx xx',
      snare: '-x-x | -x-x | ---- x--x -x-- x--- | ---- x--- ---- x--x',
      kick: 'x--x ---- x--- ---- | xx-- ---x --x- ---- | xx -- -x -- | x--x ---- --xx ----',
    },
    backing: {
      chords: 'Am7 D7 Am7 E7',
      bass: '1==1 ==== 1=== ==== | 11== ===1 ==1= ==== | 11===1== | 1==1 ==== ==57 ====',
      keys: '-C-C',
    },
  },
];
