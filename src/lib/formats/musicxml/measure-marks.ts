import type { TNode } from 'txml/txml';

import type { Meter, Swing } from '../../score/score';
import { DEFAULT_PASS_COUNT, isValidMeter, SWING_BY_FEEL, TICKS_PER_QUARTER } from '../written/written-score';
import { findChild, getChildNumber, getChildren, getChildText, getText, parseNumber } from '../xml/xml-elements';

const MAX_ENDING_NUMBER = 31;
const QUARTERS_BY_BEAT_UNIT = new Map([
  ['whole', 4],
  ['half', 2],
  ['quarter', 1],
  ['eighth', 0.5],
  ['16th', 0.25],
]);

/** The direction that each attribute of `sound` represents. */
const DIRECTIONS_BY_ATTRIBUTE = Object.entries({
  segno: 'Segno',
  coda: 'Coda',
  fine: 'Fine',
  tocoda: 'DaCoda',
  dacapo: 'DaCapo',
  dalsegno: 'DaSegno',
});

/** Several programs write jumps only as words. */
const DIRECTIONS_BY_WORDS: [RegExp, string][] = [
  [/^(d\.\s?c\b|da capo)/i, 'DaCapo'],
  [/^(d\.\s?s\b|dal segno)/i, 'DaSegno'],
  [/^(to|al) coda/i, 'DaCoda'],
  [/^fine$/i, 'Fine'],
  [/^(d\.|da).*al coda/i, 'AlCoda'],
  [/^(d\.|da).*al fine/i, 'AlFine'],
];

/** What any part writes about one measure. */
export type MeasureMarks = {
  number: number | undefined;
  meter: Meter | undefined;
  isImplicit: boolean;
  /** The end of the longest voice, with and without its trailing rests. */
  contentTicks: number;
  soundingTicks: number;
  isRepeatStart: boolean;
  passCount: number;
  endingMask: number;
  endsWithDoubleBar: boolean;
  /** A jump and its exit, `AlCoda` or `AlFine`, are separate entries. */
  directions: Set<string>;
  section: string;
  /** Null ends the swing of earlier measures. */
  swing: Swing | null | undefined;
  bpmByOffsetTicks: Map<number, number>;
};

export function createMeasureMarks({ attributes }: TNode): MeasureMarks {
  const number = parseNumber(attributes.number);
  return {
    number: Number.isSafeInteger(number) ? number : undefined,
    meter: undefined,
    isImplicit: attributes.implicit === 'yes',
    contentTicks: 0,
    soundingTicks: 0,
    isRepeatStart: false,
    passCount: 0,
    endingMask: 0,
    endsWithDoubleBar: false,
    directions: new Set(),
    section: '',
    swing: undefined,
    bpmByOffsetTicks: new Map(),
  };
}

/** Additive meters such as 3+2/8 and 2/4+3/8 become their sum. Returns undefined for a meter that has no length. */
export function readMeter(time: TNode | undefined): Meter | undefined {
  const denominators = getChildren(time, 'beat-type').map((element) => Number(getText(element)));
  const denominator = denominators.reduce((largest, value) => Math.max(largest, value), 0);
  const numerator = getChildren(time, 'beats')
    .flatMap((element, index) =>
      getText(element)
        .split('+')
        .map((term) => (Number(term) * denominator) / denominators[index]),
    )
    .reduce((sum, beatCount) => sum + beatCount, 0);
  return isValidMeter({ numerator, denominator }) ? { numerator, denominator } : undefined;
}

/** Adds a bar line to `marks`. Takes and returns the mask of the ending bracket that stays open. */
export function readBarline(barline: TNode, marks: MeasureMarks, openEndingMask: number): number {
  const repeat = findChild(barline, 'repeat')?.attributes;
  if (repeat?.direction === 'forward') marks.isRepeatStart = true;
  if (repeat?.direction === 'backward') marks.passCount = parseNumber(repeat.times) ?? DEFAULT_PASS_COUNT;
  const isRightSide = (barline.attributes.location ?? 'right') === 'right';
  if (isRightSide && getChildText(barline, 'bar-style') === 'light-light') marks.endsWithDoubleBar = true;

  const ending = findChild(barline, 'ending')?.attributes;
  if (ending?.type !== 'start') return ending || repeat?.direction === 'backward' ? 0 : openEndingMask;
  marks.endingMask = (ending.number?.match(/\d+/g) ?? [])
    .map(Number)
    .filter((pass) => pass >= 1 && pass <= MAX_ENDING_NUMBER)
    .reduce((mask, pass) => mask | (1 << (pass - 1)), 0);
  return marks.endingMask;
}

export function readSound(sound: TNode, marks: MeasureMarks, offsetTicks: number): void {
  const bpm = parseNumber(sound.attributes.tempo);
  if (bpm) marks.bpmByOffsetTicks.set(offsetTicks, bpm);
  for (const [attribute, direction] of DIRECTIONS_BY_ATTRIBUTE) {
    if ((sound.attributes[attribute] ?? 'no') !== 'no') marks.directions.add(direction);
  }
  const swing = findChild(sound, 'swing');
  if (swing) marks.swing = readSwing(swing);
}

/** Adds one child of `direction-type` to `marks`. A `sound` that is read afterwards overrides its tempo and swing. */
export function readDirectionMark(mark: TNode, marks: MeasureMarks, offsetTicks: number): void {
  if (mark.tagName === 'rehearsal') marks.section ||= getText(mark);
  else if (mark.tagName === 'segno') marks.directions.add('Segno');
  else if (mark.tagName === 'coda') marks.directions.add('Coda');
  else if (mark.tagName === 'metronome') readMetronome(mark, marks, offsetTicks);
  else if (mark.tagName === 'words') readWords(getText(mark), marks);
}

function readSwing(swing: TNode): Swing | null {
  const [first, second] = ['first', 'second'].map((tagName) => getChildNumber(swing, tagName) ?? 0);
  if (first <= 0 || second <= 0 || first === second) return null;
  const unitTicks = TICKS_PER_QUARTER / (getChildText(swing, 'swing-type') === '16th' ? 4 : 2);
  return { unitTicks, firstFraction: first / (first + second) };
}

function readMetronome(metronome: TNode, marks: MeasureMarks, offsetTicks: number): void {
  const beatsPerMinute = parseNumber(/\d+(\.\d+)?/.exec(getChildText(metronome, 'per-minute'))?.[0]);
  const quarterCount = QUARTERS_BY_BEAT_UNIT.get(getChildText(metronome, 'beat-unit'));
  if (!beatsPerMinute || !quarterCount || marks.bpmByOffsetTicks.has(offsetTicks)) return;
  const dotFactor = findChild(metronome, 'beat-unit-dot') ? 1.5 : 1;
  marks.bpmByOffsetTicks.set(offsetTicks, beatsPerMinute * quarterCount * dotFactor);
}

function readWords(text: string, marks: MeasureMarks): void {
  for (const [pattern, direction] of DIRECTIONS_BY_WORDS) if (pattern.test(text)) marks.directions.add(direction);
  if (marks.swing !== undefined) return;
  if (/^(\w+ )?swing$/i.test(text) && !/^no /i.test(text)) marks.swing = SWING_BY_FEEL.get('Triplet8th');
  else if (/^(straight|no swing)\b/i.test(text)) marks.swing = null;
}
