import type { TNode } from 'txml/txml';

import { clamp } from '../../../math';
import { DEFAULT_DYNAMIC_LEVEL, DYNAMIC_NAMES, TICKS_PER_QUARTER } from '../../written/written-score';
import { findChild, getChildText, getChildTokens, parseNumber } from '../../xml/xml-elements';

/** Each value is half as long as the one before it. */
const NOTE_VALUES = [
  'Long',
  'DoubleWhole',
  'Whole',
  'Half',
  'Quarter',
  'Eighth',
  '16th',
  '32nd',
  '64th',
  '128th',
  '256th',
];
const QUARTER_INDEX = NOTE_VALUES.indexOf('Quarter');
const DYNAMICS = DYNAMIC_NAMES.map((name) => name.toUpperCase());
const TREMOLOS = ['1/2', '1/4', '1/8'];
const MAX_DOT_COUNT = 3;
const MAX_TUPLET_TERM = 128;

export type GpifBeat = {
  rhythmId: string;
  noteIds: string[];
  isGrace: boolean;
  dynamicLevel: number;
  tremoloSlashCount: number;
};

export function readBeat(element: TNode): GpifBeat {
  return {
    rhythmId: findChild(element, 'Rhythm')?.attributes.ref ?? '',
    noteIds: getChildTokens(element, 'Notes'),
    isGrace: findChild(element, 'GraceNotes') !== undefined,
    dynamicLevel: DYNAMICS.indexOf(getChildText(element, 'Dynamic')) + 1 || DEFAULT_DYNAMIC_LEVEL,
    tremoloSlashCount: TREMOLOS.indexOf(getChildText(element, 'Tremolo')) + 1,
  };
}

export function readRhythmTicks(element: TNode): number {
  const valueIndex = NOTE_VALUES.indexOf(getChildText(element, 'NoteValue'));
  const dotCount = clamp(parseNumber(findChild(element, 'AugmentationDot')?.attributes.count) ?? 0, 0, MAX_DOT_COUNT);
  const plainTicks = valueIndex < 0 ? TICKS_PER_QUARTER : TICKS_PER_QUARTER * 2 ** (QUARTER_INDEX - valueIndex);
  const dottedTicks = plainTicks * (2 - 0.5 ** dotCount);
  return [findChild(element, 'PrimaryTuplet'), findChild(element, 'SecondaryTuplet')].reduce(applyTuplet, dottedTicks);
}

function applyTuplet(ticks: number, tuplet: TNode | undefined): number {
  const [noteCount, replacedCount] = [Number(tuplet?.attributes.num), Number(tuplet?.attributes.den)];
  const isValid = [noteCount, replacedCount].every((term) => term >= 1 && term <= MAX_TUPLET_TERM);
  return isValid ? (ticks * replacedCount) / noteCount : ticks;
}
