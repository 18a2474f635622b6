import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { INPUT_LIMITS, ParseError } from '@/lib/formats/parse-error';

import { applyMutations, mutationsArbitrary } from '../../../../scripts/fuzz/mutations';
import { findScoreViolation } from '../../../../scripts/lib/find-score-violation';
import { buildGuitarPro, buildLockedGuitarPro, GUITAR_PRO_FORMATS } from '../../../support/guitar-pro/build-guitar-pro';
import { createDrumTrack, getParseOutcome } from '../../../support/guitar-pro/parse-tab';
import { createBeat, createRockTab, HI_HAT, KICK, repeatItem, SNARE, type Tab } from '../../../support/guitar-pro/tab';
import { writeZip } from '../../../support/guitar-pro/write-containers';
import { writeGpif } from '../../../support/guitar-pro/write-gpif';

const ROCK_GPIF = writeGpif(createRockTab());
const LONGEST_SIGNATURE_BYTES = 15;

const DRUM_BEATS = [
  createBeat(4, [KICK, { fret: SNARE, graceFrets: [SNARE], marks: ['accent'] }], { mix: { bpm: 90 } }),
  ...repeatItem(createBeat(8, [HI_HAT], { tuplet: [3, 2] }), 3),
  createBeat(4, [SNARE], { tremoloSlashCount: 2 }),
];
const GUITAR_BEATS = [
  createBeat(8, [{ fret: 3, marks: ['letRing'] }], { hasSkippedRecords: true }),
  createBeat(8, [{ fret: 3, marks: ['tied'] }], { mix: { program: 30, volume: 10 } }),
  createBeat(4, [{ fret: 7, graceFrets: [5], marks: ['naturalHarmonic', 'palmMute'] }], { isDotted: true }),
];
const ALL_FEATURES_TAB: Tab = {
  title: 'Seed',
  hasPickupBar: true,
  marks: [
    { meter: [3, 4], section: 'Intro', isRepeatStart: true, tripletFeel: 'Triplet8th', directions: ['Segno'] },
    { endings: [1], passCount: 2, directions: ['DaCoda'] },
    { meter: [7, 8], endings: [2], directions: ['DaSegnoAlCoda'] },
    { directions: ['Coda'] },
  ],
  tracks: [
    { program: 27, bars: repeatItem({ beats: GUITAR_BEATS }, 4) },
    createDrumTrack(...repeatItem(DRUM_BEATS, 4)),
  ],
};

/** Overwrites the inflated size that the central directory declares for the last entry. */
function declareInflatedSize(archive: Uint8Array, size: number): Uint8Array {
  const buffer = Buffer.from(archive);
  buffer.writeUInt32LE(size, buffer.lastIndexOf('PK\x01\x02') + 24);
  return buffer;
}

function checkMutations(original: Uint8Array, wrapBytes = (bytes: Uint8Array) => bytes): void {
  expect(getParseOutcome(wrapBytes(original))).not.toBeInstanceOf(ParseError);
  const property = fc.property(mutationsArbitrary, (mutations) => {
    const outcome = getParseOutcome(wrapBytes(applyMutations(original, mutations)));
    expect(outcome instanceof ParseError ? undefined : findScoreViolation(outcome)).toBeUndefined();
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
}

describe.each(GUITAR_PRO_FORMATS)('%s', (format) => {
  const getTabOutcome = (tab: Tab) => getParseOutcome(buildGuitarPro(tab, format));

  test('reports noDrums without a percussion track', () => {
    expect(getTabOutcome({ tracks: [createRockTab().tracks[0]] })).toMatchObject({ code: 'noDrums' });
  });

  test('reports noDrums when the percussion track has no kit note', () => {
    expect(getTabOutcome({ tracks: [createDrumTrack([createBeat(1, [])])] })).toMatchObject({ code: 'noDrums' });
  });

  test('accepts exactly the bar limit after repeats', () => {
    const marks = repeatItem({ isRepeatStart: true, passCount: 250 }, 40);
    const tracks = [createDrumTrack(...repeatItem([createBeat(1, [KICK])], 40))];

    expect(getTabOutcome({ marks, tracks })).toHaveProperty('bars.length', INPUT_LIMITS.barCount);
  });

  test('reports one bar over the limit after repeats', () => {
    const marks = repeatItem({ isRepeatStart: true, passCount: 250 }, 40);

    expect(getTabOutcome(createRockTab({ barCount: 41, marks }))).toMatchObject({
      code: 'overLimit',
      limit: 'barCount',
    });
  });

  test('reports too many notes after repeats', () => {
    const denseBar = repeatItem(createBeat(64, [KICK, SNARE, HI_HAT]), 64);
    const marks = repeatItem({ isRepeatStart: true, passCount: 250 }, 11);

    expect(getTabOutcome({ marks, tracks: [createDrumTrack(...repeatItem(denseBar, 11))] })).toMatchObject({
      code: 'overLimit',
      limit: 'noteCount',
    });
  });

  test('reports an invalid meter as corrupt', () => {
    expect(getTabOutcome(createRockTab({ marks: [{ meter: [4, 3] }] }))).toMatchObject({ code: 'corrupt' });
  });

  test('reports a seeded truncation that removes content as truncated', () => {
    const bytes = buildGuitarPro(ALL_FEATURES_TAB, format);
    const completeScore = JSON.stringify(getParseOutcome(bytes));
    const property = fc.property(fc.integer({ min: LONGEST_SIGNATURE_BYTES, max: bytes.length - 1 }), (length) => {
      const outcome = getParseOutcome(bytes.subarray(0, length));
      expect(['truncated', completeScore]).toContain(
        outcome instanceof ParseError ? outcome.code : JSON.stringify(outcome),
      );
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('ends in a valid Score or a ParseError after seeded mutations', () => {
    checkMutations(buildGuitarPro(ALL_FEATURES_TAB, format));
  });
});

test.each([6, 7] as const)(
  'GPIF %i ends in a valid Score or a ParseError after seeded mutations of the XML',
  (version) => {
    checkMutations(strToU8(writeGpif(ALL_FEATURES_TAB, version)), (gpif) =>
      zipSync({ 'Content/score.gpif': gpif }, { level: 0 }),
    );
  },
);

test.each(['openLocked', 'editLocked'])('reports an archive with an %s entry as passwordProtected', (entryName) => {
  expect(getParseOutcome(buildLockedGuitarPro(entryName))).toMatchObject({ code: 'passwordProtected' });
});

test.each([
  ['an encrypted entry', 'passwordProtected', 8, 1],
  ['an LZMA entry', 'unsupported', 10, 14],
])('reports an archive with %s as %s', (_, code, fieldOffset, value) => {
  const archive = Buffer.from(zipSync({ 'Content/score.gpif': strToU8(ROCK_GPIF) }));
  archive.writeUInt16LE(value, archive.lastIndexOf('PK\x01\x02') + fieldOffset);

  expect(getParseOutcome(archive)).toMatchObject({ code });
});

test('reports an archive without a score as corrupt', () => {
  expect(getParseOutcome(zipSync({ 'notes.txt': strToU8('text') }))).toMatchObject({ code: 'corrupt' });
});

test('reports Guitar Pro 2 as unsupported', () => {
  expect(getParseOutcome(strToU8('\x18FICHIER GUITAR PRO v2.21'.padEnd(100, '\0')))).toMatchObject({
    code: 'unsupported',
  });
});

test('reports a container over the size limit', () => {
  const bytes = new Uint8Array(INPUT_LIMITS.scoreFileBytes + 1);
  bytes.set(strToU8('PK'));

  expect(getParseOutcome(bytes)).toMatchObject({ code: 'overLimit', limit: 'scoreFileBytes' });
});

test('reports a ZIP entry that declares an inflated size over the limit', () => {
  const archive = zipSync({ 'Content/score.gpif': strToU8(ROCK_GPIF) }, { level: 0 });

  expect(getParseOutcome(declareInflatedSize(archive, INPUT_LIMITS.inflatedScoreBytes + 1))).toMatchObject({
    limit: 'inflatedScoreBytes',
  });
});

test('reports a version 6 stream that declares an inflated size over the limit', () => {
  const bytes = Buffer.from(buildGuitarPro(createRockTab(), 'gpx'));
  bytes.writeUInt32LE(INPUT_LIMITS.inflatedScoreBytes + 1, 4);

  expect(getParseOutcome(bytes)).toMatchObject({ limit: 'inflatedScoreBytes' });
});

test('reports a ZIP entry that inflates past its declared size as corrupt', () => {
  expect(getParseOutcome(declareInflatedSize(writeZip(ROCK_GPIF), 100))).toMatchObject({ code: 'corrupt' });
});

test.each([
  ['a reference to a missing record', '<Rhythm id="0"', '<Rhythm id="9"'],
  ['a mismatched end tag', '</Voice>', '</Beat>'],
  ['an unclosed HTML element', '<Title>', '<style>'],
  ['no GPIF element', '<GPIF>', '<Other>'],
])('reports a document with %s as corrupt', (_, text, replacement) => {
  expect(getParseOutcome(writeZip(ROCK_GPIF.replace(text, replacement)))).toMatchObject({ code: 'corrupt' });
});

test.each([
  ['one record of many elements', 'xmlRecordBytes', '<Title>', `${'<a/>'.repeat(400_000)}<Title>`],
  ['many records', 'noteCount', '<Notes><Note', `<Notes>${'<a/>'.repeat(INPUT_LIMITS.noteCount)}<Note`],
  ['many references to one voice', 'noteCount', /<Voices>(?=\d)/g, `<Voices>${'0 '.repeat(50_000)}`],
  ['many tracks', 'trackCount', '<Track id', `${'<Track/>'.repeat(INPUT_LIMITS.trackCount)}<Track id`],
])('reports a document with %s as over the %s limit', (_, limit, text, replacement) => {
  expect(getParseOutcome(writeZip(ROCK_GPIF.replace(text, replacement)))).toMatchObject({ limit });
});

test('reads a document whose records are separated by more than one window of comments', () => {
  const comments = '<!-- é -->'.repeat(300_000);

  expect(getParseOutcome(writeZip(ROCK_GPIF.replace('<MasterBars>', `${comments}<MasterBars>`)))).toHaveProperty(
    'bars.length',
    4,
  );
});
