import {
  DEFAULT_BPM,
  DEFAULT_TRACK_VOLUME,
  getMeter,
  type Tab,
  type TabBar,
  type TabBeat,
  type TabNote,
  type TabTrack,
  TUNING,
  type Tuplet,
} from './tab';

type GpifVersion = 6 | 7;

const NOTE_VALUES = ['Whole', 'Half', 'Quarter', 'Eighth', '16th', '32nd', '64th'];
const DYNAMICS = ['PPP', 'PP', 'P', 'MP', 'MF', 'F', 'FF', 'FFF'];

/** The fixture kit in articulation order, with each sound's element and variation in version 6. */
const KIT = [
  { inputId: 38, outputKey: 38, element: 1, variation: 0 },
  { inputId: 91, outputKey: 38, element: 1, variation: 1 },
  { inputId: 37, outputKey: 37, element: 1, variation: 2 },
  { inputId: 42, outputKey: 42, element: 10, variation: 0 },
  { inputId: 92, outputKey: 46, element: 10, variation: 1 },
  { inputId: 44, outputKey: 44, element: 11, variation: 0 },
  { inputId: 35, outputKey: 35, element: 0, variation: 0 },
  { inputId: 45, outputKey: 45, element: 6, variation: 0 },
  { inputId: 49, outputKey: 49, element: 13, variation: 0 },
  { inputId: 53, outputKey: 53, element: 15, variation: 2 },
  { inputId: 56, outputKey: 56, element: 3, variation: 0 },
  { inputId: 84, outputKey: 53, element: 99, variation: 0 },
];

/** Writes nothing for absent or `false` content. */
function writeElement(
  tagName: string,
  content: string | number | string[] | false | undefined,
  attributes = '',
): string {
  if (content === undefined || content === false) return '';
  return `<${tagName}${attributes && ` ${attributes}`}>${[content].flat().join('')}</${tagName}>\n`;
}

function writeText(tagName: string, text = ''): string {
  return writeElement(tagName, `<![CDATA[${text}]]>`);
}

function writeProperty(name: string, tagName: string, value: string | number): string {
  return writeElement('Property', writeElement(tagName, value), `name="${name}"`);
}

function writeAutomation(type: string, barPosition: number, value: string | number): string {
  const fields = { Type: type, Linear: 'false', Bar: Math.floor(barPosition), Position: barPosition % 1, Value: value };
  return writeElement(
    'Automation',
    Object.entries(fields).map(([tagName, content]) => writeElement(tagName, content)),
  );
}

function listMixChanges(tab: Tab, track: TabTrack, setting: 'bpm' | 'program' | 'volume') {
  return track.bars.flatMap(({ beats }, barIndex) => {
    const [numerator, denominator] = getMeter(tab, barIndex);
    let wholeNotes = 0;
    return beats.flatMap(({ noteValue, isDotted, tuplet = [1, 1], mix }) => {
      const barPosition = barIndex + (wholeNotes * denominator) / numerator;
      wholeNotes += ((isDotted ? 1.5 : 1) * tuplet[1]) / (tuplet[0] * noteValue);
      return mix?.[setting] === undefined ? [] : { barPosition, value: mix[setting] };
    });
  });
}

function writeChannelStrip(tab: Tab, track: TabTrack): string {
  const automations = listMixChanges(tab, track, 'volume').map(({ barPosition, value }) =>
    writeAutomation('DSPParam_12', barPosition, value / 16),
  );
  const parameters = `${'0.5 '.repeat(12)}${(track.volume ?? DEFAULT_TRACK_VOLUME) / 16} 0.5 0.5 0.5`;
  return writeElement('ChannelStrip', [
    writeElement('Parameters', parameters),
    writeElement('Automations', automations),
  ]);
}

function writeTuning({ capoFret = 0 }: TabTrack): string {
  const pitches = [...TUNING].reverse().join(' ');
  return writeElement('Properties', [
    writeProperty('Tuning', 'Pitches', pitches),
    writeProperty('CapoFret', 'Fret', capoFret),
  ]);
}

function writeVersion6Instrument(track: TabTrack): string[] {
  const isDrumKit = track.program === undefined;
  const pitchedInstrumentId = track.isGrandStaff ? 'a-piano-gs' : 'e-gtr6';
  return [
    `<Instrument ref="${isDrumKit ? 'drmkt' : pitchedInstrumentId}" />`,
    writeElement(
      'GeneralMidi',
      writeElement('Program', track.program ?? 0),
      `table="${isDrumKit ? 'Percussion' : 'Instrument'}"`,
    ),
    writeTuning(track),
  ];
}

function writeVersion7Instrument(tab: Tab, track: TabTrack): string[] {
  const staves = writeElement('Staves', writeElement('Staff', writeTuning(track)).repeat(track.isGrandStaff ? 2 : 1));
  if (track.program === undefined) {
    const elements = KIT.map(({ inputId, outputKey }) => {
      const fields = [writeElement('InputMidiNumbers', inputId), writeElement('OutputMidiNumber', outputKey)];
      return writeElement('Element', writeElement('Articulations', writeElement('Articulation', fields)));
    });
    return [
      writeElement('InstrumentSet', [writeElement('Type', 'drumKit'), writeElement('Elements', elements)]),
      staves,
    ];
  }
  const changes = [{ barPosition: 0, value: track.program }, ...listMixChanges(tab, track, 'program')];
  const sounds = changes.map(({ value }) =>
    writeElement(
      'Sound',
      `<Name>${value}</Name><Path>Midi</Path><Role>User</Role><MIDI><Program>${value}</Program></MIDI>`,
    ),
  );
  const automations = changes.map(({ barPosition, value }) =>
    writeAutomation('Sound', barPosition, `Midi;${value};User`),
  );
  return [writeElement('Sounds', sounds), writeElement('Automations', automations), staves];
}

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
    isRepeatStart = false,
    passCount = 0,
    endings,
    directions,
    tripletFeel,
  } = tab.marks?.[barIndex] ?? {};
  return writeElement('MasterBar', [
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

function writeBarLists(tab: Tab, version: GpifVersion): string[] {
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

export function writeGpif(tab: Tab, version: GpifVersion = 7): string {
  const tempos = [
    { barPosition: 0, value: tab.bpm ?? DEFAULT_BPM },
    ...tab.tracks.flatMap((track) => listMixChanges(tab, track, 'bpm')),
  ];
  const tempoAutomations = tempos.map(({ barPosition, value }) => writeAutomation('Tempo', barPosition, `${value} 2`));
  const tracks = tab.tracks.map((track, index) => {
    const instrument = version === 6 ? writeVersion6Instrument(track) : writeVersion7Instrument(tab, track);
    const fields = [writeText('Name', track.name), writeElement('RSE', writeChannelStrip(tab, track)), ...instrument];
    return writeElement('Track', fields, `id="${index}"`);
  });
  const root = writeElement('GPIF', [
    writeElement('Score', [writeText('Title', tab.title), writeText('Artist', tab.artist)]),
    writeElement('MasterTrack', [
      writeElement('Tracks', [...tab.tracks.keys()].join(' ')),
      tab.hasPickupBar ? '<Anacrusis />' : '',
      writeElement('Automations', tempoAutomations),
    ]),
    writeElement('Tracks', tracks),
    ...writeBarLists(tab, version),
  ]);
  return `<?xml version="1.0" encoding="utf-8"?>\n${root}`;
}
