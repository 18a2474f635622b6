import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** Non-empty values by lower-case key. */
export type Metadata = ReadonlyMap<string, string>;

const LINE_BREAK = /[\r\n]+/;
const INI_SECTION_HEADER = /^\[([^\]]*)\]/;
const COMMENT_START = /[;#]|\/\//;
const RICH_TEXT_TAG_NAMES =
  'align|allcaps|alpha|b|br|color|cspace|font|font-weight|gradient|i|indent|line-height|line-indent|link|lowercase|' +
  'margin|mark|mspace|nobr|noparse|page|pos|rotate|s|size|smallcaps|space|sprite|strikethrough|style|sub|sup|u|' +
  'uppercase|voffset|width';
const RICH_TEXT_TAG = new RegExp(`</?(#[0-9a-f]{3,8}|(${RICH_TEXT_TAG_NAMES})(( \\w+)? ?=[^<>]*)?) ?/?>`, 'gi');

/** Decodes UTF-8, or the encoding that a byte order mark names. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, 'utf-8');
}

/** Reads the `[song]` section of a song.ini, and any keys above the first header. */
export function parseSongIni(bytes: Uint8Array): Metadata {
  const metadata = new Map<string, string>();
  let isSongSection = true;
  for (const line of decodeText(bytes).split(LINE_BREAK)) {
    const header = INI_SECTION_HEADER.exec(line.trim());
    const [key, value] = splitEntry(line);
    if (header) isSongSection = header[1].trim().toLowerCase() === 'song';
    else if (isSongSection && value) metadata.set(key, value);
  }
  return metadata;
}

/** Reads the body of a .chart's `[Song]` section. Quoted values have no escapes. */
export function parseSongSection(body: string): Metadata {
  const metadata = new Map<string, string>();
  for (const line of body.split(LINE_BREAK)) {
    const [key, quotedValue] = splitEntry(line);
    const value = removeQuotes(quotedValue);
    if (value) metadata.set(key, value);
  }
  return metadata;
}

/** A comment needs no handling: its key starts with `;` or `#` and is never looked up. */
function splitEntry(line: string): [key: string, value: string] {
  const separatorIndex = line.indexOf('=');
  if (separatorIndex < 0) return ['', ''];
  return [line.slice(0, separatorIndex).trim().toLowerCase(), line.slice(separatorIndex + 1).trim()];
}

export function removeQuotes(text: string): string {
  return text.startsWith('"') && text.endsWith('"') ? text.slice(1, -1).trim() : text;
}

/** Removes Unity rich-text tags and keeps any other angle brackets. */
export function removeRichText(text: string): string {
  return text.replace(RICH_TEXT_TAG, '').trim();
}

export function getText(metadata: Metadata, key: string): string | undefined {
  return removeRichText(metadata.get(key) ?? '') || undefined;
}

/** A number or boolean may be quoted or followed by a comment. In a text value those characters are content. */
function getScalarText(metadata: Metadata, key: string): string {
  return (metadata.get(key) ?? '').split(COMMENT_START, 1)[0].replace(/["']/g, '').trim();
}

export function getBoolean(metadata: Metadata, key: string): boolean {
  return /^(true|1)$/i.test(getScalarText(metadata, key));
}

/** Returns 0 for an absent or unreadable value. Editors in some locales write a decimal comma. */
export function getNumber(metadata: Metadata, key: string): number {
  return parseFloat(getScalarText(metadata, key).replace(',', '.')) || 0;
}
