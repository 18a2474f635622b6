import { strToU8, zipSync } from 'fflate';

import { INPUT_LIMITS } from '@/lib/formats/parse-error';
import { parseScore } from '@/lib/formats/parse-score';

import { getParseOutcome } from '../../../support/guitar-pro/parse-tab';
import { parseXmlParts, writeDrumNote, writeMusicXml, writeMxl } from '../../../support/musicxml';

const SNARE = writeDrumNote('C5');
const XML = writeMusicXml([{ measures: [[SNARE]] }], '<work><work-title>Caf&#233; &amp; 鼓</work-title></work>');

test.each([
  ['UTF-8', strToU8(XML)],
  ['UTF-8 with a byte order mark and CRLF', strToU8(`\ufeff${XML.replace(/\n/g, '\r\n')}`)],
  ['UTF-16 LE', Buffer.from(`\ufeff${XML}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\ufeff${XML}`, 'utf16le').swap16()],
  ['an archive', writeMxl(XML)],
  ['an archive without a container entry', zipSync({ 'a.musicxml': strToU8(XML) })],
  ['a document with an internal subset', strToU8(XML.replace('"partwise.dtd"', '"partwise.dtd" [<!ENTITY a "b">]'))],
])('%s gives the title and the notes', (_description, bytes) => {
  expect(parseScore(bytes)).toMatchObject({ title: 'Café & 鼓', drumParts: [{ notes: [{ lane: 'snare' }] }] });
});

test('notes that are equal up to an end tag in a comment stay distinct', () => {
  const notes = ['C5', 'F4'].map((pitch) => writeDrumNote(pitch, 12).replace('<note>', '<note><!-- </note> -->'));

  expect(parseXmlParts({ measures: [notes] }).drumParts[0].notes.map((note) => note.lane)).toEqual(['snare', 'kick']);
});

test('the processing instructions of Guitar Pro are skipped, also across decoded chunks', () => {
  const note = writeDrumNote('C5', 12, `<?GP <root>${'<letring/>\n'.repeat(100)}</root>?>`);
  const measures = Array.from({ length: 300 }, () => [note.repeat(4)]);

  expect(parseXmlParts({ measures }).drumParts[0].notes).toHaveLength(1200);
});

test('a timewise score is read like a partwise one', () => {
  const measure = `<measure><part id="P1"><attributes><divisions>3</divisions></attributes>${SNARE}</part></measure>`;
  const xml = `<score-timewise><part-list><score-part id="P1"/></part-list>${measure}${measure}</score-timewise>`;

  expect(parseScore(strToU8(xml)).drumParts[0].notes.map((note) => note.timeMs)).toEqual([0, 2000]);
});

test('a pitched part is a backing track at sounding pitch, with its ties joined', () => {
  const writeNote = (tie: string) =>
    `<note><pitch><step>F</step><alter>1</alter><octave>3</octave></pitch><duration>24</duration><tie type="${tie}"/></note>`;
  const transpose =
    '<attributes><transpose><chromatic>0</chromatic><octave-change>-1</octave-change></transpose></attributes>';
  const { backingTracks } = parseXmlParts(
    { measures: [[SNARE]] },
    {
      name: 'Bass',
      definition: '<midi-instrument id="B"><midi-program>34</midi-program></midi-instrument>',
      measures: [[transpose, writeNote('start'), writeNote('stop')]],
    },
  );

  expect(backingTracks).toMatchObject([{ name: 'Bass', program: 33, notes: [{ pitch: 42, durationMs: 2000 }] }]);
});

test.each([
  ['XML of another kind', 'notMusic', strToU8('<?xml version="1.0"?><playlist/>')],
  ['a .mscx file', 'museScoreProject', strToU8('<?xml version="1.0"?><museScore version="4.0"></museScore>')],
  ['a .mscz file', 'museScoreProject', zipSync({ 'song.mscx': strToU8('<museScore/>') })],
  ['a document cut inside a measure', 'truncated', strToU8(XML.slice(0, XML.indexOf('</note>')))],
  ['a document cut after a measure', 'truncated', strToU8(XML.slice(0, XML.indexOf('</part>')))],
  ['a mismatched end tag', 'corrupt', strToU8(XML.replace('</note>', '</rest>'))],
  ['a score without notes', 'noDrums', strToU8(XML.replace(SNARE, ''))],
])('%s is reported as %s', (_description, code, bytes) => {
  expect(getParseOutcome(bytes)).toMatchObject({ code });
});

test.each([
  ['xmlRecordBytes', () => XML.replace(SNARE, '<a/>'.repeat(400_000))],
  ['barCount', () => XML.replace('</part>', `${'<measure/>'.repeat(INPUT_LIMITS.barCount)}</part>`)],
  ['barCount', () => XML.replace(SNARE, `${SNARE}<barline><repeat direction="backward" times="99999999"/></barline>`)],
  ['inflatedScoreBytes', () => XML.padEnd(INPUT_LIMITS.inflatedScoreBytes + 1)],
])('a document over the %s limit names that limit', (limit, writeDocument) => {
  expect(getParseOutcome(Buffer.from(writeDocument()))).toMatchObject({ code: 'overLimit', limit });
});
