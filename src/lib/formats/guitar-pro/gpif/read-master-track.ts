import type { TNode } from 'txml/txml';

import { readAutomations } from './read-automations';
import {
  assertValidMeter,
  type Automation,
  DEFAULT_PASS_COUNT,
  type MasterBar,
  SWING_BY_FEEL,
} from '../../written/written-score';
import { findChild, getChildren, getChildText, getChildTokens, getText, parseNumber } from '../../xml/xml-elements';

/** Quarter notes in a tempo's beat unit: eighth, quarter, dotted quarter, half and dotted half. */
const QUARTERS_BY_BEAT_UNIT: Partial<Record<number, number>> = { 1: 0.5, 2: 1, 3: 1.5, 4: 2, 5: 3 };

export function readTempos(masterTrack: TNode): Automation[] {
  return readAutomations(masterTrack, 'Tempo', (text) => {
    const [beatsPerMinute, beatUnit = 2] = text.split(/\s+/).map(parseNumber);
    return beatsPerMinute && beatsPerMinute * (QUARTERS_BY_BEAT_UNIT[beatUnit] ?? 1);
  });
}

export function readMasterBar(element: TNode): MasterBar {
  const [numerator, denominator] = (getChildText(element, 'Time') || '4/4').split('/').map(Number);
  assertValidMeter({ numerator, denominator });
  const repeat = findChild(element, 'Repeat')?.attributes;
  const section = findChild(element, 'Section');
  const directions = findChild(element, 'Directions');
  return {
    numerator,
    denominator,
    isRepeatStart: repeat?.start?.toLowerCase() === 'true',
    passCount: repeat?.end?.toLowerCase() === 'true' ? (parseNumber(repeat.count) ?? DEFAULT_PASS_COUNT) : 0,
    endingMask: getChildTokens(element, 'AlternateEndings').reduce((mask, pass) => mask | (2 ** (Number(pass) - 1)), 0),
    directions: [...getChildren(directions, 'Target'), ...getChildren(directions, 'Jump')].map(getText),
    section: getChildText(section, 'Text') || getChildText(section, 'Letter'),
    endsWithDoubleBar: findChild(element, 'DoubleBar') !== undefined,
    swing: SWING_BY_FEEL.get(getChildText(element, 'TripletFeel')),
  };
}
