/** Computed once per item, because `Intl.Collator` calls into native code for every comparison on Hermes. */
export type TextKeys = { title: string; artist: string; search: string };

const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f]|['’]/g;
const PADDED_DIGIT_COUNT = 8;
const LAST_CHARACTER = '\uffff';

/** Removes letter case, accents and apostrophes. */
export function normalizeText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(COMBINING_MARKS_AND_APOSTROPHES, '');
}

/** Pads numbers, so that "Groove 2" sorts before "Groove 10". */
export function getSortKey(normalizedText: string): string {
  return normalizedText.replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

export function createTextKeys(item: {
  title: string;
  artist?: string;
  embeddedName?: string;
  path: string;
}): TextKeys {
  const title = normalizeText(item.title);
  const artist = normalizeText(item.artist ?? '');
  return {
    title: getSortKey(title),
    artist: artist === '' ? LAST_CHARACTER : getSortKey(artist),
    search: [title, artist, normalizeText(`${item.embeddedName ?? ''} ${item.path}`)].join(' '),
  };
}
