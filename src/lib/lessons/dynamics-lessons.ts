import { TECHNIQUE_SYMBOLS } from './drum-symbols';
import type { LessonSource } from './lesson-source';

export const DYNAMICS_LESSONS: LessonSource[] = [
  {
    title: 'Accents',
    text: 'The wedge above a note is an accent: start that stroke higher so it sounds louder. Keep the other snare notes low. The score only counts timing, so let your ears judge the volume.',
    bpm: 84,
    barCount: 8,
    rows: { snare: 'Xx xx Xx xx | Xx Xx Xx Xx' },
    newSymbols: [TECHNIQUE_SYMBOLS.accent],
    backing: { chords: 'Em Em C D', bass: '1=1= | 1111', keys: 'C=C= | CCCC' },
  },
  {
    title: 'Three, three, two',
    text: 'Accents can regroup even notes into a new rhythm. These fall on 1, the “and” of 2, and 4, and the kick joins each one.',
    bpm: 88,
    barCount: 8,
    rows: { snare: 'Xx xX xx Xx', kick: 'x- -x -- x-' },
    backing: { chords: 'Am F Dm E', bass: '1==1==5=', keys: 'C==C==C=' },
  },
  {
    title: 'Accents on the hi-hat',
    text: 'Lean into the hi-hat on each number and just tap the “and”. One down-and-up motion of the wrist plays both.',
    bpm: 96,
    barCount: 12,
    rows: { hihat: 'Xx Xx Xx Xx', snare: '-x-x', kick: 'x- -- xx -- | x- -- x- -x' },
    backing: { chords: 'A E F#m D', bass: '11111111', keys: 'PPPP' },
  },
  {
    title: 'Ghost notes',
    text: 'A note in brackets is a ghost note, felt more than heard. Drop the stick from a finger’s width above the snare, and keep 2 and 4 loud.',
    bpm: 84,
    barCount: 8,
    rows: { hihat: 'xx xx xx xx', snare: '-- X- -g X- | -- X- -- Xg', kick: 'x-x-' },
    newSymbols: [TECHNIQUE_SYMBOLS.ghost],
    backing: { chords: 'Dm7 Dm7 Gm7 A7', bass: '1===1=57', keys: '-C-C' },
  },
  {
    title: 'Ghosts in the gaps',
    text: 'These ghost notes slip in between two hi-hat notes, on the “a” of 2 and of 4. Each one leads softly into the kick.',
    bpm: 70,
    barCount: 8,
    rows: { hihat: 'xx xx xx xx', snare: '---- X--g ---- X--g', kick: 'x- -- xx --' },
    backing: { chords: 'Em7 A7', bass: '1===11=7', keys: 'C==-C==-' },
  },
  {
    title: 'Loud and soft',
    text: 'Three bars of ghost notes lead to a bar of accents on the snare. Make the gap between your loudest and softest notes as wide as you can.',
    bpm: 72,
    barCount: 12,
    coverBarIndex: 3,
    hidesCounts: true,
    rows: {
      hihat: 'Xx Xx Xx Xx | Xx Xx Xx Xx | Xx Xx Xx Xx | -',
      snare: '-- X- -g X- | ---- X--g ---- X--- | -g X- -- Xg | Xxxx xxXx xxxx X---',
      kick: 'x-x- | x- -- xx -- | x- -x x- -- | x',
    },
    backing: {
      chords: 'Bm7 Em7 G F#7',
      bass: '1===1=== | 1===11== | 1==11=== | 1==1==1=',
      keys: 'C | C | C | C==C==C=',
    },
  },
];
