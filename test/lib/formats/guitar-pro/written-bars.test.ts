import { GUITAR_PRO_FORMATS } from '../../../support/guitar-pro/build-guitar-pro';
import { parseTab } from '../../../support/guitar-pro/parse-tab';
import { createBeat, createRockTab, KICK } from '../../../support/guitar-pro/tab';

describe.each(GUITAR_PRO_FORMATS)('%s', (format) => {
  const marks = [
    { isRepeatStart: true },
    { endings: [1] },
    { passCount: 2 },
    { endings: [2], endsWithDoubleBar: true },
  ];
  const parseBars = () => parseTab(createRockTab({ marks }), format).bars;

  test('each played bar has its written number and pass', () => {
    expect(parseBars().map(({ written, pass }) => `${written?.number}.${pass}`)).toEqual([
      '1.1',
      '2.1',
      '3.1',
      '1.2',
      '4.1',
    ]);
  });

  test('written bars keep their repeat signs, ending brackets and double bar lines', () => {
    expect(parseBars().map((bar) => bar.written)).toMatchObject([
      { isRepeatStart: true, passCount: 0, endings: [], endsWithDoubleBar: false },
      { isRepeatStart: false, passCount: 0, endings: [1] },
      { passCount: 2, endings: [1] },
      { index: 0 },
      { passCount: 0, endings: [2], endsWithDoubleBar: true },
    ]);
  });
});

test('a drum part keeps its bar-repeat marks', () => {
  const bars = [{ beats: [createBeat(1, [KICK])] }, { beats: [], simileMark: 'Simple' }];

  expect(parseTab({ tracks: [{ bars }] }).drumParts[0].barRepeatDistances).toEqual([0, 1]);
});
