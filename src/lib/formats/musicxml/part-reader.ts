import type { TNode } from 'txml/txml';

import { applyHihatMark, getDrumKey } from './drum-keys';
import { type MeasureMarks, readBarline, readDirectionMark, readMeter, readSound } from './measure-marks';
import { type NoteElement, parseSticking, readNoteElement } from './read-note';
import type { PartInfo } from './read-part-list';
import { StaffBuilder } from './staff-builder';
import { GENERAL_MIDI_KIT } from '../../score/general-midi';
import type { Hand } from '../../score/score';
import {
  DEFAULT_DYNAMIC_LEVEL,
  DYNAMIC_NAMES,
  TICKS_PER_QUARTER,
  type WrittenBeat,
  type WrittenNote,
  type WrittenTrack,
} from '../written/written-score';
import {
  findChild,
  getChildNumber,
  getChildren,
  getChildText,
  getElements,
  getText,
  parseNumber,
} from '../xml/xml-elements';

/** Diatonic steps from a position under the bass clef to the same line under the treble clef. */
const BASS_CLEF_STEPS = 12;
/** C4, the first ledger line below the staff. */
const LOWEST_STAFF_PITCH = 60;

/** Programs attach a hi-hat mark and sticking to the first note of a chord, which can be another drum or a foot. */
type Chord = { beat: WrittenBeat; builder: StaffBuilder; isOpen: boolean | undefined; hand: Hand | undefined };

/** Reads the measures of one part in order. Its drum notes and its pitched notes become separate tracks. */
export class PartReader {
  measureCount = 0;

  private readonly info: PartInfo;
  private readonly countNotes: (count: number) => void;
  private readonly drums = new StaffBuilder();
  private readonly pitched = new StaffBuilder();
  private readonly barRepeatDistances: number[] = [];
  private ticksPerDivision = TICKS_PER_QUARTER;
  private transposition = 0;
  private clefSign = '';
  private isOneLineStaff = false;
  /** A tablature staff below the first staff repeats its notes. */
  private tablatureStaffId: string | undefined;
  private barRepeatDistance = 0;
  private endingMask = 0;
  private dynamicLevel = DEFAULT_DYNAMIC_LEVEL;
  /** Sticking that is written as words ahead of its note. */
  private pendingHand: Hand | undefined;
  private cursorTicks = 0;
  private onsetTicks = 0;
  private chord: Chord | undefined;

  constructor(info: PartInfo, countNotes: (count: number) => void) {
    this.info = info;
    this.countNotes = countNotes;
  }

  /** `content` is the element whose children are the notes: `measure`, or `part` in a timewise score. */
  readMeasure(content: TNode, marks: MeasureMarks): void {
    marks.endingMask ||= this.endingMask;
    this.cursorTicks = 0;
    this.onsetTicks = 0;
    this.chord = undefined;
    this.pendingHand = undefined;
    for (const child of content.children) {
      if (typeof child === 'string') continue;
      if (child.tagName === 'note') this.readNote(readNoteElement(child), marks);
      else if (child.tagName === 'backup') this.moveCursor(-(getChildNumber(child, 'duration') ?? 0), marks);
      else if (child.tagName === 'forward') this.moveCursor(getChildNumber(child, 'duration') ?? 0, marks);
      else if (child.tagName === 'attributes') this.readAttributes(child, marks);
      else if (child.tagName === 'direction') this.readDirection(child, marks);
      else if (child.tagName === 'sound') readSound(child, marks, this.cursorTicks);
      else if (child.tagName === 'barline') this.endingMask = readBarline(child, marks, this.endingMask);
    }
    this.finishMeasure(this.barRepeatDistance);
  }

  /** Returns the tracks that have notes. A part that is shorter than `barCount` ends in empty bars. */
  buildTracks(barCount: number): WrittenTrack[] {
    while (this.measureCount < barCount) this.finishMeasure(0);
    const { name, program, volume } = this.info;
    return [this.drums, this.pitched]
      .filter((builder) => builder.hasNotes)
      .map((builder) => ({
        name,
        isPercussion: builder === this.drums,
        programs: [{ barPosition: 0, value: program }],
        volumes: [{ barPosition: 0, value: volume }],
        staves: [builder.staff],
        barRepeatDistances: this.barRepeatDistances,
      }));
  }

  private finishMeasure(barRepeatDistance: number): void {
    this.countNotes(1);
    this.drums.finishBar(barRepeatDistance);
    this.pitched.finishBar(barRepeatDistance);
    this.measureCount = this.barRepeatDistances.push(barRepeatDistance);
  }

  private moveCursor(divisions: number, marks: MeasureMarks): void {
    this.cursorTicks = Math.max(0, this.cursorTicks + divisions * this.ticksPerDivision);
    marks.contentTicks = Math.max(marks.contentTicks, this.cursorTicks);
  }

  private readAttributes(attributes: TNode, marks: MeasureMarks): void {
    const divisions = getChildNumber(attributes, 'divisions') ?? 0;
    if (divisions > 0) this.ticksPerDivision = TICKS_PER_QUARTER / divisions;
    marks.meter ??= readMeter(findChild(attributes, 'time'));
    for (const clef of getChildren(attributes, 'clef')) {
      const [staffId, sign] = [clef.attributes.number ?? '1', getChildText(clef, 'sign')];
      if (staffId === '1') this.clefSign = sign;
      else if (sign === 'TAB') this.tablatureStaffId = staffId;
    }
    const lineCount = getChildNumber(findChild(attributes, 'staff-details'), 'staff-lines');
    if (lineCount !== undefined) this.isOneLineStaff = lineCount === 1;

    const transpose = findChild(attributes, 'transpose');
    if (transpose) {
      const [semitones, octaves] = ['chromatic', 'octave-change'].map((name) => getChildNumber(transpose, name) ?? 0);
      this.transposition = Math.round(semitones + 12 * octaves);
    }
    for (const style of getChildren(attributes, 'measure-style')) {
      const repeat = findChild(style, 'measure-repeat');
      if (!repeat) continue;
      const distance = Math.max(1, Math.round(parseNumber(getText(repeat)) ?? 1));
      this.barRepeatDistance = repeat.attributes.type === 'stop' ? 0 : distance;
    }
  }

  private readDirection(direction: TNode, marks: MeasureMarks): void {
    for (const mark of getChildren(direction, 'direction-type').flatMap(getElements)) {
      if (mark.tagName === 'words') this.pendingHand = parseSticking(getText(mark)) ?? this.pendingHand;
      if (mark.tagName === 'dynamics') {
        this.dynamicLevel = DYNAMIC_NAMES.indexOf(getElements(mark).at(0)?.tagName ?? '') + 1 || this.dynamicLevel;
      }
      readDirectionMark(mark, marks, this.cursorTicks);
    }
    const sound = findChild(direction, 'sound');
    if (sound) readSound(sound, marks, this.cursorTicks);
  }

  private readNote(element: NoteElement, marks: MeasureMarks): void {
    if (!element.isChord) {
      this.chord = undefined;
      this.onsetTicks = this.cursorTicks;
      this.moveCursor(element.duration, marks);
    }
    if (element.kind === 'rest' || element.staffId === this.tablatureStaffId) return;
    this.countNotes(1);
    marks.soundingTicks = Math.max(marks.soundingTicks, this.cursorTicks);

    const isDrum = element.kind === 'unpitched' || this.clefSign === 'percussion' || this.info.isOnDrumChannel;
    const chord = this.openChord(element, isDrum ? this.drums : this.pitched);
    const key = isDrum ? this.getDrumKey(element) : element.pitch + this.transposition;
    chord.beat.notes.push(this.createNote(element, key, chord));
    chord.beat.tremoloSlashCount ||= element.tremoloSlashCount;
    chord.isOpen ??= element.isOpen;
    const { isOpen } = chord;
    if (isDrum && isOpen !== undefined)
      for (const note of chord.beat.notes) note.key = applyHihatMark(note.key, isOpen);
  }

  private openChord({ voiceId, duration }: NoteElement, builder: StaffBuilder): Chord {
    if (this.chord?.builder === builder) return this.chord;
    const beat: WrittenBeat = { durationTicks: duration * this.ticksPerDivision, tremoloSlashCount: 0, notes: [] };
    builder.addBeat(voiceId, this.onsetTicks, beat);
    this.chord = { beat, builder, isOpen: undefined, hand: this.pendingHand };
    this.pendingHand = undefined;
    return this.chord;
  }

  private getDrumKey({ kind, pitch, position, instrumentId, notehead }: NoteElement): number {
    const drum = this.info.drums.get(instrumentId) ?? this.info.defaultDrum;
    // Tablature editors and MIDI converters write the General MIDI note as the pitch.
    if (!drum && kind === 'pitched' && (this.clefSign !== 'percussion' || pitch < LOWEST_STAFF_PITCH)) return pitch;
    const clefSteps = this.clefSign === 'F' ? BASS_CLEF_STEPS : 0;
    const hasPosition = position !== undefined && !this.isOneLineStaff;
    return getDrumKey(drum, { position: hasPosition ? position + clefSteps : undefined, notehead });
  }

  private createNote(element: NoteElement, key: number, chord: Chord): WrittenNote {
    const { isTied, isGhost, isAccented, isStaccato, isBuzz } = element;
    const kitNote = GENERAL_MIDI_KIT[key];
    const isPlayedByFoot = kitNote?.lane === 'kick' || kitNote?.articulation === 'pedal';
    const writtenHand = element.hand ?? chord.hand;
    chord.hand = isPlayedByFoot ? writtenHand : undefined;
    return {
      key,
      stringIndex: undefined,
      dynamicLevel: this.dynamicLevel,
      isTied,
      isGhost,
      isAccented,
      isStaccato,
      isDead: false,
      isPalmMuted: false,
      isLetRing: false,
      isBuzz,
      hand: isPlayedByFoot ? undefined : writtenHand,
    };
  }
}
