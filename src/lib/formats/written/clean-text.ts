const PLACEHOLDER_PATTERN =
  /^(untitled( score)?|unknown|no title|sans titre|title|artist|composer( \/ arranger)?|[-?.]+)$/i;

/** Returns `text` on one line, without the NUL padding that some writers leave. */
export function cleanText(text: string): string {
  return text.replace(/[\s\0]+/g, ' ').trim();
}

/** Cleans a title or artist. A placeholder becomes the empty string. */
export function cleanMetadata(text: string): string {
  return cleanText(text).replace(PLACEHOLDER_PATTERN, '');
}
