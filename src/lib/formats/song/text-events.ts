import { removeRichText } from './metadata';
import { capitalizeFirstLetter } from '../../format-text';

const MIX_EVENT = /^mix[ _]([0-3])[ _]drums\d*([a-z]*)$/i;
const SECTION_EVENT = /^(?:section|prc)[ _](.*)$/i;

/** `trackIndex` indexes `DIFFICULTIES`. */
type MixEvent = { trackIndex: number; isFlipped: boolean };

/** Event text appears with and without square brackets. */
function removeBrackets(text: string): string {
  return text.startsWith('[') && text.endsWith(']') ? text.slice(1, -1).trim() : text;
}

/** Reads `mix 3 drums0d`. Only the suffix `d` flips; `dnoflip` does not. */
export function parseMixEvent(text: string): MixEvent | undefined {
  const match = MIX_EVENT.exec(removeBrackets(text));
  return match ? { trackIndex: Number(match[1]), isFlipped: match[2].toLowerCase() === 'd' } : undefined;
}

/** Returns "Verse 1a" for `section Verse 1a` or `[prc_verse_1a]`, and an empty string for any other event. */
export function parseSectionName(text: string): string {
  const match = SECTION_EVENT.exec(removeBrackets(text));
  if (!match) return '';
  const name = removeRichText(match[1].replace(/_/g, ' '));
  return capitalizeFirstLetter(name);
}

export function isDynamicsEvent(text: string): boolean {
  return removeBrackets(text) === 'ENABLE_CHART_DYNAMICS';
}

export function isCodaEvent(text: string): boolean {
  return removeBrackets(text).toLowerCase() === 'coda';
}
