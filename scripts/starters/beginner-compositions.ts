import { type Composition, createEnding } from './composition';

const BASIC_ROCK = { hihat: 'xxxxxxxx', snare: '-x-x', kick: 'x-x-' };

export const FIRST_LIGHT: Composition = {
  title: 'First Light',
  description: 'Easy rock',
  slug: 'first-light',
  bpm: 80,
  instruments: [
    { name: 'Bass', program: 33, lowestPitch: 31, velocity: 96 },
    { name: 'Guitar', program: 25, lowestPitch: 48, velocity: 72 },
    { name: 'Keys', program: 0, lowestPitch: 57, velocity: 68 },
  ],
  sections: [
    {
      name: 'Intro',
      chords: 'G C G D',
      groove: { hihat: 'xxxx', kick: 'x---' },
      figures: { Bass: '1', Guitar: '15851585' },
    },
    {
      name: 'Verse',
      chords: 'G Em C D G Em C D',
      groove: { ...BASIC_ROCK, hihat: 'xxxx' },
      fill: { hihat: 'xx--', snare: '--x-xxxx', kick: 'x---' },
      figures: { Bass: '1=1=', Guitar: '15851585', Keys: 'C' },
    },
    {
      name: 'Chorus',
      chords: 'C G D Em C G D D',
      hasCrash: true,
      groove: BASIC_ROCK,
      fill: { snare: 'xxxx----', tom1: '----xx--', tom3: '------xx' },
      figures: { Bass: '1==11=5=', Guitar: 'C=CC=CCC', Keys: 'CCCC' },
    },
    createEnding('G'),
  ],
};

const SIX_EIGHT = { hihat: 'xxxxxx', snare: '---x--', kick: 'x-----|x----x' };

export const SLOW_TIDE: Composition = {
  title: 'Slow Tide',
  description: 'Easy ballad',
  slug: 'slow-tide',
  bpm: 78,
  meter: { numerator: 6, denominator: 8 },
  instruments: [
    { name: 'Bass', program: 33, lowestPitch: 29, velocity: 92 },
    { name: 'Guitar', program: 27, lowestPitch: 52, velocity: 76 },
    { name: 'Keys', program: 48, lowestPitch: 57, velocity: 60 },
  ],
  sections: [
    {
      name: 'Intro',
      chords: 'C Am F G',
      groove: { ...SIX_EIGHT, snare: '---s--' },
      figures: { Bass: '1', Guitar: '135853' },
    },
    {
      name: 'Verse',
      chords: 'C Em F C Am Em F G',
      groove: SIX_EIGHT,
      fill: { hihat: 'xxx---', kick: 'x-----', snare: '---x--', tom1: '----x-', tom3: '-----x' },
      figures: { Bass: '1====1|1==5=1', Guitar: '135853' },
    },
    {
      name: 'Chorus',
      chords: 'F G C Am F Fm C G',
      hasCrash: true,
      groove: { ride: 'xxxxxx', snare: '---x--', kick: 'x-x---|x-x--x' },
      fill: { snare: 'x-xxx-------', tom1: '------x-----', tom2: '--------x---', tom3: '----------x-' },
      figures: { Bass: '1=15==', Guitar: '135853', Keys: 'C' },
    },
    createEnding('C'),
  ],
};

const NIGHT_DRIVE_FILL = {
  hihat: 'xx------',
  kick: 'x-------',
  snare: '----xxxx--------',
  tom1: '--------xx------',
  tom2: '----------xx----',
  tom3: '------------x-x-',
};
const NIGHT_DRIVE_CHORUS = {
  chords: 'F G Am C F G Am Am',
  hasCrash: true,
  groove: { ride: 'xxxxxxxx', snare: '-x-x', kick: 'x--xx---|x---xx--' },
  fill: NIGHT_DRIVE_FILL,
  figures: { Bass: '11811181', Guitar: 'P==P==P=', Keys: 'C', Lead: '5==3=-35|5==3=1=-|3==1=-13|1====---' },
};

export const NIGHT_DRIVE: Composition = {
  title: 'Night Drive',
  description: 'Medium pop rock',
  slug: 'night-drive',
  bpm: 112,
  instruments: [
    { name: 'Bass', program: 34, lowestPitch: 29, velocity: 100 },
    { name: 'Guitar', program: 29, lowestPitch: 41, velocity: 66 },
    { name: 'Keys', program: 50, lowestPitch: 57, velocity: 62 },
    { name: 'Lead', program: 4, lowestPitch: 65, velocity: 92 },
  ],
  sections: [
    {
      name: 'Intro',
      chords: 'Am Am F G',
      groove: { hihat: 'xxxxxxxx', kick: 'xxxx' },
      fill: { hihat: 'xxxx----', kick: 'xx--', snare: '----xxxx' },
      figures: { Bass: '11111111', Keys: 'C', Lead: '15851585' },
    },
    {
      name: 'Verse',
      chords: 'Am Am F F C C G G',
      hasCrash: true,
      groove: { ...BASIC_ROCK, kick: 'x--xx---|x---x---' },
      fill: NIGHT_DRIVE_FILL,
      figures: { Bass: '11111111', Guitar: 'P-------|------P-', Keys: 'C', Lead: '--1235=3|5=3=1===' },
    },
    { name: 'Chorus', ...NIGHT_DRIVE_CHORUS },
    {
      name: 'Bridge',
      chords: 'Dm Am Dm E',
      hasCrash: true,
      groove: { hihat: 'xxxxxxxo', snare: '--x-', kick: 'x--x----' },
      fill: { snare: 'xxxxxxxx', tom3: 'xxxxxxxx' },
      figures: { Bass: '1==1====', Guitar: 'P', Keys: 'C', Lead: '85318531' },
    },
    { name: 'Last chorus', ...NIGHT_DRIVE_CHORUS },
    createEnding('Am'),
  ],
};
