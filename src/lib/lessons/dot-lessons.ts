import { RHYTHM_SYMBOLS } from './drum-symbols';
import type { LessonSource } from './lesson-source';

export const DOT_LESSONS: LessonSource[] = [
  {
    title: 'Dotted eighths',
    text: 'A dot makes a note half as long again, so a dotted eighth lasts three sixteenths. The short note after it falls on the “a”, just before the next beat.',
    bpm: 66,
    barCount: 8,
    rows: { snare: 'x--x x--- x--x x--- | x--x x--x x-x- x---' },
    newSymbols: [RHYTHM_SYMBOLS.dotted],
    backing: { chords: 'C G', bass: '1515', keys: 'C=C=' },
  },
  {
    title: 'Short, then long',
    text: 'Turn the pair around and the short note comes first. Play “1 e” as a quick snap, then wait out the rest of the beat.',
    bpm: 66,
    barCount: 8,
    rows: { snare: 'xx-- x--- xx-- x--- | xx-- xx-- x-x- x---' },
    backing: { chords: 'D G D A', bass: '1=5=', keys: 'CCCC' },
  },
  {
    title: 'Sixteenth rests',
    text: 'A rest with two hooks lasts one sixteenth. In one bar the kick fills the gap before “e and a” on the snare. In the next, feel that same gap in silence.',
    bpm: 62,
    barCount: 8,
    coverBarIndex: 1,
    rows: { snare: '-xxx x--- -xxx x---', kick: 'x-x- | -' },
    newSymbols: [RHYTHM_SYMBOLS.sixteenthRest],
    backing: { chords: 'Am Am Dm E', bass: '1=1=', keys: 'C-C-' },
  },
  {
    title: 'Short, long, short',
    text: 'An eighth between two sixteenths is counted “1 e, a”. Think of four even sixteenths and leave out the “and”.',
    bpm: 64,
    barCount: 8,
    rows: { snare: 'xxxx xx-x x--- x--- | xx-x x-x- xx-x x---' },
    coverBarIndex: 1,
    backing: { chords: 'F Bb C7 F', bass: '1515', keys: '-C-C-C-C' },
  },
  {
    title: 'Half and whole rests',
    text: 'A block that sits on a line is two beats of silence, and one that hangs from a line is a whole bar. Count through each, and come back exactly on 1.',
    bpm: 96,
    barCount: 12,
    coverBarIndex: 1,
    hidesCounts: true,
    rows: {
      hihat: 'xxxx | xx-- | xxxx | - | xxxx | xx--',
      snare: '-x-x | -x-- | -x-x | - | -x-x | -x--',
      kick: 'x-x- | x | x-x- | - | x-x- | x',
    },
    newSymbols: [RHYTHM_SYMBOLS.halfRest, RHYTHM_SYMBOLS.wholeRest],
    backing: {
      chords: 'E E A A E B',
      bass: '11111111 | 1111---- | 11111111 | - | 11111111 | 1111----',
      keys: 'P | P- | P | - | P | P-',
    },
  },
  {
    title: 'Dotted quarters',
    text: 'A dotted quarter lasts a beat and a half. Hold it through the next number, and play the short note on the “and”.',
    bpm: 88,
    barCount: 8,
    rows: { snare: 'x= =x x- x- | x= =x x= =x' },
    backing: { chords: 'G Em C D', bass: '1==51=1= | 1==51==5', keys: 'C=C=' },
  },
  {
    title: 'Ties',
    text: 'A curved line ties two notes into one long one, even across a bar line. Play the first and only count the second.',
    bpm: 84,
    barCount: 8,
    rows: { snare: 'x- xx == x- | x- xx =x x- | x- x- x- xx | == x- xx x-' },
    newSymbols: [RHYTHM_SYMBOLS.tie],
    backing: { chords: 'F Dm Bb C', bass: '1111', keys: 'C==C==== | C==C==== | C======C | --C=C=C=' },
  },
  {
    title: 'The snare étude',
    text: 'Dots, rests and ties all meet in this short solo. Count every beat out loud, most of all the ones you don’t play.',
    bpm: 70,
    barCount: 8,
    hidesCounts: true,
    rows: {
      snare:
        'x--x x--- xx-- x--- | x= =x xx x- | -xxx x--- xx-x x--- | xx x- -- -- | x- xx == x- | x--x x--x xx-x x--- | x- xx x- xx | ==== -xxx x-x- x---',
    },
    backing: { chords: 'Dm Gm A7 Dm Bb Gm A7 Dm', bass: '1515', keys: 'C=C=' },
  },
];
