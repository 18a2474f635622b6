import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parse, type TNode } from 'txml/txml';

import type { Task } from '../../task';
import { ParseError } from '../parse-error';
import { scaleProgress } from '../task-steps';

const DECODED_BYTES_PER_STEP = 64 * 1024;
const PARSED_CHARACTERS_PER_STEP = 16 * 1024;
const TAG_START_BYTE = '<'.charCodeAt(0);
const ROOT_END_TAG = '</GPIF>';

/** The markup between records: comments, declarations, and the tags of the root and its long lists. */
const MARKUP_BETWEEN_RECORDS =
  /<(?:!--[^]*?-->|[?!][^>]*>|\/?(?:GPIF|Tracks|MasterBars|Bars|Voices|Beats|Notes|Rhythms)\b[^>]*>)/y;

/** txml restarts at the top of the document when one of these HTML elements has no end tag. */
const RAW_TEXT_END_TAGS = '</script></style>';

/**
 * Calls `visitRecord` with each record of a GPIF document: `Score`, `MasterTrack`, and every `Track`, `MasterBar`,
 * `Bar`, `Voice`, `Beat`, `Note` and `Rhythm`. Parsing one record at a time keeps steps short and the tree small.
 */
export function* scanGpif(bytes: Uint8Array, visitRecord: (record: TNode) => void): Task<void> {
  const xml = yield* scaleProgress(decodeDocument(bytes), 0, 0.05);
  yield* scaleProgress(scanRecords(xml, visitRecord), 0.05, 1);
}

function* decodeDocument(bytes: Uint8Array): Task<string> {
  const chunks: string[] = [];
  let start = 0;
  while (start < bytes.length) {
    // A chunk that ends before "<" splits no UTF-8 sequence.
    const tagStart = bytes.indexOf(TAG_START_BYTE, start + DECODED_BYTES_PER_STEP);
    const end = tagStart < 0 ? bytes.length : tagStart;
    chunks.push(legacyHookDecode(bytes.subarray(start, end), 'utf-8'));
    start = end;
    yield end / bytes.length;
  }
  return [...chunks, RAW_TEXT_END_TAGS].join('');
}

function* scanRecords(xml: string, visitRecord: (record: TNode) => void): Task<void> {
  let position = xml.indexOf('<GPIF');
  if (position < 0) throw new ParseError('corrupt', 'document has no GPIF element');
  const endPosition = xml.lastIndexOf(ROOT_END_TAG);
  if (endPosition < 0) throw new ParseError('truncated', `document has no ${ROOT_END_TAG} tag`);

  let nextYieldPosition = 0;
  while (position < endPosition) {
    if (position >= nextYieldPosition) {
      yield position / endPosition;
      nextYieldPosition = position + PARSED_CHARACTERS_PER_STEP;
    }
    MARKUP_BETWEEN_RECORDS.lastIndex = position;
    if (MARKUP_BETWEEN_RECORDS.test(xml)) {
      position = xml.indexOf('<', Math.min(MARKUP_BETWEEN_RECORDS.lastIndex, endPosition));
    } else {
      const record = parseRecord(xml, position);
      if (record.pos <= position || record.pos > endPosition) {
        throw new ParseError('corrupt', `element at position ${position} has no end tag`);
      }
      visitRecord(record);
      position = xml.indexOf('<', record.pos);
    }
  }
}

/** `pos` is the position after the element's end tag. */
type ParsedRecord = TNode & { pos: number };

function parseRecord(xml: string, position: number): ParsedRecord {
  try {
    // txml's declared return type ignores `parseNode` and `setPos`.
    return parse(xml, {
      pos: position,
      parseNode: true,
      setPos: true,
      decodeEntities: true,
    }) as unknown as ParsedRecord;
  } catch (error) {
    throw new ParseError('corrupt', `element at position ${position} is malformed: ${String(error)}`);
  }
}
