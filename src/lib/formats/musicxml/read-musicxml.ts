import type { TNode } from 'txml/txml';

import type { Task } from '../../task';
import { assertWithinLimit, createItemCounter, ParseError } from '../parse-error';
import { buildMasterBars } from './build-master-bars';
import { createMeasureMarks, type MeasureMarks } from './measure-marks';
import { PartReader } from './part-reader';
import { readPartInfo } from './read-part-list';
import { cleanMetadata } from '../written/clean-text';
import { assertHasPercussion, type WrittenScore } from '../written/written-score';
import { findXmlRootName, scanXml } from '../xml/scan-xml';
import { getChildren, getChildText, getText } from '../xml/xml-elements';

const ROOT_NAMES = ['score-partwise', 'score-timewise'];
const MUSESCORE_ROOT_NAME = 'museScore';

/** Returns true when `head`, the start of a file, opens a MusicXML or MuseScore document. */
export function isScoreXml(head: Uint8Array): boolean {
  return [...ROOT_NAMES, MUSESCORE_ROOT_NAME].includes(findXmlRootName(head) ?? '');
}

/** Reads a partwise or timewise MusicXML document. */
export function* readMusicXml(bytes: Uint8Array): Task<WrittenScore> {
  assertWithinLimit('inflatedScoreBytes', bytes.length);
  const rootName = findXmlRootName(bytes) ?? '';
  if (rootName === MUSESCORE_ROOT_NAME) throw new ParseError('museScoreProject', 'root element is museScore');
  if (!ROOT_NAMES.includes(rootName)) throw new ParseError('notMusic', `root element "${rootName}" is not a score`);

  const reader = new DocumentReader();
  yield* scanXml(bytes, {
    rootName,
    listNames: ['part'],
    repeatedElement: { recordName: 'measure', childName: 'note' },
    visitList: (list) => reader.startList(list),
    visitRecord: (record) => reader.readRecord(record),
  });
  return reader.buildScore();
}

class DocumentReader {
  private readonly countNotes = createItemCounter();
  private readonly parts = new Map<string, PartReader>();
  private readonly measures: MeasureMarks[] = [];
  private readonly text = { workTitle: '', movementTitle: '', creditTitle: '', artist: '' };
  /** The part whose measures follow, in a partwise score. */
  private currentPart: PartReader | undefined;

  startList(list: TNode): void {
    if (list.tagName === 'part') this.currentPart = this.getPart(list);
  }

  readRecord(record: TNode): void {
    const { text } = this;
    switch (record.tagName) {
      case 'measure':
        if (this.currentPart) this.readMeasure(this.currentPart, record, record);
        else
          for (const content of getChildren(record, 'part')) this.readMeasure(this.getPart(content), record, content);
        break;
      case 'part-list':
        for (const scorePart of getChildren(record, 'score-part')) this.getPart(scorePart);
        break;
      case 'work':
        text.workTitle = getChildText(record, 'work-title');
        break;
      case 'movement-title':
        text.movementTitle = getText(record);
        break;
      case 'credit':
        if (getChildText(record, 'credit-type') === 'title') text.creditTitle ||= getChildText(record, 'credit-words');
        break;
      case 'identification':
        text.artist = getText(getChildren(record, 'creator').find(({ attributes }) => attributes.type === 'composer'));
        break;
    }
  }

  buildScore(): WrittenScore {
    const { workTitle, movementTitle, creditTitle, artist } = this.text;
    const tracks = [...this.parts.values()].flatMap((part) => part.buildTracks(this.measures.length));
    assertHasPercussion(tracks);
    return {
      ...buildMasterBars(this.measures),
      title: [workTitle, movementTitle, creditTitle].map(cleanMetadata).find(Boolean) ?? '',
      artist,
      hasPickupBar: false,
      conventions: 'standard',
      tracks,
    };
  }

  /** Returns the reader for the id of `element`, which is the part's `score-part` when it is first seen. */
  private getPart(element: TNode): PartReader {
    const id = element.attributes.id ?? '';
    const part = this.parts.get(id) ?? new PartReader(readPartInfo(element), this.countNotes);
    assertWithinLimit('trackCount', this.parts.set(id, part).size);
    return part;
  }

  private readMeasure(part: PartReader, measure: TNode, content: TNode): void {
    const marks = (this.measures[part.measureCount] ??= createMeasureMarks(measure));
    assertWithinLimit('barCount', this.measures.length);
    const tempoCount = marks.bpmByOffsetTicks.size;
    part.readMeasure(content, marks);
    this.countNotes(marks.bpmByOffsetTicks.size - tempoCount);
  }
}
