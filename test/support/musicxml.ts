import { strToU8, zipSync } from 'fflate';

import { parseScore } from '@/lib/formats/parse-score';
import type { NoteEvent, Score } from '@/lib/score/score';

/** `definition` is the content of `score-part` after the name. Each measure is a list of elements. */
export type XmlPart = { name?: string; definition?: string; measures: string[][] };

const DIVISIONS = '<attributes><divisions>12</divisions></attributes>';

/** `position` is a step and octave such as C5, and `duration` counts twelfths of a quarter note. */
export function writeDrumNote(position: string, duration = 12, content = ''): string {
  const unpitched = `<unpitched><display-step>${position[0]}</display-step><display-octave>${position[1]}</display-octave></unpitched>`;
  return `<note>${unpitched}<duration>${duration}</duration>${content}</note>`;
}

export function writeRest(duration = 12): string {
  return `<note><rest/><duration>${duration}</duration></note>`;
}

export function writeDirection(mark: string, sound = ''): string {
  return `<direction><direction-type>${mark}</direction-type>${sound}</direction>`;
}

export function writeMusicXml(parts: XmlPart[], header = ''): string {
  const partList = parts.map(
    ({ name = 'Drum Set', definition = '' }, index) =>
      `<score-part id="P${index}"><part-name>${name}</part-name>${definition}</score-part>`,
  );
  const contents = parts.map(({ measures }, partIndex) => {
    const elements = measures.map(
      (content, index) => `<measure number="${index + 1}">${index === 0 ? DIVISIONS : ''}${content.join('')}</measure>`,
    );
    return `<part id="P${partIndex}">${elements.join('\n')}</part>`;
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" "partwise.dtd">',
    `<score-partwise>${header}<part-list>${partList.join('')}</part-list>${contents.join('')}</score-partwise>`,
  ].join('\n');
}

export function writeMxl(xml: string): Uint8Array {
  return zipSync({
    'META-INF/container.xml': strToU8(
      '<container><rootfiles><rootfile full-path="score.xml"/></rootfiles></container>',
    ),
    'other.xml': strToU8('<other/>'),
    'score.xml': strToU8(xml),
  });
}

export function parseXmlParts(...parts: XmlPart[]): Score {
  return parseScore(strToU8(writeMusicXml(parts)));
}

/** Returns the notes of a score with one drum part. At the default tempo a quarter note lasts 500 ms. */
export function parseDrumMeasures(...measures: string[][]): NoteEvent[] {
  return parseXmlParts({ measures }).drumParts[0].notes;
}

/** Writes a short score that uses most of the elements that the reader supports. */
export function writeVariedMusicXml(): string {
  const definition =
    '<score-instrument id="I"><instrument-name>Snare</instrument-name></score-instrument><score-instrument id="J"/>' +
    '<midi-instrument id="I"><midi-unpitched>39</midi-unpitched><volume>80</volume></midi-instrument>';
  const measures = [
    [
      '<attributes><time><beats>2+1</beats><beat-type>4</beat-type></time></attributes>',
      '<barline location="left"><repeat direction="forward"/></barline>',
      writeDirection('<segno/>', '<sound tempo="90"><swing><first>2</first><second>1</second></swing></sound>'),
      writeDrumNote('C5', 0, '<grace/><instrument id="I"/>'),
      writeDrumNote('C5', 18, '<notations><ornaments><tremolo>2</tremolo></ornaments></notations>'),
      writeDrumNote('G5', 18, '<notehead>x</notehead>'),
      '<backup><duration>36</duration></backup>',
      writeDrumNote('F4', 12, '<voice>2</voice>'),
    ],
    [
      '<attributes><measure-style><measure-repeat type="start">1</measure-repeat></measure-style></attributes>',
      '<barline location="left"><ending type="start" number="1"/></barline>',
      '<barline><repeat direction="backward" times="2"/></barline>',
    ],
    [writeDirection('<words>D.S. al Fine</words>'), writeRest(36)],
  ];
  const bassNote =
    '<note><pitch><step>E</step><alter>-1</alter><octave>2</octave></pitch><duration>36</duration></note>';
  return writeMusicXml([
    { definition, measures },
    { name: 'Bass', measures: [[bassNote]] },
  ]);
}
