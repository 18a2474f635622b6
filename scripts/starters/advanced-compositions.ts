import { type Composition, createEnding } from './composition';

const TWELVE_BAR_BLUES = 'A7 D7 A7 A7 D7 D7 A7 A7 E7 D7 A7 E7';
const SHUFFLE = 'x-x x-x x-x x-x';
const TRIPLET_FILL = { snare: 'xxx xxx --- ---', tom1: '--- --- xxx ---', tom3: '--- --- --- xxx', kick: 'x---' };

export const BACK_PORCH: Composition = {
  title: 'Back Porch',
  description: 'Medium shuffle',
  slug: 'back-porch',
  bpm: 92,
  instruments: [
    { name: 'Bass', program: 32, lowestPitch: 28, velocity: 104 },
    { name: 'Guitar', program: 27, lowestPitch: 45, velocity: 78 },
    { name: 'Keys', program: 16, lowestPitch: 57, velocity: 58 },
  ],
  sections: [
    {
      name: 'Head',
      chords: TWELVE_BAR_BLUES,
      groove: { hihat: SHUFFLE, snare: '-x-x', kick: 'x-x-' },
      fill: TRIPLET_FILL,
      figures: { Bass: '1356|8653', Guitar: '5=5 6=6 5=5 6=6' },
    },
    {
      name: 'Solo',
      chords: TWELVE_BAR_BLUES,
      hasCrash: true,
      groove: { ride: SHUFFLE, hihat: '-p-p', snare: '-x-x', kick: 'x-- --x x-- ---' },
      fill: TRIPLET_FILL,
      figures: { Bass: '1356|8653', Guitar: '5=5 6=6 7=7 6=6', Keys: 'C== --C --- ---' },
    },
    createEnding('A7'),
  ],
};

const FUNK_FILL = {
  hihat: 'xxxx----',
  kick: 'x--x--x---------',
  snare: '----X---xx-x----',
  tom1: '------------xx--',
  tom3: '--------------xx',
};
const FUNK_GROOVE = {
  chords: 'Em7 Em7 A7 A7 Em7 Em7 A7 B7',
  hasCrash: true,
  groove: { hihat: 'xxxxxxxx|xxxxxxxo', snare: '----X--g-g--X---', kick: 'x--x--x---x-----|x--x------x--x--' },
  fill: FUNK_FILL,
  figures: {
    Bass: '1=-1--7-8-5=--7-|1=-1------3=-45=',
    Guitar: '--C-C--C-C--C-C-',
    Keys: 'C=====----------|------C=--C=----',
  },
};

export const POCKET_CHANGE: Composition = {
  title: 'Pocket Change',
  description: 'Hard funk',
  slug: 'pocket-change',
  bpm: 98,
  instruments: [
    { name: 'Bass', program: 36, lowestPitch: 28, velocity: 100 },
    { name: 'Guitar', program: 27, lowestPitch: 59, velocity: 68 },
    { name: 'Keys', program: 4, lowestPitch: 55, velocity: 70 },
    { name: 'Lead', program: 61, lowestPitch: 57, velocity: 88 },
  ],
  sections: [
    {
      name: 'Intro',
      chords: 'Em7 Em7',
      groove: { hihat: 'xxxxxxxx', snare: '-s-s', kick: 'x--x--x---x-----' },
      figures: { Guitar: FUNK_GROOVE.figures.Guitar },
    },
    { name: 'Groove', ...FUNK_GROOVE },
    {
      name: 'Bridge',
      chords: 'C7 C7 Bm7 Bm7 Am7 Am7 B7 B7',
      hasCrash: true,
      groove: { ride: 'bxbxbxbx', snare: '----X--g----X--g', kick: 'x-x-----x-x-----' },
      fill: FUNK_FILL,
      figures: { Bass: '1=1=--8-1=1=-57=', Guitar: '-C-C', Keys: 'C', Lead: '8=-7=-5=--------|--------3=45=-7=' },
    },
    { name: 'Horns', ...FUNK_GROOVE, figures: { ...FUNK_GROOVE.figures, Lead: '8--8--7=--------|--5-7-8=--7=5===' } },
    createEnding('Em7'),
  ],
};

const SPRINT_FILL = {
  snare: 'xxxx------------',
  tom1: '----xxxx--------',
  tom2: '--------xxxx----',
  tom3: '------------xxxx',
};
const SPRINT_VERSE = {
  chords: 'Em Em C D Em Em G D',
  hasCrash: true,
  groove: { hihat: 'xxxxxxxx', snare: '-x-x', kick: 'x---xx--|xx-x-x--' },
  fill: { hihat: 'xxxx----', kick: 'xx------', snare: '----x---xxxxx-x-' },
  figures: { Bass: '11111111', Guitar: 'P11P11P1' },
};
const SPRINT_CHORUS = {
  chords: 'C G D Em C G B B',
  hasCrash: true,
  groove: { ride: 'xxxx', snare: '-x-x', kick: 'xx-xxx--' },
  fill: SPRINT_FILL,
  figures: { Bass: '11111185', Guitar: 'P==P==PP', Lead: '3==5==8=|8==5==3=' },
};

export const IRON_SPRINT: Composition = {
  title: 'Iron Sprint',
  description: 'Hard punk',
  slug: 'iron-sprint',
  bpm: 160,
  instruments: [
    { name: 'Bass', program: 34, lowestPitch: 28, velocity: 104 },
    { name: 'Guitar', program: 30, lowestPitch: 40, velocity: 76 },
    { name: 'Lead', program: 29, lowestPitch: 59, velocity: 84 },
  ],
  sections: [
    {
      name: 'Intro',
      chords: 'Em Em C D',
      groove: { tom3: 'xx-xxx-x', snare: '-f-f', kick: 'x-x-' },
      fill: SPRINT_FILL,
      figures: { Bass: '1', Guitar: 'P11P11P1' },
    },
    { name: 'Verse 1', ...SPRINT_VERSE },
    { name: 'Chorus 1', ...SPRINT_CHORUS },
    { name: 'Verse 2', ...SPRINT_VERSE },
    {
      name: 'Breakdown',
      chords: 'Em F Em B',
      groove: { crash: 'x-x-', snare: '--x-', kick: 'xx-x--x-' },
      fill: SPRINT_FILL,
      figures: { Bass: '11-1==1-', Guitar: 'PP-P==P-' },
    },
    { name: 'Chorus 2', ...SPRINT_CHORUS },
    createEnding('Em'),
  ],
};
