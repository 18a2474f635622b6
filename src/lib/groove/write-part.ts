import { type BeatEvent, type BeatRhythm, getBeatRhythm, getGraceChords } from './beat-rhythm';
import { getBeatSpans, getNoteVoice, getQuarterBpm, type Groove, type GrooveNote, QUARTER_TICKS } from './groove';
import { isCompoundMeter } from '../score/bars';
import { GENERAL_MIDI_NOTES } from '../score/general-midi';
import { DRUM_VOICES, type DrumVoice } from '../score/voices';

/** `position` is the step and octave under a percussion clef. */
const INSTRUMENTS: Record<DrumVoice, { name: string; position: string; notehead: string }> = {
  kick: { name: 'Bass Drum 1', position: 'F4', notehead: 'normal' },
  snare: { name: 'Acoustic Snare', position: 'C5', notehead: 'normal' },
  sideStick: { name: 'Side Stick', position: 'C5', notehead: 'x' },
  hihatClosed: { name: 'Closed Hi-Hat', position: 'G5', notehead: 'x' },
  hihatOpen: { name: 'Open Hi-Hat', position: 'G5', notehead: 'x' },
  hihatPedal: { name: 'Pedal Hi-Hat', position: 'D4', notehead: 'x' },
  tom1: { name: 'Hi-Mid Tom', position: 'E5', notehead: 'normal' },
  tom2: { name: 'Low Tom', position: 'D5', notehead: 'normal' },
  tom3: { name: 'High Floor Tom', position: 'A4', notehead: 'normal' },
  crash: { name: 'Crash Cymbal 1', position: 'A5', notehead: 'x' },
  secondCrash: { name: 'Crash Cymbal 2', position: 'B5', notehead: 'x' },
  china: { name: 'Chinese Cymbal', position: 'B5', notehead: 'circle-x' },
  splash: { name: 'Splash Cymbal', position: 'C6', notehead: 'x' },
  ride: { name: 'Ride Cymbal 1', position: 'F5', notehead: 'x' },
  rideBell: { name: 'Ride Bell', position: 'F5', notehead: 'diamond' },
};

/** MusicXML numbers MIDI notes from 1. */
function getMidiNumber(voice: DrumVoice): number {
  return GENERAL_MIDI_NOTES[voice] + 1;
}

function getInstrumentId(voice: DrumVoice): string {
  return `P1-I${getMidiNumber(voice)}`;
}

/** Returns the `part-list` and `part` elements of a MusicXML document, one line per note. */
export function writePart(groove: Groove): string[] {
  const spans = getBeatSpans(groove.meter);
  const measures = groove.bars.flatMap((bar, barIndex) => [
    `<measure number="${barIndex + 1}">`,
    ...(barIndex === 0 ? writeOpening(groove) : []),
    ...bar.flatMap((beat, index) => writeBeat(getBeatRhythm(beat, spans[index]))),
    '</measure>',
  ]);
  return [
    '<part-list><score-part id="P1"><part-name>Drums</part-name>',
    ...DRUM_VOICES.map(
      (voice) =>
        `<score-instrument id="${getInstrumentId(voice)}"><instrument-name>${INSTRUMENTS[voice].name}</instrument-name></score-instrument>`,
    ),
    ...DRUM_VOICES.map(
      (voice) =>
        `<midi-instrument id="${getInstrumentId(voice)}"><midi-channel>10</midi-channel><midi-unpitched>${getMidiNumber(voice)}</midi-unpitched></midi-instrument>`,
    ),
    '</score-part></part-list>',
    '<part id="P1">',
    ...measures,
    '</part>',
  ];
}

function writeOpening(groove: Groove): string[] {
  const { meter, bpm, swing } = groove;
  const isCompound = isCompoundMeter(meter);
  const beatUnit = meter.denominator === 8 && !isCompound ? 'eighth' : 'quarter';
  const lines = [
    `<attributes><divisions>${QUARTER_TICKS}</divisions><key><fifths>0</fifths></key>`,
    `<time><beats>${meter.numerator}</beats><beat-type>${meter.denominator}</beat-type></time>`,
    '<clef><sign>percussion</sign><line>2</line></clef></attributes>',
    '<direction placement="above"><direction-type><metronome>',
    `<beat-unit>${beatUnit}</beat-unit>${isCompound ? '<beat-unit-dot/>' : ''}<per-minute>${bpm}</per-minute>`,
    `</metronome></direction-type><sound tempo="${getQuarterBpm(groove)}"/></direction>`,
  ];
  if (!swing) return lines;
  const [words, swingType] = swing === 'eighths' ? ['Swing', 'eighth'] : ['16th swing', '16th'];
  return [
    ...lines,
    `<direction placement="above"><direction-type><words>${words}</words></direction-type>`,
    `<sound><swing><first>2</first><second>1</second><swing-type>${swingType}</swing-type></swing></sound></direction>`,
  ];
}

function writeBeat({ tupletCount, events }: BeatRhythm): string[] {
  const timeModification = tupletCount
    ? `<time-modification><actual-notes>${tupletCount}</actual-notes><normal-notes>${(tupletCount * 2) / 3}</normal-notes></time-modification>`
    : '';
  return events.flatMap((event, index) => {
    const isTupletEdge = tupletCount !== null && (index === 0 || index === events.length - 1);
    const tupletMark = isTupletEdge ? `<tuplet type="${index === 0 ? 'start' : 'stop'}"/>` : '';
    return [...writeGraceNotes(event.notes), ...writeEvent(event, timeModification, tupletMark)];
  });
}

function writeGraceNotes(notes: readonly GrooveNote[]): string[] {
  const chords = getGraceChords(notes);
  const [grace, type] = chords.length === 1 ? ['<grace slash="yes"/>', 'eighth'] : ['<grace/>', '16th'];
  return chords.flatMap((chord) =>
    chord.map((note, index) => {
      const voice = getNoteVoice(note);
      const content = `${writePosition(voice, index)}<instrument id="${getInstrumentId(voice)}"/><voice>1</voice>`;
      return `<note>${grace}${content}<type>${type}</type><stem>up</stem>${writeNotehead(voice, false)}</note>`;
    }),
  );
}

function writeEvent(
  { notes, durationTicks, value }: BeatEvent,
  timeModification: string,
  tupletMark: string,
): string[] {
  const duration = `<duration>${durationTicks}</duration>`;
  const rhythm = `<voice>1</voice><type>${value.type}</type>${value.isDotted ? '<dot/>' : ''}${timeModification}`;
  if (notes.length === 0) return [`<note><rest/>${duration}${rhythm}${writeNotations([tupletMark])}</note>`];
  const stickingNotes = notes.filter(({ hand }) => hand);
  return notes.map((note, index) => {
    const voice = getNoteVoice(note);
    const parts = [
      `${writePosition(voice, index)}${duration}<instrument id="${getInstrumentId(voice)}"/>${rhythm}<stem>up</stem>`,
      writeNotehead(voice, note.dynamic === 'ghost'),
      writeNotations([
        index === 0 ? tupletMark : '',
        note.dynamic === 'accent' ? '<articulations><accent/></articulations>' : '',
        note.ornament === 'buzz' ? '<ornaments><tremolo type="unmeasured">0</tremolo></ornaments>' : '',
        note.articulation === 'open' ? '<technical><open-string/></technical>' : '',
      ]),
      note.hand ? `<lyric number="${stickingNotes.indexOf(note) + 1}"><text>${note.hand}</text></lyric>` : '',
    ];
    return `<note>${parts.join('')}</note>`;
  });
}

function writePosition(voice: DrumVoice, chordIndex: number): string {
  const [step, octave] = INSTRUMENTS[voice].position;
  const position = `<display-step>${step}</display-step><display-octave>${octave}</display-octave>`;
  return `${chordIndex > 0 ? '<chord/>' : ''}<unpitched>${position}</unpitched>`;
}

function writeNotehead(voice: DrumVoice, isGhost: boolean): string {
  return `<notehead${isGhost ? ' parentheses="yes"' : ''}>${INSTRUMENTS[voice].notehead}</notehead>`;
}

function writeNotations(marks: readonly string[]): string {
  const content = marks.join('');
  return content && `<notations>${content}</notations>`;
}
