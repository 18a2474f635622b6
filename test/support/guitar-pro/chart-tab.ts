import { createBeat, HI_HAT, KICK, LOW_TOM, repeatItem, SNARE, type Tab } from './tab';

const CRASH = 49;
const CHINA = 52;
const SPLASH = 55;
const COWBELL = 56;
const SECOND_CRASH = 57;

function createEighths(...chords: number[][]) {
  return { beats: chords.map((notes) => createBeat(8, notes)) };
}

function createGroove(cymbal: number, firstCymbal = cymbal) {
  const backbeat = [cymbal, SNARE];
  return createEighths([firstCymbal, KICK], [cymbal], backbeat, [cymbal], [cymbal, KICK], [KICK], backbeat, [cymbal]);
}

/** Four silent bars, a verse of bars 5–9 with a bar repeat and two endings, and a chorus of bars 10–13. */
export function createChartTab(): Tab {
  const fill = createEighths([SNARE], [SNARE], [LOW_TOM], [KICK], [SPLASH, KICK], [], [SECOND_CRASH, KICK], []);
  const bars = [
    ...repeatItem({ beats: [createBeat(1, [])] }, 4),
    createGroove(HI_HAT),
    { beats: [], simileMark: 'Simple' },
    createGroove(COWBELL),
    createGroove(HI_HAT, SPLASH),
    fill,
    createGroove(CHINA, CRASH),
    ...repeatItem(createGroove(CHINA), 2),
    fill,
  ];
  const marks = [
    { section: 'Intro' },
    ...repeatItem({}, 3),
    { section: 'Verse', isRepeatStart: true },
    {},
    {},
    { endings: [1], passCount: 2 },
    { endings: [2] },
    { section: 'Chorus' },
  ];
  return { title: 'Second Time Around', bpm: 120, marks, tracks: [{ name: 'Drums', bars }] };
}
