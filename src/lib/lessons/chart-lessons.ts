import { REPEAT_SYMBOLS } from './drum-symbols';
import type { LessonSource } from './lesson-source';

export const CHART_LESSONS: LessonSource[] = [
  {
    title: 'Repeat signs',
    text: 'Two dots beside a thick bar line are a repeat sign. At the closing one, jump back to the opening one and play those bars once more, then carry on.',
    bpm: 88,
    form: '[ | ] | [ | ]',
    rows: {
      hihat: 'xxxx | xxxx | - | -',
      ride: '- | - | xxxx | xxxx',
      snare: '-x-x',
      kick: 'x-x- | x---xx-- | x--xx--- | xx--xx--',
    },
    newSymbols: [REPEAT_SYMBOLS.repeatSigns],
    backing: { chords: 'G C G C Em D Em D', bass: '1===1=5=', keys: 'C=C=' },
  },
  {
    title: 'Bar repeats',
    text: 'A slash between two dots means “play the last bar again”. Use those bars to look ahead, because the next written one is different.',
    bpm: 96,
    form: ' | % | % | | | % | % | ',
    rows: {
      hihat: 'xxxx | xxxx | xxxx | xx--',
      snare: '-x-x | -x-x | -x-x | --x-xxx-',
      kick: 'x-x- | x-x- | x-x- | x | x--xx--- | x--xx--- | x--xx--- | x',
    },
    newSymbols: [REPEAT_SYMBOLS.barRepeat],
    backing: { chords: 'D D G A Bm Bm G A', bass: '11111111', keys: 'C' },
  },
  {
    title: 'First and second endings',
    text: 'Play the bar under bracket 1 and go back to the repeat sign. The second time, skip that bar and play the one under bracket 2.',
    bpm: 88,
    coverBarIndex: 3,
    form: '[ | | | 1. ] | 2. | ',
    rows: {
      crash: '- | - | - | - | - | x',
      hihat: 'xxxx | xxxx | xxxx | xx-- | - | -',
      snare: '-x-x | -x-x | -x-x | --x-xxx- | xxxx---- | -',
      tom3: '- | - | - | - | ----xxx- | -',
      kick: 'x-x- | x---xx-- | x-x- | x | - | x',
    },
    newSymbols: [REPEAT_SYMBOLS.endings],
    backing: { chords: 'C Am F G C Am F G C', bass: '1===1=5=', keys: 'C' },
  },
  {
    title: 'The whole chart',
    text: 'This is how a song looks on a music stand: a verse with bar repeats, then a chorus with two endings. As each repeat sign comes up, know where you are jumping to.',
    bpm: 100,
    hidesCounts: true,
    form: '[ Verse | % | % | ] | [ Chorus | | % | 1. ] | 2. | ',
    rows: {
      crash: '- | - | - | - | x | - | - | - | - | x',
      hihat: 'xxxxxxxx | xxxxxxxx | xxxxxxxx | xxx----- | - | - | - | - | - | -',
      ride: '- | - | - | - | -xxx | xxxx | xxxx | xx-- | - | -',
      snare: '-x-x | -x-x | -x-x | --x-xxx- | -x-x | -x-x | -x-x | -xff | xxx--------- | -',
      tom1: '- | - | - | - | - | - | - | - | ---xxx------ | -',
      tom3: '- | - | - | - | - | - | - | - | ------xxxx-- | -',
      kick: 'x---xx-- | x---xx-- | x---xx-- | x | x--xx--- | x--x-x-- | x--x-x-- | x | - | x',
    },
    backing: { chords: 'Em C G D Em C G D C G Am D C G Am D G', bass: '1==11=5=', keys: 'C' },
  },
];
