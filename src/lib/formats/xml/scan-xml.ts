import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { parse, type TNode } from 'txml/txml';

import type { Task } from '../../task';
import { assertWithinLimit, INPUT_LIMITS, ParseError } from '../parse-error';
import { createElementRemover } from './create-element-remover';

/** The root element must start within this many bytes. */
export const XML_HEAD_BYTES = 16 * 1024;

const DECODED_BYTES_PER_STEP = 128 * 1024;
const PARSED_CHARACTERS_PER_STEP = 16 * 1024;
const MAX_CACHED_ELEMENT_COUNT = 2048;
const MAX_CACHED_CONTENT_LENGTH = 1024;

/** Text, a comment, a processing instruction or a document type declaration. */
const NON_ELEMENT = /[^<]+|<!--[^]*?-->|<\?[^>]*>|<![A-Z][^>[]*(?:\[[^\]]*\]\s*)?>/y;
/** One replacement is much faster than txml's reading of each run as text. */
const INDENTATION = />\s+</g;
/** Guitar Pro writes its effects as elements inside these, which txml reads as unbalanced tags. */
const PROCESSING_INSTRUCTION = /<\?[^?]*\?>/g;
/** Decoded text is searched again for this length, because a processing instruction can span two chunks. */
const CHUNK_OVERLAP_LENGTH = 4096;
/** Most records of a Guitar Pro document have this form, which one match reads in a fraction of txml's time. */
const SINGLE_FIELD_ELEMENT = /<(\w+) id="(\d+)"><(\w+)>([^<&]*)<\/\3><\/\1>/y;
const TAG = /<(\/?)([\w:.-]+)[^>]*>/y;

/** txml restarts at the top of the text when one of these HTML elements has no end tag. */
const RAW_TEXT_END_TAGS = '</script></style>';

export type XmlScan = {
  rootName: string;
  /** The elements that can grow with the length of the piece. Each of their children is a record. */
  listNames: readonly string[];
  /**
   * Children of a record that mostly repeat. Those with equal content are parsed once and share one node, so no visitor
   * may read their attributes or change them.
   */
  repeatedElement?: { recordName: string; childName: string };
  /** The start tags of frequent elements that no visitor reads. Most of those elements are left out of the records. */
  unusedStartTags?: readonly string[];
  /** Receives the start tag of a list, as an element without children. */
  visitList?: (list: TNode) => void;
  visitRecord: (record: TNode) => void;
};

/** `pos` is the position after the element's end tag. */
type ParsedRecord = TNode & { pos: number };

/** The part of a document that is decoded and not yet parsed. It bounds the size of the tree of one record. */
class TextWindow {
  text = '';
  position = 0;
  /** The length of `text` without `RAW_TEXT_END_TAGS`. */
  length = 0;

  private readonly bytes: Uint8Array;
  private readonly decoder: InstanceType<typeof TextDecoder>;
  private readonly removeUnusedElements: (text: string) => string;
  private byteOffset = 0;
  /** The next ampersand at or after `position`, once it has been searched for. */
  private entityPosition = -1;

  constructor(bytes: Uint8Array, unusedStartTags: readonly string[] = []) {
    this.removeUnusedElements = createElementRemover(unusedStartTags);
    this.bytes = bytes;
    this.decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
  }

  get isAtEnd(): boolean {
    return this.byteOffset >= this.bytes.length;
  }

  get needsText(): boolean {
    return !this.isAtEnd && this.length - this.position <= INPUT_LIMITS.xmlRecordBytes;
  }

  /** Drops the parsed text and appends the next chunk. */
  decodeChunk(): void {
    const chunk = this.bytes.subarray(this.byteOffset, this.byteOffset + DECODED_BYTES_PER_STEP);
    this.byteOffset += chunk.length;
    const overlapPosition = Math.max(this.position, this.length - CHUNK_OVERLAP_LENGTH);
    const decodedText = this.text.slice(overlapPosition, this.length) + this.decoder.decode(chunk, { stream: true });
    const chunkText = this.removeUnusedElements(decodedText.replace(PROCESSING_INSTRUCTION, '')).replace(
      INDENTATION,
      '><',
    );
    const text = this.text.slice(this.position, overlapPosition) + chunkText;
    this.text = text + RAW_TEXT_END_TAGS;
    this.length = text.length;
    this.position = 0;
    this.entityPosition = -1;
  }

  /** Returns true when an entity starts before `endPosition`. */
  hasEntityBefore(endPosition: number): boolean {
    if (this.entityPosition < this.position)
      this.entityPosition = (this.text.indexOf('&', this.position) + 1 || Infinity) - 1;
    return this.entityPosition < endPosition;
  }

  /** Advances to the next tag and returns it without consuming it. Returns null when the window holds none. */
  findTag(): RegExpExecArray | null {
    NON_ELEMENT.lastIndex = this.position;
    while (NON_ELEMENT.test(this.text)) this.position = NON_ELEMENT.lastIndex;
    TAG.lastIndex = this.position;
    const tag = TAG.exec(this.text);
    return tag && TAG.lastIndex <= this.length ? tag : null;
  }
}

/** Returns the name of the root element, or undefined when `bytes` is not XML. */
export function findXmlRootName(bytes: Uint8Array): string | undefined {
  const textWindow = new TextWindow(bytes.subarray(0, XML_HEAD_BYTES));
  textWindow.decodeChunk();
  return /^\s*</.test(textWindow.text) ? textWindow.findTag()?.[2] : undefined;
}

/** Passes the records of a document to `scan` one at a time, which keeps steps short and memory bounded. */
export function* scanXml(bytes: Uint8Array, scan: XmlScan): Task<void> {
  const { rootName, listNames, repeatedElement, visitList, visitRecord } = scan;
  if (findXmlRootName(bytes) !== rootName) throw new ParseError('corrupt', `root element is not ${rootName}`);
  const textWindow = new TextWindow(bytes, scan.unusedStartTags);
  const childrenByContent = new Map<string, TNode>();
  let parsedCount = 0;
  let nextYieldCount = 0;
  for (;;) {
    while (textWindow.needsText) {
      textWindow.decodeChunk();
      yield parsedCount / bytes.length;
    }
    if (parsedCount >= nextYieldCount) {
      yield parsedCount / bytes.length;
      nextYieldCount = parsedCount + PARSED_CHARACTERS_PER_STEP;
    }

    const startPosition = textWindow.position;
    const tag = textWindow.findTag();
    // Skipped text can leave too little of the window for the record that follows it.
    if (textWindow.needsText) continue;
    if (!tag) throw createUnclosedError(textWindow, rootName);
    const [tagText, endMark, tagName] = tag;
    if (endMark && tagName === rootName) return;
    if (tagName === rootName || listNames.includes(tagName)) {
      if (!endMark) visitList?.(parseElement(tagText, 0, true));
      textWindow.position += tagText.length;
    } else if (tagName === repeatedElement?.recordName && !endMark && !tagText.endsWith('/>')) {
      visitRecord(readRecordByChild(textWindow, tag, repeatedElement.childName, childrenByContent));
    } else {
      visitRecord(readRecord(textWindow, tagName));
    }
    parsedCount += textWindow.position - startPosition;
  }
}

/** Reads the next element. Errors name `tagName`, which is that element or the record around it. */
function readRecord(textWindow: TextWindow, tagName: string): TNode {
  const { text, position, length } = textWindow;
  let record: ParsedRecord;
  try {
    // Decoding entities costs a regular expression call per text, and few records have any.
    record = matchSingleFieldElement(text, position) ?? parseElement(text, position, false);
    if (textWindow.hasEntityBefore(record.pos)) record = parseElement(text, position, true);
  } catch {
    throw createUnclosedError(textWindow, tagName);
  }
  if (record.pos <= position || record.pos > length) throw createUnclosedError(textWindow, tagName);
  assertWithinLimit('xmlRecordBytes', record.pos - position);
  textWindow.position = record.pos;
  return record;
}

/** Like `readRecord`, but takes each child named `childName` from `cache` when its content has been parsed before. */
function readRecordByChild(
  textWindow: TextWindow,
  [startTagText, , recordName]: RegExpExecArray,
  childName: string,
  cache: Map<string, TNode>,
): TNode {
  const startPosition = textWindow.position;
  const record = parseElement(startTagText, 0, true);
  textWindow.position += startTagText.length;
  for (;;) {
    const tag = textWindow.findTag();
    assertWithinLimit('xmlRecordBytes', textWindow.position - startPosition);
    if (!tag) throw createUnclosedError(textWindow, recordName);
    const [tagText, endMark, tagName] = tag;
    if (endMark) {
      if (tagName !== recordName) throw createUnclosedError(textWindow, recordName);
      textWindow.position += tagText.length;
      return record;
    }
    record.children.push(
      tagName === childName
        ? readCachedElement(textWindow, tag, recordName, cache)
        : readRecord(textWindow, recordName),
    );
  }
}

function readCachedElement(
  textWindow: TextWindow,
  [startTagText, , tagName]: RegExpExecArray,
  recordName: string,
  cache: Map<string, TNode>,
): TNode {
  if (startTagText.endsWith('/>')) return readRecord(textWindow, recordName);
  const endTagText = `</${tagName}>`;
  const contentPosition = textWindow.position + startTagText.length;
  const nextText = textWindow.text.slice(contentPosition, contentPosition + MAX_CACHED_CONTENT_LENGTH);
  const content = nextText.slice(0, nextText.indexOf(endTagText) + endTagText.length);
  const cachedElement = cache.get(content);
  if (cachedElement) {
    textWindow.position = contentPosition + content.length;
    return cachedElement;
  }
  const element = readRecord(textWindow, recordName);
  if (cache.size === MAX_CACHED_ELEMENT_COUNT) cache.clear();
  // `content` is shorter than the element when that exceeds the length limit or has its end tag in a comment.
  if (textWindow.position === contentPosition + content.length) cache.set(content, element);
  return element;
}

function matchSingleFieldElement(text: string, position: number): ParsedRecord | undefined {
  SINGLE_FIELD_ELEMENT.lastIndex = position;
  const match = SINGLE_FIELD_ELEMENT.exec(text);
  if (!match) return undefined;
  const field = { tagName: match[3], attributes: {}, children: [match[4]] };
  return { tagName: match[1], attributes: { id: match[2] }, children: [field], pos: SINGLE_FIELD_ELEMENT.lastIndex };
}

function parseElement(text: string, position: number, decodeEntities: boolean): ParsedRecord {
  // txml's declared return type ignores `parseNode` and `setPos`.
  return parse(text, { pos: position, parseNode: true, setPos: true, decodeEntities }) as unknown as ParsedRecord;
}

/** An element whose end tag is in the window is malformed; any other is cut off by the window or the document. */
function createUnclosedError({ text, position, isAtEnd }: TextWindow, tagName: string): ParseError {
  if (text.includes(`</${tagName}>`, position)) return new ParseError('corrupt', `element ${tagName} is malformed`);
  if (isAtEnd) return new ParseError('truncated', `element ${tagName} has no end tag`);
  return new ParseError('overLimit', `element ${tagName} exceeds the xmlRecordBytes limit`, 'xmlRecordBytes');
}
