import { getRoundedTimesMs } from '../../../support/guitar-pro/parse-tab';
import { parseDrumMeasures, parseXmlParts, writeDirection, writeDrumNote, writeRest } from '../../../support/musicxml';

const WHOLE = writeDrumNote('C5', 48);
const QUARTER = writeDrumNote('C5', 12);
const EIGHTH = writeDrumNote('C5', 6);
const REPEAT_END = '<barline><repeat direction="backward"/></barline>';

const parseTimesMs = (...measures: string[][]) => getRoundedTimesMs(parseDrumMeasures(...measures));
const writeEnding = (numbers: string) =>
  `<barline location="left"><ending type="start" number="${numbers}"/></barline>`;
const writeWords = (text: string) => writeDirection(`<words>${text}</words>`);

/** Each entry holds the marks of one full bar. */
function parseBarNumbers(...marks: string[]): (number | undefined)[] {
  return parseXmlParts({ measures: marks.map((mark) => [WHOLE, mark]) }).bars.map((bar) => bar.written?.number);
}

describe('positions', () => {
  test('backup stops at the start of the bar', () => {
    expect(
      parseTimesMs([writeRest(), QUARTER, '<backup><duration>99</duration></backup>', writeDrumNote('F4')]),
    ).toEqual([0, 500]);
  });

  test('a short first bar is a pickup', () => {
    expect(parseTimesMs([QUARTER], [WHOLE])).toEqual([0, 500]);
  });

  test('a later bar that lacks its last rests keeps its length', () => {
    expect(parseTimesMs([WHOLE], [QUARTER], [WHOLE])).toEqual([0, 2000, 4000]);
  });

  test('a bar that holds more than its meter is extended', () => {
    expect(parseTimesMs([WHOLE, QUARTER], [WHOLE])).toEqual([0, 2000, 2500]);
  });

  test('an additive meter is its sum', () => {
    const time = '<attributes><time><beats>3+2</beats><beat-type>8</beat-type></time></attributes>';

    expect(parseXmlParts({ measures: [[time, QUARTER]] }).bars).toMatchObject([{ numerator: 5, denominator: 8 }]);
  });

  test('a tempo acts from its position in the bar', () => {
    expect(parseTimesMs([QUARTER, '<sound tempo="60"/>', QUARTER, QUARTER])).toEqual([0, 500, 1500]);
  });

  test('a repeat returns to the tempo of its first bar', () => {
    const repeatStart = '<barline location="left"><repeat direction="forward"/></barline>';
    const measures = [
      ['<sound tempo="240"/>', WHOLE],
      [repeatStart, WHOLE],
      ['<sound tempo="60"/>', WHOLE, REPEAT_END],
    ];

    expect(parseTimesMs(...measures)).toEqual([0, 1000, 2000, 6000, 7000]);
  });

  test('a metronome mark without a sound sets the tempo', () => {
    const mark = '<metronome><beat-unit>quarter</beat-unit><beat-unit-dot/><per-minute>c. 40</per-minute></metronome>';

    expect(parseTimesMs([writeDirection(mark), QUARTER, QUARTER])).toEqual([0, 1000]);
  });

  test('an empty bar under a measure repeat takes the notes of the bar before it', () => {
    const repeat =
      '<attributes><measure-style><measure-repeat type="start">1</measure-repeat></measure-style></attributes>';

    expect(parseTimesMs([WHOLE], [repeat, writeRest(48)], [writeRest(48)])).toEqual([0, 2000, 4000]);
  });
});

describe('swing', () => {
  const writeSwing = (content: string) => `<sound><swing>${content}</swing></sound>`;
  const TRIPLET_SWING = writeSwing('<first>2</first><second>1</second><swing-type>eighth</swing-type>');

  test('delays every off-beat eighth', () => {
    expect(parseTimesMs([TRIPLET_SWING, EIGHTH, EIGHTH, writeRest(18), EIGHTH])).toEqual([0, 333, 1333]);
  });

  test('of sixteenths follows its ratio', () => {
    const swing = writeSwing('<first>3</first><second>2</second><swing-type>16th</swing-type>');

    expect(parseTimesMs([swing, writeDrumNote('C5', 3).repeat(2)])).toEqual([0, 150]);
  });

  test('lasts until it is cancelled', () => {
    const measure = [EIGHTH, EIGHTH, writeRest(36)];

    expect(parseTimesMs([TRIPLET_SWING, ...measure], measure, [writeSwing('<straight/>'), ...measure])).toEqual([
      0, 333, 2000, 2333, 4000, 4250,
    ]);
  });
});

describe('bar order', () => {
  test('endings select their passes', () => {
    expect(parseBarNumbers('', writeEnding('1, 2'), REPEAT_END, writeEnding('3'))).toEqual([1, 2, 3, 1, 2, 3, 1, 4]);
  });

  test('a jump in sound attributes leads to the coda', () => {
    const marks = ['', '<sound segno="a"/>', '<sound tocoda="b"/>', '<sound dalsegno="a"/>', '<sound coda="b"/>'];

    expect(parseBarNumbers(...marks)).toEqual([1, 2, 3, 4, 2, 3, 5]);
  });

  test('a jump in words ends at Fine', () => {
    expect(parseBarNumbers(writeWords('Fine'), writeWords('D.C. al Fine'))).toEqual([1, 2, 1]);
  });

  test('only the last ending is played after a jump', () => {
    expect(parseBarNumbers('', writeEnding('1') + REPEAT_END, `${writeEnding('2')}<sound dacapo="yes"/>`)).toEqual([
      1, 2, 1, 3, 1, 3,
    ]);
  });
});
