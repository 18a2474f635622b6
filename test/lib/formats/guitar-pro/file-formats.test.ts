import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';

import { createScoreTask, parseScore } from '@/lib/formats/parse-score';

import { buildGuitarPro, GUITAR_PRO_FORMATS } from '../../../support/guitar-pro/build-guitar-pro';
import { parseDrumBars, parseTab } from '../../../support/guitar-pro/parse-tab';
import { createBeat, createRockTab, KICK, SNARE } from '../../../support/guitar-pro/tab';
import { writeBcfs, writeZip } from '../../../support/guitar-pro/write-containers';
import { writeGpif } from '../../../support/guitar-pro/write-gpif';

const ROCK_TAB = createRockTab();
const ROCK_GPIF = writeGpif(ROCK_TAB);
const ROCK_SCORE = parseTab(ROCK_TAB);

describe.each(GUITAR_PRO_FORMATS)('%s', (format) => {
  test('decodes the title and artist', () => {
    const metadata = { title: 'Déjà Vu', artist: 'Mötley & Söhne' };

    expect(parseTab(createRockTab(metadata), format)).toMatchObject(metadata);
  });

  test('treats placeholder metadata as absent', () => {
    const { title, artist } = parseTab(createRockTab({ title: 'Untitled\0', artist: ' unknown' }), format);

    expect([title, artist]).toEqual(['', undefined]);
  });

  test('reads a file at an offset in a larger buffer', () => {
    const bytes = Uint8Array.from([0, 0, 0, ...buildGuitarPro(ROCK_TAB, format)]).subarray(3);

    expect(parseScore(bytes)).toEqual(ROCK_SCORE);
  });

  test('yields ascending progress from 0 to 1', () => {
    const task = createScoreTask(buildGuitarPro(createRockTab({ barCount: 200 }), format));
    const percentages = [...task].map((progress) => Math.round(progress * 100));

    expect(percentages).toEqual([...percentages].sort((first, second) => first - second));
    expect([percentages[0], percentages.at(-1)]).toEqual([0, 100]);
    expect(new Set(percentages).size).toBeGreaterThan(20);
  });
});

describe.each(['gp5.10', 'gp5.00', 'gp4', 'gp3'] as const)('%s', (format) => {
  test('skips chord diagrams, texts and guitar effects', () => {
    const beats = [createBeat(4, [SNARE], { hasSkippedRecords: true }), createBeat(4, [KICK])];

    expect(parseDrumBars(format, [beats])).toMatchObject([{ lane: 'snare' }, { lane: 'kick', timeMs: 500 }]);
  });

  test('plays a drum grace note with fret 0 on the instrument of its main note', () => {
    const [note] = parseDrumBars(format, [[createBeat(4, [{ fret: SNARE, graceFrets: [0] }])]]);

    expect([note.ornament, note.graceLane]).toEqual(['flam', undefined]);
  });
});

describe('containers', () => {
  test('reads an uncompressed version 6 file', () => {
    expect(parseScore(writeBcfs(writeGpif(ROCK_TAB, 6)))).toEqual(ROCK_SCORE);
  });

  test('reads a version 6 stream that ends before its declared length', () => {
    expect(parseScore(buildGuitarPro(ROCK_TAB, 'gpx').subarray(0, -2))).toEqual(ROCK_SCORE);
  });

  test('reads a stored ZIP entry', () => {
    expect(parseScore(zipSync({ 'Content/score.gpif': strToU8(ROCK_GPIF) }, { level: 0 }))).toEqual(ROCK_SCORE);
  });

  test('reads a ZIP entry whose sizes follow its data', () => {
    const chunks: Uint8Array[] = [];
    const zip = new Zip((_, chunk) => chunks.push(chunk));
    const entry = new ZipDeflate('Content/score.gpif');
    zip.add(entry);
    entry.push(strToU8(ROCK_GPIF), true);
    zip.end();

    expect(parseScore(Buffer.concat(chunks))).toEqual(ROCK_SCORE);
  });

  test('spends no steps on an embedded recording', () => {
    const bytes = writeZip(ROCK_GPIF, { 'Content/Assets/song.mp3': [new Uint8Array(4_000_000), { level: 0 }] });
    const plainStepCount = [...createScoreTask(writeZip(ROCK_GPIF))].length;

    expect([...createScoreTask(bytes)].length).toBeLessThanOrEqual(plainStepCount + 1);
  });

  test('reads the score after an entry whose data ends with a header signature', () => {
    const bytes = writeZip(ROCK_GPIF, { 'Content/Assets/song.mp3': [strToU8('PK\x03\x04'), { level: 0 }] });

    expect(parseScore(bytes)).toEqual(ROCK_SCORE);
  });
});

describe('GPIF', () => {
  function parseEditedGpif(pattern: string | RegExp, replacement: string) {
    const editedGpif = ROCK_GPIF.replaceAll(pattern, replacement);
    expect(editedGpif).not.toBe(ROCK_GPIF);
    return parseScore(writeZip(editedGpif));
  }

  test.each([
    ['comments', /<(Bars|Voice|Note) ?(id="\d+")?>(?=<)/g, '$&<!-- <Bar> -->'],
    ['indentation', '\n', '\r\n\t '],
    ['unknown records', '<MasterBars>', '<Assets><Bars>9</Bars></Assets><MasterBars>'],
    ['several CDATA sections in one text', 'Rock Beat', ']]><![CDATA[Rock ]]><![CDATA[Beat'],
    [
      'a tempo automation on a missing bar',
      '<Automation><Type>Tempo',
      '<Automation><Type>Tempo</Type><Bar>4</Bar><Value>60 2</Value></Automation>$&',
    ],
  ])('is unaffected by %s', (_, pattern, replacement) => {
    expect(parseEditedGpif(pattern, replacement)).toEqual(ROCK_SCORE);
  });

  test('decodes entities outside CDATA', () => {
    expect(parseEditedGpif('<![CDATA[Rock Beat]]>', 'Rock &amp; Roll').title).toBe('Rock & Roll');
  });

  test('decodes multi-byte text that is longer than one decoding step', () => {
    const title = '太鼓'.repeat(20_000);

    expect(parseEditedGpif('Rock Beat', title).title).toBe(title);
  });

  test.each([
    [1, 60],
    [3, 180],
    [4, 240],
    [5, 360],
  ])('converts 120 beats of unit %i to %i quarter notes', (beatUnit, bpm) => {
    expect(parseEditedGpif('120 2', `120 ${beatUnit}`).tempoChanges).toMatchObject([{ bpm }]);
  });

  test('omits notes with articulation -1', () => {
    const [{ notes }] = parseEditedGpif('<InstrumentArticulation>0<', '<InstrumentArticulation>-1<').drumParts;

    expect(new Set(notes.map(({ lane }) => lane))).toEqual(new Set(['hihat', 'kick']));
  });

  test('recognises a drum track by its MIDI channel', () => {
    const gpif = ROCK_GPIF.replace(
      '<InstrumentSet><Type>drumKit',
      '<MidiConnection><PrimaryChannel>9</PrimaryChannel></MidiConnection><InstrumentSet><Type>snare',
    );

    expect(parseScore(writeZip(gpif))).toEqual(ROCK_SCORE);
  });

  test('does not apply the version 6 kit elements to other percussion', () => {
    const [, drums] = ROCK_TAB.tracks;
    const gpif = writeGpif({ tracks: [{ ...drums, name: 'Congas' }, drums] }, 6).replace('drmkt', 'cngKit');

    expect(parseScore(writeBcfs(gpif)).drumParts.map(({ name }) => name)).toEqual(['Drums']);
  });
});
