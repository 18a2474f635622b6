import { type GpifVersion, KIT, writeElement, writeProperty, writeText } from './gpif-elements';
import { getMeter, type Tab, type TabBar, type TabBeat, type TabNote, type TabTrack, TUNING, type Tuplet } from './tab';

const NOTE_VALUES = ['Whole', 'Half', 'Quarter', 'Eighth', '16th', '32nd', '64th'];
const DYNAMICS = ['PPP', 'PP', 'P', 'MP', 'MF', 'F', 'FF', 'FFF'];

function writeNote({ fret, stringIndex = 0, marks = [] }: TabNote, track: TabTrack, version: GpifVersion): string {
  const kitIndex = track.program === undefined && KIT.findIndex(({ inputId }) => inputId === fret);
  const properties =
    kitIndex !== false && version === 6
      ? [
          writeProperty('Element', 'Element', KIT[kitIndex].element),
          writeProperty('Variation', 'Variation', KIT[kitIndex].variation),
        ]
      : [writeProperty('String', 'String', TUNING.length - 1 - stringIndex), writeProperty('Fret', 'Fret', fret)];
  if (marks.includes('dead')) properties.push(writeProperty('Muted', 'Enable', ''));
  if (marks.includes('palmMute')) properties.push(writeProperty('PalmMuted', 'Enable', ''));
  if (marks.includes('naturalHarmonic')) properties.push(writeProperty('HarmonicType', 'HType', 'Natural'));
  return [
    writeElement('Tie', marks.includes('tied') && '', 'origin="false" destination="true"'),
    writeElement('AntiAccent', marks.includes('ghost') && 'Normal'),
    writeElement('Accent', (marks.includes('accent') ? 8 : 0) + (marks.includes('staccato') ? 1 : 0) || false),
    writeElement('LetRing', marks.includes('letRing') && ''),
    writeElement('InstrumentArticulation', version === 7 && kitIndex),
    writeElement('Properties', properties),
  ].join('');
}

function writeRhythm({ noteValue, isDotted, tuplet, secondaryTuplet }: TabBeat): string {
  const writeTuplet = (tagName: string, ratio?: Tuplet) =>
    ratio ? `<${tagName} num="${ratio[0]}" den="${ratio[1]}" />` : '';
  return [
    writeElement('NoteValue', NOTE_VALUES[Math.log2(noteValue)]),
    isDotted ? '<AugmentationDot count="1" />' : '',
    writeTuplet('PrimaryTuplet', tuplet),
    writeTuplet('SecondaryTuplet', secondaryTuplet),
  ].join('');
}

function writeMasterBar(tab: Tab, barIndex: number, barIds: number[]): string {
  const {
    section,
    endsWithDoubleBar = false,
    isRepeatStart = false,
    passCount = 0,
    endings,
    directions,
    tripletFeel,
  } = tab.marks?.[barIndex] ?? {};
  return writeElement('MasterBar', [
    writeElement('DoubleBar', endsWithDoubleBar && ''),
    writeElement('Time', getMeter(tab, barIndex).join('/')),
    isRepeatStart || passCount > 0
      ? `<Repeat start="${isRepeatStart}" end="${passCount > 0}" count="${passCount}" />`
      : '',
    writeElement('AlternateEndings', endings?.join(' ')),
    writeElement(
      'Directions',
      directions?.map((name) => writeElement(name.startsWith('Da') ? 'Jump' : 'Target', name)),
    ),
    writeElement('Section', section && [writeText('Letter'), writeText('Text', section)]),
    writeElement('TripletFeel', tripletFeel),
    writeElement('Bars', barIds.join(' ')),
  ]);
}

/** Gives identical records one id, as Guitar Pro does. */
function createPool(tagName: string) {
  const ids = new Map<string, number>();
  return {
    addRecord(content: string): number {
      const id = ids.get(content) ?? ids.size;
      ids.set(content, id);
      return id;
    },
    writeList: () =>
      writeElement(
        `${tagName}s`,
        [...ids].map(([content, id]) => writeElement(tagName, content, `id="${id}"`)),
      ),
  };
}

export function writeBarLists(tab: Tab, version: GpifVersion): string[] {
  const pools = ['Bar', 'Voice', 'Beat', 'Note', 'Rhythm'].map(createPool);
  const [bars, voices, beats, notes, rhythms] = pools;

  function addBeat(beat: TabBeat, track: TabTrack, graceType?: string): number {
    const noteIds = beat.notes.map((note, stringIndex) =>
      notes.addRecord(writeNote({ stringIndex, ...note }, track, version)),
    );
    const fields = [
      writeElement('Dynamic', DYNAMICS[(beat.dynamicLevel ?? 6) - 1]),
      `<Rhythm ref="${rhythms.addRecord(writeRhythm(beat))}" />`,
      writeElement('GraceNotes', graceType),
      writeElement('Tremolo', beat.tremoloSlashCount && `1/${2 ** beat.tremoloSlashCount}`),
      writeElement('Notes', noteIds.length > 0 && noteIds.join(' ')),
    ];
    return beats.addRecord(fields.join(''));
  }

  function addGraceBeats({ graceFrets = [], isGraceOnBeat, stringIndex }: TabNote, track: TabTrack): number[] {
    const graceType = isGraceOnBeat ? 'OnBeat' : 'BeforeBeat';
    return graceFrets.map((fret) => addBeat({ noteValue: 32, notes: [{ fret, stringIndex }] }, track, graceType));
  }

  function addVoice(voice: TabBeat[], track: TabTrack): number {
    const beatIds = voice.flatMap((beat) => [
      ...beat.notes.flatMap((note) => addGraceBeats(note, track)),
      addBeat(beat, track),
    ]);
    return beatIds.length > 0 ? voices.addRecord(writeElement('Beats', beatIds.join(' '))) : -1;
  }

  function addBar(bar: TabBar, track: TabTrack): number {
    const voiceIds = [addVoice(bar.beats, track), addVoice(bar.secondVoice ?? [], track), -1, -1];
    return bars.addRecord(writeElement('SimileMark', bar.simileMark) + writeElement('Voices', voiceIds.join(' ')));
  }

  const masterBars = tab.tracks[0].bars.map((_, barIndex) => {
    const barIds = tab.tracks.flatMap((track) =>
      [track.bars[barIndex], ...(track.isGrandStaff ? [{ beats: [] }] : [])].map((bar) => addBar(bar, track)),
    );
    return writeMasterBar(tab, barIndex, barIds);
  });
  return [writeElement('MasterBars', masterBars), ...pools.map((pool) => pool.writeList())];
}
