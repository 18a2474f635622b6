import { parseScore } from '@/lib/formats/parse-score';
import type { Score } from '@/lib/score/score';

import { getFormatsSince, GUITAR_PRO_FORMATS } from '../../../support/guitar-pro/build-guitar-pro';
import { createDrumTrack, parseTab } from '../../../support/guitar-pro/parse-tab';
import { type BarMarks, createBeat, repeatItem, SNARE, type Tab } from '../../../support/guitar-pro/tab';
import { writeBinary } from '../../../support/guitar-pro/write-binary';

const OPEN = { isRepeatStart: true };
const CLOSE = { passCount: 2 };

type OrderCase = [description: string, marks: BarMarks[], expectedBarNumbers: number[]];

function markDirections(...directions: string[]): BarMarks {
  return { directions };
}

/** Written bar number n has n notes, so note counts reveal the playback order. */
function createNumberedTab(marks: BarMarks[]): Tab {
  const bars = marks.map((_, index) => repeatItem(createBeat(16, [SNARE]), index + 1));
  return { marks, tracks: [createDrumTrack(...bars)] };
}

function getBarNumbers({ bars, drumParts }: Score): number[] {
  return bars.map((_, index) => drumParts[0].notes.filter(({ bar }) => bar === index).length);
}

const REPEAT_CASES: OrderCase[] = [
  ['a repeat of three passes', [{}, OPEN, { passCount: 3 }, {}], [1, 2, 3, 2, 3, 2, 3, 4]],
  ['a close without an open from the start', [{}, CLOSE], [1, 2, 1, 2]],
  ['a close without an open from the previous repeat', [{ ...OPEN, ...CLOSE }, {}, CLOSE], [1, 1, 2, 3, 2, 3]],
  ['an open without a close', [OPEN, {}, { ...OPEN, ...CLOSE }], [1, 2, 3, 3]],
  ['nested repeats', [OPEN, { ...OPEN, ...CLOSE }, CLOSE], [1, 2, 2, 3, 1, 2, 2, 3]],
  ['two endings', [OPEN, { endings: [1], ...CLOSE }, { endings: [2] }, {}], [1, 2, 1, 3, 4]],
  ['an ending over unmarked bars', [OPEN, { endings: [1] }, CLOSE, { endings: [2] }], [1, 2, 3, 1, 4]],
  [
    'an ending that numbers more passes than its close',
    [OPEN, { endings: [1, 2], ...CLOSE }, { endings: [3] }],
    [1, 2, 1, 2, 1, 3],
  ],
  [
    'endings with one close each',
    [OPEN, { endings: [1], ...CLOSE }, { endings: [2], ...CLOSE }, { endings: [3] }],
    [1, 2, 1, 3, 1, 4],
  ],
  ['endings that share one close', [OPEN, { endings: [1] }, { endings: [2, 3], passCount: 3 }], [1, 2, 1, 3, 1, 3]],
  [
    'two repeats with their own endings',
    repeatItem([OPEN, { endings: [1], ...CLOSE }, { endings: [2] }], 2).flat(),
    [1, 2, 1, 3, 4, 5, 4, 6],
  ],
];

const DIRECTION_CASES: OrderCase[] = [
  ['D.C.', [{}, markDirections('DaCapo'), {}], [1, 2, 1, 2, 3]],
  ['D.C. al Fine', [{}, markDirections('Fine'), markDirections('DaCapoAlFine'), {}], [1, 2, 3, 1, 2]],
  [
    'D.S. al Coda',
    [{}, ...['Segno', 'DaCoda', 'DaSegnoAlCoda', 'Coda'].map((name) => markDirections(name))],
    [1, 2, 3, 4, 2, 3, 5],
  ],
  [
    'D.S.S. al Double Coda',
    [
      markDirections('Segno'),
      markDirections('SegnoSegno', 'DaDoubleCoda'),
      markDirections('DaSegnoSegnoAlDoubleCoda'),
      markDirections('Coda'),
      markDirections('DoubleCoda'),
    ],
    [1, 2, 3, 2, 5],
  ],
  ['D.S. without a sign as no jump', [{}, markDirections('DaSegno'), {}], [1, 2, 3]],
  [
    'a jump after the repeat that its bar closes',
    [OPEN, { ...CLOSE, ...markDirections('DaCapo') }],
    [1, 2, 1, 2, 1, 2],
  ],
  [
    'repeats again from the coda',
    [
      { ...OPEN, ...CLOSE, ...markDirections('DaCoda') },
      markDirections('DaCapoAlCoda'),
      { ...OPEN, ...CLOSE, ...markDirections('Coda') },
    ],
    [1, 1, 2, 1, 3, 3],
  ],
  [
    'a jump once when the coda precedes it',
    [markDirections('Coda', 'DaCoda'), markDirections('DaCapoAlCoda')],
    [1, 2, 1, 1, 2],
  ],
  [
    'alternating endings',
    [OPEN, { endings: [1, 3], ...CLOSE }, { endings: [2, 4], ...CLOSE }],
    [1, 2, 1, 3, 1, 2, 1, 3],
  ],
];

describe.each(GUITAR_PRO_FORMATS)('%s', (format) => {
  const hasDirections = getFormatsSince('gp5.00').includes(format);

  test.each([...REPEAT_CASES, ...(hasDirections ? DIRECTION_CASES : [])])(
    'expands %s',
    (_, marks, expectedBarNumbers) => {
      expect(getBarNumbers(parseTab(createNumberedTab(marks), format))).toEqual(expectedBarNumbers);
    },
  );
});

test.each([false, true])('gp5 reads an ending on a meter change when isEndingMaskFirst is %s', (isEndingMaskFirst) => {
  const tab = createNumberedTab([OPEN, { meter: [3, 4], endings: [1, 2], passCount: 3 }, {}]);

  expect(getBarNumbers(parseScore(writeBinary(tab, { version: 510, isEndingMaskFirst })))).toEqual([1, 2, 1, 2, 1, 3]);
});

test.each(getFormatsSince('gpx'))('%s writes out chained simile bars', (format) => {
  const [{ bars }] = createNumberedTab([{}, {}]).tracks;
  const simileBars = ['FirstOfDouble', 'SecondOfDouble', 'Simple'].map((simileMark) => ({ beats: [], simileMark }));

  expect(getBarNumbers(parseTab({ tracks: [{ bars: [...bars, ...simileBars] }] }, format))).toEqual([1, 2, 1, 2, 2]);
});
