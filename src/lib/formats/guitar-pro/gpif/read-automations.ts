import type { TNode } from 'txml/txml';

import { clamp } from '../../../math';
import type { Automation } from '../../written/written-score';
import { getChildNumber, getChildText, getListItems } from '../../xml/xml-elements';

/** Reads the automations of `type` under `parent`, without those for which `parseValue` returns undefined. */
export function readAutomations(
  parent: TNode | undefined,
  type: string,
  parseValue: (text: string) => number | undefined,
): Automation[] {
  return getListItems(parent, 'Automation').flatMap((element) => {
    if (getChildText(element, 'Type') !== type) return [];
    const value = parseValue(getChildText(element, 'Value'));
    const barIndex = getChildNumber(element, 'Bar') ?? 0;
    if (value === undefined || barIndex < 0) return [];
    const barPosition = barIndex + clamp(getChildNumber(element, 'Position') ?? 0, 0, 1);
    return { barPosition, value, isRamp: getChildText(element, 'Linear') === 'true' };
  });
}
