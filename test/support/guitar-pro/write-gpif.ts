import { type GpifVersion, KIT, writeElement, writeProperty, writeText } from './gpif-elements';
import { DEFAULT_BPM, DEFAULT_TRACK_VOLUME, getMeter, type Tab, type TabTrack, TUNING } from './tab';
import { writeBarLists } from './write-gpif-bars';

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
